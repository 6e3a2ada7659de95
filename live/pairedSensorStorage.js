import { z } from 'zod';

import { createStorageKey } from '../constants/storageKeys';

const pairedSensorSchema = z.object({ deviceId: z.string(), name: z.string(), lastSeen: z.string() });

/** Stores one member's PairedSensor. The key holds `memberId`, so members who share a phone share no strap. */
export function createPairedSensorStorage(keyValueStorage, memberId) {
  const key = createStorageKey(`pairedSensor:${memberId}`);
  return {
    /** An unreadable record counts as no pairing, which the member repairs by pairing again. */
    async load() {
      try {
        return pairedSensorSchema.parse(JSON.parse(await keyValueStorage.getItem(key)));
      } catch {
        return null;
      }
    },
    save: (pairedSensor) => keyValueStorage.setItem(key, JSON.stringify(pairedSensor)),
    remove: () => keyValueStorage.removeItem(key),
  };
}
