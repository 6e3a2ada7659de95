import { publishClassChanged } from '../../database/events.js';
import { CANCELLED_ATTRIBUTES } from '../../models/Booking.js';
import { changeBooking } from './changeBooking.js';
import { createRefusal } from './refusals.js';
import { advanceWaitlist, removeFromWaitlist } from './waitlist.js';

/** Cancels an open booking and passes its spot on. `transaction` holds the class's lock. */
export async function releaseBooking(booking, classSession, transaction) {
  if (booking.status === 'waitlisted') return removeFromWaitlist(booking, transaction);
  if (booking.status === 'checkedIn') await publishClassChanged(classSession.id, transaction);
  await booking.update(CANCELLED_ATTRIBUTES, { transaction });
  await classSession.update({ bookedCount: classSession.bookedCount - 1 }, { transaction });
  await advanceWaitlist(classSession, transaction);
}

export function cancelBooking({ memberId, bookingId }) {
  return changeBooking({ memberId, bookingId }, async (booking, classSession, transaction) => {
    if (booking.status === 'cancelled') return;
    if (!classSession.isUpcoming) throw createRefusal('cancellation_closed');
    await releaseBooking(booking, classSession, transaction);
  });
}
