import { Op } from 'sequelize';
import { enqueueJobs } from '../../database/jobQueue.js';
import { Notification, Session, Studio } from '../../models/index.js';

/**
 * Writes an inbox entry for each booking's member and enqueues one push per device, so that a failing device is
 * retried alone. Both commit with the change that they report.
 *
 * @param createMessage One of the functions in messages.js.
 */
export async function notifyMembers(classSession, bookings, createMessage, transaction) {
  if (bookings.length === 0) return;
  const { timezone } = await Studio.findByPk(classSession.studioId, { transaction });
  const notifications = await Notification.bulkCreate(
    bookings.map((booking) => ({
      memberId: booking.memberId,
      classId: classSession.id,
      ...createMessage({ classSession, booking, timezone }),
    })),
    { transaction },
  );
  const notificationIdsByMemberId = new Map(notifications.map(({ memberId, id }) => [memberId, id]));
  const sessions = await Session.findAll({
    attributes: ['id', 'memberId'],
    where: { memberId: [...notificationIdsByMemberId.keys()], deviceToken: { [Op.ne]: null } },
    transaction,
  });
  const jobs = sessions.map(({ id: sessionId, memberId }) => {
    const notificationId = notificationIdsByMemberId.get(memberId);
    // Erasure finds a member's pending jobs by the ids in their keys.
    return { payload: { notificationId, sessionId }, jobKey: `deliverPush:${notificationId}:${sessionId}` };
  });
  await enqueueJobs('deliverPush', jobs, { transaction });
}
