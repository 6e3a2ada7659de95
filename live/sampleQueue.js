import { z } from 'zod';

import { createStorageKey } from '../constants/storageKeys';

/** At one sample per second a chunk is 6 kB, which is quick to rewrite and fits one upload request. */
export const CHUNK_DURATION_MS = 5 * 60_000;
/** 12 hours of riding, under 1 MB of the 6 MB that AsyncStorage has on Android. */
export const MAX_CHUNK_COUNT = 144;

const storedChunkSchema = z.object({
  classId: z.string(),
  samples: z.array(z.tuple([z.number(), z.number()])).nonempty(),
});

const getKeyPrefix = (memberId) => createStorageKey(`samples:${memberId}:`);

async function listChunkKeys(keyValueStorage, memberId) {
  const keys = await keyValueStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(getKeyPrefix(memberId)));
}

function parseChunk(text) {
  try {
    return storedChunkSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

export async function deleteSampleQueue(keyValueStorage, memberId) {
  await keyValueStorage.multiRemove(await listChunkKeys(keyValueStorage, memberId));
}

/**
 * One member's unacknowledged strap samples, `{ recordedAtMs, hr }`. Memory is authoritative and every change
 * is written to `keyValueStorage`, one key per class and CHUNK_DURATION_MS. A storage failure goes to `onError`.
 */
export function createSampleQueue({ keyValueStorage, memberId, onError }) {
  const chunksByKey = new Map();
  const unsavedKeys = new Set();
  // Every write follows the load, so that a sample added meanwhile cannot overwrite a stored chunk.
  let lastOperation = loadChunks().catch(onError);

  function insertSample(classId, recordedAtMs, hr) {
    const windowIndex = Math.floor(recordedAtMs / CHUNK_DURATION_MS);
    const key = `${getKeyPrefix(memberId)}${classId}:${windowIndex}`;
    if (!chunksByKey.has(key)) chunksByKey.set(key, { key, classId, windowIndex, hrByTime: new Map() });
    chunksByKey.get(key).hrByTime.set(recordedAtMs, hr);
    return key;
  }

  async function loadChunks() {
    const entries = await keyValueStorage.multiGet(await listChunkKeys(keyValueStorage, memberId));
    for (const [key, text] of entries) {
      const chunk = parseChunk(text);
      if (!chunk) scheduleSave(key);
      chunk?.samples.forEach(([recordedAtMs, hr]) => insertSample(chunk.classId, recordedAtMs, hr));
    }
  }

  function saveChunk(key) {
    unsavedKeys.delete(key);
    const chunk = chunksByKey.get(key);
    if (!chunk) return keyValueStorage.removeItem(key);
    return keyValueStorage.setItem(
      key,
      JSON.stringify({ classId: chunk.classId, samples: [...chunk.hrByTime] }),
    );
  }

  function scheduleSave(key) {
    if (unsavedKeys.has(key)) return;
    unsavedKeys.add(key);
    lastOperation = lastOperation.then(() => saveChunk(key)).catch(onError);
  }

  function findOldestChunk() {
    return [...chunksByKey.values()].sort((a, b) => a.windowIndex - b.windowIndex)[0];
  }

  return {
    /** Resolves when the stored samples are loaded and every earlier change is written. */
    waitUntilIdle: () => lastOperation,

    getSampleCount: () => [...chunksByKey.values()].reduce((count, chunk) => count + chunk.hrByTime.size, 0),

    /** Returns the oldest chunk as `{ classId, samples }` in time order, or null when the queue is empty. */
    getOldestBatch() {
      const chunk = findOldestChunk();
      if (!chunk) return null;
      const samples = [...chunk.hrByTime].map(([recordedAtMs, hr]) => ({ recordedAtMs, hr }));
      return { classId: chunk.classId, samples: samples.sort((a, b) => a.recordedAtMs - b.recordedAtMs) };
    },

    /** Above MAX_CHUNK_COUNT the oldest chunk is discarded. */
    add(classId, { recordedAtMs, hr }) {
      scheduleSave(insertSample(classId, recordedAtMs, hr));
      if (chunksByKey.size <= MAX_CHUNK_COUNT) return;
      const { key } = findOldestChunk();
      chunksByKey.delete(key);
      scheduleSave(key);
    },

    remove(classId, recordedAtMs) {
      for (const chunk of chunksByKey.values()) {
        if (chunk.classId !== classId || !chunk.hrByTime.delete(recordedAtMs)) continue;
        if (chunk.hrByTime.size === 0) chunksByKey.delete(chunk.key);
        scheduleSave(chunk.key);
      }
    },
  };
}
