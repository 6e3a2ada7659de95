import { createApnsTransport } from './apns.js';
import { createFcmTransport } from './fcm.js';

/**
 * `sendPush({ platform, token }, { id, title, body, classId })` resolves to 'sent', to 'unregistered' when the token is
 * permanently invalid, or to 'unconfigured' when `config` has no credentials for the platform. Other failures reject.
 */
export function createPushSender({ apns, fcmServiceAccountPath }, { apnsOptions, fcmOptions } = {}) {
  const transports = {
    ios: apns && createApnsTransport(apns, apnsOptions),
    android: fcmServiceAccountPath && createFcmTransport(fcmServiceAccountPath, fcmOptions),
  };
  return {
    async sendPush({ platform, token }, notification) {
      return transports[platform] ? transports[platform].sendPush(token, notification) : 'unconfigured';
    },
    async close() {
      await transports.ios?.close();
    },
  };
}
