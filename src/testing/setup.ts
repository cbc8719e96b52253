import AsyncStorage from '@react-native-async-storage/async-storage';
import { setUpTests } from 'react-native-reanimated';
import { fakeApi } from './fakeApi';
import { resetPhone } from './phone';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 96 }),
}));

// The test renderer creates no native views, and the bottom sheet warns about a scroll view without a handle.
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererProxy'),
  findNodeHandle: (component) => (component ? 1 : null),
}));

jest.mock('expo-file-system', () => jest.requireActual('./native/fileSystem'));
jest.mock('expo-file-system/legacy', () => jest.requireActual('./native/fileSystem'));
jest.mock('expo-notifications', () => jest.requireActual('./native/notifications'));
jest.mock('expo-secure-store', () => jest.requireActual('./native/secureStore'));
jest.mock('@react-native-community/netinfo', () => jest.requireActual('./native/netInfo').netInfo);
jest.mock('expo-apple-authentication', () => jest.requireActual('./native/identity').appleAuthentication);
jest.mock('@react-native-google-signin/google-signin', () => jest.requireActual('./native/identity').googleSignIn);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-share', () => ({ open: jest.fn(async () => ({ success: true })) }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({
  startActivityAsync: jest.fn(async (_action, { data }) => {
    if (!jest.requireActual('./phone').offerBankLink(data)) throw new Error('No Activity found');
    return { resultCode: 0 };
  }),
}));
jest.mock('../../modules/universal-link/openUniversalLink', () => ({
  openUniversalLink: jest.fn(async (url) => jest.requireActual('./phone').offerBankLink(url)),
}));
jest.mock('../../modules/push-delivery/setPushDeliveryEnabled', () => ({
  setPushDeliveryEnabled: jest.fn(async () => {}),
}));
jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true), openSettings: jest.fn(async () => {}) }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => [{ languageCode: 'en' }]) }));

const FRAME_DURATION_MS = 16;

setUpTests();
// The mock of react-native-worklets runs a frame every millisecond of fake time.
globalThis.requestAnimationFrame = (callback) => setTimeout(() => callback(performance.now()), FRAME_DURATION_MS);
// React captures a stack trace for each element, and Jest's limit of 100 frames makes that slow.
Error.stackTraceLimit = 10;
// The preset's mock records every call, and React's scheduler calls it for each component.
performance.now = Date.now;
jest.spyOn(console, 'warn');

beforeEach(async () => {
  jest.clearAllMocks();
  fakeApi.reset();
  resetPhone();
  await AsyncStorage.clear();
});

afterEach(() => expect(console.warn).not.toHaveBeenCalled());
