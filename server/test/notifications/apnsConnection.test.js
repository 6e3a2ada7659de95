import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import http2 from 'node:http2';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { createApnsTransport } from '../../src/transports/apns.js';
import { createLoopbackApnsOptions, writeApnsCredentials } from '../support/pushCredentials.js';

const NOTIFICATION = { id: 'notification-1', classId: 'class-1', title: "You're in", body: 'Power Climb' };

/** Returns a transport whose server answers on every connection but the first. */
async function createTransportWithDeadConnection() {
  const directory = mkdtempSync(path.join(tmpdir(), 'pedalume-push-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const { key, cert, apns } = writeApnsCredentials(directory);
  let firstSession;
  const server = http2.createSecureServer({ key, cert }, (request, response) => {
    firstSession ??= request.stream.session;
    if (request.stream.session !== firstSession) request.resume().on('end', () => response.end());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());

  const connectionOptions = createLoopbackApnsOptions(server.address().port, cert);
  const transport = createApnsTransport(apns, { ...connectionOptions, requestTimeout: 1500 });
  onTestFinished(() => transport.close());
  return transport;
}

it('opens a new APNs connection after a request timed out', async () => {
  const transport = await createTransportWithDeadConnection();
  await expect(transport.sendPush('abc123', NOTIFICATION)).rejects.toThrow('timeout');

  expect(await transport.sendPush('abc123', NOTIFICATION)).toBe('sent');
});
