import { createLiveEntry } from '../test/liveFactories';
import { describeGap } from './liveLeaderboard';

it.each([
  ['3 kJ behind 2nd', [1, 2, 3], [320, 304, 301], 2],
  ['19 kJ behind 1st', [1, 2, 2], [320, 301, 301], 2],
  ['Under 1 kJ behind 1st', [1, 2], [301.4, 301], 1],
  ['16 kJ ahead of 2nd', [1, 2], [320, 304], 0],
  ['Tied for 1st', [1, 1], [320, 320], 1],
  ['Leading the class', [1], [320], 0],
])('describes "%s" for ranks %j', (expectedText, ranks, energies, ownIndex) => {
  const entries = ranks.map((rank, index) => createLiveEntry(rank, energies[index]));
  expect(describeGap(entries, entries[ownIndex])).toBe(expectedText);
});
