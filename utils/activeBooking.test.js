import { createRideBooking, getClassTime } from '../test/liveFactories';
import { findActiveBooking, findNextBooking } from './activeBooking';

const getTime = (minutes) => Date.parse(getClassTime(minutes * 60));

it.each([
  ['checkedIn', 'scheduled', -20, true],
  ['checkedIn', 'scheduled', 45, false],
  ['checkedIn', 'live', 50, true],
  ['checkedIn', 'live', 106, false],
  ['booked', 'live', 5, false],
])('a %s booking of a %s class at minute %d is active: %s', (status, state, minutes, isActive) => {
  expect(Boolean(findActiveBooking([createRideBooking({ status, state })], getTime(minutes)))).toBe(isActive);
});

it('prefers a running class to an earlier one that never started', () => {
  const bookings = [createRideBooking({ state: 'scheduled' }), createRideBooking({ state: 'live' })];
  expect(findActiveBooking(bookings, getTime(30))).toBe(bookings[1]);
});

it('has no next booking once its check-in has closed', () => {
  expect(findNextBooking([createRideBooking({ status: 'booked' })], getTime(11))).toBeUndefined();
});
