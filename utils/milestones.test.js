import { createMilestone } from '../test/resultFactories';
import { formatNumber } from './format';
import {
  formatProgress,
  formatRemaining,
  getMilestoneTileTexts,
  getMilestoneTitle,
  listFeaturedMilestones,
} from './milestones';

it('features the latest milestone, the next ones by completion, then those not superseded', () => {
  const items = [
    createMilestone({ kind: 'pb', classType: 'Climb', threshold: 479 }),
    createMilestone({ kind: 'classes', threshold: 50 }),
    createMilestone({ kind: 'pb', classType: 'Climb', threshold: 468 }),
    createMilestone({ kind: 'pb', classType: 'Rhythm', threshold: 390 }),
    createMilestone({ kind: 'classes', threshold: 25 }),
  ];
  const upcoming = [
    { kind: 'classes', threshold: 100, progress: 60 },
    { kind: 'classes', threshold: 250, progress: 60 },
    { kind: 'energy', threshold: 10_000, progress: 9000 },
  ];

  expect(listFeaturedMilestones({ items, upcoming }).map(getMilestoneTitle)).toEqual([
    'Climb best: 479 kJ',
    '10,000 kJ in total',
    '100 classes',
    '50 classes',
    'Rhythm best: 390 kJ',
  ]);
});

describe.each([37_248.4, 37_248.5, 37_248.6])('a total of %d kJ', (progress) => {
  const milestone = { kind: 'energy', threshold: 50_000, progress };

  it('is rounded like any other total', () => {
    expect(formatProgress(milestone)).toBe(`${formatNumber(progress)} of 50,000`);
  });

  it('adds up to the threshold with the remainder', () => {
    const parseNumber = (text) => parseInt(text.replace(',', ''), 10);

    expect(parseNumber(formatProgress(milestone)) + parseNumber(formatRemaining(milestone))).toBe(50_000);
  });
});

describe('an energy milestone that is almost reached', () => {
  const milestone = { kind: 'energy', threshold: 10_000, progress: 9999.8 };

  it('has energy remaining', () => {
    expect(formatRemaining(milestone)).toBe('1 kJ');
  });

  it('is shown below its threshold', () => {
    expect(formatProgress(milestone)).toBe('9,999 of 10,000');
  });

  it('is below 100%', () => {
    expect(getMilestoneTileTexts(milestone).caption).toContain('99%');
  });
});
