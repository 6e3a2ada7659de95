import { createEnergyCurve } from '../test/resultFactories';
import { computeSplits, describeSplits, hasMeasuredCurve } from './rideComparison';

const referenceCurve = createEnergyCurve(400);
// 12 kJ more in the second tenth and 5 kJ less in the last.
const energyCurve = referenceCurve.map((energy, step) => energy + (step > 15 ? 12 : 0) - (step > 95 ? 5 : 0));

it('assigns each gain and loss to its part of the ride', () => {
  const splits = computeSplits({ energyCurve, durationMin: 50 }, referenceCurve);

  expect(splits.map(({ energyGain }) => energyGain)).toEqual([0, 12, 0, 0, 0, 0, 0, 0, 0, -5]);
});

it('names the minutes of the largest gain and loss', () => {
  const splits = computeSplits({ energyCurve, durationMin: 50 }, referenceCurve);

  expect(describeSplits(splits)).toBe(
    'Gained most in minutes 5–10 (12 kJ). Lost most in minutes 45–50 (5 kJ).',
  );
});

it('describes identical rides as level', () => {
  const splits = computeSplits({ energyCurve: referenceCurve, durationMin: 45 }, referenceCurve);

  expect(describeSplits(splits)).toBe('Level from start to finish.');
});

it.each([
  ['only a published total', { energyCurve: referenceCurve, energy: 400, maxPowerW: null }, false],
  ['energy samples without power', { energyCurve, energy: 407, maxPowerW: null }, true],
  ['constant power', { energyCurve: referenceCurve, energy: 400, maxPowerW: 150 }, true],
])('tells whether the curve of a ride with %s was measured', (_, detail, isMeasured) => {
  expect(hasMeasuredCurve(detail)).toBe(isMeasured);
});
