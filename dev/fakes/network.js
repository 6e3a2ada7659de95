import { createEmitter } from './createEmitter';

/** Follows the browser's online and offline events; elsewhere only `setOnline` changes the state. */
export function createFakeNetwork() {
  const changes = createEmitter();
  let isOnline = globalThis.navigator?.onLine ?? true;

  function setOnline(nextIsOnline) {
    isOnline = nextIsOnline;
    changes.emit(isOnline);
  }

  globalThis.addEventListener?.('online', () => setOnline(true));
  globalThis.addEventListener?.('offline', () => setOnline(false));

  return {
    subscribe(listener) {
      listener(isOnline);
      return changes.subscribe(listener);
    },
    setOnline,
  };
}
