import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useDependencies } from '../context/DependenciesContext';

/** Subscribes to one value of the live store. Select the narrowest one: the store changes every second. */
export function useLive(selector) {
  return useStore(useDependencies().liveStore, selector);
}

/**
 * Returns the whole seconds from `instant` to the server's time, negative before it. It renders again exactly when
 * that number changes, so two clocks on one screen never disagree.
 */
export function useSecondsSince(instant) {
  const { serverClock } = useDependencies();
  const instantMs = new Date(instant).getTime();
  const [now, setNow] = useState(serverClock.getTime);

  useEffect(() => {
    let timeoutId;
    function scheduleTick() {
      const elapsedMs = serverClock.getTime() - instantMs;
      const delayMs = (Math.floor(elapsedMs / 1000) + 1) * 1000 - elapsedMs;
      timeoutId = setTimeout(() => {
        setNow(serverClock.getTime());
        scheduleTick();
      }, delayMs);
    }
    scheduleTick();
    return () => clearTimeout(timeoutId);
  }, [instantMs, serverClock]);

  return Math.floor((now - instantMs) / 1000);
}

/** Returns the whole seconds since the class started. Call it only while the class is live. */
export function useElapsedSeconds() {
  return useSecondsSince(useLive((state) => state.startedAt));
}
