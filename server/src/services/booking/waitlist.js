import { Op } from 'sequelize';
import { runInTransaction } from '../../database/connection.js';
import { CANCELLED_ATTRIBUTES } from '../../models/Booking.js';
import { Booking } from '../../models/index.js';
import { lockClassSession } from '../lockClassSession.js';
import { createPromotionMessage, createWaitlistExpiredMessage } from '../notifications/messages.js';
import { notifyMembers } from '../notifications/notifyMembers.js';

// The functions that take a transaction expect it to hold the class's lock.

function closeWaitlistGap({ classId, lastVacatedPos, vacatedCount }, transaction) {
  return Booking.decrement('waitlistPos', {
    by: vacatedCount,
    where: { classId, waitlistPos: { [Op.gt]: lastVacatedPos } },
    transaction,
  });
}

export async function removeFromWaitlist(booking, transaction) {
  const { classId, waitlistPos } = booking;
  await booking.update(CANCELLED_ATTRIBUTES, { transaction });
  await closeWaitlistGap({ classId, lastVacatedPos: waitlistPos, vacatedCount: 1 }, transaction);
}

async function removeExpiredEntries(classSession, transaction) {
  const expiredBookings = await Booking.findAll({
    where: { classId: classSession.id, status: 'waitlisted', waitlistExpiresAt: { [Op.lte]: new Date() } },
    // Last first, so that each removal leaves the positions of the remaining expired entries unchanged.
    order: [['waitlistPos', 'DESC']],
    transaction,
  });
  for (const booking of expiredBookings) await removeFromWaitlist(booking, transaction);
  await notifyMembers(classSession, expiredBookings, createWaitlistExpiredMessage, transaction);
}

async function promoteIntoFreeSpots(classSession, transaction) {
  if (classSession.freeSpotCount === 0) return;
  const classId = classSession.id;
  const [promotedCount, promotedBookings] = await Booking.update(
    { status: 'booked', waitlistPos: null, waitlistExpiresAt: null, promotedAt: new Date() },
    {
      where: { classId, waitlistPos: { [Op.lte]: classSession.freeSpotCount } },
      returning: true,
      transaction,
    },
  );
  if (promotedCount === 0) return;
  await closeWaitlistGap(
    { classId, lastVacatedPos: promotedCount, vacatedCount: promotedCount },
    transaction,
  );
  await classSession.update({ bookedCount: classSession.bookedCount + promotedCount }, { transaction });
  await notifyMembers(classSession, promotedBookings, createPromotionMessage, transaction);
}

/** Removes the entries whose deadline has passed, then fills the free spots in waitlist order. */
export async function advanceWaitlist(classSession, transaction) {
  if (!classSession.isUpcoming) return;
  await removeExpiredEntries(classSession, transaction);
  await promoteIntoFreeSpots(classSession, transaction);
}

export function expireWaitlistEntries(classId) {
  return runInTransaction(async (transaction) => {
    await advanceWaitlist(await lockClassSession({ id: classId }, transaction), transaction);
  });
}

/** Returns a Map from class id to the length of its waitlist. It omits a class with an empty waitlist. */
export async function countWaitlistEntries(classIds, transaction) {
  const groups = await Booking.count({
    where: { classId: classIds, waitlistPos: { [Op.ne]: null } },
    group: ['classId'],
    transaction,
  });
  return new Map(groups.map(({ classId, count }) => [classId, count]));
}

export async function getWaitlistCount(classSession, transaction) {
  return (await countWaitlistEntries([classSession.id], transaction)).get(classSession.id) ?? 0;
}
