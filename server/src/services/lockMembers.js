import { Transaction } from 'sequelize';
import { Member } from '../models/index.js';

/**
 * Reads the members under their row locks, in the order that lockClassSession describes. Bests and milestones span a
 * member's classes, so every write to a member's results or milestones holds this lock as well as the class's.
 */
export function lockMembers(memberIds, transaction, lock = Transaction.LOCK.NO_KEY_UPDATE) {
  return Member.findAll({ where: { id: memberIds }, order: ['id'], lock, transaction });
}

/**
 * Locks one member for a change of the account. FOR UPDATE also waits for the transactions that insert a row
 * referring to the member. Returns null after an erasure.
 */
export async function findLockedMember(memberId, transaction) {
  const [member = null] = await lockMembers([memberId], transaction, Transaction.LOCK.UPDATE);
  return member;
}
