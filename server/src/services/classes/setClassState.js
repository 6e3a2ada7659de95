import { min, subSeconds } from 'date-fns';
import { runInTransaction } from '../../database/connection.js';
import { publishClassChanged } from '../../database/events.js';
import { CANCELLED_ATTRIBUTES, OPEN_STATUSES } from '../../models/Booking.js';
import { Booking } from '../../models/index.js';
import { lockClassSession } from '../lockClassSession.js';
import { createClassCancelledMessage } from '../notifications/messages.js';
import { notifyMembers } from '../notifications/notifyMembers.js';
import { computeResults } from '../results/computeResults.js';

const NEXT_STATES = {
  scheduled: ['live', 'finished', 'cancelled'],
  live: ['finished', 'cancelled'],
  finished: [],
  cancelled: [],
};

function startClass(classSession, elapsedSeconds, transaction) {
  const startedAt = subSeconds(new Date(), elapsedSeconds ?? 0);
  return classSession.update({ state: 'live', startedAt }, { transaction });
}

async function finishClass(classSession, elapsedSeconds, transaction) {
  const classId = classSession.id;
  const finishedAt = new Date();
  // The studio may finish a class whose start it never reported.
  const estimatedStartedAt =
    elapsedSeconds === undefined
      ? min([classSession.startAt, finishedAt])
      : subSeconds(finishedAt, elapsedSeconds);
  const startedAt = classSession.startedAt ?? estimatedStartedAt;
  await classSession.update({ state: 'finished', startedAt, finishedAt }, { transaction });
  await Booking.update({ status: 'noShow' }, { where: { classId, status: 'booked' }, transaction });
  await Booking.update(CANCELLED_ATTRIBUTES, { where: { classId, status: 'waitlisted' }, transaction });
  await computeResults(classSession, transaction);
}

async function cancelClass(classSession, transaction) {
  await classSession.update({ state: 'cancelled', bookedCount: 0 }, { transaction });
  const [, cancelledBookings] = await Booking.update(CANCELLED_ATTRIBUTES, {
    where: { classId: classSession.id, status: OPEN_STATUSES },
    returning: true,
    transaction,
  });
  await notifyMembers(classSession, cancelledBookings, createClassCancelledMessage, transaction);
}

/** Advances the class to `state` and returns it. A state that is not ahead of the current one changes nothing. */
export function setClassState({ studioId, classId, state, elapsedSeconds }) {
  return runInTransaction(async (transaction) => {
    const classSession = await lockClassSession({ id: classId, studioId }, transaction);
    if (!NEXT_STATES[classSession.state].includes(state)) return classSession;
    if (state === 'live') await startClass(classSession, elapsedSeconds, transaction);
    if (state === 'finished') await finishClass(classSession, elapsedSeconds, transaction);
    if (state === 'cancelled') await cancelClass(classSession, transaction);
    await publishClassChanged(classSession.id, transaction);
    return classSession;
  });
}
