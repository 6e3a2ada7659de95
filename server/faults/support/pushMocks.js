import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import http from 'node:http';
import http2 from 'node:http2';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text as readText } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { writeApnsCredentials, writeFcmServiceAccount } from '../../test/support/pushCredentials.js';
import { LOOPBACK_ADDRESS, PORTS } from './ports.js';
import { TcpProxy } from './TcpProxy.js';

const ENTRY_PATH = fileURLToPath(new URL('./loopbackPushEntry.js', import.meta.url));

/** Starts mock APNs and FCM servers, each behind a proxy. `serverOptions` points a server process at them. */
export async function startPushMocks() {
  const directory = mkdtempSync(path.join(tmpdir(), 'pedalume-push-'));
  const { key, cert, apns } = writeApnsCredentials(directory);
  const pushedNotificationIds = new Set();

  const apnsServer = http2.createSecureServer({ key, cert }, (request, response) => {
    pushedNotificationIds.add(request.headers['apns-collapse-id']);
    request.resume().on('end', () => response.end());
  });
  const fcmServer = http.createServer(async (request, response) => {
    const body = await readText(request).catch(() => null);
    if (body === null) return;
    response.setHeader('Content-Type', 'application/json');
    if (request.url.endsWith('/token')) return response.end('{"access_token":"token","expires_in":3600}');
    pushedNotificationIds.add(JSON.parse(body).message.data.tag);
    response.end('{}');
  });

  async function startBehindProxy(server, proxyPort) {
    await once(server.listen(0, LOOPBACK_ADDRESS), 'listening');
    const proxy = new TcpProxy(proxyPort, [server.address().port]);
    await proxy.start();
    return proxy;
  }
  const proxies = [
    await startBehindProxy(apnsServer, PORTS.apns),
    await startBehindProxy(fcmServer, PORTS.fcm),
  ];

  return {
    pushedNotificationIds,
    proxies,
    serverOptions: {
      entryPath: ENTRY_PATH,
      environment: {
        APNS_KEY_PATH: apns.keyPath,
        APNS_KEY_ID: apns.keyId,
        APNS_TEAM_ID: apns.teamId,
        APNS_TOPIC: apns.topic,
        MOCK_APNS_CERTIFICATE: cert.toString(),
        FCM_SERVICE_ACCOUNT_PATH: writeFcmServiceAccount(directory),
      },
    },
    stop() {
      proxies.forEach((proxy) => proxy.stop());
      apnsServer.close();
      fcmServer.close();
      rmSync(directory, { recursive: true });
    },
  };
}
