import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { joinStudio, listStudios } from '../api/studioDirectory';
import { useDependencies } from '../context/DependenciesContext';
import { createStudioSearch, splitIntoHalves, splitSearchWords } from '../utils/studioSearch';
import { queryKeys } from './queryKeys';
import { useDebouncedValue } from './useDebouncedValue';
import { useSetMember } from './useMember';

const SEARCH_DELAY_MS = 300;
const MAX_QUERIED_WORD_COUNT = 4;

// The server matches substrings exactly, so a word that finds nothing is tried again in halves.
async function listCandidates(apiClient, word) {
  const studios = await listStudios(apiClient, word);
  if (studios.length > 0) return studios;
  return (await Promise.all(splitIntoHalves(word).map((half) => listStudios(apiClient, half)))).flat();
}

/** Asks the server for studios that may match `searchText`, since the directory has only its first page. */
function useCandidates(searchText) {
  const { apiClient } = useDependencies();
  const debouncedText = useDebouncedValue(searchText, SEARCH_DELAY_MS);
  const words = splitSearchWords(debouncedText).slice(0, MAX_QUERIED_WORD_COUNT);
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['studioCandidates', words],
    queryFn: async () => (await Promise.all(words.map((word) => listCandidates(apiClient, word)))).flat(),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return { data, error, isSearching: isFetching || debouncedText !== searchText, refetch };
}

/**
 * Returns the `studios` that match `searchText`, best first. They are undefined until the directory has loaded,
 * and while no loaded studio matches and the server's search is pending or has failed.
 */
export function useStudioSearch(searchText) {
  const { apiClient } = useDependencies();
  const directory = useQuery({ queryKey: ['studioDirectory'], queryFn: () => listStudios(apiClient) });
  const candidates = useCandidates(searchText);

  const searchStudios = useMemo(() => {
    if (!directory.data) return undefined;
    const studiosById = new Map(
      [...directory.data, ...(candidates.data ?? [])].map((studio) => [studio.id, studio]),
    );
    return createStudioSearch([...studiosById.values()]);
  }, [directory.data, candidates.data]);
  const matches = useMemo(() => searchStudios?.(searchText), [searchStudios, searchText]);

  const isInconclusive = matches?.length === 0 && (candidates.isSearching || candidates.error);
  return {
    studios: isInconclusive ? undefined : matches,
    error: directory.error ?? candidates.error,
    refetch: () => Promise.all([directory.refetch(), candidates.refetch()]),
  };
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
