import { useMemo } from 'react';

import { selectBookedClasses } from '../utils/bookedClasses';
import { useFocusedPolling } from './useFocusedPolling';
import { useUpcomingBookings } from './useUpcomingBookings';

/**
 * The classes that the member has a spot in or is waiting for at `now`, refreshed while the screen is focused.
 * `isSettled` is true from the first data or the first failure on.
 */
export function useBookedClasses(now) {
  const { data, error, isError, isFetched, refetch } = useUpcomingBookings(useFocusedPolling());
  const bookedClasses = useMemo(() => selectBookedClasses(data ?? [], now), [data, now]);
  const isLoaded = data !== undefined;
  return { bookedClasses, isLoaded, isSettled: isLoaded || isFetched, error, isError, refetch };
}
