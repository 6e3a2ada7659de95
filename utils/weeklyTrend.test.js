import { createHistorySummary } from '../test/resultFactories';
import { computeTrend, createWeekLabels, describeTrend, describeWeeks } from './weeklyTrend';

const FIRST_WEEK_ENERGY = 100;

/** `laterEnergies` are those of the weeks after the first ride's, up to the current week. */
function getTrend(laterEnergies, { metric = 'energy', weekCount = 4 } = {}) {
  const weeklyEnergies = [FIRST_WEEK_ENERGY, ...laterEnergies];
  return computeTrend(createHistorySummary({ weeklyEnergies }), metric, weekCount);
}

describe('computeTrend', () => {
  it('compares the later full weeks with the earlier ones', () => {
    expect(getTrend([400, 400, 480, 480, 480])).toMatchObject({ percentChange: 20, comparedWeekCount: 2 });
  });

  it('ignores the unfinished current week', () => {
    expect(getTrend([400, 400, 400, 400, 0]).percentChange).toBe(0);
  });

  it('does not count the weeks up to the first ride as growth', () => {
    expect(getTrend([400, 400, 400, 400, 400], { weekCount: 52 })).toMatchObject({
      percentChange: 0,
      spanWeekCount: 5,
    });
  });

  it('counts a week without rides as zero energy', () => {
    expect(getTrend([400, 400, 400, 0, 400]).percentChange).toBe(-50);
  });

  it('leaves a week without rides out of average power', () => {
    expect(getTrend([400, 400, 400, 0, 400], { metric: 'avgPowerW' }).percentChange).toBe(0);
  });

  it('has no trend without rides', () => {
    expect(computeTrend(createHistorySummary({ weeklyEnergies: [] }), 'energy', 4)).toBeNull();
  });

  it.each([
    ['one ride', []],
    ['three full weeks', [400, 400, 400, 400]],
    ['no energy in the earlier weeks', [0, 0, 400, 400, 400]],
  ])('has no trend with %s', (_, weeklyEnergies) => {
    expect(getTrend(weeklyEnergies)).toBeNull();
  });
});

it('describes what the trend compares', () => {
  expect(describeTrend(getTrend([1000, 1000, 900, 900, 0]), 'energy')).toBe(
    'Last 2 full weeks averaged 900 kJ, down from 1,000.',
  );
});

it('names the highest week in the text alternative', () => {
  const weeks = createHistorySummary({ weeklyEnergies: [900, 0, 400] }).weeks.slice(-4);

  expect(describeWeeks(weeks, 'energy')).toBe(
    'Weekly energy over 4 weeks: highest 900 kJ in the week of 28 December, 2 weeks with data',
  );
});

it('labels weeks across a year end', () => {
  const labels = createWeekLabels(createHistorySummary().weeks.slice(-4));

  expect(labels.map(({ label }) => label)).toEqual(['21 Dec', '28 Dec', '4 Jan', '11 Jan']);
});
