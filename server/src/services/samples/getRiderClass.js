import { RIDER_STATUSES } from '../../models/Booking.js';
import { Booking, ClassSession } from '../../models/index.js';
import { NotFoundError } from '../../utils/errors.js';

/** Returns the class, or throws NotFoundError unless the member has checked in to it. */
export async function getRiderClass({ memberId, classId }) {
  const classSession = await ClassSession.findByPk(classId, {
    include: { model: Booking, as: 'bookings', attributes: [], where: { memberId, status: RIDER_STATUSES } },
  });
  if (!classSession) throw new NotFoundError('Ride');
  return classSession;
}
