import { createResult } from '../test/resultFactories';
import { describeBestStatus, describeClass, describeHistory } from './resultText';

it.each([
  [{ isPersonalBest: true, comparison: { energy: 468 } }, 'New personal best by 11 kJ'],
  [{ isPersonalBest: true, comparison: { energy: 478.6 } }, 'New personal best by 0.4 kJ'],
  [{ isPersonalBest: true }, 'New personal best'],
  [{ comparison: { energy: 500 } }, '21 kJ below your best'],
  [{ comparison: { energy: 479 } }, 'Level with your best'],
  [{ comparison: { energy: 400 } }, 'Your best Climb ride'],
  [{ comparison: null }, 'Your Climb baseline'],
  [{ isExcludedFromBests: true, comparison: { energy: 400 } }, 'Excluded from bests'],
  [{ rank: null, energy: 0, comparison: { energy: 400 } }, 'Class attended'],
])('describes a 479 kJ ride with %j as "%s"', (overrides, expectedText) => {
  expect(describeBestStatus(createResult(overrides)).text).toBe(expectedText);
});

it('does not call one week a streak', () => {
  expect(describeHistory({ classCount: 1, streakWeekCount: 1 })).toBe('1 class');
});

it("gives the year of an earlier year's class", () => {
  expect(describeClass(createResult({ localDate: '2026-12-31' }), '2027-01-01')).toBe(
    '31 Dec 2026 · Maya Chen · 45 min',
  );
});
