import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getCalories } from '../../src/utils/calories.js';
import { rankByEnergy } from '../../src/utils/ranking.js';

describe('rankByEnergy', () => {
  it('ranks each rider one below the number of riders with more energy', () => {
    const riderArbitrary = fc.record({
      energy: fc.integer({ min: 0, max: 100 }).map((value) => value / 100),
    });
    fc.assert(
      fc.property(fc.array(riderArbitrary), (riders) => {
        const rankedRiders = rankByEnergy(riders);
        for (const { rank, energy } of rankedRiders) {
          expect(rank).toBe(1 + rankedRiders.filter((other) => other.energy > energy).length);
        }
      }),
      { seed: 1 },
    );
  });

  it('ties energies that display alike', () => {
    expect(rankByEnergy([{ energy: 10.01 }, { energy: 10.04 }]).map(({ rank }) => rank)).toEqual([1, 1]);
  });
});

describe('getCalories', () => {
  it.each([
    ["the studio's value, even zero", { studioCalories: 0, powerSum: 5000, energy: 9 }, 0],
    ['power without a studio value', { studioCalories: null, powerSum: 5000, energy: 9 }, 5],
    ['energy without any power reading', { studioCalories: null, powerSum: null, energy: 9 }, 9],
  ])('uses %s', (_, totals, expectedCalories) => {
    expect(getCalories(totals)).toBe(expectedCalories);
  });
});
