import { convertDistance, convertSpeed, convertWeight, convertWeightRange, convertWeightToKg } from './units';

it('converts kilometres to miles', () => {
  expect(convertDistance(16.09344, 'imperial')).toBeCloseTo(10);
});

it('keeps a metric speed', () => {
  expect(convertSpeed(32.4, 'metric')).toBe(32.4);
});

it.each([convertDistance, convertSpeed, convertWeight, convertWeightToKg])('%p keeps null', (convert) => {
  expect(convert(null, 'imperial')).toBeNull();
});

it('displays every valid weight in pounds as it was typed', () => {
  const typedWeights = Array.from({ length: 4850 }, (_, index) => (662 + index) / 10);

  const displayedWeights = typedWeights.map((weight) =>
    convertWeight(convertWeightToKg(weight, 'imperial'), 'imperial'),
  );

  expect(displayedWeights).toEqual(typedWeights);
});

it('keeps the stored kilograms when the displayed pounds are saved unedited', () => {
  expect(convertWeightToKg(convertWeight(72.5, 'imperial'), 'imperial', 72.5)).toBe(72.5);
});

it.each([
  ['metric', { min: 30, max: 250 }],
  ['imperial', { min: 66.2, max: 551.1 }],
])('rounds the %s weight range inwards', (units, expected) => {
  expect(convertWeightRange({ minKg: 30, maxKg: 250 }, units)).toEqual(expected);
});
