import { createStore } from 'zustand';

const INITIAL_STATE = { pendingChanges: null, failure: null };

/**
 * Holds the privacy changes that the server has not confirmed: `pendingChanges` during the request, and
 * `failure: { changes, error }` after it failed. The confirmed settings are in the query cache.
 */
export function createPrivacyStore({ savePrivacy }) {
  let lastRequest = Promise.resolve();

  return createStore((set, get) => ({
    ...INITIAL_STATE,

    /**
     * Resolves with whether this request was confirmed. Requests run in sequence, and each repeats the
     * pending changes before it, so that a later success cannot hide an earlier failure.
     */
    updatePrivacy(changes) {
      const pendingChanges = { ...get().pendingChanges, ...changes };
      const isLatestRequest = () => get().pendingChanges === pendingChanges;
      set({ pendingChanges, failure: null });

      lastRequest = lastRequest.then(async () => {
        if (!isLatestRequest()) return false;
        try {
          await savePrivacy(pendingChanges);
          if (isLatestRequest()) set(INITIAL_STATE);
          return true;
        } catch (error) {
          if (isLatestRequest()) set({ pendingChanges: null, failure: { changes: pendingChanges, error } });
          return false;
        }
      });
      return lastRequest;
    },

    discardChanges: () => set(INITIAL_STATE),
  }));
}
