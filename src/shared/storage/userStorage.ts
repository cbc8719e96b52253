import AsyncStorage from '@react-native-async-storage/async-storage';

/** Returns an AsyncStorage key that eraseUserStorage removes when the session of userId ends. */
export function getUserStorageKey(userId: string, name: string): string {
  return `user/${userId}/${name}`;
}

async function listUserStorageKeys(userId: string): Promise<string[]> {
  const prefix = getUserStorageKey(userId, '');
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** Makes hasUserStorage true for userId before any other data is stored. */
export function createUserStorage(userId: string): Promise<void> {
  return AsyncStorage.setItem(getUserStorageKey(userId, 'isSignedIn'), 'true');
}

/** Any key of userId counts, because an older release did not call createUserStorage. */
export async function hasUserStorage(userId: string): Promise<boolean> {
  return (await listUserStorageKeys(userId)).length > 0;
}

export async function eraseUserStorage(userId: string): Promise<void> {
  await AsyncStorage.multiRemove(await listUserStorageKeys(userId));
}
