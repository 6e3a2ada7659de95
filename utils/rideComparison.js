import { formatEnergyMargin } from './resultText';

const SPLIT_COUNT = 10;
const CURVE_PRECISION_KJ = 0.1;

/**
 * Whether the bike's samples shaped `energyCurve`. With only a published total the server draws a straight line,
 * whose gains and losses would be invented.
 */
export function hasMeasuredCurve({ energyCurve, energy, maxPowerW }) {
  const getStraightEnergy = (step) => (energy * step) / (energyCurve.length - 1);
  return (
    maxPowerW !== null ||
    energyCurve.some((value, step) => Math.abs(value - getStraightEnergy(step)) > CURVE_PRECISION_KJ)
  );
}

/**
 * Divides a ride into equal parts and returns `{ startMin, endMin, energyGain }` for each: the kJ gained on the
 * reference ride over the same fraction of its duration, negative for a loss.
 */
export function computeSplits({ energyCurve, durationMin }, referenceCurve) {
  const stepsPerSplit = (energyCurve.length - 1) / SPLIT_COUNT;
  const getLead = (boundary) =>
    energyCurve[boundary * stepsPerSplit] - referenceCurve[boundary * stepsPerSplit];
  const getMinute = (boundary) => Math.round((boundary * durationMin) / SPLIT_COUNT);
  return Array.from({ length: SPLIT_COUNT }, (_, index) => ({
    startMin: getMinute(index),
    endMin: getMinute(index + 1),
    energyGain: Math.round((getLead(index + 1) - getLead(index)) * 10) / 10,
  }));
}

/** Names the part with the largest gain and the part with the largest loss. */
export function describeSplits(splits) {
  const sortedSplits = [...splits].sort((a, b) => b.energyGain - a.energyGain);
  const bestSplit = sortedSplits[0];
  const worstSplit = sortedSplits.at(-1);
  const describeSplit = (verb, { startMin, endMin, energyGain }) =>
    `${verb} most in minutes ${startMin}–${endMin} (${formatEnergyMargin(energyGain)}).`;
  const sentences = [
    bestSplit.energyGain > 0 && describeSplit('Gained', bestSplit),
    worstSplit.energyGain < 0 && describeSplit('Lost', worstSplit),
  ];
  return sentences.filter(Boolean).join(' ') || 'Level from start to finish.';
}

/** "11 kJ ahead", "0.4 kJ behind" or "Level". */
export function describeLead(energyLead) {
  if (Math.abs(energyLead) < 0.05) return 'Level';
  return `${formatEnergyMargin(energyLead)} ${energyLead > 0 ? 'ahead' : 'behind'}`;
}
