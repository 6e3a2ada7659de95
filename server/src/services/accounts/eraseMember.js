import { publishClassChanged, publishSessionsEnded } from '../../database/events.js';
import { removeJobsByRecordIds } from '../../database/jobQueue.js';
import { OPEN_STATUSES, SPOT_STATUSES } from '../../models/Booking.js';
import {
  Booking,
  ClassSession,
  Credential,
  Notification,
  PasswordReset,
  Session,
} from '../../models/index.js';
import { ConflictError, NotFoundError } from '../../utils/errors.js';
import { cancelUpcomingBookings } from '../booking/cancelUpcomingBookings.js';
import { deleteMemberSamples } from '../samples/deleteMemberSamples.js';
import { runWithBookingLocks } from './memberLocks.js';
import { clearAccountAttempts } from './rateLimits.js';

async function assertNotRiding(memberId, transaction) {
  const liveBookingCount = await Booking.count({
    where: { memberId, status: 'checkedIn' },
    include: { model: ClassSession, as: 'classSession', where: { state: 'live' } },
    transaction,
  });
  if (liveBookingCount > 0) {
    throw new ConflictError('member_riding', 'The member is riding; retry after the class has finished');
  }
}

/** Updates the classes in which the member still holds a spot, ahead of the deletion of those bookings. */
async function detachFromStartedClasses(memberId, transaction) {
  const bookings = await Booking.findAll({
    attributes: ['classId', 'status'],
    where: { memberId, status: SPOT_STATUSES },
    raw: true,
    transaction,
  });
  const getClassIds = (statuses) =>
    bookings.filter(({ status }) => statuses.includes(status)).map(({ classId }) => classId);

  // A class that went live keeps its count, from which the waitlist odds tell whether it started with a free spot.
  await ClassSession.decrement('bookedCount', {
    where: { id: getClassIds(SPOT_STATUSES), state: 'scheduled' },
    transaction,
  });
  await ClassSession.update(
    { hasFrozenRanks: true },
    { where: { id: getClassIds(['attended']) }, transaction },
  );
  for (const classId of getClassIds(OPEN_STATUSES)) await publishClassChanged(classId, transaction);
}

async function removeMemberJobs(memberId, transaction) {
  const recordIds = [memberId];
  for (const model of [Booking, Notification, PasswordReset, Session]) {
    const rows = await model.findAll({ attributes: ['id'], where: { memberId }, raw: true, transaction });
    recordIds.push(...rows.map(({ id }) => id));
  }
  await removeJobsByRecordIds(recordIds, transaction);
}

/** Deletes every row about `member`, at all studios. `transaction` holds the locks of runWithBookingLocks. */
export async function eraseLockedMember(member, transaction) {
  const memberId = member.id;
  await assertNotRiding(memberId, transaction);
  await cancelUpcomingBookings({ memberId }, transaction);
  await detachFromStartedClasses(memberId, transaction);
  await deleteMemberSamples(memberId, transaction);
  await removeMemberJobs(memberId, transaction);
  // The deletion cascades to the member, and from there to every row that refers to the member.
  await Credential.destroy({ where: { id: member.authUid }, transaction });
  await publishSessionsEnded(memberId, transaction);
}

/** Completes a pending deletion request, which only the member's current home studio can do. */
export async function eraseMember({ studioId, memberId }) {
  const email = await runWithBookingLocks({ memberId }, async (member, transaction) => {
    if (member?.homeStudioId !== studioId || !member.deletionRequestedAt) {
      throw new NotFoundError('Deletion request');
    }
    await eraseLockedMember(member, transaction);
    return member.email;
  });
  await clearAccountAttempts(email);
}
