import { createStorageKey } from '../constants/storageKeys';

const OFFSET_KEY = createStorageKey('serverClockOffset');
const MAX_MESSAGE_LATENCY_MS = 1000;

/** The server's time, as an offset from the phone's clock that survives an offline restart. */
export function createServerClock({ keyValueStorage, onError }) {
  const listeners = new Set();
  let offsetMs = 0;

  return {
    /** Returns milliseconds since the epoch. */
    getTime: () => Date.now() + offsetMs,

    /**
     * The server stamped `serverTime` (ISO 8601) between `requestedAt` (phone time) and now, which bounds
     * the offset. The offset moves only as far as those bounds require, so a slow response cannot skew it.
     */
    synchronize(serverTime, requestedAt = Date.now() - MAX_MESSAGE_LATENCY_MS) {
      const serverTimeMs = Date.parse(serverTime);
      if (Number.isNaN(serverTimeMs)) return;

      const minOffsetMs = serverTimeMs - Date.now();
      const maxOffsetMs = serverTimeMs - requestedAt;
      const nextOffsetMs = Math.max(minOffsetMs, Math.min(offsetMs, maxOffsetMs));
      if (nextOffsetMs === offsetMs) return;

      offsetMs = nextOffsetMs;
      keyValueStorage.setItem(OFFSET_KEY, String(offsetMs)).catch(onError);
      listeners.forEach((listener) => listener());
    },

    /** Calls `listener` when the offset changes, and returns the function that unsubscribes it. */
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async restore() {
      offsetMs = Number(await keyValueStorage.getItem(OFFSET_KEY)) || 0;
    },
  };
}
