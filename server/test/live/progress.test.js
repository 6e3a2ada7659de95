import { subDays } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { SessionResult } from '../../src/models/index.js';
import { createTestMember } from '../support/factories.js';
import { createLiveClass, createSample } from '../support/liveClass.js';
import { createTestResult } from '../support/resultFactories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

function getProgress(member, classId) {
  return server.createClient(member).get(`/classes/${classId}/progress`);
}

describe('GET /classes/:id/progress', () => {
  it('is empty before the first sample', async () => {
    const { classId, members } = await createLiveClass(server);

    await getProgress(members[0], classId).expect(200, {
      lastT: null,
      power: { sum: 0, count: 0 },
      cadence: { sum: 0, count: 0 },
      maxPowerW: null,
      recentPower: [],
      personalBest: null,
      resultId: null,
    });
  });

  it('totals each second that has a reading once, in whatever order it arrived', async () => {
    const { classId, members, postSamples } = await createLiveClass(server);
    const [member] = members;
    await postSamples(createSample(member, 3, { powerW: 0 }), createSample(member, 4, { cadenceRpm: 80 }));
    await postSamples(createSample(member, 1, { powerW: 300 }), createSample(member, 3, { powerW: 900 }));

    expect((await getProgress(member, classId)).body).toMatchObject({
      lastT: 4,
      power: { sum: 300, count: 2 },
      cadence: { sum: 80, count: 1 },
      maxPowerW: 300,
    });
  });

  it('returns the power of the last 5 minutes, oldest first', async () => {
    const { classId, members, postSamples } = await createLiveClass(server);
    await postSamples(...[400, 100, 101].map((t) => createSample(members[0], t, { powerW: t })));

    expect((await getProgress(members[0], classId)).body.recentPower).toEqual([
      { t: 101, powerW: 101 },
      { t: 400, powerW: 400 },
    ]);
  });

  it('names the result after the finish, and still compares with the earlier best', async () => {
    const { studio, classId, members, postSamples, setState } = await createLiveClass(server);
    const [member] = members;
    const date = subDays(new Date(), 7);
    const earlierResult = await createTestResult({ member, studio, classType: 'Climb', energy: 300, date });
    await postSamples(createSample(member, 1, { energy: 400 }));
    await setState('finished');

    expect((await getProgress(member, classId)).body).toMatchObject({
      resultId: (await SessionResult.findOne({ where: { classId } })).id,
      personalBest: { resultId: earlierResult.id, energy: 300 },
    });
  });

  it('refuses a member who has not checked in', async () => {
    const { studio, classId } = await createLiveClass(server);

    await getProgress(await createTestMember({ studio }), classId).expect(404);
  });
});
