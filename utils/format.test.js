import { formatCount, formatDuration, formatNumber, formatOrdinal, formatRelativeTime } from './format';

it.each([
  [0, 0, '0'],
  [999.6, 0, '1,000'],
  [1234567, 0, '1,234,567'],
  [1234.5678, 4, '1,234.5678'],
  [-1200, 0, '-1,200'],
  [-0.04, 1, '0.0'],
])('formats the number %p with %p fraction digits as %p', (value, fractionDigitCount, expected) => {
  expect(formatNumber(value, fractionDigitCount)).toBe(expected);
});

it.each([formatNumber, formatOrdinal, formatDuration])(
  '%p shows a dash for a missing value',
  (formatValue) => {
    expect([null, undefined, NaN].map((value) => formatValue(value))).toEqual(['—', '—', '—']);
  },
);

it.each(['1st', '2nd', '3rd', '4th', '11th', '12th', '13th', '21st', '102nd', '111th'])(
  'formats the ordinal %s',
  (expected) => {
    expect(formatOrdinal(parseInt(expected, 10))).toBe(expected);
  },
);

it('uses the singular noun only for a count of 1', () => {
  const labels = [0, 1, 1200].map((count) => formatCount(count, 'class', 'classes'));

  expect(labels).toEqual(['0 classes', '1 class', '1,200 classes']);
});

it.each([
  [-3, '00:00'],
  [59.9, '00:59'],
  [1447, '24:07'],
  [3847, '1:04:07'],
])('formats a duration of %p seconds as %p', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

it.each([
  [1, 'in 1 min'],
  [25 * 60 + 1, 'in 26 min'],
  [59 * 60 + 30, 'in 1 h'],
  [125 * 60, 'in 2 h 5 min'],
  [3 * 86_400, 'in 3 days'],
  [-59, 'just now'],
  [-5 * 60 - 59, '5 min ago'],
  [-86_400, '1 day ago'],
])('formats an instant %p seconds ahead as %p', (secondsAhead, expected) => {
  const now = Date.parse('2027-01-11T12:00:00Z');

  expect(formatRelativeTime(new Date(now + secondsAhead * 1000).toISOString(), now)).toBe(expected);
});
