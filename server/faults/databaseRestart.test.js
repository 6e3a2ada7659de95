import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, it } from 'vitest';
import { sendRequest } from '../bench/support/sendRequest.js';
import { registerInvariantTests } from './support/invariantTests.js';
import { setUpScenario } from './support/scenario.js';

// Long enough for the riders' backoff to reach its maximum, and for their tiles to go stale.
const OUTAGE_MS = 10_000;

/** Sends one request of each kind of authentication to each process, and returns `{ path, status }` for each. */
function probeServers({ deployment, bookingTraffic: { studio, members, classId } }) {
  const [member] = members;
  const requests = [
    [member, 'GET', '/health'],
    [member, 'GET', '/me'],
    [member, 'POST', '/bookings', { classId }],
    [member, 'POST', '/auth/login', { email: member.email, password: 'any password' }],
    [studio, 'GET', `/studio/classes/${classId}/bookings`],
  ];
  return Promise.all(
    deployment.servers.flatMap(({ url }) =>
      requests.map(async ([caller, method, path, body]) => {
        const { status } = await sendRequest(url, caller, method, path, body);
        return { path, status };
      }),
    ),
  );
}

describe.each(['fast', 'immediate'])('PostgreSQL restart, %s shutdown', (shutdownMode) => {
  let outageResponses;

  const scenario = setUpScenario(async ({ deployment, bookingTraffic }) => {
    const releaseBookings = await deployment.blockBookings(bookingTraffic.classId);

    await deployment.cluster.stop(shutdownMode);
    await releaseBookings();
    outageResponses = await probeServers(scenario);
    await sleep(OUTAGE_MS);
    await deployment.cluster.start();

    await Promise.all([scenario.waitForLiveTiles(), scenario.waitForQueuedJobs()]);
  });

  registerInvariantTests(scenario);

  it('answers 503 while the database is down', () => {
    expect(outageResponses).toEqual(outageResponses.map(({ path }) => ({ path, status: 503 })));
  });
});
