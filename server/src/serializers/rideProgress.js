import { serializeReferenceRide } from './referenceRide.js';

export function serializeRideProgress({ totals, referenceRide, resultId }) {
  return {
    lastT: totals.lastT,
    power: { sum: totals.powerSum, count: totals.powerCount },
    cadence: { sum: totals.cadenceSum, count: totals.cadenceCount },
    maxPowerW: totals.maxPowerW,
    recentPower: totals.recentPower,
    personalBest: serializeReferenceRide(referenceRide),
    resultId,
  };
}
