import { describe, expect, it } from 'vitest';
import { registerInvariantTests } from './support/invariantTests.js';
import { setUpScenario } from './support/scenario.js';

describe('rolling restart', () => {
  const exitCodes = [];

  const scenario = setUpScenario(async ({ deployment, bookingTraffic }) => {
    for (const [index, server] of deployment.servers.entries()) {
      const releaseBookings = await deployment.blockBookings(bookingTraffic.classId);

      const exitPromise = server.stop('SIGTERM');

      // The process is still draining while its riders move to the other one.
      await scenario.waitForLiveTiles();
      await releaseBookings();
      exitCodes.push(await exitPromise);
      await deployment.startServer(index);
    }
  });

  registerInvariantTests(scenario);

  it('finishes the work in flight and exits with code 0', () => {
    expect(exitCodes).toEqual([0, 0]);
  });

  it('tells every rider to reconnect', () => {
    const { riders } = scenario.liveTraffic;

    expect(riders.filter(({ closeCodes }) => closeCodes.includes(1012))).toHaveLength(riders.length);
  });
});
