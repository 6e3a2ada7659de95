import { setTimeout as sleep } from 'node:timers/promises';

/**
 * Collects items and passes them to `processBatch`, which must not reject. One batch runs at a time, `delayMs` after
 * its first item or the previous batch, so that any number of items costs a bounded number of queries.
 */
export function createBatcher(processBatch, { delayMs = 0, onIdle } = {}) {
  let items = [];
  let loopPromise = null;

  async function runLoop() {
    while (items.length > 0) {
      await (delayMs > 0 ? sleep(delayMs) : Promise.resolve());
      const batch = items;
      items = [];
      await processBatch(batch);
    }
    loopPromise = null;
    onIdle?.();
  }

  return {
    add(item) {
      items.push(item);
      loopPromise ??= runLoop();
    },
    /** Resolves when no item is waiting or being processed. */
    async waitUntilIdle() {
      await loopPromise;
    },
  };
}
