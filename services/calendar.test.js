import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { calendar } from './calendar';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

const EVENT = {
  title: 'Climb 45',
  startDate: '2027-03-01T18:30:00+01:00',
  endDate: '2027-03-01T19:15:00+01:00',
};

beforeEach(() => {
  jest.clearAllMocks();
  createEventInCalendarAsync.mockResolvedValue({ action: 'saved' });
});

afterEach(() => jest.restoreAllMocks());

it.each([
  ['saved', 'saved'],
  ['canceled', 'cancelled'],
  ['done', 'unknown'],
])('reports the dialog action %s as %s', async (action, expectedResult) => {
  createEventInCalendarAsync.mockResolvedValue({ action });

  expect(await calendar.addEvent(EVENT)).toBe(expectedResult);
});

it('passes a timestamp with an offset as a Date', async () => {
  await calendar.addEvent(EVENT);

  expect(createEventInCalendarAsync.mock.lastCall[0].startDate).toEqual(new Date('2027-03-01T17:30:00Z'));
});

it.each([
  ['ios', '16.7', 1],
  ['ios', '17.0', 0],
  ['android', 34, 0],
])('on %s %s requests calendar access %i times', async (platform, version, expectedCount) => {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

  await calendar.addEvent(EVENT);

  expect(requestCalendarPermissionsAsync).toHaveBeenCalledTimes(expectedCount);
});
