import { notificationPageSchema } from './generated/schemas';

export function listNotifications(apiClient, cursor) {
  return apiClient.get('/me/notifications', { searchParams: { cursor }, schema: notificationPageSchema });
}

export function markNotificationsRead(apiClient, notificationIds) {
  return apiClient.post('/me/notifications/read', { json: { notificationIds } });
}

export function registerDevice(apiClient, { platform, token }) {
  return apiClient.put('/me/device', { json: { platform, token } });
}

export function unregisterDevice(apiClient) {
  return apiClient.delete('/me/device');
}
