import { subDays } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { runInTransaction } from '../../src/database/connection.js';
import { SessionResult } from '../../src/models/index.js';
import { lockClassSession } from '../../src/services/lockClassSession.js';
import { createTestBooking, createTestMember, createTestStudio } from '../support/factories.js';
import { createLiveClass, createSample } from '../support/liveClass.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

describe('POST /studio/classes/:id/samples', () => {
  it('stores a sample once, however often it is sent', async () => {
    const { members, postSamples, selectSampleRows } = await createLiveClass(server);
    const sample = createSample(members[0], 1);

    await postSamples(sample, sample).expect(200, { storedCount: 1, skippedCount: 1 });
    await postSamples({ ...sample, energy: 99 }).expect(200, { storedCount: 0, skippedCount: 1 });

    expect(await selectSampleRows('live_samples')).toMatchObject([{ t: 1, energy: 1 }]);
  });

  it.each([
    ['powerW', 'power_w', [-1, 0, 2500, 2501, 199.6], [null, 0, 2500, null, 200]],
    ['hr', 'hr', [0, 24, 25, 250, 251], [null, null, 25, 250, null]],
    ['cadenceRpm', 'cadence_rpm', [-1, 0, 250, 1e30], [null, 0, 250, null]],
    ['speedKmh', 'speed_kmh', [-0.1, 1e-320, 150, 150.1], [null, 0, 150, null]],
    ['distanceKm', 'distance_km', [-1, 1.5, 1e300], [null, 1.5, null]],
    ['calories', 'calories', [-1, 12, null], [null, 12, null]],
  ])('stores %s outside its range as missing', async (field, column, values, expectedValues) => {
    const { members, postSamples, selectSampleRows } = await createLiveClass(server);

    await postSamples(...values.map((value, t) => createSample(members[0], t, { [field]: value }))).expect(
      200,
    );

    expect((await selectSampleRows('live_samples')).map((row) => row[column])).toEqual(expectedValues);
  });

  it.each([{ t: -1 }, { t: 45 * 60 + 3601 }, { t: 1e15 }, { energy: -1 }, { energy: 1e300 }])(
    'skips a sample with %o and keeps the rest of the batch',
    async (fields) => {
      const { members, postSamples } = await createLiveClass(server);

      const response = await postSamples(
        createSample(members[0], 1, fields),
        createSample(members[0], 45 * 60 + 3600),
      );

      expect(response.body).toEqual({ storedCount: 1, skippedCount: 1 });
    },
  );

  it.each([
    ['booked', 1],
    ['cancelled', 0],
  ])('for a member whose booking is %s stores %i samples', async (status, storedCount) => {
    const { studio, classSession, postSamples } = await createLiveClass(server);
    const member = await createTestMember({ studio });
    await createTestBooking({ classSession, member, status });

    expect((await postSamples(createSample(member, 1))).body).toMatchObject({ storedCount });
  });

  it('counts each sample once when overlapping batches arrive together', async () => {
    const { members, postSamples, selectSampleRows } = await createLiveClass(server, { riders: [{}, {}] });
    const samples = members.flatMap((member) =>
      Array.from({ length: 200 }, (_, t) => createSample(member, t, { powerW: 100 })),
    );

    await Promise.all(
      [samples, samples.toReversed(), samples.slice(100)].map((batch) => postSamples(...batch).expect(200)),
    );

    const expectedRide = { t: 199, power_sum: 20_000, power_count: 200 };
    expect(await selectSampleRows('live_rides')).toMatchObject([expectedRide, expectedRide]);
  });

  it('accepts the largest batch', async () => {
    const { members, postSamples } = await createLiveClass(server);
    const samples = Array.from({ length: 5000 }, (_, t) => createSample(members[0], t));

    await postSamples(...samples).expect(200, { storedCount: 5000, skippedCount: 0 });
  });

  it.each([
    ['scheduled', { state: 'scheduled', startedAt: null }],
    ['cancelled', { state: 'cancelled' }],
    ['finished 8 days ago', { state: 'finished', finishedAt: subDays(new Date(), 8) }],
  ])('refuses a class that is %s', async (_, attributes) => {
    const { members, postSamples } = await createLiveClass(server, attributes);

    await postSamples(createSample(members[0], 1)).expect(409);
  });

  it("refuses another studio's class", async () => {
    const { classId, members } = await createLiveClass(server);

    await server
      .createClient(await createTestStudio())
      .post(`/studio/classes/${classId}/samples`)
      .send({ samples: [createSample(members[0], 1)] })
      .expect(404);
  });

  it("refuses a member's token", async () => {
    const { classId, members } = await createLiveClass(server);

    await server
      .createClient(members[0])
      .post(`/studio/classes/${classId}/samples`)
      .send({ samples: [createSample(members[0], 1, { powerW: 2000 })] })
      .expect(401);
  });

  it("answers while every connection of Sequelize's pool waits for another class's lock", async () => {
    const { members, postSamples } = await createLiveClass(server);
    const { classId } = await createLiveClass(server);
    let waitingPromise;

    await runInTransaction(async (transaction) => {
      await lockClassSession({ id: classId }, transaction);
      waitingPromise = Promise.all(
        Array.from({ length: 20 }, () =>
          runInTransaction((other) => lockClassSession({ id: classId }, other)),
        ),
      );
      await postSamples(createSample(members[0], 1)).expect(200, { storedCount: 1, skippedCount: 0 });
    });

    await waitingPromise;
  });
});

describe('samples around the finish', () => {
  it('adds a late sample to the result', async () => {
    const { classId, members, postSamples, setState } = await createLiveClass(server);
    await postSamples(createSample(members[0], 1, { powerW: 100 }));
    await setState('finished');

    await postSamples(createSample(members[0], 2, { powerW: 300 })).expect(200);

    expect(await SessionResult.findOne({ where: { classId } })).toMatchObject({ energy: 2, avgPowerW: 200 });
  });

  it('loses no acknowledged sample when the finish races ingest', async () => {
    const { classId, members, postSamples, setState, selectSampleRows } = await createLiveClass(server);
    const postSeconds = async (firstT) => {
      for (let t = firstT; t < 30; t += 3) {
        await postSamples(createSample(members[0], t, { powerW: 100 })).expect(200);
        if (t === 15) finishPromise = setState('finished').then();
      }
    };
    let finishPromise;

    await Promise.all([0, 1, 2].map(postSeconds));
    await finishPromise;

    expect(await SessionResult.findOne({ where: { classId } })).toMatchObject({
      powerSeconds: 30,
      energy: 29,
    });
    expect(await selectSampleRows('live_samples')).toEqual([]);
  });
});
