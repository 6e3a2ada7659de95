/**
 * Returns `enqueue(key, item)`. One batch per key runs at a time; the items that arrive meanwhile form the next one.
 *
 * @param processBatch `(key, items)`, resolving to one outcome per item. An Error outcome rejects only its own item.
 */
export function createBatchQueue(processBatch) {
  const pendingEntriesByKey = new Map();

  async function drainQueue(key, pendingEntries) {
    while (pendingEntries.length > 0) {
      const entries = pendingEntries.splice(0);
      const items = entries.map(({ item }) => item);
      const outcomes = await processBatch(key, items).catch((error) => items.map(() => error));
      entries.forEach(({ resolve, reject }, index) => {
        if (outcomes[index] instanceof Error) reject(outcomes[index]);
        else resolve(outcomes[index]);
      });
    }
    pendingEntriesByKey.delete(key);
  }

  return function enqueue(key, item) {
    return new Promise((resolve, reject) => {
      const entry = { item, resolve, reject };
      if (pendingEntriesByKey.has(key)) {
        pendingEntriesByKey.get(key).push(entry);
      } else {
        pendingEntriesByKey.set(key, [entry]);
        drainQueue(key, pendingEntriesByKey.get(key));
      }
    });
  };
}
