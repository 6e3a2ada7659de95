import { ClassSession, Notification, Session } from '../../models/index.js';
import { clearDeviceToken } from './devices.js';
import { isReminderCurrent } from './reminders.js';

/** Pushes an inbox entry to one session's device. A failure is thrown, so that the job is retried. */
export async function deliverPush({ notificationId, sessionId }, pushSender) {
  const notification = await Notification.findByPk(notificationId, {
    include: { model: ClassSession, as: 'classSession' },
  });
  const session = await Session.findByPk(sessionId);
  if (!notification || !session?.deviceToken) return;
  if (notification.kind === 'reminder' && !(await isReminderCurrent(notification))) return;

  const { id, title, body, classId } = notification;
  const device = { platform: session.devicePlatform, token: session.deviceToken };
  const outcome = await pushSender.sendPush(device, { id, title, body, classId });
  if (outcome === 'unregistered') await clearDeviceToken({ id: sessionId, deviceToken: device.token });
}
