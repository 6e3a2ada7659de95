import { useMutation, useQuery } from '@tanstack/react-query';

import { getFinalLeaderboard, getResult, updateResult } from '../api/results';
import { useDependencies } from '../context/DependenciesContext';
import { queryKeys } from './queryKeys';
import { flattenResultPages, resultListKey } from './useHistory';

const createDetailKey = (resultId) => [...queryKeys.results, 'detail', resultId];

/**
 * `result` has the totals, which come from the cached list until `detailQuery` has data. A detail holds two
 * readings per second of the ride, so it is not persisted.
 */
export function useResult(resultId) {
  const { apiClient, queryClient } = useDependencies();
  const detailQuery = useQuery({
    queryKey: createDetailKey(resultId),
    queryFn: () => getResult(apiClient, { resultId }),
  });
  const listData = queryClient.getQueryData(resultListKey);
  const result =
    detailQuery.data ?? (listData && flattenResultPages(listData).find(({ id }) => id === resultId));
  return { result, detailQuery };
}

export function useFinalLeaderboard(classId) {
  const { apiClient } = useDependencies();
  return useQuery({
    queryKey: [...queryKeys.results, 'leaderboard', classId],
    queryFn: () => getFinalLeaderboard(apiClient, { classId }),
    // A rider may have gone incognito since the last request.
    staleTime: 0,
  });
}

/** The mutation's variable is `isExcludedFromBests`. */
export function useResultExclusion(resultId) {
  const { apiClient, queryClient } = useDependencies();
  return useMutation({
    mutationFn: (isExcludedFromBests) => updateResult(apiClient, { resultId, isExcludedFromBests }),
    onSuccess: (detail) => {
      queryClient.setQueryData(createDetailKey(resultId), detail);
    },
    // The change can move other rides' bests, and a request that timed out may still have been applied.
    onSettled: () => {
      queryClient.invalidateQueries({ queryKey: queryKeys.results });
    },
  });
}
