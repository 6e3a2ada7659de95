import { createTimeLabels, createValueAxis, formatAxisValue } from './chartAxis';

it.each([
  ['an ordinary series', [700, 1284], true, [0, 700, 1400]],
  ['a maximum on a round value', [300], true, [0, 150, 300]],
  ['only zeros', [0, 0], true, [0, 10, 20]],
  ['no readings', [null, null], false, [0, 10, 20]],
  ['equal values', [180, 180], false, [170, 180, 190]],
  ['a narrow band with a gap', [92, null, 178], false, [90, 140, 190]],
  ['a very large value', [98_765], true, [0, 50_000, 100_000]],
])('creates round ticks for %s', (_, values, startsAtZero, expectedTicks) => {
  expect(createValueAxis(values, { startsAtZero }).ticks).toEqual(expectedTicks);
});

it('abbreviates thousands', () => {
  expect([800, 1600, 50_000].map(formatAxisValue)).toEqual(['800', '1.6k', '50k']);
});

it('labels round minutes and gives the last label the unit', () => {
  expect(createTimeLabels(45 * 60).map(({ label }) => label)).toEqual(['0', '15', '30', '45 min']);
});

it('positions the last label before the end of a ride that ran over', () => {
  expect(createTimeLabels(50 * 60).at(-1)).toEqual({ fraction: 0.9, label: '45 min' });
});
