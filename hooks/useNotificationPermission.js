import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useDependencies } from '../context/DependenciesContext';

const PERMISSION_KEY = ['notificationPermission'];

/**
 * `permission` is 'granted', 'denied', 'undetermined', or undefined until the phone has answered. It is read
 * again on each return to the foreground, since the member can change it in the phone's settings.
 */
export function useNotificationPermission() {
  const { pushNotifications, crashReporter } = useDependencies().services;
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => pushNotifications.getPermission(),
    staleTime: 0,
  });

  const requestPermission = useCallback(async () => {
    try {
      queryClient.setQueryData(PERMISSION_KEY, await pushNotifications.requestPermission());
    } catch (error) {
      crashReporter.recordError(error, { operation: 'requestNotificationPermission' });
    }
  }, [crashReporter, pushNotifications, queryClient]);

  return { permission, requestPermission };
}
