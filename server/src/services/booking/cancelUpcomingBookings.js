import { OPEN_STATUSES } from '../../models/Booking.js';
import { Booking, ClassSession } from '../../models/index.js';
import { releaseBooking } from './cancelBooking.js';

/**
 * Cancels the member's bookings of classes that have not started, at `studioId` or at every studio, and promotes
 * their waitlists. It also leaves the waitlist of a started class, so that erasing the member leaves no gap in it.
 * `transaction` holds the locks of runWithBookingLocks.
 */
export async function cancelUpcomingBookings({ memberId, studioId }, transaction) {
  const openBookings = await Booking.findAll({
    where: { memberId, status: OPEN_STATUSES },
    include: { model: ClassSession, as: 'classSession', where: studioId ? { studioId } : {} },
    transaction,
  });
  for (const booking of openBookings) {
    if (booking.classSession.isUpcoming || booking.status === 'waitlisted') {
      await releaseBooking(booking, booking.classSession, transaction);
    }
  }
}
