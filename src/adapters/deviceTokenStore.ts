import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from '../services/tokenStore';

// THIS_DEVICE_ONLY keeps tokens out of backups. AFTER_FIRST_UNLOCK lets a refresh that is in
// progress when the phone locks still save its new token.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceTokenStore: TokenStore = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
