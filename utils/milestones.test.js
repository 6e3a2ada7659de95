import { createMilestone } from '../test/resultFactories';
import {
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

describe('an energy milestone that is almost reached', () => {
  const milestone = { kind: 'energy', threshold: 10_000, progress: 9999.8 };

  it('has energy remaining', () => {
    expect(formatRemaining(milestone)).toBe('1 kJ');
  });

  it('is below 100%', () => {
    expect(getMilestoneTileTexts(milestone).caption).toContain('99%');
  });
});
