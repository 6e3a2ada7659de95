import { describe, expect, it } from 'vitest';
import { Notification } from '../src/models/index.js';
import { registerInvariantTests } from './support/invariantTests.js';
import { setUpScenario } from './support/scenario.js';
import { waitUntil } from './support/waitUntil.js';

const MIN_FAILED_JOB_COUNT = 6;

const OUTAGES = [
  ['refusing connections', (proxy) => proxy.stop()],
  ['not answering', (proxy) => proxy.stall()],
];

/** Ends the outage once several jobs of `taskName` have failed, and waits for their delivery. */
async function recoverAfterFailures(scenario, taskName, proxies) {
  const hasFailed = (job) => job.taskName === taskName && job.lastError;
  await waitUntil(
    `${MIN_FAILED_JOB_COUNT} ${taskName} jobs have failed`,
    async () =>
      (await scenario.deployment.listDeliveryJobs()).filter(hasFailed).length >= MIN_FAILED_JOB_COUNT,
    60_000,
  );
  await Promise.all(proxies.map((proxy) => proxy.start()));
  await scenario.waitForQueuedJobs();
}

function registerIsolationTest(scenario) {
  it('fails no request and closes no socket', () => {
    expect([...scenario.api.failureMessages, ...scenario.liveTraffic.listCloseCodes()]).toEqual([]);
  });
}

describe.each(OUTAGES)('SMTP %s', (symptom, beginOutage) => {
  const scenario = setUpScenario(async ({ deployment: { smtpProxy } }) => {
    beginOutage(smtpProxy);
    await recoverAfterFailures(scenario, 'sendPasswordResetMail', [smtpProxy]);
  });

  registerInvariantTests(scenario);
  registerIsolationTest(scenario);
});

describe.each(OUTAGES)('APNs and FCM %s', (symptom, beginOutage) => {
  const scenario = setUpScenario(
    async ({ deployment: { pushMocks } }) => {
      pushMocks.proxies.forEach(beginOutage);
      await recoverAfterFailures(scenario, 'deliverPush', pushMocks.proxies);
    },
    { hasPushMocks: true },
  );

  registerInvariantTests(scenario);
  registerIsolationTest(scenario);

  it('pushes every inbox entry', async () => {
    const notificationIds = (await Notification.findAll()).map(({ id }) => id);

    expect(scenario.deployment.pushMocks.pushedNotificationIds).toEqual(new Set(notificationIds));
  });
});
