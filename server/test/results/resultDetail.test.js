import { describe, expect, it } from 'vitest';
import { createTestMember } from '../support/factories.js';
import { insertStrapSamples, runComputeResults } from '../support/resultFactories.js';
import { setUpTestRider } from './setUpTestRider.js';

const rider = setUpTestRider();

async function getDetail(ride) {
  return rider.getBody(`/results/${(await rider.createResult(ride)).id}`);
}

function createPowerSamples(powerReadings) {
  return powerReadings.map((powerW) => ({ powerW }));
}

describe('result list', () => {
  it('pages newest first without repeating rides of the same date', async () => {
    await rider.createResults(['2026-06-01', '2026-06-02', '2026-06-02'].map((date) => ({ date })));

    const firstPage = await rider.getBody('/me/results?limit=1');
    const secondPage = await rider.getBody(`/me/results?cursor=${firstPage.nextCursor}`);

    const items = [...firstPage.items, ...secondPage.items];
    expect(items.map((item) => item.localDate)).toEqual(['2026-06-02', '2026-06-02', '2026-06-01']);
    expect(new Set(items.map((item) => item.id)).size).toBe(3);
    expect(secondPage.nextCursor).toBeNull();
  });

  it('refuses a malformed cursor', async () => {
    const { body } = await rider.client.get('/me/results?cursor=abc').expect(400);

    expect(body.fieldErrors).toHaveProperty('cursor');
  });

  it("omits other members' results", async () => {
    await rider.createResult({ member: await createTestMember(rider) });

    expect((await rider.getBody('/me/results')).items).toEqual([]);
  });
});

it.each([
  ['get', ''],
  ['get', '/fit'],
  ['put', '', { isExcludedFromBests: true }],
])("answers 404 to %s /results/:id%s for another member's ride", async (method, suffix, body) => {
  const result = await rider.createResult({ member: await createTestMember({ studio: rider.studio }) });

  const response = await rider.client[method](`/results/${result.id}${suffix}`).send(body);

  expect(response.status).toBe(404);
});

describe('series', () => {
  it('has null, not zero, in a gap', async () => {
    const { series } = await getDetail({ samples: [{ powerW: 100 }, { t: 2, powerW: 0 }] });

    expect(series).toEqual({ powerW: [100, null, 0], hr: [null, null, null] });
  });

  it('pads power to the length of a longer strap recording', async () => {
    const result = await rider.createResult({ samples: [{ powerW: 100, hr: 120 }] });
    const classSession = await result.getClassSession();
    await insertStrapSamples({ classSession, member: rider.member }, [{ t: 2, hr: 130 }]);
    await runComputeResults(classSession);

    const { series } = await rider.getBody(`/results/${result.id}`);

    expect(series).toEqual({ powerW: [100, null, null], hr: [120, null, 130] });
  });

  it("keeps the zone thresholds of the ride's day", async () => {
    await rider.member.update({ maxHr: 200 });
    const result = await rider.createResult();
    await rider.member.update({ maxHr: 180 });

    expect((await rider.getBody(`/results/${result.id}`)).zoneThresholds).toEqual([120, 140, 160, 180]);
  });
});

describe('energy curve', () => {
  async function getCurveQuarters(ride) {
    const { energyCurve } = await getDetail({ durationMin: 1, ...ride });
    return energyCurve.filter((energy, percentage) => percentage % 25 === 0);
  }

  it('is linear without samples', async () => {
    expect(await getCurveQuarters({ energy: 40 })).toEqual([0, 10, 20, 30, 40]);
  });

  it('interpolates across a gap and stays flat after the last sample', async () => {
    expect(await getCurveQuarters({ samples: [{ t: 29, energy: 8 }] })).toEqual([0, 4, 8, 8, 8]);
  });

  it('spans the whole of an overlong ride', async () => {
    expect(await getCurveQuarters({ samples: [{ t: 119, energy: 20 }] })).toEqual([0, 5, 10, 15, 20]);
  });

  it('ends at the published energy', async () => {
    const result = await rider.createResult({ durationMin: 1, samples: [{ t: 29, energy: 8 }] });
    await rider.publishResults(result.classId, [{ memberId: rider.member.id, energy: 4 }]);

    const { energyCurve } = await rider.getBody(`/results/${result.id}`);

    expect([energyCurve[25], energyCurve[100]]).toEqual([2, 4]);
  });
});

describe('best efforts', () => {
  async function getBestPowers(powerReadings) {
    const { bestEfforts } = await getDetail({ samples: createPowerSamples(powerReadings) });
    return bestEfforts.map(({ powerW }) => powerW);
  }

  it('finds the best window of each length that the ride covers', async () => {
    const powerReadings = [...Array(100).fill(100), ...Array(5).fill(700), ...Array(10).fill(100)];

    expect(await getBestPowers(powerReadings)).toEqual([700, 150, null, null]);
  });

  it('bridges a dropout of a tenth of the window', async () => {
    const powerReadings = [...Array(27).fill(200), ...Array(6).fill(null), ...Array(27).fill(200)];

    expect((await getBestPowers(powerReadings))[1]).toBe(200);
  });

  it('does not extend an isolated reading over a gap', async () => {
    expect((await getBestPowers([900, null, null, null, null, 100, 100, 100, 100, 100]))[0]).toBe(100);
  });
});

describe('comparison', () => {
  async function getComparisonEnergy(energies, rideIndex) {
    const results = await rider.createResults(
      energies.map((energy, index) => ({ energy, date: `2026-06-0${index + 1}` })),
    );
    const { comparison } = await rider.getBody(`/results/${results[rideIndex].id}`);
    return comparison && comparison.energy;
  }

  it('is the best that a personal best beat', async () => {
    expect(await getComparisonEnergy([300, 400, 500], 1)).toBe(300);
  });

  it('is the best other ride for any other ride', async () => {
    expect(await getComparisonEnergy([400, 300, 500], 1)).toBe(500);
  });

  it('is null for the only ride of its class type', async () => {
    expect(await getComparisonEnergy([400], 0)).toBeNull();
  });
});
