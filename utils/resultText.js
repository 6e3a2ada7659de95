import { formatCount, formatNumber, formatOrdinal } from './format';
import { formatDayKey } from './studioTime';

export const hasBikeData = (result) => result.rank !== null;

export const hasZoneTime = (result) => result.zoneSeconds.some((seconds) => seconds > 0);

export const formatClassCount = (classCount) => formatCount(classCount, 'class', 'classes');

export const formatFullDate = (dayKey) => formatDayKey(dayKey, 'd MMM yyyy');

/** "January 2027" for '2027-01'. */
export const formatMonth = (month) => formatDayKey(`${month}-01`, 'MMMM yyyy');

/** The size of an energy difference: "11 kJ", or "0.4 kJ" where a whole number would hide it. */
export function formatEnergyMargin(energy) {
  const margin = Math.abs(energy);
  return `${formatNumber(margin, margin < 9.95 ? 1 : 0).replace(/\.0$/, '')} kJ`;
}

/** "87 classes · 11-week streak". */
export function describeHistory({ classCount, streakWeekCount }) {
  if (classCount === 0) return 'No classes yet';
  const classes = formatClassCount(classCount);
  return streakWeekCount > 1 ? `${classes} · ${streakWeekCount}-week streak` : classes;
}

/** "Tue 12 Jan · 45 min · 3rd of 24". */
export function describeResult(result) {
  const standing = hasBikeData(result)
    ? `${formatOrdinal(result.rank)} of ${formatNumber(result.riders)}`
    : 'No bike data';
  return `${formatDayKey(result.localDate)} · ${result.durationMin} min · ${standing}`;
}

/**
 * Returns `{ text, icon, color }` on how a ride relates to the member's best. `result.comparison` is undefined
 * until the ride's detail has loaded, and null when there is no other ride of its class type.
 */
export function describeBestStatus(result) {
  const { classType, comparison, energy } = result;
  const createNeutralStatus = (icon, text) => ({ icon, text, color: 'textSecondary' });
  const createBestStatus = (text) => ({ icon: 'trophy', text, color: 'success' });

  if (!hasBikeData(result)) return createNeutralStatus('checkmark-circle', 'Class attended');
  if (result.isExcludedFromBests) return createNeutralStatus('remove-circle', 'Excluded from bests');
  if (result.isPersonalBest) {
    const margin = comparison ? ` by ${formatEnergyMargin(energy - comparison.energy)}` : '';
    return createBestStatus(`New personal best${margin}`);
  }
  if (comparison === undefined) return createNeutralStatus('flash', 'Total energy');
  if (comparison === null) return createNeutralStatus('flag', `Your ${classType} baseline`);
  if (energy > comparison.energy) return createBestStatus(`Your best ${classType} ride`);
  if (energy === comparison.energy) return createBestStatus('Level with your best');
  return createNeutralStatus('flag', `${formatEnergyMargin(comparison.energy - energy)} below your best`);
}

/** "Tue 12 Jan · Maya Chen · 45 min", with the year in place of the weekday for another year's ride. */
export function describeClass({ localDate, instructorName, durationMin }, todayKey) {
  const isThisYear = localDate.slice(0, 4) === todayKey.slice(0, 4);
  return `${isThisYear ? formatDayKey(localDate) : formatFullDate(localDate)} · ${instructorName} · ${durationMin} min`;
}
