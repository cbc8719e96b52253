import { startActivityAsync } from 'expo-intent-launcher';
import { openURL } from 'expo-linking';
import { openUniversalLink } from '../../modules/universal-link/openUniversalLink';
import { hangRequest } from '../testing/fakeApi';
import { emitPhoneEvent, phone, setPlatform } from '../testing/phone';
import { createDeviceBankLinkService } from './deviceBankLinkService';

const LINK = 'https://payme.sk/?V=1';

it('opens a universal link on iOS', async () => {
  setPlatform('ios');

  expect(await createDeviceBankLinkService().openInBankApp(LINK)).toBe(true);
  expect(openUniversalLink).toHaveBeenCalledWith(LINK);
});

it('excludes browsers from the intent on Android 11', async () => {
  setPlatform('android', 30);

  await createDeviceBankLinkService().openInBankApp(LINK);

  expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
    data: LINK,
    category: 'android.intent.category.BROWSABLE',
    flags: 0x400,
  });
});

it('reports success on Android as soon as the app is in the background', async () => {
  setPlatform('android');
  jest.mocked(startActivityAsync).mockImplementationOnce(hangRequest);

  const result = createDeviceBankLinkService().openInBankApp(LINK);
  emitPhoneEvent('appState', 'background');

  expect(await result).toBe(true);
});

it.each(['ios', 'android'])('reports that no bank app accepts the link on %s', async (platform) => {
  setPlatform(platform);
  phone.hasBankApp = false;

  expect(await createDeviceBankLinkService().openInBankApp(LINK)).toBe(false);
});

it('starts no activity on Android 10, which could open a browser', async () => {
  setPlatform('android', 29);
  const bankLink = createDeviceBankLinkService();

  expect([bankLink.canExcludeBrowsers, await bankLink.openInBankApp(LINK)]).toEqual([false, false]);
  expect(startActivityAsync).not.toHaveBeenCalled();
});

it('opens a link in any app through the system handler', async () => {
  await createDeviceBankLinkService().openInAnyApp(LINK);

  expect(openURL).toHaveBeenCalledWith(LINK);
});
