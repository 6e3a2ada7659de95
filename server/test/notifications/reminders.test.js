import { addMinutes } from 'date-fns';
import { expect, it } from 'vitest';
import { sendReminders } from '../../src/services/notifications/reminders.js';
import { createScenario } from '../support/bookingScenario.js';
import { runDueJobs } from '../support/jobs.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function createBookedClass(attributes) {
  const scenario = await createScenario(server, attributes);
  const [member] = await scenario.addBookedMembers(1);
  return {
    ...scenario,
    member,
    moveClass: (minutes) =>
      scenario.changeClass({ startAt: addMinutes(scenario.classSession.startAt, minutes) }),
    /** Runs the jobs that are due `minutes` from the original start, and returns the recipient's reminders. */
    async getRemindersAt(minutes, recipient = member) {
      scenario.setClockFromStart(minutes);
      await runDueJobs(server);
      return (await recipient.getInbox()).filter(({ kind }) => kind === 'reminder');
    },
  };
}

it('arrives 60 minutes before the class', async () => {
  const { getRemindersAt } = await createBookedClass();

  expect(await getRemindersAt(-61)).toHaveLength(0);
  expect(await getRemindersAt(-60)).toHaveLength(1);
});

it("names the studio's time, the room and the bike", async () => {
  const { member, getRemindersAt } = await createBookedClass({
    studio: { timezone: 'Asia/Kolkata', hasNumberedBikes: true },
    startAt: '2099-01-05T13:00:00Z',
  });
  await member.pickBike(7);

  expect(await getRemindersAt(-60)).toMatchObject([
    { body: "Power Climb starts at 18:30 in Studio 1. You're on bike 7." },
  ]);
});

it('is written once when its job runs repeatedly', async () => {
  const { classSession, setClockFromStart, getRemindersAt } = await createBookedClass();
  setClockFromStart(-60);

  await Promise.all([sendReminders(classSession.id), sendReminders(classSession.id)]);

  expect(await getRemindersAt(-59)).toHaveLength(1);
});

it('follows a class that moves later', async () => {
  const { moveClass, getRemindersAt } = await createBookedClass();
  await moveClass(120);

  expect(await getRemindersAt(-60)).toHaveLength(0);
  expect(await getRemindersAt(60)).toHaveLength(1);
});

it('follows a class that moves earlier', async () => {
  const { moveClass, getRemindersAt } = await createBookedClass();
  await moveClass(-60);

  expect(await getRemindersAt(-120)).toHaveLength(1);
});

it('is sent again for a class that is postponed after its reminder', async () => {
  const { moveClass, getRemindersAt } = await createBookedClass();
  await getRemindersAt(-60);
  await moveClass(120);

  expect(await getRemindersAt(60)).toHaveLength(2);
});

it('is not sent for a cancelled booking', async () => {
  const { member, getRemindersAt } = await createBookedClass();
  await member.cancel();

  expect(await getRemindersAt(-60)).toHaveLength(0);
});

it('is not sent to a waitlisted member', async () => {
  const { addBookedMembers, getRemindersAt } = await createBookedClass({ capacity: 1 });
  const [waitlistedMember] = await addBookedMembers(1);

  expect(await getRemindersAt(-60, waitlistedMember)).toHaveLength(0);
});

it('is not sent to a member who turned reminders off', async () => {
  const { member, getRemindersAt } = await createBookedClass();
  await member.member.update({ remindersEnabled: false });

  expect(await getRemindersAt(-60)).toHaveLength(0);
});

it('is not sent when its job is delayed past the start', async () => {
  const { getRemindersAt } = await createBookedClass();

  expect(await getRemindersAt(0)).toHaveLength(0);
});
