import { isDeepStrictEqual } from 'node:util';
import {
  serializeClassStateMessage,
  serializePrivacyAppliedMessage,
  serializeRankUpdateMessage,
  serializeSampleMessage,
} from '../serializers/liveMessages.js';
import { serializeLeaderboardEntry } from '../serializers/privacy.js';
import { hasCurrentReadings } from '../services/samples/liveRides.js';
import { encodeMessage } from './RiderConnection.js';

// A snapshot is `{ classId, roster, rides, rankedRiders }`: what a class's sockets were last told.

const entryTextsBySnapshot = new WeakMap();

/** Viewers differ only in their own entry, so the JSON of the other entries is built once per snapshot. */
function encodeLeaderboard(snapshot, viewerId, publicUrl) {
  const formatEntry = (rider, viewerId) =>
    JSON.stringify(serializeLeaderboardEntry(rider, { viewerId, publicUrl }));
  const sharedTexts =
    entryTextsBySnapshot.get(snapshot) ?? snapshot.rankedRiders.map((rider) => formatEntry(rider, null));
  entryTextsBySnapshot.set(snapshot, sharedTexts);
  const entryTexts = snapshot.rankedRiders.map((rider, index) =>
    rider.member.id === viewerId ? formatEntry(rider, viewerId) : sharedTexts[index],
  );
  return Buffer.from(`{"type":"leaderboard","entries":[${entryTexts.join(',')}]}`);
}

function hasLeaderboardChanged(previous, current, publicUrl) {
  // Under one roster, riders only join the ranking, and rankUpdate carries everything else.
  if (previous.roster === current.roster) return previous.rankedRiders.length !== current.rankedRiders.length;
  return !encodeLeaderboard(previous, null, publicUrl).equals(encodeLeaderboard(current, null, publicUrl));
}

/** Returns the encoded messages for a socket that has just connected. */
export function createInitialMessages(snapshot, memberId, publicUrl) {
  const messages = [
    encodeMessage(serializeClassStateMessage(snapshot.roster)),
    encodeLeaderboard(snapshot, memberId, publicUrl),
  ];
  const ride = snapshot.rides.get(memberId);
  if (hasCurrentReadings(snapshot.roster, ride)) {
    messages.push(encodeMessage(serializeSampleMessage(snapshot.classId, ride)));
  }
  return messages;
}

/**
 * Encodes what all riders share once, and returns a function from a member id to the encoded messages that take that
 * member's socket from snapshot `previous` to `current`.
 */
export function prepareUpdateMessages(previous, current, publicUrl) {
  const { classId, roster, rides, rankedRiders } = current;
  const classState =
    roster.state !== previous.roster.state && encodeMessage(serializeClassStateMessage(roster));
  const rankUpdate = rides !== previous.rides && encodeMessage(serializeRankUpdateMessage(rankedRiders));
  const isLeaderboardChanged = hasLeaderboardChanged(previous, current, publicUrl);

  return function createUpdateMessages(memberId) {
    const messages = classState ? [classState] : [];
    const rider = roster.riders.get(memberId);
    if (!rider) return messages;

    const ride = rides.get(memberId);
    if (ride && ride.t > (previous.rides.get(memberId)?.t ?? -1)) {
      messages.push(encodeMessage(serializeSampleMessage(classId, ride)));
    }
    if (isLeaderboardChanged) messages.push(encodeLeaderboard(current, memberId, publicUrl));
    if (rankUpdate) messages.push(rankUpdate);
    const { privacy } = rider.member;
    const previousPrivacy = previous.roster.riders.get(memberId)?.member.privacy;
    if (roster !== previous.roster && !isDeepStrictEqual(privacy, previousPrivacy)) {
      messages.push(encodeMessage(serializePrivacyAppliedMessage(privacy)));
    }
    return messages;
  };
}
