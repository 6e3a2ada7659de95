import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

const TOKEN_KEY = 'sessionToken';
const TOKENS_TO_REVOKE_KEY = 'tokensToRevoke';
const INSTALLATION_MARKER_KEY = 'installationMarker';

// Readable while the phone is locked during a ride, and never restored onto another phone.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/**
 * The iOS keychain survives a reinstall and AsyncStorage does not, so a token without the marker
 * belongs to an earlier installation. A failed read rejects; it does not mean "signed out".
 */
export const tokenStorage = {
  async getToken() {
    if ((await AsyncStorage.getItem(INSTALLATION_MARKER_KEY)) === null) return null;
    return SecureStore.getItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS);
  },
  async setToken(token) {
    await SecureStore.setItemAsync(TOKEN_KEY, token, KEYCHAIN_OPTIONS);
    await AsyncStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
  },
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS),

  /** Tokens of signed-out sessions that the server still has to end, also those of an earlier installation. */
  async getTokensToRevoke() {
    return JSON.parse((await SecureStore.getItemAsync(TOKENS_TO_REVOKE_KEY, KEYCHAIN_OPTIONS)) ?? '[]');
  },
  setTokensToRevoke: (tokens) =>
    SecureStore.setItemAsync(TOKENS_TO_REVOKE_KEY, JSON.stringify(tokens), KEYCHAIN_OPTIONS),
};
