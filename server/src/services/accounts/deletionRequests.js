import { Op } from 'sequelize';
import { Member } from '../../models/index.js';
import { eraseLockedMember } from './eraseMember.js';
import { runWithMemberLock } from './memberLocks.js';
import { clearAccountAttempts } from './rateLimits.js';

/** Keeps the time of an earlier request. A member without a home studio is erased at once, as no studio would. */
export async function requestDeletion(memberId) {
  const member = await runWithMemberLock(memberId, async (lockedMember, transaction) => {
    lockedMember.deletionRequestedAt ??= new Date();
    if (lockedMember.homeStudioId) return lockedMember.save({ transaction });
    // A member who never joined a studio has no bookings, so there are no classes to lock.
    await eraseLockedMember(lockedMember, transaction);
    return lockedMember;
  });
  if (!member.homeStudioId) await clearAccountAttempts(member.email);
  return member;
}

export function withdrawDeletion(memberId) {
  return runWithMemberLock(memberId, (member, transaction) =>
    member.update({ deletionRequestedAt: null }, { transaction }),
  );
}

/** Returns the studio's members who have a pending request, oldest request first. */
export function listDeletionRequests(studioId) {
  return Member.findAll({
    where: { homeStudioId: studioId, deletionRequestedAt: { [Op.ne]: null } },
    order: ['deletionRequestedAt'],
  });
}
