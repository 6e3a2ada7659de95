import { useStore } from 'zustand';

import { useDependencies } from '../context/DependenciesContext';
import { useServerTime } from './useServerTime';

// Under a second, so that timer drift never makes a displayed clock skip a number.
export const CLOCK_INTERVAL_MS = 250;

/** Subscribes to one value of the live store. Select the narrowest one: the store changes every second. */
export function useLive(selector) {
  return useStore(useDependencies().liveStore, selector);
}

/** Returns the whole seconds since the class started. Call it only while the class is live. */
export function useElapsedSeconds() {
  const startedAt = useLive((state) => state.startedAt);
  return Math.floor((useServerTime(CLOCK_INTERVAL_MS) - Date.parse(startedAt)) / 1000);
}
