import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { getHistorySummary, listMilestones, listResults } from '../api/results';
import { useDependencies } from '../context/DependenciesContext';
import { queryKeys } from './queryKeys';
import { useFocusedPolling } from './useFocusedPolling';

const PERSISTED_PAGE_COUNT = 3;

export const resultListKey = [...queryKeys.results, 'list'];
const summaryKey = [...queryKeys.results, 'summary'];
const milestonesKey = [...queryKeys.results, 'milestones'];

export const flattenResultPages = ({ pages }) => pages.flatMap((page) => page.items);

export function useMilestones() {
  const { apiClient } = useDependencies();
  return useQuery({
    queryKey: milestonesKey,
    queryFn: () => listMilestones(apiClient),
    meta: { persist: true },
  });
}

function useResultList() {
  const { apiClient } = useDependencies();
  return useInfiniteQuery({
    queryKey: resultListKey,
    queryFn: ({ pageParam }) => listResults(apiClient, { cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenResultPages,
    meta: { persist: true, persistedPageCount: PERSISTED_PAGE_COUNT },
  });
}

// A class can finish without this phone hearing of it, so the summary is read on focus and polled while in view.
function usePolledSummary() {
  const { apiClient } = useDependencies();
  return useQuery({
    queryKey: summaryKey,
    queryFn: () => getHistorySummary(apiClient),
    staleTime: 0,
    meta: { persist: true },
    ...useFocusedPolling(),
  });
}

/**
 * The three queries of the History tab. Refreshing the list requests every loaded page, so the list and the
 * milestones are not polled: they follow a change in the summary's totals.
 */
export function useHistory() {
  const { queryClient } = useDependencies();
  const summaryQuery = usePolledSummary();
  const listQuery = useResultList();
  const milestonesQuery = useMilestones();

  const summary = summaryQuery.data;
  const totals = summary && `${summary.classCount}:${summary.totalEnergy}`;
  const previousTotals = useRef(totals);
  useEffect(() => {
    if (previousTotals.current && previousTotals.current !== totals) {
      [resultListKey, milestonesKey].forEach((queryKey) => queryClient.invalidateQueries({ queryKey }));
    }
    previousTotals.current = totals;
  }, [queryClient, totals]);

  const refresh = () => Promise.all([summaryQuery.refetch(), listQuery.refetch(), milestonesQuery.refetch()]);

  const { hasNextPage, isError, isRefetching, fetchNextPage } = listQuery;
  async function loadNextPage() {
    // The failure notice resizes the list, which reports its end again and would retry without pause.
    if (!hasNextPage || isError) return;
    // During a refresh the call only joins that request and adds no page.
    if (isRefetching) await fetchNextPage({ cancelRefetch: false });
    await fetchNextPage({ cancelRefetch: false });
  }

  return { summaryQuery, listQuery, milestonesQuery, refresh, loadNextPage };
}
