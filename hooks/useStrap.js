import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useDependencies } from '../context/DependenciesContext';

/**
 * Returns the strap connection's state and its actions `scan`, `stopScan`, `pair` and `forget`.
 * A heart-rate packet does not render the caller again.
 */
export function useStrap() {
  const { strapStore, strapActions } = useDependencies();
  const state = useStore(
    strapStore,
    useShallow(({ hr, ...connectionState }) => connectionState),
  );
  return { ...state, ...strapActions };
}

/** Returns the strap's current bpm, or null without a reading. */
export function useStrapHeartRate() {
  return useStore(useDependencies().strapStore, (state) => state.hr);
}

/** Returns whether the strap delivers a reading, without rendering the caller again for each one. */
export function useHasStrapReading() {
  return useStore(useDependencies().strapStore, (state) => state.hr !== null);
}
