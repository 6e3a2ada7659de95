import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import http from 'node:http';
import http2 from 'node:http2';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { createPushSender } from '../../src/transports/pushSender.js';
import {
  createLoopbackApnsOptions,
  createLoopbackFcmOptions,
  writeApnsCredentials,
  writeFcmServiceAccount,
} from './pushCredentials.js';

const LOOPBACK_ADDRESS = '127.0.0.1';

function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'pedalume-push-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  return directory;
}

/** Records each request in the returned `requests`, and answers with the `{ status, body }` of `getReply(request)`. */
async function listenOnLoopback(server, getReply) {
  const requests = [];
  server.on('request', async (request, response) => {
    requests.push({ url: request.url, headers: request.headers, body: await text(request) });
    const { status, body } = getReply(request);
    response.writeHead(status, { 'content-type': 'application/json' }).end(body ? JSON.stringify(body) : '');
  });
  await once(server.listen(0, LOOPBACK_ADDRESS), 'listening');
  onTestFinished(() => void server.close());
  return { requests, port: server.address().port };
}

/** Returns a real push sender whose APNs requests reach a local HTTP/2 server that answers with `reply`. */
export async function startApnsServer(reply) {
  const { key, cert, apns } = writeApnsCredentials(createTemporaryDirectory());
  const { requests, port } = await listenOnLoopback(http2.createSecureServer({ key, cert }), () => reply);

  const pushSender = createPushSender({ apns }, { apnsOptions: createLoopbackApnsOptions(port, cert) });
  onTestFinished(() => pushSender.close());
  return { pushSender, requests };
}

/** Returns a real push sender whose token and FCM requests reach a local server. FCM answers with `reply`. */
export async function startFcmServer(reply) {
  const fcmServiceAccountPath = writeFcmServiceAccount(createTemporaryDirectory());
  const tokenReply = { status: 200, body: { access_token: 'access-token', expires_in: 3600 } };
  const { requests, port } = await listenOnLoopback(http.createServer(), ({ url }) =>
    url.endsWith('/token') ? tokenReply : reply,
  );

  return {
    pushSender: createPushSender({ fcmServiceAccountPath }, { fcmOptions: createLoopbackFcmOptions(port) }),
    requests,
  };
}
