import { createServerClock } from '../api/serverClock';
import { createClass, NOW, NOW_MS } from '../test/bookingFactories';
import { canCheckIn, canOpenLive, getClassStatus, getSpotsLeft } from './classStatus';

describe('getClassStatus', () => {
  it.each([
    ['cancelled', 'a cancelled class that has started', { state: 'cancelled', startsInMinutes: -5 }],
    ['started', 'a booked class at its start time', { startsInMinutes: 0, booking: {} }],
    ['started', 'a class that went live early', { state: 'live' }],
    ['started', 'a finished class', { state: 'finished' }],
    ['booked', 'a spot in a full class', { bookedCount: 12, booking: {} }],
    ['booked', 'a checked-in member', { booking: { status: 'checkedIn' } }],
    ['waitlisted', 'a member on the waitlist', { bookedCount: 12, booking: { status: 'waitlisted' } }],
    ['full', 'a class at capacity', { bookedCount: 12 }],
    ['full', 'a class above a lowered capacity', { bookedCount: 14 }],
    ['available', 'a cancelled booking', { booking: { status: 'cancelled' } }],
    ['available', 'a class with one spot left', { bookedCount: 11 }],
  ])('is %s for %s', (expectedStatus, _description, attributes) => {
    expect(getClassStatus(createClass(attributes), NOW_MS)).toBe(expectedStatus);
  });
});

it('never counts negative spots', () => {
  expect(getSpotsLeft(createClass({ bookedCount: 14 }))).toBe(0);
});

describe('canCheckIn', () => {
  it.each([
    [45, false],
    [30.01, false],
    [30, true],
    [-10, true],
    [-10.01, false],
  ])('for a class that starts in %d minutes is %s', (startsInMinutes, expected) => {
    expect(canCheckIn(createClass({ startsInMinutes, booking: {} }), NOW_MS)).toBe(expected);
  });

  it.each(['waitlisted', 'cancelled', 'checkedIn'])('is false for a %s booking', (status) => {
    expect(canCheckIn(createClass({ startsInMinutes: 5, booking: { status } }), NOW_MS)).toBe(false);
  });

  it.each(['finished', 'cancelled'])('is false for a %s class', (state) => {
    expect(canCheckIn(createClass({ startsInMinutes: 5, state, booking: {} }), NOW_MS)).toBe(false);
  });

  it.each([
    ['forward', '2027-03-28T02:10:00+01:00', '2027-03-28T00:45:00+00:00', true],
    ['back', '2027-10-31T01:10:00+00:00', '2027-10-31T00:55:00+01:00', false],
  ])('counts elapsed time when the clocks go %s', (_direction, startAt, now, expected) => {
    expect(canCheckIn(createClass({ startAt, booking: {} }), Date.parse(now))).toBe(expected);
  });

  describe('on a phone whose clock is wrong', () => {
    afterEach(() => jest.useRealTimers());

    it.each([
      [-20, 25, true],
      [20, 45, false],
    ])('by %d minutes, for a class in %d minutes, is %s', (errorMinutes, startsInMinutes, expected) => {
      jest.useFakeTimers({ now: NOW_MS + errorMinutes * 60_000 });
      const serverClock = createServerClock({ keyValueStorage: { setItem: async () => {} } });
      serverClock.synchronize(NOW, Date.now());

      expect(canCheckIn(createClass({ startsInMinutes, booking: {} }), serverClock.getTime())).toBe(expected);
    });
  });
});

describe('canOpenLive', () => {
  const attributes = { startsInMinutes: -50, booking: { status: 'checkedIn' } };

  it('is true while a live class runs past its planned end', () => {
    expect(canOpenLive(createClass({ ...attributes, state: 'live' }), NOW_MS)).toBe(true);
  });

  it('is false for a cached class that was live yesterday', () => {
    const classSession = createClass({ ...attributes, startsInMinutes: -24 * 60, state: 'live' });
    expect(canOpenLive(classSession, NOW_MS)).toBe(false);
  });

  it('is false after the planned end of a class that never started', () => {
    expect(canOpenLive(createClass(attributes), NOW_MS)).toBe(false);
  });
});
