/** Keeps Expo CLI from using the internet or opening a browser. */
export const OFFLINE_EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Without this, `expo start` tries to download React Native DevTools.
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};
