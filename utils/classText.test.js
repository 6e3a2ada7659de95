import { createClass, getInstantInMinutes, NOW_MS } from '../test/bookingFactories';
import { formatCountdown, formatStart } from './classText';

it.each([
  [0.5, '00:30'],
  [95, '1:35:00'],
  [3 * 24 * 60, '3 days'],
])('counts %d minutes down as %s', (minuteCount, expected) => {
  expect(formatCountdown(getInstantInMinutes(minuteCount), NOW_MS)).toBe(expected);
});

it('describes a class that went live early by its real start', () => {
  const classSession = createClass({ startsInMinutes: 2, state: 'live', startedAt: getInstantInMinutes(-3) });
  expect(formatStart(classSession, NOW_MS)).toBe('Started 3 min ago');
});
