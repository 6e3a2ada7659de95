import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { joinStudio, listStudios } from '../api/studioDirectory';
import { useDependencies } from '../context/DependenciesContext';
import { createStudioSearch } from '../utils/studioSearch';
import { queryKeys } from './queryKeys';
import { useSetMember } from './useMember';

/** Returns the `studios` that match `searchText`, best first; undefined until the directory has loaded. */
export function useStudioSearch(searchText) {
  const { apiClient } = useDependencies();
  const { data, error, refetch } = useQuery({
    queryKey: ['studioDirectory'],
    queryFn: () => listStudios(apiClient),
  });
  const searchStudios = useMemo(() => data && createStudioSearch(data), [data]);
  const studios = useMemo(() => searchStudios?.(searchText), [searchStudios, searchText]);
  return { studios, error, refetch };
}

/** Returns the function that sets the home studio from `{ joinCode, studioId? }` and resolves with the Member. */
export function useJoinStudio() {
  const { apiClient, queryClient, sessionStore } = useDependencies();
  const setMember = useSetMember();

  return async (request) => {
    const isFirstStudio = !sessionStore.getState().member.homeStudioId;
    const member = await joinStudio(apiClient, request);
    sessionStore.getState().setIsFirstRun(isFirstStudio);
    setMember(member);
    // A reset, unlike an invalidation, also discards the previous studio's cached data.
    for (const queryKey of [queryKeys.classes, queryKeys.bookings, queryKeys.studio]) {
      queryClient.resetQueries({ queryKey });
    }
    return member;
  };
}
