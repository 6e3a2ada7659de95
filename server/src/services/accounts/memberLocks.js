import { runInTransaction } from '../../database/connection.js';
import { Booking, ClassSession } from '../../models/index.js';
import { findLockedMember } from '../lockMembers.js';
import { InvalidTokenError } from './authentication.js';

/** Runs `callback(member, transaction)` for the signed-in member, read afresh under the row's exclusive lock. */
export function runWithMemberLock(memberId, callback) {
  return runInTransaction(async (transaction) => {
    const member = await findLockedMember(memberId, transaction);
    if (!member) throw new InvalidTokenError();
    return callback(member, transaction);
  });
}

async function findClassIds(bookingFilter, transaction) {
  const bookings = await Booking.findAll({
    attributes: ['classId'],
    where: bookingFilter,
    raw: true,
    transaction,
  });
  return new Set(bookings.map((booking) => booking.classId));
}

/**
 * Runs `callback(member, transaction)` with the member and the classes of the bookings that match `bookingFilter`
 * locked. `member` is null after an erasure.
 *
 * Classes are locked before members, so a booking of another class can commit between the two steps. Locking that
 * class afterwards could deadlock, so the transaction starts again instead.
 */
export async function runWithBookingLocks(bookingFilter, callback) {
  const outcome = await runInTransaction(async (transaction) => {
    const lockedClassIds = await findClassIds(bookingFilter, transaction);
    await ClassSession.findAll({
      attributes: ['id'],
      where: { id: [...lockedClassIds] },
      order: [['id', 'ASC']],
      lock: transaction.LOCK.NO_KEY_UPDATE,
      transaction,
    });
    const member = await findLockedMember(bookingFilter.memberId, transaction);
    const classIds = await findClassIds(bookingFilter, transaction);
    if ([...classIds].some((classId) => !lockedClassIds.has(classId))) return null;
    return { value: await callback(member, transaction) };
  });
  return outcome ? outcome.value : runWithBookingLocks(bookingFilter, callback);
}
