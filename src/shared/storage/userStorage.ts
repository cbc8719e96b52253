import AsyncStorage from '@react-native-async-storage/async-storage';

/** Returns an AsyncStorage key that eraseUserStorage removes when the session of userId ends. */
export function getUserStorageKey(userId: string, name: string): string {
  return `user/${userId}/${name}`;
}

export async function eraseUserStorage(userId: string): Promise<void> {
  const prefix = getUserStorageKey(userId, '');
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(prefix)));
}
