import { Member } from '../../models/index.js';

/**
 * Reads the members under their row locks. Bests and milestones span a member's classes, so the class's lock is not
 * enough: every write to a member's results or milestones holds this one too.
 */
export function lockMembers(memberIds, transaction) {
  return Member.findAll({
    where: { id: memberIds },
    order: ['id'],
    lock: transaction.LOCK.NO_KEY_UPDATE,
    transaction,
  });
}
