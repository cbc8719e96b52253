import AsyncStorage from '@react-native-async-storage/async-storage';

/** Returns everything in AsyncStorage as one string. */
export async function readStoredData() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}
