import { formatNumber } from './format';
import { formatClassCount } from './resultText';

const MAX_FEATURED_COUNT = 8;

export const MILESTONE_ICONS = { classes: 'bicycle', energy: 'flash', pb: 'trophy' };

export const isUpcoming = (milestone) => milestone.progress !== undefined;

/** Rounds to the nearest integer, as every other total is shown, but never up to the unreached `threshold`. */
function roundProgress({ threshold, progress }) {
  return Math.min(Math.round(progress), threshold - 1);
}

/** "87 of 100". */
export function formatProgress(milestone) {
  return `${formatNumber(roundProgress(milestone))} of ${formatNumber(milestone.threshold)}`;
}

/** "50 classes", "10,000 kJ in total" or "Climb best: 479 kJ". */
export function getMilestoneTitle({ kind, threshold, classType }) {
  if (kind === 'pb') return `${classType} best: ${formatNumber(threshold)} kJ`;
  if (kind === 'energy') return `${formatNumber(threshold)} kJ in total`;
  return threshold === 1 ? 'First class' : formatClassCount(threshold);
}

/** The two short lines of a milestone's tile. */
export function getMilestoneTileTexts(milestone) {
  const { kind, threshold, classType, progress } = milestone;
  const value = formatNumber(threshold);
  if (kind === 'pb') return { value: `${value} kJ`, caption: `${classType} best` };
  if (kind === 'energy') {
    const percent = Math.floor((progress / threshold) * 100);
    return { value: `${value} kJ`, caption: isUpcoming(milestone) ? `${percent}% there` : 'In total' };
  }
  if (isUpcoming(milestone))
    return { value: getMilestoneTitle(milestone), caption: formatProgress(milestone) };
  return threshold === 1 ? { value: '1st', caption: 'Class' } : { value, caption: 'Classes' };
}

/** "13 classes" or "1,250 kJ". */
export function formatRemaining(milestone) {
  const remaining = milestone.threshold - roundProgress(milestone);
  return milestone.kind === 'classes' ? formatClassCount(remaining) : `${formatNumber(remaining)} kJ`;
}

const isFirstOfItsKind = (milestone, index, milestones) =>
  milestones.findIndex(
    ({ kind, classType }) => kind === milestone.kind && classType === milestone.classType,
  ) === index;

/** Returns the next threshold of each kind, the one nearest to completion first. */
export function listNextMilestones(upcoming) {
  return upcoming
    .filter(isFirstOfItsKind)
    .sort((a, b) => b.progress / b.threshold - a.progress / a.threshold);
}

/** The latest milestone, then the next ones, then earlier ones that no later milestone has superseded. */
export function listFeaturedMilestones({ items, upcoming }) {
  const standing = items.filter(isFirstOfItsKind);
  return [...standing.slice(0, 1), ...listNextMilestones(upcoming), ...standing.slice(1)].slice(
    0,
    MAX_FEATURED_COUNT,
  );
}
