import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { createStorageKey } from '../constants/storageKeys';

/** Settings of this phone, which outlive a sign-out. `store.persist.rehydrate()` loads them. */
export function createSettingsStore({ keyValueStorage }) {
  return createStore(
    persist(
      (set) => ({
        appearance: 'system',
        setAppearance: (appearance) => set({ appearance }),
      }),
      {
        name: createStorageKey('settings'),
        storage: createJSONStorage(() => keyValueStorage),
        skipHydration: true,
      },
    ),
  );
}
