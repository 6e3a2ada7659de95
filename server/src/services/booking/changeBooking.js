import { runInTransaction } from '../../database/connection.js';
import { Booking, ClassSession } from '../../models/index.js';
import { NotFoundError } from '../../utils/errors.js';
import { lockClassSession } from '../lockClassSession.js';

async function findBooking(options) {
  const booking = await Booking.findOne(options);
  if (!booking) throw new NotFoundError('Booking');
  return booking;
}

/**
 * Calls `applyChange(booking, classSession, transaction)` under the class's lock and returns the booking.
 * The booking must belong to `memberId`, or its class to `studioId`, whichever is given.
 */
export function changeBooking({ bookingId, memberId, studioId }, applyChange) {
  const ownerCondition = studioId ? { '$classSession.studio_id$': studioId } : { memberId };
  return runInTransaction(async (transaction) => {
    const { classId } = await findBooking({
      attributes: ['classId'],
      where: { id: bookingId, ...ownerCondition },
      include: { model: ClassSession, as: 'classSession', attributes: [] },
      transaction,
    });
    const classSession = await lockClassSession({ id: classId }, transaction);
    // The booking may have changed while this transaction waited for the lock.
    const booking = await findBooking({ where: { id: bookingId }, transaction });
    await applyChange(booking, classSession, transaction);
    return booking;
  });
}
