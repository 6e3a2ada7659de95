const TOKEN_KEY = 'fake:token';
const TOKENS_TO_REVOKE_KEY = 'fake:tokensToRevoke';

export function createFakeTokenStorage(keyValueStorage) {
  return {
    getToken: () => keyValueStorage.getItem(TOKEN_KEY),
    setToken: (token) => keyValueStorage.setItem(TOKEN_KEY, token),
    deleteToken: () => keyValueStorage.removeItem(TOKEN_KEY),
    getTokensToRevoke: async () => JSON.parse((await keyValueStorage.getItem(TOKENS_TO_REVOKE_KEY)) ?? '[]'),
    setTokensToRevoke: (tokens) => keyValueStorage.setItem(TOKENS_TO_REVOKE_KEY, JSON.stringify(tokens)),
  };
}
