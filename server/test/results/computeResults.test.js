import { describe, expect, it } from 'vitest';
import { selectRows } from '../../src/database/connection.js';
import { Milestone, RideSeries, SessionResult } from '../../src/models/index.js';
import { insertStrapSamples, insertStudioSamples, runComputeResults } from '../support/resultFactories.js';
import { setUpFinishedClass } from './setUpFinishedClass.js';

const { createRider, computeResult, getClassSession } = setUpFinishedClass();

async function countSampleRows({ member }) {
  const rows = await selectRows(
    `SELECT t FROM live_samples WHERE member_id = $id UNION ALL SELECT t FROM strap_samples WHERE member_id = $id`,
    { id: member.id },
  );
  return rows.length;
}

describe('totals', () => {
  it('computes every total from the samples', async () => {
    const rider = await createRider([
      { energy: 0.1, powerW: 100, hr: 120, cadenceRpm: 80, distanceKm: 0.01 },
      { energy: 0.4, powerW: 300, hr: 140, cadenceRpm: 90, distanceKm: 0.02 },
    ]);

    expect(await computeResult(rider)).toMatchObject({
      energy: 0.4,
      calories: 0.4,
      distanceKm: 0.02,
      avgPowerW: 200,
      maxPowerW: 300,
      avgCadenceRpm: 85,
      avgHr: 130,
      maxHr: 140,
      durationMin: 45,
    });
  });

  it('leaves a gap out of the averages', async () => {
    const rider = await createRider([
      { t: 0, powerW: 100 },
      { t: 35, powerW: 200 },
    ]);

    expect(await computeResult(rider)).toMatchObject({ avgPowerW: 150, powerSeconds: 2 });
  });

  it('counts zero power as a reading', async () => {
    const rider = await createRider([{ powerW: 0 }, { powerW: 200 }]);

    expect((await computeResult(rider)).avgPowerW).toBe(100);
  });

  it('takes the highest value of each cumulative total when the bike resets', async () => {
    const rider = await createRider([
      { energy: 50, distanceKm: 2, calories: 60 },
      { energy: 1, distanceKm: 0.1, calories: 2 },
    ]);

    expect(await computeResult(rider)).toMatchObject({ energy: 50, distanceKm: 2, calories: 60 });
  });

  it('has no distance when the bike reports none', async () => {
    const rider = await createRider([{ energy: 5, powerW: 200 }]);

    expect((await computeResult(rider)).distanceKm).toBeNull();
  });

  it('takes calories from energy without power readings', async () => {
    const rider = await createRider([{ energy: 321 }]);

    expect((await computeResult(rider)).calories).toBe(321);
  });

  it('extends durationMin to the last sample of an overlong ride', async () => {
    const rider = await createRider([{ t: 70 * 60, energy: 700 }]);

    expect((await computeResult(rider)).durationMin).toBe(70);
  });
});

describe('heart rate', () => {
  it("prefers the strap to the studio's reading of the same second", async () => {
    const rider = await createRider([{ hr: 100 }, { hr: 100 }]);
    await insertStrapSamples(rider, [{ t: 1, hr: 160 }]);

    expect(await computeResult(rider)).toMatchObject({ avgHr: 130, maxHr: 160 });
  });

  it("stores the strap's and the studio's readings apart", async () => {
    const rider = await createRider([{ hr: 100 }, { hr: 101 }]);
    await insertStrapSamples(rider, [{ t: 1, hr: 160 }]);

    const series = await RideSeries.findByPk((await computeResult(rider)).id);

    expect(series).toMatchObject({ studioHr: [100, 101], strapHr: [null, 160] });
  });

  it('starts each zone at exactly its percentage of max HR', async () => {
    const samples = [119, 120, 139, 140, 159, 160, 179, 180, 210].map((hr) => ({ hr }));
    const rider = await createRider(samples, { maxHr: 200 });

    expect((await computeResult(rider)).zoneSeconds).toEqual([1, 2, 2, 2, 2]);
  });

  it('rounds a fractional zone boundary up', async () => {
    const rider = await createRider([{ hr: 112 }, { hr: 113 }], { maxHr: 187 });

    expect((await computeResult(rider)).zoneSeconds).toEqual([1, 1, 0, 0, 0]);
  });

  it('estimates max HR from the age on the day of the ride', async () => {
    const rider = await createRider([], { birthYear: getClassSession().startAt.getUTCFullYear() - 40 });

    expect((await computeResult(rider)).zoneMaxHr).toBe(180);
  });

  it('counts no zone seconds without maxHr and birthYear', async () => {
    const rider = await createRider([{ hr: 150 }]);

    expect(await computeResult(rider)).toMatchObject({ avgHr: 150, zoneSeconds: [0, 0, 0, 0, 0] });
  });

  it("applies the max HR of the ride's day to a late upload", async () => {
    const rider = await createRider([], { maxHr: 200 });
    await runComputeResults(getClassSession());
    await rider.member.update({ maxHr: 150 });
    await insertStrapSamples(rider, [{ t: 0, hr: 145 }]);

    expect((await computeResult(rider)).zoneSeconds).toEqual([0, 0, 1, 0, 0]);
  });
});

describe('sample rows', () => {
  it('deletes the rows that it folds', async () => {
    const rider = await createRider([{ energy: 1 }]);
    await insertStrapSamples(rider, [{ t: 0, hr: 150 }]);

    await runComputeResults(getClassSession());

    expect(await countSampleRows(rider)).toBe(0);
  });

  it('keeps the whole first sample of a second against a late upload', async () => {
    const rider = await createRider([{ energy: 1, powerW: 100 }]);
    await runComputeResults(getClassSession());
    await insertStudioSamples(rider, [{ energy: 9, powerW: 900, hr: 150, calories: 9 }]);

    expect(await computeResult(rider)).toMatchObject({
      energy: 1,
      avgPowerW: 100,
      avgHr: null,
      calories: 0.1,
    });
  });

  it('fills a gap from a late upload', async () => {
    const rider = await createRider([{ t: 2, powerW: 100 }]);
    await runComputeResults(getClassSession());
    await insertStudioSamples(rider, [{ t: 1, powerW: 200 }]);

    expect((await computeResult(rider)).avgPowerW).toBe(150);
  });

  it("does not recompute another rider's ride for a late upload", async () => {
    const rider = await createRider([{ energy: 1 }]);
    const otherRider = await createRider([{ powerW: 100 }]);
    const otherResult = await computeResult(otherRider);
    await RideSeries.update({ powerW: [999] }, { where: { resultId: otherResult.id } });
    await insertStudioSamples(rider, [{ t: 1, energy: 2 }]);

    expect((await computeResult(otherRider)).avgPowerW).toBe(100);
  });

  it('gives a no-show no result', async () => {
    const noShow = await createRider([{ energy: 300 }], { status: 'noShow' });

    expect(await computeResult(noShow)).toBeNull();
  });

  it("keeps a no-show's rows for a late check-in", async () => {
    const noShow = await createRider([{ energy: 300 }], { status: 'noShow' });
    await createRider([{ energy: 100 }]);
    await runComputeResults(getClassSession());
    await noShow.booking.update({ status: 'checkedIn', entryId: 9 });

    expect(await computeResult(noShow)).toMatchObject({ energy: 300, rank: 1, riders: 2 });
  });

  it('deletes the series with its result', async () => {
    const result = await computeResult(await createRider([{ energy: 1 }]));

    await result.destroy();

    expect(await RideSeries.findByPk(result.id)).toBeNull();
  });
});

it('marks a checked-in booking attended', async () => {
  const { booking } = await createRider([]);

  await runComputeResults(getClassSession());

  expect((await booking.reload()).status).toBe('attended');
});

it('changes no row when the same samples are computed again', async () => {
  const samples = [{ energy: 0.15, powerW: 150, hr: 130, speedKmh: 28.31, distanceKm: 0.0075 }];
  const rider = await createRider(samples);
  const readRows = () =>
    Promise.all([SessionResult, RideSeries, Milestone].map((model) => model.findAll({ raw: true })));
  await runComputeResults(getClassSession());
  const expectedRows = await readRows();

  await insertStudioSamples(rider, samples);
  await runComputeResults(getClassSession());

  expect(await readRows()).toEqual(expectedRows);
});
