import { useStore } from 'zustand';

import { useDependencies } from '../context/DependenciesContext';

/** `isFirstRun` is true from joining a first studio until `finishFirstRun()` or the next cold start. */
export function useFirstRun() {
  const { sessionStore } = useDependencies();
  const isFirstRun = useStore(sessionStore, (state) => state.isFirstRun);
  return { isFirstRun, finishFirstRun: () => sessionStore.getState().setIsFirstRun(false) };
}
