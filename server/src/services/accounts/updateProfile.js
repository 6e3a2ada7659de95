import { publishMemberChanged } from '../../database/events.js';
import { validateMemberFields } from './memberFields.js';
import { runWithMemberLock } from './memberLocks.js';

/** @param fields An UpdateMemberRequest. */
export function updateProfile(memberId, fields) {
  validateMemberFields(fields);
  return runWithMemberLock(memberId, async (member, transaction) => {
    member.set(fields);
    if (member.changed('fullName') || member.changed('displayName')) {
      await publishMemberChanged(member.id, transaction);
    }
    return member.save({ transaction });
  });
}
