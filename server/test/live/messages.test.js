import { describe, expect, it } from 'vitest';
import { SessionResult } from '../../src/models/index.js';
import { setClock } from '../support/clock.js';
import { createTestBooking, createTestMember } from '../support/factories.js';
import { createLiveClass, createSample } from '../support/liveClass.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

function getSamples(socket) {
  return socket.messages.filter(({ type }) => type === 'sample').map(({ sample }) => sample);
}

describe('sample', () => {
  it("carries the rider's own readings and nobody else's", async () => {
    const { classId, members, postSamples, connectRider } = await createLiveClass(server, {
      riders: [{}, {}],
    });
    const socket = await connectRider(members[0]);
    const readings = { hr: 150, powerW: 210, cadenceRpm: 90, speedKmh: 31.5, distanceKm: 0.125, calories: 4 };

    await postSamples(createSample(members[0], 5, readings), createSample(members[1], 5));
    await socket.readMessage('rankUpdate');

    expect(getSamples(socket)).toEqual([{ classId, memberId: members[0].id, t: 5, energy: 5, ...readings }]);
  });

  it('is not sent for an out-of-order sample', async () => {
    const { members, postSamples, connectRider } = await createLiveClass(server);
    const socket = await connectRider(members[0]);

    for (const t of [5, 3, 6]) {
      await postSamples(createSample(members[0], t));
      await socket.readMessage('rankUpdate');
    }

    expect(getSamples(socket).map(({ t }) => t)).toEqual([5, 6]);
  });

  it('keeps the highest totals when a bike resets its counters', async () => {
    const { members, postSamples, connectRider } = await createLiveClass(server);
    await postSamples(createSample(members[0], 5, { energy: 40, distanceKm: 2, calories: 38 }));
    await postSamples(createSample(members[0], 6, { energy: 0, distanceKm: 0 }));

    const { sample } = await (await connectRider(members[0])).readMessage('sample');

    expect(sample).toMatchObject({ t: 6, energy: 40, distanceKm: 2, calories: 38 });
  });

  it('derives calories from power as the result does', async () => {
    const { classId, members, postSamples, setState, connectRider } = await createLiveClass(server);
    for (const t of [1, 3, 2, 3])
      await postSamples(createSample(members[0], t, { powerW: 1000, energy: 50 }));

    const { sample } = await (await connectRider(members[0])).readMessage('sample');
    await setState('finished');

    expect(sample.calories).toBe(3);
    expect((await SessionResult.findOne({ where: { classId } })).calories).toBe(3);
  });

  it('is not sent on connect when it is 10 s old', async () => {
    const { members, postSamples, connectRider } = await createLiveClass(server);
    await postSamples(createSample(members[0], 1));
    setClock(Date.now() + 10_000);
    const socket = await connectRider(members[0]);

    await postSamples(createSample(members[0], 11));

    expect((await socket.readMessage('sample')).sample.t).toBe(11);
  });

  it('reaches a socket when the studio writes the class id in upper case', async () => {
    const { studio, classId, members, connectRider } = await createLiveClass(server);
    const socket = await connectRider(members[0]);

    await server
      .createClient(studio)
      .post(`/studio/classes/${classId.toUpperCase()}/samples`)
      .send({ samples: [createSample(members[0], 1)] });

    expect((await socket.readMessage('sample')).sample.t).toBe(1);
  });
});

describe('leaderboard and rankUpdate', () => {
  it('ranks the riders with bike data, and ties share a rank', async () => {
    const { members, postSamples, connectRider } = await createLiveClass(server, {
      riders: Array(5).fill({}),
    });
    await postSamples(
      ...[10, 20, 20, 30].map((energy, index) => createSample(members[index], 1, { energy })),
    );

    const { initialEntries } = await connectRider(members[0]);

    expect(initialEntries).toMatchObject([
      { entryId: 4, rank: 1, isSelf: false },
      { entryId: 2, rank: 2, isSelf: false },
      { entryId: 3, rank: 2, isSelf: false },
      { entryId: 1, rank: 4, isSelf: true },
    ]);
  });

  it('sends only rankUpdate while the riders stay the same', async () => {
    const { members, postSamples, connectRider } = await createLiveClass(server, { riders: [{}, {}] });
    await postSamples(createSample(members[0], 2), createSample(members[1], 1));
    const socket = await connectRider(members[0]);

    await postSamples(createSample(members[1], 3, { energy: 7.26 }));

    expect((await socket.readMessage('rankUpdate')).entries).toEqual([
      [2, 1, 7.3],
      [1, 2, 2],
    ]);
    expect(socket.messages.filter(({ type }) => type === 'leaderboard')).toHaveLength(1);
  });

  it("sends the leaderboard again at a rider's first sample", async () => {
    const { members, postSamples, connectRider } = await createLiveClass(server, { riders: [{}, {}] });
    const socket = await connectRider(members[0]);

    await postSamples(createSample(members[1], 1));

    expect((await socket.readMessage('leaderboard')).entries).toMatchObject([{ entryId: 2, label: 'SamR' }]);
  });

  it('ranks a rider who is checked in late with the samples stored until then', async () => {
    const { studio, classSession, members, postSamples, connectRider } = await createLiveClass(server);
    const member = await createTestMember({ studio, displayName: 'Latecomer' });
    const booking = await createTestBooking({ classSession, member, status: 'booked' });
    await postSamples(createSample(member, 30));
    const socket = await connectRider(members[0]);

    await server.createClient(studio).post(`/studio/bookings/${booking.id}/checkin`).expect(200);

    expect(socket.initialEntries).toEqual([]);
    expect((await socket.readMessage('leaderboard')).entries).toMatchObject([
      { label: 'Latecomer', energy: 30 },
    ]);
  });
});

describe('classState', () => {
  it('follows the class from waiting to the finish', async () => {
    const { members, setState, connectRider } = await createLiveClass(server, {
      state: 'scheduled',
      startedAt: null,
    });
    const socket = await connectRider(members[0]);
    expect(socket.initialState).toMatchObject({ state: 'scheduled', startedAt: null });

    const { startedAt } = (await setState('live')).body;
    expect(await socket.readMessage('classState')).toMatchObject({ state: 'live', startedAt });

    await setState('finished');
    expect(await socket.readMessage('classState')).toMatchObject({ state: 'finished', startedAt });
  });

  it('announces a cancellation before the socket closes', async () => {
    const { members, setState, connectRider } = await createLiveClass(server);
    const socket = await connectRider(members[0]);

    await setState('cancelled');

    expect(await socket.waitForClose()).toBe(4404);
    expect(socket.messages.at(-1)).toMatchObject({ type: 'classState', state: 'cancelled' });
  });
});
