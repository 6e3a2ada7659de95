import * as SecureStore from 'expo-secure-store';

const TOKEN_KEY = 'sessionToken';
const TOKENS_TO_REVOKE_KEY = 'tokensToRevoke';

// Readable while the phone is locked during a ride, and never restored onto another phone.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage = {
  /** A failed read rejects; it does not mean "signed out". */
  getToken: () => SecureStore.getItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS),
  setToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, KEYCHAIN_OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS),

  /** Tokens of signed-out sessions that the server still has to end, also those of an earlier installation. */
  async getTokensToRevoke() {
    return JSON.parse((await SecureStore.getItemAsync(TOKENS_TO_REVOKE_KEY, KEYCHAIN_OPTIONS)) ?? '[]');
  },
  setTokensToRevoke: (tokens) =>
    SecureStore.setItemAsync(TOKENS_TO_REVOKE_KEY, JSON.stringify(tokens), KEYCHAIN_OPTIONS),
};
