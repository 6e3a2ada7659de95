import { formatCount, formatOrdinal } from './format';
import { formatClassCount, formatEnergyMargin } from './resultText';

/** "42 kJ behind 3rd". The entries list only the top riders, so the rank directly above may be unknown. */
export function describeMonthStanding(ownEntry, { entries, riderCount }) {
  const entryAbove = entries.findLast((entry) => entry.rank < ownEntry.rank);
  if (!entryAbove)
    return riderCount === 1 ? 'The first to ride' : `Top of ${formatCount(riderCount, 'rider')}`;
  return `${formatEnergyMargin(entryAbove.energy - ownEntry.energy)} behind ${formatOrdinal(entryAbove.rank)}`;
}

export function describeInstructor({ upcomingClassCount, rideCount }) {
  const schedule = `${upcomingClassCount === 0 ? 'No classes' : formatClassCount(upcomingClassCount)} in the next 7 days`;
  return rideCount === 0 ? schedule : `${schedule}\n${formatCount(rideCount, 'ride')} together`;
}
