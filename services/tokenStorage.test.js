import * as SecureStore from 'expo-secure-store';

import { tokenStorage } from './tokenStorage';

jest.mock('expo-secure-store', () => require('../test/secureStoreMock'));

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

it('rejects when the keychain read fails', async () => {
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('Keychain unavailable'));

  await expect(tokenStorage.getToken()).rejects.toThrow('Keychain unavailable');
});

it('has no tokens to revoke at first', async () => {
  expect(await tokenStorage.getTokensToRevoke()).toEqual([]);
});

it('returns the stored tokens to revoke', async () => {
  await tokenStorage.setTokensToRevoke(['token-1', 'token-2']);

  expect(await tokenStorage.getTokensToRevoke()).toEqual(['token-1', 'token-2']);
});
