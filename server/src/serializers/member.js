import { getLatestBirthYear } from '../services/accounts/memberFields.js';
import { estimateMaxHr, getEffectiveMaxHr, getZoneThresholds } from '../utils/heartRateZones.js';
import { serializeStudio } from './studio.js';
import { serializePhotoUrl, serializeTimestamp } from './values.js';

/** For the member's own eyes. `homeStudio` is the Studio of `member.homeStudioId`, or null. */
export function serializeMember(member, { homeStudio, publicUrl }) {
  const now = new Date();
  return {
    id: member.id,
    authUid: member.authUid,
    email: member.email,
    fullName: member.fullName,
    displayName: member.displayName,
    photoUrl: serializePhotoUrl(member.photoKey, publicUrl),
    weightKg: member.weightKg,
    birthYear: member.birthYear,
    latestBirthYear: getLatestBirthYear(now),
    maxHr: member.maxHr,
    estimatedMaxHr: estimateMaxHr(member.birthYear, now),
    zoneThresholds: getZoneThresholds(getEffectiveMaxHr(member, now)),
    units: member.units,
    remindersEnabled: member.remindersEnabled,
    homeStudioId: member.homeStudioId,
    homeStudio: homeStudio && serializeStudio(homeStudio),
    deletionRequestedAt: serializeTimestamp(member.deletionRequestedAt),
    createdAt: serializeTimestamp(member.createdAt),
  };
}

/** For the member's home studio. */
export function serializeDeletionRequest(member) {
  return {
    memberId: member.id,
    fullName: member.fullName,
    email: member.email,
    deletionRequestedAt: serializeTimestamp(member.deletionRequestedAt),
  };
}
