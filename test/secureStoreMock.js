// The part of expo-secure-store that the app uses.
const keychain = new Map();

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 'afterFirstUnlock';
export const getItemAsync = jest.fn(async (key) => keychain.get(key) ?? null);
export const setItemAsync = jest.fn(async (key, value) => keychain.set(key, value));
export const deleteItemAsync = jest.fn(async (key) => keychain.delete(key));
