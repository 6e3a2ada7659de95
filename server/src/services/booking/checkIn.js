import { addHours } from 'date-fns';
import { publishClassChanged } from '../../database/events.js';
import { RIDER_STATUSES } from '../../models/Booking.js';
import { Booking, Member } from '../../models/index.js';
import { ConflictError } from '../../utils/errors.js';
import { computeResults } from '../results/computeResults.js';
import { findLowestFreeBikeNumber } from './bikes.js';
import { changeBooking } from './changeBooking.js';
import { generateEntryId } from './entryIds.js';
import { assertHoldsSpot, createRefusal } from './refusals.js';

const STUDIO_CHECK_IN_HOURS_AFTER_CLASS = 24;

async function markCheckedIn(booking, classSession, transaction) {
  const bikeNumber = booking.bikeNumber ?? (await findLowestFreeBikeNumber(classSession, transaction));
  const entryId = await generateEntryId({ classId: classSession.id, bikeNumber }, transaction);
  await booking.update(
    { status: 'checkedIn', checkedInAt: new Date(), entryId, bikeNumber },
    { transaction },
  );
  await publishClassChanged(classSession.id, transaction);
}

export function checkIn({ memberId, bookingId }) {
  return changeBooking({ memberId, bookingId }, async (booking, classSession, transaction) => {
    if (RIDER_STATUSES.includes(booking.status)) return;
    if (classSession.state === 'cancelled') throw createRefusal('class_cancelled');
    assertHoldsSpot(booking);
    const now = new Date();
    if (classSession.state === 'finished' || now > classSession.checkInClosesAt) {
      throw createRefusal('check_in_closed');
    }
    if (now < classSession.checkInOpensAt) throw createRefusal('check_in_not_open');
    await markCheckedIn(booking, classSession, transaction);
  });
}

function assertStudioCanCheckIn(booking, classSession) {
  if (booking.status === 'cancelled') throw createRefusal('booking_cancelled');
  if (booking.status === 'waitlisted') {
    throw new ConflictError('still_waitlisted', 'This member is still on the waitlist');
  }
  const endedAt = classSession.finishedAt ?? classSession.endAt;
  if (new Date() > addHours(endedAt, STUDIO_CHECK_IN_HOURS_AFTER_CLASS)) {
    throw new ConflictError(
      'check_in_closed',
      `Check-in closed ${STUDIO_CHECK_IN_HOURS_AFTER_CLASS} hours after the class`,
    );
  }
}

/** For the scanner and staff, whom the member's window does not bind. Returns the booking with its `member`. */
export function checkInAtStudio({ studioId, bookingId }) {
  return changeBooking({ studioId, bookingId }, async (booking, classSession, transaction) => {
    if (!RIDER_STATUSES.includes(booking.status)) {
      assertStudioCanCheckIn(booking, classSession);
      await markCheckedIn(booking, classSession, transaction);
      if (classSession.state === 'finished') await computeResults(classSession, transaction);
    }
    await booking.reload({ include: { model: Member, as: 'member' }, transaction });
  });
}

/**
 * Call after startAt changed. While check-in is not open for the new time, checked-in members return to `booked` and
 * keep their bikes, since they may not come back. Returns the ids of those bookings.
 */
export async function revokeEarlyCheckIns(classSession, transaction) {
  if (new Date() >= classSession.checkInOpensAt) return [];
  const [, bookings] = await Booking.update(
    { status: 'booked', checkedInAt: null, entryId: null },
    { where: { classId: classSession.id, status: 'checkedIn' }, returning: true, transaction },
  );
  return bookings.map(({ id }) => id);
}
