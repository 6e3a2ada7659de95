import { addMinutes } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { Booking } from '../../src/models/index.js';
import { createScenario } from '../support/bookingScenario.js';
import { setClock } from '../support/clock.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function createBookedClass(attributes) {
  const scenario = await createScenario(server, attributes);
  const [member] = await scenario.addBookedMembers(1);
  return { ...scenario, member };
}

describe("a member's check-in", () => {
  it.each([
    [-31, { code: 'check_in_not_open' }],
    [-30, { status: 'checkedIn' }],
    [10, { status: 'checkedIn' }],
    [11, { code: 'check_in_closed' }],
  ])('%i minutes from the start answers %o', async (minutes, expectedBody) => {
    const { member, setClockFromStart } = await createBookedClass();
    setClockFromStart(minutes);

    expect((await member.checkIn()).body).toMatchObject(expectedBody);
  });

  it.each([
    ['forward', '2030-03-31T02:10:00+01:00', '2030-03-31T00:40:00.000Z'],
    ['back', '2030-10-27T01:10:00+00:00', '2030-10-27T00:40:00.000Z'],
  ])(
    'opens 30 elapsed minutes early when the clocks go %s in between',
    async (direction, startAt, opensAt) => {
      setClock('2030-03-01T12:00:00Z');
      const { member } = await createBookedClass({ startAt });

      expect((await member.getClass()).checkInOpensAt).toBe(opensAt);
      setClock(Date.parse(opensAt) - 1);
      expect((await member.checkIn()).status).toBe(409);
      setClock(opensAt);
      expect((await member.checkIn()).status).toBe(200);
    },
  );

  it('changes nothing when repeated after the window', async () => {
    const { member, setClockFromStart } = await createBookedClass();
    setClockFromStart(-5);
    const { body: booking } = await member.checkIn();
    setClockFromStart(20);

    expect((await member.checkIn()).body).toEqual(booking);
  });

  it('is refused from the waitlist', async () => {
    const { addBookedMembers, setClockFromStart } = await createBookedClass({ capacity: 1 });
    const [waitlistedMember] = await addBookedMembers(1);
    setClockFromStart(-5);

    expect((await waitlistedMember.checkIn()).body.code).toBe('still_waitlisted');
  });

  it("gives no rider a leaderboard id that is their bike's number", async () => {
    const { classSession, addBookedMembers, setClockFromStart } = await createScenario(server, {
      studio: { hasNumberedBikes: true },
    });
    const members = await addBookedMembers(3);
    setClockFromStart(-5);

    for (const member of members) await member.checkIn().expect(200);

    const bookings = await Booking.findAll({ where: { classId: classSession.id }, raw: true });
    expect(bookings.filter(({ entryId, bikeNumber }) => entryId === bikeNumber)).toEqual([]);
  });

  it('is undone by a cancellation', async () => {
    const { member, setClockFromStart } = await createBookedClass();
    setClockFromStart(-5);
    await member.checkIn();

    await member.cancel();

    expect(await Booking.findByPk(member.bookingId)).toMatchObject({ entryId: null, checkedInAt: null });
  });
});

describe("the studio's check-in", () => {
  it("is not bound by the member's window", async () => {
    const { member, checkInAtStudio, setClockFromStart } = await createBookedClass();
    setClockFromStart(20);

    expect((await checkInAtStudio(member)).body).toMatchObject({
      status: 'checkedIn',
      fullName: 'Sam Rivera',
    });
  });

  it('turns a no-show into an attended ride with a result', async () => {
    const { member, checkInAtStudio, setState, setClockFromStart } = await createBookedClass();
    setClockFromStart(45);
    await setState('finished');
    setClockFromStart(45 + 24 * 60);

    expect((await checkInAtStudio(member)).body.status).toBe('attended');
    expect(await member.getClass()).toMatchObject({
      resultId: expect.any(String),
      ridesWithInstructorCount: 1,
    });
  });

  it('is refused more than 24 hours after the class', async () => {
    const { member, checkInAtStudio, setClockFromStart } = await createBookedClass();
    setClockFromStart(46 + 24 * 60);

    expect((await checkInAtStudio(member)).body.code).toBe('check_in_closed');
  });

  it('is refused for a cancelled booking', async () => {
    const { member, checkInAtStudio } = await createBookedClass();
    await member.cancel();

    expect((await checkInAtStudio(member)).body.code).toBe('booking_cancelled');
  });

  it("answers 404 for another studio's booking", async () => {
    const { member } = await createBookedClass();
    const otherScenario = await createScenario(server);

    expect((await otherScenario.checkInAtStudio(member)).status).toBe(404);
  });
});

describe('a check-in made 5 minutes before a class that is then postponed', () => {
  async function createPostponedClass(delayMinutes) {
    const scenario = await createBookedClass({ studio: { hasNumberedBikes: true } });
    scenario.setClockFromStart(-5);
    await scenario.member.checkIn().expect(200);
    const startAt = addMinutes(scenario.classSession.startAt, delayMinutes);
    await scenario.changeClass({ startAt }).expect(200);
    return scenario;
  }

  it('holds when check-in is open for the new time', async () => {
    const { member } = await createPostponedClass(25);

    expect((await member.getBooking()).status).toBe('checkedIn');
  });

  it('is revoked when check-in is not open for the new time, and the bike is kept', async () => {
    const { member } = await createPostponedClass(26);

    expect(await member.getBooking()).toMatchObject({ status: 'booked', checkedInAt: null, bikeNumber: 1 });
  });

  it('is requested again from the members who had checked in only', async () => {
    const { member, addBookedMembers, changeClass, classSession } = await createPostponedClass(1);
    const [bookedMember] = await addBookedMembers(1);

    await changeClass({ startAt: addMinutes(classSession.startAt, 120) });

    expect(await member.getInbox()).toContainEqual(
      expect.objectContaining({ body: expect.stringContaining('check in again') }),
    );
    expect(await bookedMember.getInbox()).toMatchObject([
      { body: expect.not.stringContaining('check in again') },
    ]);
  });

  it('gives no result to a member who does not come back', async () => {
    const { member, setClockFromStart, setState } = await createPostponedClass(120);
    setClockFromStart(165);

    await setState('finished');

    expect(await member.getClass()).toMatchObject({ booking: { status: 'noShow' }, resultId: null });
  });

  it('can be made again once check-in opens', async () => {
    const { member, setClockFromStart } = await createPostponedClass(120);
    setClockFromStart(90);

    expect((await member.checkIn()).body).toMatchObject({ status: 'checkedIn', bikeNumber: 1 });
  });
});
