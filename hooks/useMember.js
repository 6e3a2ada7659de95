import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import { getMember } from '../api/session';
import { useDependencies } from '../context/DependenciesContext';
import { queryKeys } from './queryKeys';
import { useSessionStatus } from './useSession';

/** Returns the signed-in Member, or null while signed out. It never waits for the network. */
export function useMember() {
  return useStore(useDependencies().sessionStore, (state) => state.member);
}

/** Returns the function that stores the Member that a mutation returned. */
export function useSetMember() {
  const { queryClient, sessionStore } = useDependencies();
  return useCallback(
    (member) => {
      // A refresh that began before the mutation would restore the old values.
      queryClient.cancelQueries({ queryKey: queryKeys.me, exact: true });
      sessionStore.getState().setMember(member);
    },
    [queryClient, sessionStore],
  );
}

/** Returns the function that fetches the member again, and resolves when that has ended. */
export function useRefetchMember() {
  const { queryClient } = useDependencies();
  return () => queryClient.invalidateQueries({ queryKey: queryKeys.me });
}

/** Refreshes the member on start, foreground, reconnection and invalidation of `queryKeys.me`. */
export function useMemberRefresh() {
  const { apiClient, sessionStore } = useDependencies();
  useQuery({
    queryKey: queryKeys.me,
    enabled: useSessionStatus() === 'signedIn',
    queryFn: async ({ signal }) => {
      const member = await getMember(apiClient);
      if (!signal.aborted) sessionStore.getState().setMember(member);
      return member;
    },
  });
}
