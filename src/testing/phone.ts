import { AppState, BackHandler, Platform } from 'react-native';

function createPhoneState() {
  return {
    isConnected: true,
    hasBankApp: true,
    /** Every link that was offered to bank apps, oldest first. */
    offeredBankLinks: [] as string[],
    notificationPermission: 'granted' as 'granted' | 'denied' | 'undetermined',
    /** The user's answer to the system's notification prompt. */
    allowsNotifications: true,
    /** The payload of the notification whose tap launched the app. */
    launchPayload: null as object | null,
    keychain: new Map<string, string>(),
    /** File content by URI. */
    files: new Map<string, string>(),
  };
}

/** The state behind the mocked native modules. Tests set and read it directly. */
export const phone = createPhoneState();

type PhoneEvent = 'appState' | 'backButton' | 'network' | 'pushReceived' | 'pushOpened' | 'pushToken';

const listeners = new Set<{ event: PhoneEvent; listener: (value: never) => void }>();

export function addPhoneListener(event: PhoneEvent, listener: (value: never) => void) {
  const subscription = { event, listener };
  listeners.add(subscription);
  return { remove: () => void listeners.delete(subscription) };
}

export function emitPhoneEvent(event: PhoneEvent, value: unknown) {
  for (const subscription of [...listeners]) {
    if (subscription.event === event) subscription.listener(value as never);
  }
}

/** Calls the listeners of the back button, newest first, until one consumes the event. */
export function emitBackButtonEvent() {
  return [...listeners].reverse().some(({ event, listener }) => event === 'backButton' && listener(undefined as never));
}

export function offerBankLink(url: string) {
  phone.offeredBankLinks.push(url);
  return phone.hasBankApp;
}

const PRESET_PLATFORM = Platform.OS;

/** Overrides the platform of the Jest preset until the end of the test. */
export function setPlatform(platform: typeof Platform.OS, androidApiLevel = 35) {
  Object.defineProperties(Platform, {
    OS: { value: platform, configurable: true },
    Version: { value: platform === 'android' ? androidApiLevel : '18.0', configurable: true },
  });
}

export function resetPhone() {
  Object.assign(phone, createPhoneState());
  setPlatform(PRESET_PLATFORM);
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_type, listener) => addPhoneListener('backButton', listener));
  AppState.currentState = 'active';
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((type, listener) =>
      type === 'change' ? addPhoneListener('appState', listener) : { remove: () => {} },
    );
}
