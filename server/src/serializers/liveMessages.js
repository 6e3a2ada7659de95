import { getCalories } from '../utils/calories.js';
import { serializePrivacySettings } from './privacy.js';
import { serializeTimestamp } from './values.js';

export function serializeClassStateMessage({ state, startedAt }) {
  return {
    type: 'classState',
    state,
    startedAt: serializeTimestamp(startedAt),
    serverTime: serializeTimestamp(new Date()),
  };
}

/** For the rider whose ride it is. */
export function serializeSampleMessage(classId, ride) {
  return {
    type: 'sample',
    sample: {
      classId,
      memberId: ride.memberId,
      t: ride.t,
      hr: ride.hr,
      powerW: ride.powerW,
      cadenceRpm: ride.cadenceRpm,
      speedKmh: ride.speedKmh,
      distanceKm: ride.distanceKm,
      calories: getCalories(ride),
      energy: ride.energy,
    },
  };
}

export function serializeRankUpdateMessage(rankedRiders) {
  return {
    type: 'rankUpdate',
    entries: rankedRiders.map(({ entryId, rank, energy }) => [entryId, rank, energy]),
  };
}

export function serializePrivacyAppliedMessage(privacy) {
  return { type: 'privacyApplied', privacy: serializePrivacySettings(privacy) };
}

export function serializeSampleAckMessage(recordedAt) {
  return { type: 'sampleAck', recordedAt };
}

export function serializeHeartbeatMessage() {
  return { type: 'heartbeat', serverTime: serializeTimestamp(new Date()) };
}
