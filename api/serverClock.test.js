import AsyncStorage from '@react-native-async-storage/async-storage';

import { createServerClock } from './serverClock';

const PHONE_TIME = Date.parse('2027-01-11T12:00:00Z');
const createClock = () => createServerClock({ keyValueStorage: AsyncStorage, onError: jest.fn() });

beforeEach(() => jest.useFakeTimers({ now: PHONE_TIME }));
afterEach(() => jest.useRealTimers());

it.each(['2027-01-11T11:40:00Z', '2027-01-11T12:20:00Z'])(
  'follows a server whose time is %s',
  (serverTime) => {
    const clock = createClock();

    clock.synchronize(serverTime, PHONE_TIME);
    jest.advanceTimersByTime(5000);

    expect(clock.getTime()).toBe(Date.parse(serverTime) + 5000);
  },
);

it('is not set back by a slow response', () => {
  const clock = createClock();

  jest.advanceTimersByTime(8000);
  clock.synchronize('2027-01-11T12:00:00.100Z', PHONE_TIME);

  expect(clock.getTime()).toBe(PHONE_TIME + 8000);
});

it('ignores a missing header', () => {
  const clock = createClock();

  clock.synchronize(null);

  expect(clock.getTime()).toBe(PHONE_TIME);
});

it('restores the offset after a restart', async () => {
  createClock().synchronize('2027-01-11T12:20:00Z', PHONE_TIME);
  const restartedClock = createClock();

  await restartedClock.restore();

  expect(restartedClock.getTime()).toBe(Date.parse('2027-01-11T12:20:00Z'));
});
