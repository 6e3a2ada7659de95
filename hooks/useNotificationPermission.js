import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { createStorageKey } from '../constants/storageKeys';
import { useDependencies } from '../context/DependenciesContext';

const PERMISSION_KEY = ['notificationPermission'];
const PROMPTED_STORAGE_KEY = createStorageKey('hasPromptedForNotifications');

/**
 * `permission` is 'granted', 'denied', 'undetermined', or undefined until the phone has answered. It is read
 * again on each return to the foreground, since the member can change it in the phone's settings.
 */
export function useNotificationPermission() {
  const { pushNotifications, crashReporter, keyValueStorage } = useDependencies().services;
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

  // Android reports 'undetermined' after a first refusal too, so the permission alone would prompt again.
  const requestPermissionOnce = useCallback(async () => {
    if (permission !== 'undetermined' || (await keyValueStorage.getItem(PROMPTED_STORAGE_KEY))) return;
    await keyValueStorage.setItem(PROMPTED_STORAGE_KEY, 'true');
    await requestPermission();
  }, [keyValueStorage, permission, requestPermission]);

  return { permission, requestPermission, requestPermissionOnce };
}
