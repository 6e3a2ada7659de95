import { formatZoneRange, getZoneIndex } from './heartRateZones';

const THRESHOLDS = [114, 133, 152, 171];

it.each([
  [113, 0],
  [114, 1],
  [151, 2],
  [152, 3],
  [171, 4],
  [240, 4],
])('puts %p bpm at zone index %p', (hr, expected) => {
  expect(getZoneIndex(hr, THRESHOLDS)).toBe(expected);
});

it('has no zone without a heart rate', () => {
  expect(getZoneIndex(null, THRESHOLDS)).toBeNull();
});

it('has no zone without thresholds', () => {
  expect(getZoneIndex(150, null)).toBeNull();
});

it('formats ranges without a gap or an overlap', () => {
  const ranges = [0, 1, 2, 3, 4].map((zoneIndex) => formatZoneRange(zoneIndex, THRESHOLDS));

  expect(ranges).toEqual(['< 114', '114–132', '133–151', '152–170', '171+']);
});
