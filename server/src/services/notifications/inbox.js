import { subDays } from 'date-fns';
import { Op } from 'sequelize';
import { Notification } from '../../models/index.js';
import { findPage } from '../pagination.js';

const RETENTION_DAYS = 90;

export async function listNotifications({ memberId, cursor, limit }) {
  const [page, unreadCount] = await Promise.all([
    findPage(Notification, { dateAttribute: 'createdAt', cursor, limit, where: { memberId } }),
    Notification.count({ where: { memberId, readAt: null } }),
  ]);
  return { ...page, unreadCount };
}

export async function markNotificationsRead({ memberId, notificationIds }) {
  await Notification.update(
    { readAt: new Date() },
    { where: { memberId, id: notificationIds, readAt: null } },
  );
}

export async function deleteExpiredNotifications() {
  await Notification.destroy({ where: { createdAt: { [Op.lt]: subDays(new Date(), RETENTION_DAYS) } } });
}
