import { runInTransaction } from '../../database/connection.js';
import { publishClassChanged } from '../../database/events.js';
import { OPEN_STATUSES } from '../../models/Booking.js';
import { Booking, ClassSession, Instructor } from '../../models/index.js';
import { ConflictError, InvalidInputError, NotFoundError } from '../../utils/errors.js';
import { listUsableBikeNumbers, vacateUnusableBikes } from '../booking/bikes.js';
import { revokeEarlyCheckIns } from '../booking/checkIn.js';
import { advanceWaitlist } from '../booking/waitlist.js';
import { lockClassSession } from '../lockClassSession.js';
import { createClassChangedMessage } from '../notifications/messages.js';
import { notifyMembers } from '../notifications/notifyMembers.js';
import { rescheduleReminders } from '../notifications/reminders.js';

function assertValidBikeLayout({ bikeLayout, capacity }) {
  const { bikeCount, unavailableBikeNumbers = [] } = bikeLayout;
  if (unavailableBikeNumbers.some((bikeNumber) => bikeNumber < 1 || bikeNumber > bikeCount)) {
    throw new InvalidInputError({
      'bikeLayout.unavailableBikeNumbers': `bikeLayout.unavailableBikeNumbers must be 1 to bikeCount (${bikeCount})`,
    });
  }
  const usableBikeCount = listUsableBikeNumbers({ bikeLayout, capacity }).length;
  if (capacity > usableBikeCount) {
    throw new InvalidInputError({
      capacity: `capacity (${capacity}) must not exceed the ${usableBikeCount} usable bikes of bikeLayout`,
    });
  }
}

function assertValidAttributes(attributes) {
  if (attributes.bookingOpensAt && attributes.bookingOpensAt >= attributes.startAt) {
    throw new InvalidInputError({ bookingOpensAt: 'bookingOpensAt must be before startAt' });
  }
  if (attributes.bikeLayout) assertValidBikeLayout(attributes);
}

function assertChangeAllowed({ state }, changedFields) {
  if (state === 'finished' || state === 'cancelled') {
    throw new ConflictError('class_final', `A ${state} class cannot change ${changedFields.join(', ')}`);
  }
  if (state === 'live' && changedFields.includes('startAt')) {
    throw new ConflictError('class_live', 'A live class cannot change startAt');
  }
}

async function announceChange(
  { classSession, previousStartAt, newInstructor, revokedBookingIds },
  transaction,
) {
  const bookings = await Booking.findAll({
    where: { classId: classSession.id, status: OPEN_STATUSES },
    transaction,
  });
  await notifyMembers(
    classSession,
    bookings,
    (context) =>
      createClassChangedMessage({
        ...context,
        previousStartAt,
        newInstructor,
        isCheckInRevoked: revokedBookingIds.includes(context.booking.id),
      }),
    transaction,
  );
}

async function updateClass({ classSession, attributes, instructor }, transaction) {
  const { startAt: storedStartAt } = classSession;
  const changedFields = classSession.set(attributes).changed();
  if (!changedFields) return;
  assertChangeAllowed(classSession, changedFields);
  await classSession.save({ transaction });

  const previousStartAt = changedFields.includes('startAt') ? storedStartAt : null;
  const newInstructor = changedFields.includes('instructorId') ? instructor : null;
  if (previousStartAt) await rescheduleReminders(classSession, transaction);
  const revokedBookingIds = previousStartAt ? await revokeEarlyCheckIns(classSession, transaction) : [];
  // A correction to a class that is under way or over concerns no member's plans.
  const affectsPlans =
    classSession.state === 'scheduled' && (classSession.isUpcoming || new Date() < storedStartAt);
  if (affectsPlans && (previousStartAt || newInstructor)) {
    await announceChange({ classSession, previousStartAt, newInstructor, revokedBookingIds }, transaction);
  }
  await vacateUnusableBikes(classSession, transaction);
  await advanceWaitlist(classSession, transaction);
  await publishClassChanged(classSession.id, transaction);
}

/** Creates or replaces a class. `attributes` holds every field that a studio sets, null where it has no value. */
export async function putClass({ studioId, classId, attributes }) {
  assertValidAttributes(attributes);
  return runInTransaction(async (transaction) => {
    const instructor = await Instructor.findOne({
      where: { id: attributes.instructorId, studioId },
      transaction,
    });
    if (!instructor) throw new NotFoundError('Instructor');
    // Inserting first, with ON CONFLICT DO NOTHING, gives simultaneous retries a row to lock.
    await ClassSession.bulkCreate([{ ...attributes, id: classId, studioId }], {
      ignoreDuplicates: true,
      transaction,
    });
    const classSession = await lockClassSession({ id: classId, studioId }, transaction);
    await updateClass({ classSession, attributes, instructor }, transaction);
    return classSession;
  });
}
