import { describe, expect, it } from 'vitest';
import { registerInvariantTests } from './support/invariantTests.js';
import { setUpScenario } from './support/scenario.js';

describe('every client reconnecting at once', () => {
  const scenario = setUpScenario(
    async ({ deployment, bookingTraffic }) => {
      const releaseBookings = await deployment.blockBookings(bookingTraffic.classId);

      deployment.loadBalancer.closeConnections();

      await Promise.all([scenario.waitForLiveTiles(), releaseBookings()]);
    },
    { riderCount: 200 },
  );

  registerInvariantTests(scenario);

  it('admits every rider at the first attempt', () => {
    const { riders } = scenario.liveTraffic;

    expect(riders.map(({ closeCodes }) => closeCodes)).toEqual(riders.map(() => [1006]));
  });
});
