import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';

import { CancelledView, FinishedView } from '../../components/live/ClassEndedViews';
import { NoClassView } from '../../components/live/NoClassView';
import { RideView } from '../../components/live/RideView';
import { WaitingView } from '../../components/live/WaitingView';
import { useDependencies } from '../../context/DependenciesContext';
import { ThemeProvider } from '../../context/ThemeContext';
import { useLive } from '../../hooks/useLive';

const VIEWS_BY_CLASS_STATE = {
  scheduled: WaitingView,
  live: RideView,
  finished: FinishedView,
  cancelled: CancelledView,
};

function useKeepAwake(isEnabled) {
  const { keepAwake } = useDependencies().services;
  useEffect(() => {
    if (!isEnabled) return undefined;
    keepAwake.activate();
    return () => {
      keepAwake.deactivate();
    };
  }, [isEnabled, keepAwake]);
}

export function LiveScreen() {
  const isFocused = useIsFocused();
  const classState = useLive((state) => state.classState);
  const classSession = useLive((state) => state.booking?.classSession);
  const StateContent = VIEWS_BY_CLASS_STATE[classState] ?? NoClassView;
  useKeepAwake(isFocused && (classState === 'scheduled' || classState === 'live'));

  return (
    <ThemeProvider appearance="dark">
      {isFocused ? <StatusBar style="light" /> : null}
      <StateContent classSession={classSession} />
    </ThemeProvider>
  );
}
