import { readDeviceSettings } from './deviceSettings';

beforeEach(() => {
  Object.assign(process.env, {
    EXPO_PUBLIC_API_URL: 'https://api.prijato.test/',
    EXPO_PUBLIC_APPLE_SERVICES_ID: 'sk.prijato.web',
    EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: 'web-client',
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: 'ios-client',
  });
});

it('removes the trailing slash of the API address', () => {
  expect(readDeviceSettings().apiUrl).toBe('https://api.prijato.test');
});

it.each(['http://api.prijato.test', 'api.prijato.test', ''])('refuses the API address "%s"', (apiUrl) => {
  process.env.EXPO_PUBLIC_API_URL = apiUrl;

  expect(readDeviceSettings).toThrow('EXPO_PUBLIC_API_URL must be an https URL');
});
