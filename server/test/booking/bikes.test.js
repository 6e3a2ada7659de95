import { addMinutes } from 'date-fns';
import { expect, it } from 'vitest';
import { createScenario } from '../support/bookingScenario.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
const BIKE_LAYOUT = { bikeCount: 6, columnCount: 3, unavailableBikeNumbers: [1] };

/** Check-in is open, and two members hold the spots. */
async function createNumberedClass(attributes) {
  const scenario = await createScenario(server, {
    studio: { hasNumberedBikes: true },
    startAt: addMinutes(new Date(), 20),
    capacity: 2,
    bikeLayout: BIKE_LAYOUT,
    ...attributes,
  });
  const [member, otherMember] = await scenario.addBookedMembers(2);
  return { ...scenario, member, otherMember };
}

it('shows only the latest pick of each member as taken', async () => {
  const { member, otherMember } = await createNumberedClass();
  await otherMember.pickBike(5);
  await member.pickBike(2);
  await member.pickBike(3);

  expect((await member.getClass()).bikeMap).toEqual({ ...BIKE_LAYOUT, takenBikeNumbers: [3, 5] });
});

it('numbers the bikes 1 to capacity without a layout', async () => {
  const { member } = await createNumberedClass({ bikeLayout: null });

  expect((await member.getClass()).bikeMap).toMatchObject({ bikeCount: 2, unavailableBikeNumbers: [] });
});

it('refuses a taken bike and keeps the previous one', async () => {
  const { member, otherMember } = await createNumberedClass();
  await member.pickBike(2);
  await otherMember.pickBike(3);

  expect((await member.pickBike(3)).body.code).toBe('bike_taken');
  expect((await member.getBooking()).bikeNumber).toBe(2);
});

it.each([1, 7])('refuses bike %i, which the layout does not offer', async (bikeNumber) => {
  const { member } = await createNumberedClass();

  expect((await member.pickBike(bikeNumber)).body.code).toBe('bike_unavailable');
});

it('refuses a pick from the waitlist', async () => {
  const [waitlistedMember] = await (await createNumberedClass()).addBookedMembers(1);

  expect((await waitlistedMember.pickBike(2)).body.code).toBe('still_waitlisted');
});

it('refuses a pick from startAt', async () => {
  const { member, setClockFromStart } = await createNumberedClass();
  setClockFromStart(0);

  expect((await member.pickBike(2)).body.code).toBe('bike_change_closed');
});

it('refuses a pick where the bikes have no numbers', async () => {
  const { member } = await createNumberedClass({ studio: { hasNumberedBikes: false } });

  expect((await member.pickBike(2)).body.code).toBe('bikes_not_numbered');
});

it('assigns the lowest free usable bike at check-in', async () => {
  const { member, otherMember } = await createNumberedClass();
  await otherMember.pickBike(2);

  expect((await member.checkIn()).body.bikeNumber).toBe(3);
});

it('keeps the picked bike at check-in', async () => {
  const { member } = await createNumberedClass();
  await member.pickBike(6);

  expect((await member.checkIn()).body.bikeNumber).toBe(6);
});

it('frees the bike of a cancelled booking', async () => {
  const { member, otherMember } = await createNumberedClass();
  const { bikeNumber } = (await member.checkIn()).body;
  await member.cancel();

  expect((await otherMember.pickBike(bikeNumber)).status).toBe(200);
});

it('takes a member off a bike that the studio withdraws, and says so', async () => {
  const { member, changeClass } = await createNumberedClass();
  await member.pickBike(6);

  await changeClass({ bikeLayout: { ...BIKE_LAYOUT, bikeCount: 5 } });

  expect(await member.getBooking()).toMatchObject({ status: 'booked', bikeNumber: null });
  expect(await member.getInbox()).toMatchObject([{ kind: 'classChanged', title: 'Bike change' }]);
});

it('moves a checked-in rider from a withdrawn bike to a free one', async () => {
  const { member, changeClass } = await createNumberedClass();
  await member.checkIn();

  await changeClass({ bikeLayout: { ...BIKE_LAYOUT, unavailableBikeNumbers: [1, 2] } });

  expect((await member.getBooking()).bikeNumber).toBe(3);
});

it('refuses a capacity above the usable bikes', async () => {
  const { changeClass } = await createNumberedClass();

  const response = await changeClass({ capacity: 6 });

  expect(response).toMatchObject({ status: 400, body: { fieldErrors: { capacity: expect.any(String) } } });
});
