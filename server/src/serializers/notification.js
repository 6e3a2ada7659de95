import { serializeTimestamp } from './values.js';

export function serializeNotification(notification) {
  return {
    id: notification.id,
    kind: notification.kind,
    title: notification.title,
    body: notification.body,
    classId: notification.classId,
    createdAt: serializeTimestamp(notification.createdAt),
    readAt: serializeTimestamp(notification.readAt),
  };
}
