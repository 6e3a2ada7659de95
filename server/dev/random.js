import { hash } from 'node:crypto';

/** Returns a generator of numbers in [0, 1) that depends only on `seedText` (a linear congruential generator). */
export function createRandom(seedText) {
  let state = hash('sha256', seedText, 'buffer').readUInt32BE();
  return function getRandomNumber() {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}

export function pickRandomItems(items, count, getRandomNumber) {
  return items
    .map((item) => ({ item, sortKey: getRandomNumber() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .slice(0, count)
    .map(({ item }) => item);
}

/** Returns a UUID that depends only on `name`, so that a repeated write addresses the same record. */
export function deriveUuid(name) {
  return hash('sha256', name).replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
}
