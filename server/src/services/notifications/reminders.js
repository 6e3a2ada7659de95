import { subMinutes } from 'date-fns';
import { runInTransaction } from '../../database/connection.js';
import { enqueueJob } from '../../database/jobQueue.js';
import { Booking, Member } from '../../models/index.js';
import { lockClassSession } from '../lockClassSession.js';
import { createReminderMessage } from './messages.js';
import { notifyMembers } from './notifyMembers.js';

const REMINDER_MINUTES_BEFORE_START = 60;

function getReminderTime(classSession) {
  return subMinutes(classSession.startAt, REMINDER_MINUTES_BEFORE_START);
}

function isReminderDue(classSession) {
  return getReminderTime(classSession) <= new Date();
}

// A class has one job, which reads the bookings when it runs, so a cancellation has nothing to withdraw.
function enqueueReminderJob(classSession, transaction) {
  return enqueueJob(
    'sendReminders',
    { classId: classSession.id },
    { runAt: getReminderTime(classSession), jobKey: `reminders:${classSession.id}`, transaction },
  );
}

/** Call after a booking. One that is made within the last hour needs no reminder. */
export async function scheduleReminders(classSession, transaction) {
  if (!isReminderDue(classSession)) await enqueueReminderJob(classSession, transaction);
}

/** Call after startAt changed. Members who were reminded are reminded again only if the new reminder time is ahead. */
export async function rescheduleReminders(classSession, transaction) {
  if (!isReminderDue(classSession)) await classSession.update({ remindedAt: null }, { transaction });
  await enqueueReminderJob(classSession, transaction);
}

export function sendReminders(classId) {
  return runInTransaction(async (transaction) => {
    const classSession = await lockClassSession({ id: classId }, transaction);
    if (classSession.remindedAt || !classSession.isUpcoming || !isReminderDue(classSession)) return;
    await classSession.update({ remindedAt: new Date() }, { transaction });
    const bookings = await Booking.findAll({
      where: { classId, status: 'booked' },
      include: { model: Member, as: 'member', attributes: [], where: { remindersEnabled: true } },
      transaction,
    });
    await notifyMembers(classSession, bookings, createReminderMessage, transaction);
  });
}

/** A reminder's push may be retried after its booking was cancelled or its class started or moved. */
export async function isReminderCurrent({ memberId, classSession, createdAt }) {
  if (!classSession.isUpcoming || createdAt < getReminderTime(classSession)) return false;
  return (await Booking.count({ where: { memberId, classId: classSession.id, status: 'booked' } })) > 0;
}
