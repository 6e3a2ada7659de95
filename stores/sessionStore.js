import { createStore } from 'zustand';

import { createStorageKey } from '../constants/storageKeys';

const MEMBER_KEY = createStorageKey('member');

/**
 * Holds `{ status, token, member, isFirstRun }`, where `status` is 'restoring', 'signedOut' or 'signedIn'.
 * `onSignOut` erases the member's other data. A storage failure goes to `onError` and stops nothing.
 */
export function createSessionStore({ tokenStorage, keyValueStorage, onSignOut, onError }) {
  const readMember = async () => JSON.parse(await keyValueStorage.getItem(MEMBER_KEY));
  const writeMember = (member) => keyValueStorage.setItem(MEMBER_KEY, JSON.stringify(member));

  return createStore((set, get) => ({
    status: 'restoring',
    token: null,
    member: null,
    isFirstRun: false,
    isSessionRevoked: false,

    /** Resumes the stored session without the network. */
    async restore() {
      const member = await readMember().catch(onError);
      // The iOS keychain survives a reinstall and AsyncStorage does not, so a token alone is a leftover.
      if (!member) return get().signOut();

      try {
        const token = await tokenStorage.getToken();
        if (!token) return get().signOut();
        set({ status: 'signedIn', token, member });
      } catch (error) {
        // The keychain is unreadable until the phone's first unlock. `getToken` reads it again.
        onError(error);
        set({ status: 'signedIn', member });
      }
    },

    /** Resolves with the token, or null when signed out. Rejects while the keychain is unreadable. */
    async getToken() {
      const isTokenUnread = () => get().status === 'signedIn' && !get().token;
      if (isTokenUnread()) {
        const token = await tokenStorage.getToken();
        if (!token) await get().signOut();
        if (isTokenUnread()) set({ token });
      }
      return get().token;
    },

    async signIn({ token, member }) {
      set({ status: 'signedIn', token, member, isSessionRevoked: false });
      await Promise.all([tokenStorage.setToken(token).catch(onError), writeMember(member).catch(onError)]);
    },

    /** Replaces the signed-in member's record. Another member's record is ignored. */
    setMember(member) {
      const currentMember = get().member;
      if (member.id !== currentMember?.id || JSON.stringify(member) === JSON.stringify(currentMember)) return;
      set({ member });
      writeMember(member).catch(onError);
    },

    setIsFirstRun: (isFirstRun) => set({ isFirstRun }),

    /** For a token that the server refused, as after a password change or the account's erasure. */
    handleRevocation() {
      set({ isSessionRevoked: true });
      return get().signOut();
    },

    async signOut() {
      set({ status: 'signedOut', token: null, member: null, isFirstRun: false });
      const deletions = [keyValueStorage.removeItem(MEMBER_KEY), tokenStorage.deleteToken(), onSignOut()];
      await Promise.all(deletions.map((deletion) => deletion.catch(onError)));
    },
  }));
}
