import { useStore } from 'zustand';

import { useDependencies } from '../context/DependenciesContext';
import { selectIsOffline } from '../stores/connectivityStore';

/** True while the phone has no network or the server does not answer. */
export function useIsOffline() {
  return useStore(useDependencies().connectivityStore, selectIsOffline);
}
