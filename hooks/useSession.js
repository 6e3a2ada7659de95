import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useDependencies } from '../context/DependenciesContext';

/** Returns 'restoring', 'signedOut' or 'signedIn'. */
export function useSessionStatus() {
  return useStore(useDependencies().sessionStore, (state) => state.status);
}

export function useIsSessionRevoked() {
  return useStore(useDependencies().sessionStore, (state) => state.isSessionRevoked);
}

/** Returns the function that starts a session from the server's `{ token, member }`. */
export function useStartSession() {
  return useStore(useDependencies().sessionStore, (state) => state.signIn);
}

/** Returns the function that signs out. The phone forgets the session at once, also while offline. */
export function useSignOut() {
  const { sessionRevoker, sessionStore } = useDependencies();
  return useCallback(async () => {
    const { token, signOut } = sessionStore.getState();
    if (token) await sessionRevoker.enqueue(token);
    await signOut();
    sessionRevoker.flush();
  }, [sessionRevoker, sessionStore]);
}
