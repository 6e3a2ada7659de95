import { useStore } from 'zustand';

import { useDependencies } from '../context/DependenciesContext';

/** Returns `{ appearance, setAppearance }`; `appearance` is 'system', 'light' or 'dark'. */
export function useAppearance() {
  const { appearance, setAppearance } = useStore(useDependencies().settingsStore);
  return { appearance, setAppearance };
}
