import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import { tokenStorage } from './tokenStorage';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
    getItemAsync: jest.fn(async (key) => keychain.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => keychain.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => keychain.delete(key)),
  };
});

beforeEach(() => tokenStorage.setToken('token-1'));

it('returns the stored token', async () => {
  expect(await tokenStorage.getToken()).toBe('token-1');
});

it('stores the token so that it is readable while the phone is locked', () => {
  expect(SecureStore.setItemAsync.mock.lastCall[2]).toEqual({ keychainAccessible: 'afterFirstUnlock' });
});

it('returns null after deleteToken', async () => {
  await tokenStorage.deleteToken();

  expect(await tokenStorage.getToken()).toBeNull();
});

it('ignores a token from a previous installation', async () => {
  await AsyncStorage.clear();

  expect(await tokenStorage.getToken()).toBeNull();
});

it('rejects when the keychain read fails', async () => {
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('Keychain unavailable'));

  await expect(tokenStorage.getToken()).rejects.toThrow('Keychain unavailable');
});

it('has no tokens to revoke at first', async () => {
  expect(await tokenStorage.getTokensToRevoke()).toEqual([]);
});

it('keeps the tokens to revoke in the keychain, not in AsyncStorage', async () => {
  await tokenStorage.setTokensToRevoke(['token-1', 'token-2']);
  await AsyncStorage.clear();

  expect(await tokenStorage.getTokensToRevoke()).toEqual(['token-1', 'token-2']);
});
