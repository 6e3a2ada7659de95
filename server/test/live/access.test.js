import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createSession } from '../../src/services/accounts/authentication.js';
import { createTestBooking, createTestMember } from '../support/factories.js';
import { createLiveClass, createSample } from '../support/liveClass.js';
import { openLiveSocket } from '../support/liveSocket.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function expectRefusal(credentials, expectedCode) {
  const socket = await openLiveSocket(server, credentials);
  expect(await socket.waitForClose()).toBe(expectedCode);
  expect(socket.messages).toEqual([]);
}

describe('opening /live', () => {
  it('selects the bearer subprotocol and does not echo the token', async () => {
    const { members, connectRider } = await createLiveClass(server);

    expect((await connectRider(members[0])).webSocket.protocol).toBe('bearer');
  });

  it.each([undefined, 'unknown'])('closes with 4401 for the token %s', async (token) => {
    const { classId } = await createLiveClass(server);

    await expectRefusal({ classId, token }, 4401);
  });

  it("closes with 4404 for another class's rider", async () => {
    const { classId } = await createLiveClass(server);
    const { members } = await createLiveClass(server);

    await expectRefusal({ classId, token: members[0].token }, 4404);
  });

  it('closes with 4404 for a member who has booked but not checked in', async () => {
    const { studio, classSession, classId } = await createLiveClass(server);
    const member = await createTestMember({ studio });
    await createTestBooking({ classSession, member, status: 'booked' });

    await expectRefusal({ classId, token: member.token }, 4404);
  });

  it.each(['', 'abc', randomUUID()])('closes with 4404 for an unknown classId (%#)', async (classId) => {
    await expectRefusal({ classId, token: (await createTestMember()).token }, 4404);
  });

  it('gives each of many simultaneous requests its own outcome', async () => {
    const { classId, members, postSamples, connectRider } = await createLiveClass(server, {
      riders: Array(10).fill({}),
    });
    await postSamples(...members.map((member) => createSample(member, 1)));

    await Promise.all(
      members.flatMap((member) => [
        connectRider(member).then(async (socket) => {
          expect((await socket.readMessage('sample')).sample.memberId).toBe(member.id);
        }),
        expectRefusal({ classId, token: 'unknown' }, 4401),
      ]),
    );
  });

  it("admits a rider who checked in after the class's roster was cached", async () => {
    const { studio, classSession, members, connectRider } = await createLiveClass(server);
    await connectRider(members[0]);
    const member = await createTestMember({ studio });
    await createTestBooking({ classSession, member });

    expect((await connectRider(member)).initialState.state).toBe('live');
  });

  it("closes a member's oldest socket when a sixth opens", async () => {
    const { members, connectRider } = await createLiveClass(server);
    const oldestSocket = await connectRider(members[0]);

    await Promise.all(Array.from({ length: 5 }, () => connectRider(members[0])));

    expect(await oldestSocket.waitForClose()).toBe(1008);
  });
});

describe('losing access', () => {
  it('closes the socket of the session that signs out, and no other', async () => {
    const { members, postSamples, connectRider } = await createLiveClass(server);
    const socket = await connectRider(members[0]);
    const otherSocket = await connectRider({ token: await createSession(members[0]) });

    await server.createClient(members[0]).post('/auth/logout').expect(204);

    expect(await socket.waitForClose()).toBe(4401);
    await postSamples(createSample(members[0], 1));
    expect((await otherSocket.readMessage('sample')).sample.t).toBe(1);
  });

  it('closes the socket of a rider who cancels the booking', async () => {
    const { studio, classSession, connectRider } = await createLiveClass(server, {
      state: 'scheduled',
      startAt: new Date(Date.now() + 600_000),
      startedAt: null,
    });
    const member = await createTestMember({ studio });
    const booking = await createTestBooking({ classSession, member });
    const socket = await connectRider(member);

    await server.createClient(member).delete(`/bookings/${booking.id}`).expect(200);

    expect(await socket.waitForClose()).toBe(4404);
  });
});
