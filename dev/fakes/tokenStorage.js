const TOKEN_KEY = 'fake:token';

export function createFakeTokenStorage(keyValueStorage) {
  return {
    getToken: () => keyValueStorage.getItem(TOKEN_KEY),
    setToken: (token) => keyValueStorage.setItem(TOKEN_KEY, token),
    deleteToken: () => keyValueStorage.removeItem(TOKEN_KEY),
  };
}
