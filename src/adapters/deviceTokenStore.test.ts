import * as SecureStore from 'expo-secure-store';
import { deviceTokenStore } from './deviceTokenStore';

it('stores a token in a keychain class that is not backed up', async () => {
  await deviceTokenStore.setItem('session', 'token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'token', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

it('returns null for a removed token', async () => {
  await deviceTokenStore.setItem('session', 'token');

  await deviceTokenStore.removeItem('session');

  expect(await deviceTokenStore.getItem('session')).toBeNull();
});
