import apn from '@parse/node-apn';

// Without an expiry, APNs drops a push at once when the phone is unreachable.
const EXPIRY_SECONDS = 24 * 60 * 60;

/** @param connectionOptions Further node-apn Provider options, such as `address`. */
export function createApnsTransport({ keyPath, keyId, teamId, topic, isProduction }, connectionOptions) {
  const providerOptions = {
    token: { key: keyPath, keyId, teamId },
    production: isProduction,
    // The job queue retries, with backoff and without occupying a worker meanwhile.
    connectionRetryLimit: 0,
    ...connectionOptions,
  };
  let provider = new apn.Provider(providerOptions);

  // After a timeout node-apn keeps the connection, so one that a firewall dropped would fail every later push.
  function replaceProvider(failedProvider) {
    if (provider !== failedProvider) return;
    provider = new apn.Provider(providerOptions);
    failedProvider.shutdown();
  }

  async function sendPush(token, { id, title, body, classId }) {
    const notification = new apn.Notification({
      topic,
      pushType: 'alert',
      alert: { title, body },
      sound: 'default',
      // A repeated delivery replaces the first on the phone.
      collapseId: id,
      expiry: Math.floor(Date.now() / 1000) + EXPIRY_SECONDS,
      // expo-notifications reads custom data from the top-level `body`.
      payload: { body: { notificationId: id, classId } },
    });
    const sendingProvider = provider;
    const [failure] = (await sendingProvider.send(notification, token)).failed;
    if (!failure) return 'sent';
    if (!failure.status) replaceProvider(sendingProvider);
    // BadDeviceToken is not final: a wrong APNS_ENVIRONMENT yields it for every valid token.
    if (failure.status === 410) return 'unregistered';
    const reason = failure.response?.reason ?? failure.error?.message;
    throw new Error(`APNs request failed (status ${failure.status ?? 'none'}): ${reason}`);
  }

  return { sendPush, close: () => new Promise((resolve) => provider.shutdown(resolve)) };
}
