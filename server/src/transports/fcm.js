import { readFileSync } from 'node:fs';
import { JWT } from 'google-auth-library';

const FCM_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const ANDROID_CHANNEL_ID = 'classes';
const REQUEST_TIMEOUT_MS = 10_000;

function isUnregisteredError(error) {
  return error.response?.data?.error?.details?.some(({ errorCode }) => errorCode === 'UNREGISTERED');
}

/** @param transporterOptions Further Gaxios options, for the token request and the FCM request alike. */
export function createFcmTransport(serviceAccountPath, transporterOptions) {
  const serviceAccount = JSON.parse(readFileSync(serviceAccountPath, 'utf8'));
  const url = `https://fcm.googleapis.com/v1/projects/${serviceAccount.project_id}/messages:send`;
  const client = new JWT({
    email: serviceAccount.client_email,
    key: serviceAccount.private_key,
    scopes: [FCM_SCOPE],
    transporterOptions: { timeout: REQUEST_TIMEOUT_MS, ...transporterOptions },
  });

  async function sendPush(token, { id, title, body, classId }) {
    const message = {
      token,
      android: { priority: 'high', ttl: '86400s' },
      // expo-notifications builds the notification from these fields of a data-only message.
      data: {
        channelId: ANDROID_CHANNEL_ID,
        title,
        message: body,
        // A repeated delivery replaces the first on the phone.
        tag: id,
        body: JSON.stringify({ notificationId: id, classId }),
      },
    };
    try {
      await client.request({ url, method: 'POST', data: { message } });
      return 'sent';
    } catch (error) {
      if (isUnregisteredError(error)) return 'unregistered';
      throw error;
    }
  }

  return { sendPush };
}
