import { execFileSync } from 'node:child_process';
import { generateKeyPairSync } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const LOOPBACK_ADDRESS = '127.0.0.1';

/** One P-256 key serves as a mock APNs server's TLS key and as the provider's signing key. */
export function writeApnsCredentials(directory) {
  const opensslCommand =
    'req -x509 -nodes -newkey ec -pkeyopt ec_paramgen_curve:P-256 -keyout key.pem -out cert.pem ' +
    `-subj /CN=mock -addext subjectAltName=IP:${LOOPBACK_ADDRESS}`;
  execFileSync('openssl', opensslCommand.split(' '), { cwd: directory, stdio: 'pipe' });
  const keyPath = path.join(directory, 'key.pem');
  return {
    key: readFileSync(keyPath),
    cert: readFileSync(path.join(directory, 'cert.pem')),
    apns: { keyPath, keyId: 'KEY1234567', teamId: 'TEAM123456', topic: 'example.pedalume' },
  };
}

/** Returns the path of a service account file with a new key. */
export function writeFcmServiceAccount(directory) {
  const serviceAccountPath = path.join(directory, 'service-account.json');
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  writeFileSync(
    serviceAccountPath,
    JSON.stringify({
      project_id: 'pedalume-test',
      client_email: 'push@pedalume.example',
      private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    }),
  );
  return serviceAccountPath;
}

/** Returns the `apnsOptions` that send every request to `port` on loopback. */
export function createLoopbackApnsOptions(port, cert) {
  return { address: `${LOOPBACK_ADDRESS}:${port}`, port, ca: [cert] };
}

/** Returns the `fcmOptions` that send every request, the token request included, to `port` on loopback. */
export function createLoopbackFcmOptions(port) {
  // The intended host becomes the first path segment, so that tests can check it.
  function fetchImplementation(url, { method, headers, body, signal }) {
    const { host, pathname } = new URL(url);
    return fetch(`http://${LOOPBACK_ADDRESS}:${port}/${host}${pathname}`, { method, headers, body, signal });
  }
  return { fetchImplementation };
}
