import { describe, expect, it } from 'vitest';
import { registerInvariantTests } from './support/invariantTests.js';
import { setUpScenario } from './support/scenario.js';
import { waitUntil } from './support/waitUntil.js';

/** An SMTP server that never greets keeps each mail job running until the mailer's timeout. */
async function holdJobInEachProcess(deployment) {
  deployment.smtpProxy.stall();
  await waitUntil('both processes run a mail job', async () => {
    const jobs = await deployment.listDeliveryJobs();
    const runningJobs = jobs.filter(
      ({ taskName, lockedBy }) => taskName === 'sendPasswordResetMail' && lockedBy,
    );
    return new Set(runningJobs.map(({ lockedBy }) => lockedBy)).size === 2;
  });
}

describe('kill -9 of one of two processes', () => {
  const scenario = setUpScenario(async ({ deployment, bookingTraffic }) => {
    await holdJobInEachProcess(deployment);
    const releaseBookings = await deployment.blockBookings(bookingTraffic.classId);

    await deployment.servers[0].stop('SIGKILL');

    await Promise.all([
      scenario.waitForLiveTiles(),
      scenario.waitForQueuedJobs(),
      releaseBookings(),
      deployment.smtpProxy.start(),
    ]);
    // The surviving process has recovered everything alone.
    await deployment.startServer(0);
  });

  registerInvariantTests(scenario);

  it("disconnects only the killed process's riders", () => {
    const { riders } = scenario.liveTraffic;

    const disconnectedCount = riders.filter(({ closeCodes }) => closeCodes.length > 0).length;
    expect(disconnectedCount).toBeGreaterThan(0);
    expect(disconnectedCount).toBeLessThan(riders.length);
  });
});
