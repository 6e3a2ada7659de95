import { formatNumber, formatOrdinal } from './format';

/** Tied riders keep one order, so that their rows do not swap each second. */
export function sortEntries(entries) {
  return [...entries].sort((a, b) => a.rank - b.rank || a.entryId - b.entryId);
}

/** `updates` holds one `[entryId, rank, energy]` per ranked rider. */
export function applyRankUpdate(entries, updates) {
  const updatesByEntryId = new Map(updates.map(([entryId, rank, energy]) => [entryId, { rank, energy }]));
  return sortEntries(entries.map((entry) => ({ ...entry, ...updatesByEntryId.get(entry.entryId) })));
}

function formatGap(leadingEntry, trailingEntry) {
  const gapKj = leadingEntry.energy - trailingEntry.energy;
  return gapKj < 1 ? 'Under 1 kJ' : `${formatNumber(gapKj)} kJ`;
}

/** "3 kJ behind 3rd", or for the leader "12 kJ ahead of 2nd". `entries` are sorted and include `ownEntry`. */
export function describeGap(entries, ownEntry) {
  const entryAhead = entries.findLast(({ rank }) => rank < ownEntry.rank);
  if (entryAhead) return `${formatGap(entryAhead, ownEntry)} behind ${formatOrdinal(entryAhead.rank)}`;

  const entryBehind = entries.find((entry) => entry !== ownEntry);
  if (!entryBehind) return 'Leading the class';
  if (entryBehind.rank === ownEntry.rank) return 'Tied for 1st';
  return `${formatGap(ownEntry, entryBehind)} ahead of ${formatOrdinal(entryBehind.rank)}`;
}
