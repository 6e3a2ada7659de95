import { getZoneThresholds } from '../utils/heartRateZones.js';
import { serializeReferenceRide } from './referenceRide.js';
import { serializeTimestamp } from './values.js';

/** Needs `result.classSession` and `result.instructor`. */
export function serializeResult(result) {
  return {
    id: result.id,
    classId: result.classId,
    memberId: result.memberId,
    classType: result.classType,
    className: result.classSession.name,
    instructorName: result.instructor.name,
    date: serializeTimestamp(result.date),
    localDate: result.localDate,
    durationMin: result.durationMin,
    avgHr: result.avgHr,
    maxHr: result.maxHr,
    avgPowerW: result.avgPowerW,
    maxPowerW: result.maxPowerW,
    avgCadenceRpm: result.avgCadenceRpm,
    distanceKm: result.distanceKm,
    calories: result.calories,
    energy: result.energy,
    rank: result.rank,
    riders: result.riders,
    zoneSeconds: result.zoneSeconds,
    isPersonalBest: result.isPersonalBest,
    isExcludedFromBests: result.isExcludedFromBests,
  };
}

/** `result` is the ride that achieved the milestone. */
export function serializeMilestone(milestone, result) {
  return {
    id: milestone.id,
    memberId: milestone.memberId,
    kind: milestone.kind,
    threshold: milestone.threshold,
    classType: milestone.kind === 'pb' ? result.classType : null,
    resultId: milestone.resultId,
    achievedAt: serializeTimestamp(milestone.achievedAt),
    localDate: result.localDate,
  };
}

export function serializeResultDetail({
  result,
  readings,
  energyCurve,
  bestEfforts,
  comparison,
  milestones,
}) {
  return {
    ...serializeResult(result),
    series: { powerW: readings.powerW, hr: readings.hr },
    energyCurve,
    bestEfforts,
    zoneThresholds: getZoneThresholds(result.zoneMaxHr),
    comparison: serializeReferenceRide(comparison),
    milestones: milestones.map((milestone) => serializeMilestone(milestone, result)),
  };
}
