import { subDays } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { runInTransaction } from '../../src/database/connection.js';
import { SessionResult } from '../../src/models/index.js';
import { lockClassSession } from '../../src/services/lockClassSession.js';
import { createTestMember } from '../support/factories.js';
import { createLiveClass, createSample } from '../support/liveClass.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function sendUntilAcknowledged(socket, sample) {
  socket.send({ type: 'sample', ...sample });
  expect(await socket.readMessage('sampleAck')).toEqual({ type: 'sampleAck', recordedAt: sample.recordedAt });
}

function uploadSamples(member, classId, samples) {
  return server.createClient(member).post(`/classes/${classId}/samples`).send({ samples });
}

describe('strap samples on the socket', () => {
  it('stores a sample at its second before acknowledging it', async () => {
    const { members, connectRider, createStrapSample, selectSampleRows } = await createLiveClass(server);

    await sendUntilAcknowledged(await connectRider(members[0]), createStrapSample(61.9, 142));

    expect(await selectSampleRows('strap_samples')).toMatchObject([
      { member_id: members[0].id, t: 61, hr: 142 },
    ]);
  });

  it('stores a burst of 30 samples despite unusable ones among them', async () => {
    const { members, connectRider, createStrapSample, selectSampleRows } = await createLiveClass(server);
    const socket = await connectRider(members[0]);
    const samples = [
      createStrapSample(100, 1e12),
      { recordedAt: '2999-01-01T00:00:00+23:59', hr: 140 },
      ...Array.from({ length: 30 }, (_, t) => createStrapSample(t, 140)),
    ];

    for (const sample of samples) socket.send({ type: 'sample', ...sample });
    for (const { recordedAt } of samples)
      expect(await socket.readMessage('sampleAck')).toMatchObject({ recordedAt });

    expect(await selectSampleRows('strap_samples')).toHaveLength(30);
  });

  it('adds a sample that arrives just after the finish to the result', async () => {
    const { classId, members, setState, connectRider, createStrapSample } = await createLiveClass(server);
    const socket = await connectRider(members[0]);
    await setState('finished');

    await sendUntilAcknowledged(socket, createStrapSample(599, 171));

    expect(await SessionResult.findOne({ where: { classId } })).toMatchObject({ maxHr: 171 });
  });

  it("withholds the acknowledgement while the class is locked, without delaying another class's", async () => {
    const lockedClass = await createLiveClass(server);
    const otherClass = await createLiveClass(server);
    const socket = await lockedClass.connectRider(lockedClass.members[0]);
    const otherSocket = await otherClass.connectRider(otherClass.members[0]);

    await runInTransaction(async (transaction) => {
      await lockClassSession({ id: lockedClass.classId }, transaction);
      socket.send({ type: 'sample', ...lockedClass.createStrapSample(1, 140) });
      await sendUntilAcknowledged(otherSocket, otherClass.createStrapSample(1, 140));
      expect(socket.messages.map(({ type }) => type)).not.toContain('sampleAck');
    });

    await socket.readMessage('sampleAck');
    expect(await lockedClass.selectSampleRows('strap_samples')).toHaveLength(1);
  });

  it('acknowledges and skips a sample before the class starts', async () => {
    const liveClass = await createLiveClass(server, { state: 'scheduled', startedAt: null });

    await sendUntilAcknowledged(
      await liveClass.connectRider(liveClass.members[0]),
      liveClass.createStrapSample(1, 90),
    );

    expect(await liveClass.selectSampleRows('strap_samples')).toEqual([]);
  });
});

describe('POST /classes/:id/samples', () => {
  it('keeps the earliest sample of each second and skips those out of range', async () => {
    const { classId, members, createStrapSample, selectSampleRows } = await createLiveClass(server);
    const samples = [
      createStrapSample(-0.5, 100),
      createStrapSample(1.5, 121),
      createStrapSample(1, 120),
      createStrapSample(2, 0),
      createStrapSample(45 * 60 + 3601, 130),
    ];

    await uploadSamples(members[0], classId, samples).expect(204);

    expect(await selectSampleRows('strap_samples')).toMatchObject([{ t: 1, hr: 120 }]);
  });

  it("replaces the studio's heart rate in the result when uploaded after the finish", async () => {
    const { classId, members, postSamples, setState, createStrapSample } = await createLiveClass(server);
    await postSamples(createSample(members[0], 1, { hr: 100 }));
    await setState('finished');

    await uploadSamples(members[0], classId, [createStrapSample(1, 160)]).expect(204);

    expect(await SessionResult.findOne({ where: { classId } })).toMatchObject({ avgHr: 160 });
  });

  it('leaves out of the result what a phone recorded after the class had ended', async () => {
    const { classId, members, setState, createStrapSample } = await createLiveClass(server, {
      durationMin: 5,
    });
    await setState('finished');

    const samples = [createStrapSample(590, 160), createStrapSample(900, 80)];
    await uploadSamples(members[0], classId, samples).expect(204);

    expect(await SessionResult.findOne({ where: { classId } })).toMatchObject({ avgHr: 160 });
  });

  it('refuses power and energy', async () => {
    const { classId, members, createStrapSample } = await createLiveClass(server);

    await uploadSamples(members[0], classId, [
      { ...createStrapSample(1, 140), powerW: 900, energy: 9 },
    ]).expect(400);
  });

  it('refuses a member who has not checked in', async () => {
    const { studio, classId, createStrapSample } = await createLiveClass(server);

    await uploadSamples(await createTestMember({ studio }), classId, [createStrapSample(1, 140)]).expect(404);
  });

  it('refuses a class that finished 8 days ago', async () => {
    const { classId, members, createStrapSample } = await createLiveClass(server, {
      state: 'finished',
      finishedAt: subDays(new Date(), 8),
    });

    await uploadSamples(members[0], classId, [createStrapSample(1, 140)]).expect(409);
  });
});
