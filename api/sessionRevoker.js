import { revokeSession } from './session';

/**
 * Ends server sessions after the phone has signed out. A token stays in secure storage until the server has
 * confirmed its end, so a sign-out offline cannot leave the session and its push token active.
 * Neither `enqueue` nor `flush` rejects; a storage failure goes to `onError`.
 */
export function createSessionRevoker({ apiClient, tokenStorage, onError }) {
  let lastUpdate = Promise.resolve();

  // Updates run in sequence, because each one reads and rewrites the whole list.
  function updateTokens(update) {
    lastUpdate = lastUpdate
      .then(async () => tokenStorage.setTokensToRevoke(update(await tokenStorage.getTokensToRevoke())))
      .catch(onError);
    return lastUpdate;
  }

  async function revokeToken(token) {
    try {
      await revokeSession(apiClient, token);
    } catch (error) {
      // 401 means that the session has already ended. After any other failure the next flush retries.
      if (error.status !== 401) return;
    }
    await updateTokens((tokens) => tokens.filter((storedToken) => storedToken !== token));
  }

  return {
    enqueue: (token) => updateTokens((tokens) => [...tokens, token]),
    flush: () =>
      tokenStorage
        .getTokensToRevoke()
        .then((tokens) => Promise.all(tokens.map(revokeToken)))
        .catch(onError),
  };
}
