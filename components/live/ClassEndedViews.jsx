import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator } from 'react-native';

import { useDependencies } from '../../context/DependenciesContext';
import { useTheme } from '../../context/ThemeContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import { Screen } from '../Screen';
import { StateView } from '../StateView';

/** Shown between the end of the class and its summary. */
export function FinishedView({ classSession }) {
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  return (
    <Screen title="Live" eyebrow={classSession.name} isOffline={isOffline}>
      <StateView
        icon="flag"
        tone="success"
        title="Class complete"
        message={
          isOffline
            ? "Your ride is saved. Your summary opens as soon as you're back online."
            : 'Your ride is saved. Getting your summary…'
        }
      >
        {isOffline ? null : <ActivityIndicator aria-hidden color={colors.textSecondary} />}
      </StateView>
    </Screen>
  );
}

export function CancelledView({ classSession }) {
  const { liveStore } = useDependencies();
  const navigation = useNavigation();

  function openSchedule() {
    navigation.navigate('Schedule');
    liveStore.getState().closeRide();
  }

  return (
    <Screen title="Live" eyebrow={classSession.name}>
      <StateView
        icon="close"
        tone="warning"
        title="Class cancelled"
        message="The studio called off this class, so your booking is cancelled too."
        actionLabel="Find another class"
        onAction={openSchedule}
      />
    </Screen>
  );
}
