import { useQuery } from '@tanstack/react-query';

import { listUpcomingBookings } from '../api/bookings';
import { useDependencies } from '../context/DependenciesContext';
import { queryKeys } from './queryKeys';

export const upcomingBookingsKey = [...queryKeys.bookings, 'upcoming'];

/**
 * The query whose `data` is the member's booked, waitlisted and checked-in bookings, each with its
 * `classSession`, by start time. Cached data can include classes that have since ended.
 * `queryOptions` are react-query's, such as `refetchInterval`.
 */
export function useUpcomingBookings(queryOptions) {
  const { apiClient } = useDependencies();
  return useQuery({
    queryKey: upcomingBookingsKey,
    queryFn: () => listUpcomingBookings(apiClient),
    meta: { persist: true },
    ...queryOptions,
  });
}
