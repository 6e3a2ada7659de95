import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { registerDevice, unregisterDevice } from '../api/notifications';
import { useDependencies } from '../context/DependenciesContext';
import { invalidateClasses } from './classCache';
import { queryKeys } from './queryKeys';
import { useMarkNotificationsRead } from './useInbox';
import { useNotificationPermission } from './useNotificationPermission';

// It reads the permission itself: on a return from the phone's settings, the rendered one is still the old one.
async function synchronizeDevice({ apiClient, services: { pushNotifications } }) {
  const isPermitted = (await pushNotifications.getPermission()) === 'granted';
  if (isPermitted) await registerDevice(apiClient, await pushNotifications.getDeviceToken());
  else await unregisterDevice(apiClient);
  return isPermitted;
}

// Both requests are idempotent. As a query, a failed one is repeated on reconnection and on foreground.
function useDeviceRegistration() {
  const dependencies = useDependencies();
  const { pushNotifications } = dependencies.services;
  const { permission } = useNotificationPermission();
  const { refetch } = useQuery({
    queryKey: ['deviceRegistration', permission],
    queryFn: () => synchronizeDevice(dependencies),
    enabled: permission !== undefined,
    staleTime: 0,
    gcTime: 0,
  });

  useEffect(() => pushNotifications.subscribeToTokenChanges(() => refetch()), [pushNotifications, refetch]);
}

function useNotificationEvents() {
  const { queryClient, services } = useDependencies();
  const navigation = useNavigation();
  const { mutate: markNotificationsRead } = useMarkNotificationsRead();

  useEffect(() => {
    function refreshData() {
      invalidateClasses(queryClient);
      queryClient.invalidateQueries({ queryKey: queryKeys.notifications });
    }

    function openClass({ notificationId, classId }) {
      refreshData();
      if (notificationId) markNotificationsRead([notificationId]);
      if (classId) navigation.navigate('ClassDetail', { classId });
    }

    const cleanups = [
      services.pushNotifications.subscribeToArrivals(refreshData),
      services.pushNotifications.subscribeToTaps(openClass),
    ];
    return () => cleanups.forEach((cleanup) => cleanup());
  }, [markNotificationsRead, navigation, queryClient, services]);
}

/**
 * Keeps the server's device token in step with the phone, and opens the class of a tapped notification.
 * Mount it once, in a screen that lives as long as the member's session.
 */
export function usePushNotifications() {
  useDeviceRegistration();
  useNotificationEvents();
}
