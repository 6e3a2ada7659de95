import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useDependencies } from '../../context/DependenciesContext';
import { queryKeys } from '../../hooks/queryKeys';
import { useActiveRide, useRideProgress, useRideResultId } from '../../hooks/useRideLifecycle';

/**
 * Runs the member's ride behind every tab, and opens its summary when the class finishes. While a screen
 * covers the tabs the summary waits, so that it never interrupts a form.
 */
export function RideObserver() {
  const { liveStore, queryClient } = useDependencies();
  const navigation = useNavigation();
  const areTabsFocused = useIsFocused();
  useActiveRide();
  useRideProgress();
  const resultId = useRideResultId();

  useEffect(() => {
    if (!resultId || !areTabsFocused) return;
    navigation.navigate('SessionDetail', { resultId, celebrate: true });
    liveStore.getState().closeRide();
  }, [resultId, areTabsFocused, liveStore, navigation]);

  useEffect(() => {
    if (!resultId) return;
    queryClient.invalidateQueries({ queryKey: queryKeys.results });
    queryClient.invalidateQueries({ queryKey: queryKeys.studio });
  }, [resultId, queryClient]);

  return null;
}
