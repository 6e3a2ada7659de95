import { createBestRide } from '../test/liveFactories';
import { computePace } from './personalBestPace';

// 450 kJ in 45 minutes is 100 kJ after 600 s.
const getPace = (sample, options) =>
  computePace({ sample, durationMin: 45, personalBest: createBestRide(450), ...options });

it('reports the lead over the best ride at the same moment', () => {
  expect(getPace({ t: 600, energy: 109 })).toEqual({ isAhead: true, leadKj: 9 });
});

it('compares at the same fraction when the durations differ', () => {
  expect(getPace({ t: 900, energy: 220 }, { durationMin: 30 })).toEqual({ isAhead: false, leadKj: -5 });
});

it("compares with the best ride's total in overtime", () => {
  expect(getPace({ t: 3000, energy: 460 }).leadKj).toBe(10);
});

it('has no pace in the first minute', () => {
  expect(getPace({ t: 59, energy: 50 })).toBeNull();
});

it.each([true, false])('keeps isAhead %s for a lead near zero', (wasAhead) => {
  expect(getPace({ t: 600, energy: 101 }, { wasAhead }).isAhead).toBe(wasAhead);
});
