import { createBatcher } from './createBatcher.js';

/**
 * Returns `enqueue(key, item)`, which resolves to the item's outcome. Each key has a batcher of its own.
 *
 * @param processBatch `(key, items)`, resolving to one outcome per item. An Error outcome rejects only its own item.
 */
export function createBatchQueue(processBatch) {
  const batchersByKey = new Map();

  async function settleEntries(key, entries) {
    const items = entries.map(({ item }) => item);
    const outcomes = await processBatch(key, items).catch((error) => items.map(() => error));
    entries.forEach(({ resolve, reject }, index) => {
      if (outcomes[index] instanceof Error) reject(outcomes[index]);
      else resolve(outcomes[index]);
    });
  }

  return function enqueue(key, item) {
    if (!batchersByKey.has(key)) {
      const onIdle = () => batchersByKey.delete(key);
      batchersByKey.set(
        key,
        createBatcher((entries) => settleEntries(key, entries), { onIdle }),
      );
    }
    return new Promise((resolve, reject) => batchersByKey.get(key).add({ item, resolve, reject }));
  };
}
