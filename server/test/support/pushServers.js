import { execFileSync } from 'node:child_process';
import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import http from 'node:http';
import http2 from 'node:http2';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { createPushSender } from '../../src/transports/pushSender.js';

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
  const directory = createTemporaryDirectory();
  // One P-256 key serves as the server's TLS key and as the provider's signing key.
  const opensslCommand =
    'req -x509 -nodes -newkey ec -pkeyopt ec_paramgen_curve:P-256 -keyout key.pem -out cert.pem ' +
    `-subj /CN=mock -addext subjectAltName=IP:${LOOPBACK_ADDRESS}`;
  execFileSync('openssl', opensslCommand.split(' '), { cwd: directory, stdio: 'pipe' });
  const keyPath = path.join(directory, 'key.pem');
  const key = readFileSync(keyPath);
  const cert = readFileSync(path.join(directory, 'cert.pem'));
  const { requests, port } = await listenOnLoopback(http2.createSecureServer({ key, cert }), () => reply);

  const pushSender = createPushSender(
    { apns: { keyPath, keyId: 'KEY1234567', teamId: 'TEAM123456', topic: 'example.pedalume' } },
    { apnsOptions: { address: `${LOOPBACK_ADDRESS}:${port}`, port, ca: [cert] } },
  );
  onTestFinished(() => pushSender.close());
  return { pushSender, requests };
}

/** Returns a real push sender whose token and FCM requests reach a local server. FCM answers with `reply`. */
export async function startFcmServer(reply) {
  const fcmServiceAccountPath = path.join(createTemporaryDirectory(), 'service-account.json');
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  writeFileSync(
    fcmServiceAccountPath,
    JSON.stringify({
      project_id: 'pedalume-test',
      client_email: 'push@pedalume.example',
      private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    }),
  );
  const tokenReply = { status: 200, body: { access_token: 'access-token', expires_in: 3600 } };
  const { requests, port } = await listenOnLoopback(http.createServer(), ({ url }) =>
    url.endsWith('/token') ? tokenReply : reply,
  );

  // The intended host becomes the first path segment, so that tests can check it.
  function fetchImplementation(url, { method, headers, body }) {
    const { host, pathname } = new URL(url);
    return fetch(`http://${LOOPBACK_ADDRESS}:${port}/${host}${pathname}`, { method, headers, body });
  }
  return {
    pushSender: createPushSender({ fcmServiceAccountPath }, { fcmOptions: { fetchImplementation } }),
    requests,
  };
}
