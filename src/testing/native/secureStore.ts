import { phone } from '../phone';

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 'AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY';

export const getItemAsync = jest.fn(async (key) => phone.keychain.get(key) ?? null);
export const setItemAsync = jest.fn(async (key, value) => void phone.keychain.set(key, value));
export const deleteItemAsync = jest.fn(async (key) => void phone.keychain.delete(key));
