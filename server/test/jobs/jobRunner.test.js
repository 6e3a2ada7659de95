import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import net from 'node:net';
import { pipeline } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, it, onTestFinished, vi } from 'vitest';
import { runInTransaction, selectRows } from '../../src/database/connection.js';
import { enqueueJob } from '../../src/database/jobQueue.js';
import { recordHeartbeat, unlockAbandonedJobs } from '../../src/jobs/heartbeat.js';
import { startJobRunner } from '../../src/jobs/startJobRunner.js';
import { createLogger } from '../../src/logger.js';
import { createScenario } from '../support/bookingScenario.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
const WAIT_OPTIONS = { timeout: 20_000 };

async function enqueuePush() {
  const { addBookedMembers, setState } = await createScenario(server);
  const [{ client }] = await addBookedMembers(1);
  await client.put('/me/device').send({ platform: 'ios', token: randomUUID() });
  await setState('cancelled');
}

function listPushJobs() {
  return selectRows(
    `SELECT locked_by AS "lockedBy" FROM graphile_worker.jobs WHERE task_identifier = 'deliverPush'`,
  );
}

function waitForEmptyQueue() {
  return vi.waitUntil(async () => (await listPushJobs()).length === 0, WAIT_OPTIONS);
}

/** Starts a runner whose first push stays in flight until `finishFirstPush()`. */
async function startRunnerWithPendingPush({
  databaseUrl = server.config.databaseUrl,
  heartbeatOptions,
} = {}) {
  let finishFirstPush;
  const firstPush = new Promise((resolve) => (finishFirstPush = resolve));
  const sendPush = vi.fn().mockReturnValueOnce(firstPush);
  const runner = await startJobRunner({
    config: { ...server.config, databaseUrl },
    logger: createLogger('silent'),
    pushSender: { sendPush },
    heartbeatOptions,
  });
  onTestFinished(() => {
    finishFirstPush();
    return runner.stop();
  });
  await enqueuePush();
  await vi.waitUntil(() => sendPush.mock.calls.length > 0, WAIT_OPTIONS);
  return { runner, sendPush, finishFirstPush };
}

/** Returns a URL that reaches the test database until `disconnect()`, and again after `reconnect()`. */
async function startDatabaseProxy() {
  const url = new URL(server.config.databaseUrl);
  const target = { host: url.hostname, port: url.port || 5432 };
  const sockets = [];
  const proxy = net.createServer((socket) => {
    sockets.push(socket);
    pipeline(socket, net.connect(target), socket, () => {});
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void proxy.close());
  const { port } = proxy.address();
  url.host = `127.0.0.1:${port}`;
  return {
    databaseUrl: url.href,
    reconnect: () => proxy.listen(port, '127.0.0.1'),
    disconnect() {
      proxy.close();
      sockets.forEach((socket) => socket.destroy());
    },
  };
}

it('discards a job with the transaction that enqueued it', async () => {
  const attempt = runInTransaction(async (transaction) => {
    await enqueueJob('deliverPush', {}, { transaction });
    throw new Error('Rolled back');
  });

  await expect(attempt).rejects.toThrow('Rolled back');
  expect(await listPushJobs()).toEqual([]);
});

it('finishes the running job before it stops', async () => {
  const { runner, finishFirstPush } = await startRunnerWithPendingPush();

  const stopping = runner.stop();
  finishFirstPush();
  await stopping;

  expect(await listPushJobs()).toEqual([]);
});

it('keeps a job locked while its pool records heartbeats', async () => {
  const { finishFirstPush } = await startRunnerWithPendingPush();
  const [{ lockedBy }] = await listPushJobs();
  const timeoutMs = 1000;
  await sleep(timeoutMs);

  await recordHeartbeat(lockedBy);
  await unlockAbandonedJobs(timeoutMs);

  expect(await listPushJobs()).toEqual([{ lockedBy }]);
  finishFirstPush();
});

it('keeps a job locked that a pool took before its first heartbeat', async () => {
  await startRunnerWithPendingPush();

  await unlockAbandonedJobs(60_000);

  expect(await listPushJobs()).toEqual([{ lockedBy: expect.any(String) }]);
});

it('recovers from a database outage and reruns the job that it left locked', async () => {
  const { databaseUrl, disconnect, reconnect } = await startDatabaseProxy();
  const heartbeatOptions = { intervalMs: 100, timeoutMs: 1500 };
  const { sendPush, finishFirstPush } = await startRunnerWithPendingPush({ databaseUrl, heartbeatOptions });

  disconnect();
  finishFirstPush();
  await sleep(1500);
  reconnect();

  await waitForEmptyQueue();
  expect(sendPush).toHaveBeenCalledTimes(2);
});

it('runs new jobs after a database outage while an earlier job is still running', async () => {
  const { databaseUrl, disconnect, reconnect } = await startDatabaseProxy();
  const { sendPush, finishFirstPush } = await startRunnerWithPendingPush({ databaseUrl });
  disconnect();
  // An idle worker polls every 2 s, and so meets the outage.
  await sleep(2500);
  reconnect();

  await enqueuePush();

  await vi.waitFor(() => expect(sendPush).toHaveBeenCalledTimes(2), WAIT_OPTIONS);
  finishFirstPush();
});
