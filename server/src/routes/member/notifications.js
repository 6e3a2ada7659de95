import { Router } from 'express';
import { serializeNotification } from '../../serializers/notification.js';
import { clearDeviceToken, registerDevice } from '../../services/notifications/devices.js';
import { listNotifications, markNotificationsRead } from '../../services/notifications/inbox.js';

export function createNotificationsRouter() {
  const router = Router();

  router.get('/me/notifications', async ({ member, query }, response) => {
    const { items, nextCursor, unreadCount } = await listNotifications({
      memberId: member.id,
      cursor: query.cursor,
      limit: query.limit,
    });
    response.json({ items: items.map(serializeNotification), nextCursor, unreadCount });
  });

  router.post('/me/notifications/read', async ({ member, body }, response) => {
    await markNotificationsRead({ memberId: member.id, notificationIds: body.notificationIds });
    response.status(204).end();
  });

  router.put('/me/device', async ({ session, body }, response) => {
    await registerDevice({ sessionId: session.id, platform: body.platform, token: body.token });
    response.status(204).end();
  });

  router.delete('/me/device', async ({ session }, response) => {
    await clearDeviceToken({ id: session.id });
    response.status(204).end();
  });

  return router;
}
