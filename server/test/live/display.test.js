import { describe, expect, it } from 'vitest';
import { setClock } from '../support/clock.js';
import { createTestStudio } from '../support/factories.js';
import { createLiveClass, createSample } from '../support/liveClass.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
const RIDER_WITH_METRICS = { privacy: { showMetricsOnScreen: true } };
const READINGS = { powerW: 200, cadenceRpm: 90, hr: 150 };

describe('GET /studio/classes/:id/display', () => {
  it('shows metrics only for a rider who allows it', async () => {
    const { members, postSamples, getDisplay } = await createLiveClass(server, {
      riders: [{}, RIDER_WITH_METRICS],
    });
    await postSamples(createSample(members[0], 1, READINGS), createSample(members[1], 2, READINGS));

    const commonFields = { label: 'SamR', photoUrl: null, hidden: false };
    expect((await getDisplay()).body.items).toEqual([
      { ...commonFields, entryId: 2, rank: 1, energy: 2, ...READINGS },
      { ...commonFields, entryId: 1, rank: 2, energy: 1 },
    ]);
  });

  it('shows readings that are 10 s old as null', async () => {
    const { members, postSamples, getDisplay } = await createLiveClass(server, {
      riders: [RIDER_WITH_METRICS],
    });
    await postSamples(createSample(members[0], 1, READINGS));
    setClock(Date.now() + 10_000);

    expect((await getDisplay()).body.items).toMatchObject([
      { energy: 1, powerW: null, cadenceRpm: null, hr: null },
    ]);
  });

  it("never shows a strap's heart rate", async () => {
    const { classId, members, postSamples, getDisplay, createStrapSample } = await createLiveClass(server, {
      riders: [RIDER_WITH_METRICS],
    });
    await postSamples(createSample(members[0], 1));
    const samples = [createStrapSample(1, 160)];
    await server.createClient(members[0]).post(`/classes/${classId}/samples`).send({ samples }).expect(204);

    expect((await getDisplay()).body.items).toMatchObject([{ hr: null }]);
  });

  it('ranks a finished class by its results', async () => {
    const { members, postSamples, setState, getDisplay } = await createLiveClass(server, {
      riders: [{}, {}, {}],
    });
    await postSamples(createSample(members[0], 2), createSample(members[1], 1));
    await setState('finished');
    await postSamples(createSample(members[1], 3));

    expect((await getDisplay()).body.items).toMatchObject([
      { entryId: 2, rank: 1, energy: 3 },
      { entryId: 1, rank: 2, energy: 2 },
    ]);
  });

  it("refuses another studio's class", async () => {
    const { classId } = await createLiveClass(server);

    await server
      .createClient(await createTestStudio())
      .get(`/studio/classes/${classId}/display`)
      .expect(404);
  });
});
