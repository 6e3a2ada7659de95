import { enqueueJob } from '../../database/jobQueue.js';
import { InvalidInputError } from '../../utils/errors.js';
import { changeBooking } from './changeBooking.js';
import { createRefusal } from './refusals.js';

function assertValidDeadline(waitlistExpiresAt, classSession) {
  if (waitlistExpiresAt <= new Date()) {
    throw new InvalidInputError({ waitlistExpiresAt: 'Choose a time in the future.' });
  }
  if (waitlistExpiresAt >= classSession.startAt) {
    throw new InvalidInputError({ waitlistExpiresAt: 'Choose a time before the class starts.' });
  }
}

/** @param waitlistExpiresAt A Date, or null to stay on the waitlist until the class starts. */
export function setWaitlistDeadline({ memberId, bookingId, waitlistExpiresAt }) {
  return changeBooking({ memberId, bookingId }, async (booking, classSession, transaction) => {
    if (booking.status !== 'waitlisted') throw createRefusal('not_waitlisted');
    if (!classSession.isUpcoming) throw createRefusal('booking_closed');
    if (waitlistExpiresAt) {
      assertValidDeadline(waitlistExpiresAt, classSession);
      await enqueueJob(
        'expireWaitlistEntries',
        { classId: classSession.id },
        { runAt: waitlistExpiresAt, jobKey: `waitlistDeadline:${booking.id}`, transaction },
      );
    }
    await booking.update({ waitlistExpiresAt }, { transaction });
  });
}
