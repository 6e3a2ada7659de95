import { useQuery } from '@tanstack/react-query';

import { getClassDetail } from '../api/classes';
import { useDependencies } from '../context/DependenciesContext';
import { classWeeksKey, getCachedClass, getClassDetailKey } from './classCache';
import { queryKeys } from './queryKeys';

async function fetchClassDetail({ apiClient, queryClient }, classId) {
  const classDetail = await getClassDetail(apiClient, classId);
  // A scan at the desk or a promotion must also reach Schedule and Live.
  if (classDetail.booking?.status !== getCachedClass(queryClient, classId)?.booking?.status) {
    queryClient.invalidateQueries({ queryKey: queryKeys.bookings });
    queryClient.invalidateQueries({ queryKey: classWeeksKey });
  }
  return classDetail;
}

/**
 * `classSession` comes from any cached list until the detail has loaded, so a class that was never opened shows
 * at once and offline. Its detail-only fields, such as `bikeMap`, are then undefined.
 */
export function useClassDetail(classId, queryOptions) {
  const dependencies = useDependencies();
  const { error, isError, refetch } = useQuery({
    queryKey: getClassDetailKey(classId),
    queryFn: () => fetchClassDetail(dependencies, classId),
    meta: { persist: true },
    staleTime: 0,
    notifyOnChangeProps: 'all',
    ...queryOptions,
  });
  const isNotFound = error?.status === 404;
  const classSession = isNotFound ? undefined : getCachedClass(dependencies.queryClient, classId);
  return { classSession, isNotFound, error, isError, refetch };
}
