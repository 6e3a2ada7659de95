import { randomUUID } from 'node:crypto';
import { Op } from 'sequelize';
import { runInTransaction } from '../../database/connection.js';
import { Booking, Member } from '../../models/index.js';
import { createBatchQueue } from '../../utils/createBatchQueue.js';
import { NotFoundError } from '../../utils/errors.js';
import { lockClassSession } from '../lockClassSession.js';
import { scheduleReminders } from '../notifications/reminders.js';
import { createRefusal } from './refusals.js';
import { advanceWaitlist, getWaitlistCount } from './waitlist.js';

/** The shared lock keeps each member from being erased or changing studio before the commit. */
async function lockStudioMemberIds(memberIds, studioId, transaction) {
  const members = await Member.findAll({
    attributes: ['id'],
    where: { id: memberIds, homeStudioId: studioId },
    order: ['id'],
    lock: transaction.LOCK.SHARE,
    raw: true,
    transaction,
  });
  return new Set(members.map(({ id }) => id));
}

async function findActiveBookingsByMemberId(classId, memberIds, transaction) {
  const bookings = await Booking.findAll({
    where: { classId, memberId: memberIds, status: { [Op.ne]: 'cancelled' } },
    transaction,
  });
  return new Map(bookings.map((booking) => [booking.memberId, booking]));
}

function getWindowRefusalCode(classSession) {
  if (classSession.state === 'cancelled') return 'class_cancelled';
  if (!classSession.isUpcoming) return 'booking_closed';
  if (classSession.bookingOpensAt && new Date() < classSession.bookingOpensAt) return 'booking_not_open';
  return null;
}

/** Returns `{ bookedCount, newBookings, outcomes }`, with one outcome per request, decided in arrival order. */
function allocateSpots({ classSession, memberIds, studioMemberIds, bookingsByMemberId, waitlistCount }) {
  const windowRefusalCode = getWindowRefusalCode(classSession);
  const waitlistCapacity = classSession.waitlistCapacity ?? Infinity;
  const newBookings = [];
  let { bookedCount } = classSession;
  let lastWaitlistPos = waitlistCount;

  function addBooking(attributes) {
    const booking = { id: randomUUID(), classId: classSession.id, createdAt: new Date(), ...attributes };
    newBookings.push(booking);
    bookingsByMemberId.set(booking.memberId, booking);
    return { booking, isNew: true };
  }

  const outcomes = memberIds.map((memberId) => {
    if (!studioMemberIds.has(memberId)) return new NotFoundError('Class');
    if (bookingsByMemberId.has(memberId)) return { booking: bookingsByMemberId.get(memberId), isNew: false };
    if (windowRefusalCode) return createRefusal(windowRefusalCode);
    if (bookedCount < classSession.capacity) {
      bookedCount += 1;
      return addBooking({ memberId, status: 'booked' });
    }
    if (lastWaitlistPos >= waitlistCapacity) return createRefusal('class_full');
    lastWaitlistPos += 1;
    return addBooking({
      memberId,
      status: 'waitlisted',
      waitlistPos: lastWaitlistPos,
      initialWaitlistPos: lastWaitlistPos,
    });
  });
  return { bookedCount, newBookings, outcomes };
}

function bookMembers(classId, memberIds) {
  return runInTransaction(async (transaction) => {
    const classSession = await lockClassSession({ id: classId }, transaction);
    const studioMemberIds = await lockStudioMemberIds(memberIds, classSession.studioId, transaction);
    await advanceWaitlist(classSession, transaction);
    const { bookedCount, newBookings, outcomes } = allocateSpots({
      classSession,
      memberIds,
      studioMemberIds,
      bookingsByMemberId: await findActiveBookingsByMemberId(classId, memberIds, transaction),
      waitlistCount: await getWaitlistCount(classSession, transaction),
    });
    if (newBookings.length > 0) {
      await Booking.bulkCreate(newBookings, { returning: false, transaction });
      await classSession.update({ bookedCount }, { transaction });
      await scheduleReminders(classSession, transaction);
    }
    return outcomes;
  });
}

// When booking opens, hundreds of requests want one row lock. Waiting in the process, and sharing a transaction,
// they occupy one pooled connection instead of all of them. The row lock still orders the server processes.
const enqueueBookingRequest = createBatchQueue(bookMembers);

/** Books a spot, or the next waitlist position. Returns `{ booking, isNew }`, `booking` being its attributes. */
export function bookClass({ memberId, classId }) {
  return enqueueBookingRequest(classId, memberId);
}
