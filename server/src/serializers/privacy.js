import { isHidden, isPhotoVisible } from '../utils/visibility.js';
import { serializePhotoUrl, serializeTimestamp } from './values.js';

// Everything that one member or the studio's screen learns about another member passes through this module.
// A `rider` is `{ entryId, rank, energy, member }`, with `member.privacy` loaded.

function getLabel(member) {
  if (isHidden(member.privacy)) return 'Incognito';
  return member.privacy.showRealName ? member.fullName : member.displayName;
}

function serializeRider({ entryId, rank, energy, member }, publicUrl) {
  return {
    entryId,
    label: getLabel(member),
    photoUrl: isPhotoVisible(member.privacy) ? serializePhotoUrl(member.photoKey, publicUrl) : null,
    rank,
    energy,
    hidden: isHidden(member.privacy),
  };
}

export function serializeLeaderboardEntry(rider, { viewerId, publicUrl }) {
  return { ...serializeRider(rider, publicUrl), isSelf: rider.member.id === viewerId };
}

/** `metrics` holds the studio's own current readings; strap samples never reach the studio. */
export function serializeDisplayRow(rider, metrics, { publicUrl }) {
  const row = serializeRider(rider, publicUrl);
  if (row.hidden || !rider.member.privacy.showMetricsOnScreen) return row;
  return { ...row, powerW: metrics.powerW, cadenceRpm: metrics.cadenceRpm, hr: metrics.hr };
}

/** For the member who owns the settings. */
export function serializePrivacySettings(privacy) {
  return {
    memberId: privacy.memberId,
    incognito: privacy.incognito,
    showOnLeaderboard: privacy.showOnLeaderboard,
    showRealName: privacy.showRealName,
    showPhoto: privacy.showPhoto,
    showMetricsOnScreen: privacy.showMetricsOnScreen,
    updatedAt: serializeTimestamp(privacy.updatedAt),
  };
}
