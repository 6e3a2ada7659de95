import pg from 'pg';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createLogger } from '../../src/logger.js';
import { createLiveClass, createSample } from '../support/liveClass.js';
import { openLiveSocket, waitUntil } from '../support/liveSocket.js';
import { setUpTestServer, startTestServer } from '../support/testServer.js';

const server = setUpTestServer({ logger: createLogger('silent') });

/** Returns actions that make this file's database fail. They affect no other database of the PostgreSQL server. */
async function connectFaultInjector() {
  const url = new URL(server.config.databaseUrl);
  const databaseName = url.pathname.slice(1);
  url.pathname = '/postgres';
  const client = new pg.Client(url.href);
  await client.connect();
  const allowConnections = (isAllowed) =>
    client.query(`ALTER DATABASE ${pg.escapeIdentifier(databaseName)} ALLOW_CONNECTIONS ${isAllowed}`);
  const terminateBackends = (condition) =>
    client.query(
      `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1 AND ${condition}`,
      [databaseName],
    );
  onTestFinished(async () => {
    await allowConnections(true);
    await client.end();
  });
  return {
    allowConnections,
    terminateListener: () => terminateBackends("application_name = 'pedalume-listener'"),
    terminatePools: () => terminateBackends("application_name <> 'pedalume-listener'"),
  };
}

/** Retries as the app does, until the server admits the socket. */
function reconnectRider(classId, { token }) {
  return waitUntil(async () => {
    const socket = await openLiveSocket(server, { classId, token });
    await waitUntil(
      () => socket.messages.length > 0 || socket.webSocket.readyState !== socket.webSocket.OPEN,
    );
    return socket.messages.length > 0 && socket;
  });
}

describe('two servers on one database', () => {
  async function startSecondServer() {
    const secondServer = await startTestServer(server.config);
    onTestFinished(secondServer.stop);
    return secondServer;
  }

  it("delivers samples from the studio's server to a rider on the other", async () => {
    const { members, postSamples, connectRider } = await createLiveClass(server);
    const socket = await connectRider(members[0], { target: await startSecondServer() });

    await postSamples(createSample(members[0], 7));

    expect((await socket.readMessage('sample')).sample.t).toBe(7);
  });

  it('applies a privacy change from one server on the other', async () => {
    const { members, postSamples, connectRider } = await createLiveClass(server, { riders: [{}, {}] });
    await postSamples(createSample(members[1], 1));
    const socket = await connectRider(members[0], { target: await startSecondServer() });

    await server.createClient(members[1]).put('/me/privacy').send({ incognito: true }).expect(200);

    expect((await socket.readMessage('leaderboard')).entries).toMatchObject([{ label: 'Incognito' }]);
  });

  it('tells riders to reconnect when their server stops', async () => {
    const { members, connectRider } = await createLiveClass(server);
    const secondServer = await startTestServer(server.config);
    const socket = await connectRider(members[0], { target: secondServer });

    await secondServer.stop();

    expect(await socket.waitForClose()).toBe(1012);
  });
});

describe('database failures', () => {
  it('costs a reconnect and no sample when the LISTEN connection is lost', async () => {
    const { classId, members, postSamples, connectRider } = await createLiveClass(server);
    const socket = await connectRider(members[0]);

    await (await connectFaultInjector()).terminateListener();
    await postSamples(createSample(members[0], 1)).expect(200);

    expect(await socket.waitForClose()).toBe(1012);
    const newSocket = await reconnectRider(classId, members[0]);
    await postSamples(createSample(members[0], 2));
    expect((await newSocket.readMessage('sample')).sample.t).toBe(1);
    expect((await newSocket.readMessage('sample')).sample.t).toBe(2);
  });

  async function breakPools() {
    const faultInjector = await connectFaultInjector();
    await faultInjector.allowConnections(false);
    await faultInjector.terminatePools();
    return faultInjector;
  }

  it('closes with 1012, not 4401, when the token cannot be checked', async () => {
    const { classId, members } = await createLiveClass(server);
    await breakPools();

    const socket = await openLiveSocket(server, { classId, token: members[0].token });

    expect(await socket.waitForClose()).toBe(1012);
  });

  it('does not acknowledge a strap sample that it could not store', async () => {
    const { members, connectRider, createStrapSample } = await createLiveClass(server);
    const socket = await connectRider(members[0]);
    await breakPools();

    socket.send({ type: 'sample', ...createStrapSample(1, 140) });

    expect(await socket.waitForClose()).toBe(1012);
    expect(socket.messages.map(({ type }) => type)).not.toContain('sampleAck');
  });

  it('answers 503 during an outage and recovers unaided', async () => {
    const { classId, members, postSamples } = await createLiveClass(server);
    const faultInjector = await breakPools();
    await faultInjector.terminateListener();
    await postSamples(createSample(members[0], 1)).expect(503);

    await faultInjector.allowConnections(true);
    const socket = await reconnectRider(classId, members[0]);
    await postSamples(createSample(members[0], 1)).expect(200, { storedCount: 1, skippedCount: 0 });

    expect((await socket.readMessage('sample')).sample.t).toBe(1);
  });
});
