import { addDays, addHours } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { createScenario } from '../support/bookingScenario.js';
import { createTestClass, createTestStudio } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

function listClasses({ client }, query) {
  const now = new Date();
  return client
    .get('/classes')
    .query({ from: now.toISOString(), to: addDays(now, 7).toISOString(), ...query });
}

describe('the schedule', () => {
  it("lists the home studio's classes with the counts and the caller's booking", async () => {
    await createScenario(server);
    const { addBookedMembers, classSession } = await createScenario(server, { capacity: 1 });
    const [, member] = await addBookedMembers(3);

    expect((await listClasses(member)).body.items).toMatchObject([
      { id: classSession.id, bookedCount: 1, waitlistCount: 2, booking: { id: member.bookingId } },
    ]);
  });

  it.each([
    ['23-hour', '2030-03-31T00:00:00+00:00', '2030-04-01T00:00:00+01:00'],
    ['25-hour', '2030-10-27T00:00:00+01:00', '2030-10-28T00:00:00+00:00'],
  ])('lists exactly the classes of a %s day, in order', async (length, from, to) => {
    const { studio, addMember } = await createScenario(server, { startAt: to });
    const lastMinute = new Date(Date.parse(to) - 60_000);
    await createTestClass({ studio, name: 'Last', startAt: lastMinute });
    await createTestClass({ studio, name: 'First', startAt: from });

    const { body } = await listClasses(await addMember(), { from, to });

    expect(body.items.map(({ name }) => name)).toEqual(['First', 'Last']);
  });

  it.each([-1, 32])('refuses a range of %i days', async (dayCount) => {
    const member = await (await createScenario(server)).addMember();

    const response = await listClasses(member, { to: addDays(new Date(), dayCount).toISOString() });

    expect(response.status).toBe(400);
  });

  it('answers 404 for another studio', async () => {
    const member = await (await createScenario(server)).addMember();

    expect((await listClasses(member, { studioId: (await createTestStudio()).id })).status).toBe(404);
  });

  it('hides a class from a member without a home studio', async () => {
    const { addMember, classSession } = await createScenario(server);
    const { client } = await addMember({ homeStudioId: null });

    expect((await client.get(`/classes/${classSession.id}`)).status).toBe(404);
  });
});

describe('upcoming bookings', () => {
  async function listClassNames({ client }) {
    return (await client.get('/me/bookings').expect(200)).body.items.map(
      ({ classSession }) => classSession.name,
    );
  }

  it('are ordered by start time', async () => {
    const { studio, addBookedMembers } = await createScenario(server, { name: 'Later' });
    const [member] = await addBookedMembers(1);
    const earlierClass = await createTestClass({ studio, name: 'Earlier', startAt: addHours(new Date(), 1) });
    await member.client.post('/bookings').send({ classId: earlierClass.id });

    expect(await listClassNames(member)).toEqual(['Earlier', 'Later']);
  });

  it('omit a cancelled booking', async () => {
    const [member] = await (await createScenario(server)).addBookedMembers(1);
    await member.cancel();

    expect(await listClassNames(member)).toEqual([]);
  });

  it('omit a class that never started from its planned end', async () => {
    const { addBookedMembers, setClockFromStart } = await createScenario(server);
    const [member] = await addBookedMembers(1);
    setClockFromStart(45);

    expect(await listClassNames(member)).toEqual([]);
  });

  it('include a class that is live past its planned end', async () => {
    const { addBookedMembers, setState, setClockFromStart } = await createScenario(server);
    const [member] = await addBookedMembers(1);
    await setState('live');
    setClockFromStart(50);

    expect(await listClassNames(member)).toEqual(['Power Climb']);
  });
});
