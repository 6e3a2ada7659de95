// Starts the dev server with its studio simulator, then Expo. With --device, Expo serves the production entry.
const { fork } = require('node:child_process');
const { once } = require('node:events');
const { existsSync } = require('node:fs');
const { networkInterfaces } = require('node:os');
const path = require('node:path');
const { setTimeout } = require('node:timers/promises');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const API_PORT = process.env.PORT || '4000';
const EXPO_PORT = process.env.RCT_METRO_PORT || '8081';

const childProcesses = [];

function getLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? 'localhost';
}

async function stopAll(exitCode) {
  const runningProcesses = childProcesses.filter(
    (child) => child.exitCode === null && child.signalCode === null,
  );
  runningProcesses.forEach((child) => child.kill('SIGTERM'));
  await Promise.all(runningProcesses.map((child) => once(child, 'exit')));
  process.exit(exitCode);
}

/** Starts a Node process whose exit stops the others. */
function startChildProcess(modulePath, args, environment) {
  const child = fork(modulePath, args, { cwd: ROOT_DIRECTORY, env: { ...process.env, ...environment } });
  child.on('exit', (exitCode) => stopAll(exitCode ?? 0));
  childProcesses.push(child);
  return child;
}

async function waitUntilReachable(url) {
  while (!(await fetch(url).catch(() => null))) await setTimeout(500);
}

async function startDevelopment({ isDevice }) {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) {
    console.error("Install the server's packages first: npm ci --prefix server");
    process.exit(1);
  }
  process.on('SIGINT', () => stopAll(0)).on('SIGTERM', () => stopAll(0));

  const hostname = process.env.REACT_NATIVE_PACKAGER_HOSTNAME || getLanAddress();
  const apiUrl = `http://${hostname}:${API_PORT}`;
  const server = startChildProcess(path.join(SERVER_DIRECTORY, 'dev/main.js'), [], {
    PORT: API_PORT,
    PUBLIC_URL: apiUrl,
  });
  const [{ instructions }] = await once(server, 'message');

  startChildProcess(
    require.resolve('expo/bin/cli'),
    ['start', isDevice ? '.' : 'dev', '--dev-client', '--offline', '--port', EXPO_PORT],
    { API_URL: apiUrl, EXPO_PUBLIC_API_PORT: API_PORT, REACT_NATIVE_PACKAGER_HOSTNAME: hostname },
  );
  await waitUntilReachable(`http://localhost:${EXPO_PORT}/status`);
  // Expo prints its QR code and key list just after it starts to listen.
  await setTimeout(1500);

  const lines = [
    `Pedalume is running with ${isDevice ? "the phone's real services" : 'fake native services'}. Ctrl-C stops it.`,
    ...(isDevice ? [] : [`Browser preview  http://localhost:${EXPO_PORT}`]),
    `Phone            open http://${hostname}:${EXPO_PORT} in a development build (docs/phone-builds.md)`,
    `API              ${apiUrl}`,
  ];
  console.log(`\n${lines.join('\n')}\n\n${instructions}\n`);
}

startDevelopment({ isDevice: process.argv.includes('--device') });
