import { useEffect, useState } from 'react';

import { useDependencies } from '../context/DependenciesContext';

/** Returns the server's time in milliseconds since the epoch, and renders again every `intervalMs`. */
export function useServerTime(intervalMs = 1000) {
  const { serverClock, services } = useDependencies();
  const [time, setTime] = useState(serverClock.getTime);

  useEffect(() => {
    const updateTime = () => setTime(serverClock.getTime());
    const intervalId = setInterval(updateTime, intervalMs);
    const unsubscribeFromClock = serverClock.subscribe(updateTime);
    // Timers are suspended in the background.
    const unsubscribeFromLifecycle = services.appLifecycle.subscribe(updateTime);
    return () => {
      clearInterval(intervalId);
      unsubscribeFromClock();
      unsubscribeFromLifecycle();
    };
  }, [intervalMs, serverClock, services]);

  return time;
}
