import { fromZonedTime } from 'date-fns-tz';
import { beforeEach, expect, it } from 'vitest';
import { Booking, ClassSession } from '../../src/models/index.js';
import { createScenario } from '../support/bookingScenario.js';
import { setClock } from '../support/clock.js';
import { createTestClass } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

/** Tuesdays at 18:30 in London, where the clocks went forward on 31 March 2030. */
function getSlotStart(weeksAgo, time = '18:30') {
  const date = new Date(Date.UTC(2030, 3, 16 - weeksAgo * 7)).toISOString().slice(0, 10);
  return fromZonedTime(`${date}T${time}`, 'Europe/London');
}

/** Each of `pastClasses`, newest first, had a waitlist of 3 unless it says otherwise. */
async function createSlot(pastClasses) {
  const scenario = await createScenario(server, { capacity: 1, startAt: getSlotStart(0) });
  const pastMembers = await scenario.addMembers(3);
  for (const [index, { promotedCount, waitlistCount = 3, time, ...attributes }] of pastClasses.entries()) {
    const startAt = getSlotStart(index + 1, time);
    const pastClass = await createTestClass({
      studio: scenario.studio,
      ...{ startAt, startedAt: startAt, finishedAt: startAt, state: 'finished', bookedCount: 30 },
      ...attributes,
    });
    await Booking.bulkCreate(
      pastMembers.slice(0, waitlistCount).map(({ member }, memberIndex) => ({
        classId: pastClass.id,
        memberId: member.id,
        initialWaitlistPos: memberIndex + 1,
        ...(memberIndex < promotedCount
          ? { status: 'noShow', promotedAt: startAt }
          : { status: 'cancelled' }),
      })),
    );
  }
  return scenario;
}

async function getOddsOfPositionTwo(pastClasses) {
  const members = await (await createSlot(pastClasses)).addBookedMembers(3);
  return (await members[2].getClass()).waitlistOdds;
}

function repeatClass(classCount, pastClass) {
  return Array(classCount).fill(pastClass);
}

beforeEach(() => setClock('2030-04-15T12:00:00Z'));

it("counts how often the member's position got in, across a daylight-saving change", async () => {
  const odds = await getOddsOfPositionTwo([3, 1, 2, 0].map((promotedCount) => ({ promotedCount })));

  expect(odds).toEqual({ position: 2, promotedCount: 2, classCount: 4 });
});

it('uses only the last 10 classes', async () => {
  const odds = await getOddsOfPositionTwo([
    ...repeatClass(10, { promotedCount: 3 }),
    ...repeatClass(2, { promotedCount: 0 }),
  ]);

  expect(odds).toEqual({ position: 2, promotedCount: 10, classCount: 10 });
});

it('counts a class that started with a free spot as a success', async () => {
  const odds = await getOddsOfPositionTwo(repeatClass(4, { promotedCount: 0, bookedCount: 29 }));

  expect(odds.promotedCount).toBe(4);
});

it.each(['attended', 'noShow'])("does not count an erased %s member's spot as free", async (status) => {
  const { studio, studioClient, addMember, addBookedMembers } = await createSlot(
    repeatClass(4, { promotedCount: 0 }),
  );
  const { member: erasedMember } = await addMember({ deletionRequestedAt: new Date() });
  const classSession = await ClassSession.findOne({ where: { studioId: studio.id, state: 'finished' } });
  await Booking.create({ classId: classSession.id, memberId: erasedMember.id, status, entryId: 1 });
  const [, waitlistedMember] = await addBookedMembers(2);

  await studioClient.delete(`/studio/members/${erasedMember.id}`).expect(204);

  expect((await waitlistedMember.getClass()).waitlistOdds.promotedCount).toBe(0);
});

it.each([
  ['was at another time', { time: '19:30' }],
  ['was of another type', { classType: 'Recovery' }],
  ['was cancelled', { state: 'cancelled', finishedAt: null }],
  ['had a shorter waitlist', { waitlistCount: 1 }],
])('gives no odds when one of 4 classes %s', async (description, difference) => {
  const odds = await getOddsOfPositionTwo([
    ...repeatClass(3, { promotedCount: 3 }),
    { promotedCount: 3, ...difference },
  ]);

  expect(odds).toBeNull();
});

it('gives the odds of the next position to a member who has not joined', async () => {
  const { addBookedMembers, addMember } = await createSlot(repeatClass(4, { promotedCount: 1 }));
  await addBookedMembers(1);

  const { waitlistOdds } = await (await addMember()).getClass();

  expect(waitlistOdds).toEqual({ position: 1, promotedCount: 4, classCount: 4 });
});

it('gives no odds to a member who holds a spot', async () => {
  const [member] = await (await createSlot(repeatClass(4, { promotedCount: 1 }))).addBookedMembers(1);

  expect((await member.getClass()).waitlistOdds).toBeNull();
});
