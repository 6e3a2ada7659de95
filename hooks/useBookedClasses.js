import { useMemo } from 'react';

import { selectBookedClasses } from '../utils/bookedClasses';
import { useFocusedPolling } from './useFocusedPolling';
import { useUpcomingBookings } from './useUpcomingBookings';

/** The classes that the member has a spot in or is waiting for at `now`, refreshed while the screen is focused. */
export function useBookedClasses(now) {
  const { data, error, isError, refetch } = useUpcomingBookings(useFocusedPolling());
  const bookedClasses = useMemo(() => selectBookedClasses(data ?? [], now), [data, now]);
  return { bookedClasses, isLoaded: data !== undefined, error, isError, refetch };
}
