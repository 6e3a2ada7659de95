import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import { listNotifications, markNotificationsRead } from '../api/notifications';
import { useDependencies } from '../context/DependenciesContext';
import { invalidateClasses } from './classCache';
import { queryKeys } from './queryKeys';
import { useFocusedPolling } from './useFocusedPolling';
import { useIsOffline } from './useIsOffline';

function flattenPages({ pages }) {
  return { notifications: pages.flatMap(({ items }) => items), unreadCount: pages[0].unreadCount };
}

/** The paged query whose `data` is `{ notifications, unreadCount }`. */
export function useInbox(queryOptions) {
  const { apiClient } = useDependencies();
  return useInfiniteQuery({
    queryKey: [...queryKeys.notifications, 'inbox'],
    queryFn: ({ pageParam }) => listNotifications(apiClient, pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: flattenPages,
    meta: { persist: true },
    ...useFocusedPolling(),
    ...queryOptions,
  });
}

/** Variables: an array of notification ids. */
export function useMarkNotificationsRead() {
  const { apiClient, queryClient } = useDependencies();
  return useMutation({
    mutationFn: (notificationIds) => markNotificationsRead(apiClient, notificationIds),
    onSuccess: () => {
      // A new entry reports a change of a class or booking, which no push may have announced.
      invalidateClasses(queryClient);
      return queryClient.invalidateQueries({ queryKey: queryKeys.notifications });
    },
  });
}

/** Marks the unread among `notifications` as read. Returns the ids that were unread, so they stay highlighted. */
export function useReadOnDisplay(notifications) {
  const isOffline = useIsOffline();
  const { mutate } = useMarkNotificationsRead();
  const [newIds, setNewIds] = useState(() => new Set());
  const unreadIds = useMemo(
    () => (notifications ?? []).filter(({ readAt }) => readAt === null).map(({ id }) => id),
    [notifications],
  );
  if (unreadIds.some((id) => !newIds.has(id))) setNewIds(new Set([...newIds, ...unreadIds]));

  useEffect(() => {
    if (unreadIds.length > 0 && !isOffline) mutate(unreadIds);
  }, [unreadIds, isOffline, mutate]);

  return newIds;
}
