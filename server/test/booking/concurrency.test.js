import { addMinutes } from 'date-fns';
import { expect, it, vi } from 'vitest';
import { runInTransaction, selectRows } from '../../src/database/connection.js';
import { lockClassSession } from '../../src/services/lockClassSession.js';
import { createScenario, expectConsistentClass } from '../support/bookingScenario.js';
import { createTestStudio } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

function countResponses(responses, expectedStatus) {
  return responses.filter(({ status }) => status === expectedStatus).length;
}

function listMemberIds(bookings) {
  return bookings.map(({ memberId }) => memberId);
}

function waitForBlockedQuery() {
  return vi.waitUntil(
    async () =>
      (
        await selectRows(
          "SELECT 1 FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
        )
      ).length > 0,
    { timeout: 10_000 },
  );
}

it('never overbooks the class or its waitlist', async () => {
  const { classSession, addMembers } = await createScenario(server, { capacity: 10, waitlistCapacity: 20 });
  const members = await addMembers(50);

  const responses = await Promise.all(members.map((member) => member.book()));

  const { spotBookings, waitlist } = await expectConsistentClass(classSession);
  expect([spotBookings.length, waitlist.length, countResponses(responses, 409)]).toEqual([10, 20, 20]);
});

it('books a member once for simultaneous requests', async () => {
  const { classSession, addMembers } = await createScenario(server);
  const members = await addMembers(4);

  const responses = await Promise.all([...members, ...members, ...members].map((member) => member.book()));

  expect([countResponses(responses, 201), countResponses(responses, 200)]).toEqual([4, 8]);
  expect((await expectConsistentClass(classSession)).spotBookings).toHaveLength(4);
});

it('refuses only the invalid request among simultaneous ones', async () => {
  const { addMembers, addMember } = await createScenario(server);
  const members = [...(await addMembers(5)), await addMember({ studio: await createTestStudio() })];

  const responses = await Promise.all(members.map((member) => member.book()));

  expect(responses.map(({ status }) => status)).toEqual([201, 201, 201, 201, 201, 404]);
});

it('decides on the class as another process left it', async () => {
  const { classSession, addMember } = await createScenario(server, { capacity: 1 });
  const member = await addMember();
  let bookingResponse;

  await runInTransaction(async (transaction) => {
    const lockedClass = await lockClassSession({ id: classSession.id }, transaction);
    bookingResponse = member.book();
    await waitForBlockedQuery();
    await lockedClass.update({ bookedCount: 1 }, { transaction });
  });

  expect((await bookingResponse).body.status).toBe('waitlisted');
});

it('serves reads while more bookings wait for a class than the pool has connections', async () => {
  const { classSession, addMembers } = await createScenario(server);
  const members = await addMembers(30);
  let bookingResponses;

  await runInTransaction(async (transaction) => {
    await lockClassSession({ id: classSession.id }, transaction);
    bookingResponses = Promise.all(members.map((member) => member.book()));
    await waitForBlockedQuery();
    expect((await members[0].getClass()).bookedCount).toBe(0);
  });

  expect(countResponses(await bookingResponses, 201)).toBe(30);
});

it('promotes in order and notifies once while cancellations repeat and new members book', async () => {
  const { classSession, addBookedMembers, addMembers } = await createScenario(server, { capacity: 5 });
  const members = await addBookedMembers(12);
  const spotHolders = members.slice(0, 5);
  const newMembers = await addMembers(5);

  await Promise.all([
    ...[...spotHolders, ...spotHolders].map((member) => member.cancel().expect(200)),
    ...newMembers.map((member) => member.book()),
  ]);

  const { spotBookings, waitlist } = await expectConsistentClass(classSession);
  const memberIds = members.map(({ member }) => member.id);
  expect(listMemberIds(spotBookings).sort()).toEqual(memberIds.slice(5, 10).sort());
  expect(listMemberIds(waitlist).slice(0, 2)).toEqual(memberIds.slice(10));
});

it('gives a contested bike to one member', async () => {
  const { addBookedMembers } = await createScenario(server, { studio: { hasNumberedBikes: true } });
  const members = await addBookedMembers(8);

  const responses = await Promise.all(members.map((member) => member.pickBike(7)));

  expect([countResponses(responses, 200), countResponses(responses, 409)]).toEqual([1, 7]);
});

it('gives simultaneous check-ins distinct bikes and entry ids', async () => {
  const { classSession, addBookedMembers } = await createScenario(server, {
    studio: { hasNumberedBikes: true },
    startAt: addMinutes(new Date(), 20),
  });
  const members = await addBookedMembers(6);

  await Promise.all(members.map((member) => member.checkIn().expect(200)));

  const { spotBookings } = await expectConsistentClass(classSession);
  expect(spotBookings.map(({ bikeNumber }) => bikeNumber).sort()).toEqual([1, 2, 3, 4, 5, 6]);
  expect(new Set(spotBookings.map(({ entryId }) => entryId)).size).toBe(6);
});
