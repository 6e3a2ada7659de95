import { describe, expect, it } from 'vitest';
import { createPushSender } from '../../src/transports/pushSender.js';
import { startApnsServer, startFcmServer } from '../support/pushServers.js';

const NOTIFICATION = { id: 'notification-1', classId: 'class-1', title: "You're in", body: 'Montée à 18:30' };
const PUSH_DATA = { notificationId: 'notification-1', classId: 'class-1' };

function decodeJwtClaims(jwt) {
  return JSON.parse(Buffer.from(jwt.split('.')[1], 'base64url'));
}

describe('APNs', () => {
  const device = { platform: 'ios', token: 'abc123' };

  it('sends a signed alert with the ids that open the class', async () => {
    const { pushSender, requests } = await startApnsServer({ status: 200 });

    expect(await pushSender.sendPush(device, NOTIFICATION)).toBe('sent');

    const [{ url, headers, body }] = requests;
    expect(url).toBe('/3/device/abc123');
    expect(headers).toMatchObject({
      'apns-topic': 'example.pedalume',
      'apns-push-type': 'alert',
      'apns-collapse-id': NOTIFICATION.id,
    });
    expect(decodeJwtClaims(headers.authorization).iss).toBe('TEAM123456');
    expect(JSON.parse(body)).toEqual({
      aps: { alert: { title: NOTIFICATION.title, body: NOTIFICATION.body }, sound: 'default' },
      body: PUSH_DATA,
    });
  });

  it('reports status 410 as an unregistered token', async () => {
    const { pushSender } = await startApnsServer({ status: 410, body: { reason: 'Unregistered' } });

    expect(await pushSender.sendPush(device, NOTIFICATION)).toBe('unregistered');
  });

  it.each([
    [400, 'BadDeviceToken'],
    [503, 'ServiceUnavailable'],
  ])('rejects on status %i %s', async (status, reason) => {
    const { pushSender } = await startApnsServer({ status, body: { reason } });

    await expect(pushSender.sendPush(device, NOTIFICATION)).rejects.toThrow(reason);
  });
});

describe('FCM', () => {
  const device = { platform: 'android', token: 'abc:123' };

  function createErrorReply(status, errorCode) {
    const details = [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }];
    return { status, body: { error: { code: status, message: errorCode, details } } };
  }

  it('sends an authorized data message on the classes channel', async () => {
    const { pushSender, requests } = await startFcmServer({ status: 200, body: {} });

    expect(await pushSender.sendPush(device, NOTIFICATION)).toBe('sent');

    const { url, headers, body } = requests.at(-1);
    expect(url).toBe('/fcm.googleapis.com/v1/projects/pedalume-test/messages:send');
    expect(headers.authorization).toBe('Bearer access-token');
    expect(JSON.parse(body).message).toEqual({
      token: device.token,
      android: { priority: 'high', ttl: '86400s' },
      data: {
        channelId: 'classes',
        title: NOTIFICATION.title,
        message: NOTIFICATION.body,
        tag: NOTIFICATION.id,
        body: JSON.stringify(PUSH_DATA),
      },
    });
  });

  it('requests one messaging access token for several pushes', async () => {
    const { pushSender, requests } = await startFcmServer({ status: 200, body: {} });

    await pushSender.sendPush(device, NOTIFICATION);
    await pushSender.sendPush(device, NOTIFICATION);

    const tokenRequests = requests.filter(({ url }) => url === '/oauth2.googleapis.com/token');
    expect(
      tokenRequests.map(({ body }) => decodeJwtClaims(new URLSearchParams(body).get('assertion'))),
    ).toMatchObject([
      { iss: 'push@pedalume.example', scope: 'https://www.googleapis.com/auth/firebase.messaging' },
    ]);
  });

  it('reports UNREGISTERED as an unregistered token', async () => {
    const { pushSender } = await startFcmServer(createErrorReply(404, 'UNREGISTERED'));

    expect(await pushSender.sendPush(device, NOTIFICATION)).toBe('unregistered');
  });

  it('rejects on any other error', async () => {
    const { pushSender } = await startFcmServer(createErrorReply(503, 'UNAVAILABLE'));

    await expect(pushSender.sendPush(device, NOTIFICATION)).rejects.toThrow('UNAVAILABLE');
  });
});

it.each(['ios', 'android'])('sends nothing to %s without its credentials', async (platform) => {
  expect(await createPushSender({}).sendPush({ platform, token: 'abc' }, NOTIFICATION)).toBe('unconfigured');
});
