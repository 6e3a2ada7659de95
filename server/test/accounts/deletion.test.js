import { subMinutes } from 'date-fns';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  Booking,
  Member,
  Notification,
  PasswordReset,
  Session,
  SessionResult,
} from '../../src/models/index.js';
import { hashToken } from '../../src/utils/tokens.js';
import { registerTestMember } from '../support/accountFactories.js';
import { createCompleteMember } from '../support/completeMember.js';
import { findTablesContaining, readAllRows } from '../support/databaseContents.js';
import {
  createTestBooking,
  createTestClass,
  createTestMember,
  createTestStudio,
} from '../support/factories.js';
import { openLiveSocket } from '../support/liveSocket.js';
import {
  createFinishedClass,
  findTestResult,
  insertStudioSamples,
  runComputeResults,
} from '../support/resultFactories.js';
import { setUpTestServer } from '../support/testServer.js';

// Every other table of the application must be covered by createCompleteMember.
const IMPERSONAL_TABLES = [
  'public.class_sessions',
  'public.instructors',
  'public.schema_migrations',
  'public.studios',
  'public.worker_pool_heartbeats',
];

const server = setUpTestServer();
let studio;
let member;

beforeEach(async () => {
  studio = await createTestStudio();
  member = await createTestMember({ studio });
});

function requestDeletion(requester = member) {
  return server.createClient(requester).post('/me/deletion').expect(200);
}

async function listRequesterIds(listingStudio = studio) {
  const response = await server.createClient(listingStudio).get('/studio/deletion-requests').expect(200);
  return response.body.items.map(({ memberId }) => memberId);
}

function completeRequest(requester = member) {
  return server.createClient(studio).delete(`/studio/members/${requester.id}`);
}

async function eraseMember(requester = member) {
  await requestDeletion(requester);
  await completeRequest(requester).expect(204);
}

function bookClass(rider, classSession) {
  return server.createClient(rider).post('/bookings').send({ classId: classSession.id });
}

/** Returns every value by which a row could be traced to the member. */
async function listIdentifiers({ id, authUid, email, fullName, photoKey }) {
  const identifiers = [id, authUid, email, hashToken(email), fullName, photoKey].filter(Boolean);
  for (const model of [Booking, Notification, PasswordReset, Session, SessionResult]) {
    const records = await model.findAll({ where: { memberId: id } });
    identifiers.push(...records.map((record) => record.id));
  }
  return identifiers;
}

describe('a deletion request', () => {
  it('leaves the account usable and shows as pending', async () => {
    await requestDeletion();

    const response = await server.createClient(member).get('/me').expect(200);

    expect(response.body.deletionRequestedAt).not.toBeNull();
  });

  it('keeps its first time when repeated', async () => {
    const firstResponse = await requestDeletion();

    const secondResponse = await requestDeletion();

    expect(secondResponse.body.deletionRequestedAt).toBe(firstResponse.body.deletionRequestedAt);
  });

  it('is listed for the home studio only', async () => {
    await requestDeletion();

    expect(await listRequesterIds()).toEqual([member.id]);
    expect(await listRequesterIds(await createTestStudio())).toEqual([]);
  });

  it('cannot be completed after its withdrawal', async () => {
    await requestDeletion();

    await server.createClient(member).delete('/me/deletion').expect(200);

    expect((await completeRequest()).status).toBe(404);
  });

  it('erases a member without a home studio at once', async () => {
    const newMember = await registerTestMember({ fullName: 'Ottilie Brandvold' });
    await server.createClient().post('/auth/forgot').send({ email: newMember.email }).expect(204);
    const identifiers = await listIdentifiers(newMember);

    await requestDeletion(newMember);

    expect(await findTablesContaining(identifiers)).toEqual([]);
  });
});

describe('erasure', () => {
  it('leaves nothing in any table of a member who had rows in all of them', async () => {
    const completeMember = await createCompleteMember(server, { studio, fullName: 'Zephyrine Okonkwo' });
    const identifiers = await listIdentifiers(completeMember);
    const personalTables = Object.keys(await readAllRows()).filter(
      (name) => name.startsWith('public.') && !IMPERSONAL_TABLES.includes(name),
    );
    expect(await findTablesContaining(identifiers)).toEqual([
      expect.stringMatching(/^graphile_worker\./),
      ...personalTables,
    ]);

    await eraseMember(completeMember);

    expect(await findTablesContaining(identifiers)).toEqual([]);
  });

  it("leaves another member's rows unchanged", async () => {
    const identifiers = await listIdentifiers(await createCompleteMember(server, { studio }));
    const expectedTables = await findTablesContaining(identifiers);

    await eraseMember(await createCompleteMember(server, { studio }));

    expect(await findTablesContaining(identifiers)).toEqual(expectedTables);
  });

  it('is refused while the member is riding', async () => {
    const startAt = subMinutes(new Date(), 5);
    const classSession = await createTestClass({ studio, state: 'live', startAt, startedAt: startAt });
    await createTestBooking({ classSession, member });
    await requestDeletion();

    const response = await completeRequest().expect(409);

    expect(response.body.code).toBe('member_riding');
  });

  it('passes an upcoming spot to the waitlist', async () => {
    const classSession = await createTestClass({ studio, capacity: 1 });
    await bookClass(member, classSession);
    const { body } = await bookClass(await createTestMember({ studio }), classSession);

    await eraseMember();

    expect((await Booking.findByPk(body.id)).status).toBe('booked');
    expect((await classSession.reload()).bookedCount).toBe(1);
  });

  it('frees the spot in an overdue class, which the studio can still postpone', async () => {
    const classSession = await createTestClass({ studio, startAt: subMinutes(new Date(), 5) });
    await createTestBooking({ classSession, member, status: 'booked' });

    await eraseMember();

    expect((await classSession.reload()).bookedCount).toBe(0);
  });

  it("keeps the other riders' ranks through a later recomputation", async () => {
    const classSession = await createFinishedClass({ studio });
    const runnerUp = await createTestMember({ studio });
    for (const [rider, energy] of [
      [member, 500],
      [runnerUp, 400],
    ]) {
      await createTestBooking({ classSession, member: rider });
      await insertStudioSamples({ classSession, member: rider }, [{ energy }]);
    }
    await runComputeResults(classSession);

    await eraseMember();
    await insertStudioSamples({ classSession, member: runnerUp }, [{ t: 1, energy: 410 }]);
    await runComputeResults(classSession);

    expect(await findTestResult({ classSession, member: runnerUp })).toMatchObject({
      energy: 410,
      rank: 2,
      riders: 2,
    });
  });

  it("closes the member's socket", async () => {
    const classSession = await createTestClass({ studio });
    await createTestBooking({ classSession, member });
    const socket = await openLiveSocket(server, { classId: classSession.id, token: member.token });
    await socket.readMessage('classState');

    await eraseMember();

    expect([4401, 4404]).toContain(await socket.waitForClose());
  });

  it('frees the address for a new account', async () => {
    await eraseMember();

    const newMember = await registerTestMember({ email: member.email });

    expect(newMember.id).not.toBe(member.id);
  });

  it('keeps bookedCount true when bookings and other erasures arrive simultaneously', async () => {
    const classSessions = await Promise.all([1, 2, 3].map(() => createTestClass({ studio, capacity: 2 })));
    const members = await Promise.all(
      Array.from({ length: 6 }, () => createTestMember({ studio, deletionRequestedAt: new Date() })),
    );
    await Promise.all(members.map((rider) => bookClass(rider, classSessions[0])));

    const responses = await Promise.all(
      members.flatMap((rider) => [
        bookClass(rider, classSessions[1]),
        completeRequest(rider),
        bookClass(rider, classSessions[2]),
      ]),
    );

    await Promise.all(classSessions.map((classSession) => classSession.reload()));
    expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
    expect(await Member.count({ where: { id: members.map(({ id }) => id) } })).toBe(0);
    expect(classSessions.map(({ bookedCount }) => bookedCount)).toEqual([0, 0, 0]);
  });
});
