import { OPEN_STATUSES } from '../../models/Booking.js';
import { Booking, ClassSession } from '../../models/index.js';
import { lockClassSession } from '../lockClassSession.js';
import { releaseBooking } from './cancelBooking.js';

/**
 * Cancels the member's bookings of classes that have not started, at `studioId` or at every studio, and promotes
 * their waitlists. It also leaves the waitlist of a started class, so that erasing the member leaves no gap in it.
 */
export async function cancelUpcomingBookings({ memberId, studioId }, transaction) {
  const where = { memberId, status: OPEN_STATUSES };
  const openBookings = await Booking.findAll({
    attributes: ['classId'],
    where,
    include: { model: ClassSession, as: 'classSession', attributes: [], where: studioId ? { studioId } : {} },
    order: ['classId'],
    transaction,
  });
  // A promotion locks the promoted member's row, so every class is locked before the first one changes.
  const classSessions = [];
  for (const { classId } of openBookings)
    classSessions.push(await lockClassSession({ id: classId }, transaction));

  for (const classSession of classSessions) {
    const booking = await Booking.findOne({ where: { ...where, classId: classSession.id }, transaction });
    if (booking && (classSession.isUpcoming || booking.status === 'waitlisted')) {
      await releaseBooking(booking, classSession, transaction);
    }
  }
}
