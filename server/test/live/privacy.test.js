import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { Booking } from '../../src/models/index.js';
import { createLiveClass, createSample } from '../support/liveClass.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
const FULLY_VISIBLE = { showRealName: true, showPhoto: true, showMetricsOnScreen: true };

/** Returns a class in which `rider` has the settings `privacy` and `viewer` has the defaults. */
async function createClassWithRider(privacy) {
  const liveClass = await createLiveClass(server, {
    riders: [{ fullName: 'Priya Raman', displayName: 'Zoomer', photoKey: randomUUID(), privacy }, {}],
  });
  const [rider, viewer] = liveClass.members;
  await liveClass.postSamples(createSample(rider, 9, { powerW: 321 }), createSample(viewer, 1));
  return { ...liveClass, rider, viewer };
}

describe('live privacy', () => {
  it.each([{ incognito: true }, { showOnLeaderboard: false }])(
    'sends no byte of the name, photo or ids of a rider with %o to another rider or the display',
    async (hidingSettings) => {
      const { rider, viewer, postSamples, setState, getDisplay, connectRider } = await createClassWithRider({
        ...FULLY_VISIBLE,
        ...hidingSettings,
      });
      const booking = await Booking.findOne({ where: { memberId: rider.id } });
      await connectRider(rider);
      const socket = await connectRider(viewer);

      await server.createClient(rider).put('/me/privacy').send({ showRealName: false }).expect(200);
      await postSamples(createSample(rider, 10, { powerW: 321 }));
      await socket.readMessage('rankUpdate');
      const liveDisplay = await getDisplay().expect(200);
      await setState('finished');
      await socket.readMessage('classState');
      const finalDisplay = await getDisplay().expect(200);

      const sentText = [JSON.stringify(socket.messages), liveDisplay.text, finalDisplay.text].join();
      expect(sentText).toContain('Incognito');
      for (const secret of [
        'Priya',
        'Raman',
        'Zoomer',
        rider.id,
        rider.photoKey,
        booking.id,
        '"powerW":321',
      ]) {
        expect(sentText).not.toContain(secret);
      }
    },
  );

  it('hides a rider from the others while the feed is paused', async () => {
    const { rider, viewer, connectRider } = await createClassWithRider(FULLY_VISIBLE);
    const socket = await connectRider(viewer);

    await server.createClient(rider).put('/me/privacy').send({ incognito: true }).expect(200);

    expect(socket.initialEntries[0]).toMatchObject({
      label: 'Priya Raman',
      photoUrl: expect.stringContaining(rider.photoKey),
    });
    const { entries } = await socket.readMessage('leaderboard');
    expect(entries[0]).toMatchObject({ label: 'Incognito', photoUrl: null, hidden: true });
  });

  it('confirms the change to the rider, who still sees their own rank', async () => {
    const { rider, connectRider } = await createClassWithRider({});
    const socket = await connectRider(rider);

    const response = await server.createClient(rider).put('/me/privacy').send({ incognito: true });

    expect((await socket.readMessage('privacyApplied')).privacy).toEqual(response.body);
    expect((await socket.readMessage('leaderboard')).entries[0]).toMatchObject({ rank: 1, isSelf: true });
  });

  it('sends a changed display name', async () => {
    const { rider, viewer, connectRider } = await createClassWithRider({});
    const socket = await connectRider(viewer);

    await server.createClient(rider).put('/me').send({ displayName: 'Climber' }).expect(200);

    expect((await socket.readMessage('leaderboard')).entries[0].label).toBe('Climber');
  });
});
