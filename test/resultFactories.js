import { addDaysToKey } from '../utils/studioTime';
import { createUuid } from './factories';

/** A Tuesday; the current week of every summary starts on 2027-01-11. */
export const HISTORY_NOW = '2027-01-12T19:00:00.000Z';
const FIRST_WEEK_START = '2026-01-19';
const WEEK_COUNT = 52;

export function createResult(overrides) {
  return {
    id: createUuid(),
    classId: createUuid(),
    memberId: createUuid(),
    classType: 'Climb',
    className: 'Power Climb',
    instructorName: 'Maya Chen',
    date: '2027-01-12T07:00:00.000Z',
    localDate: '2027-01-12',
    durationMin: 45,
    avgHr: 149,
    maxHr: 178,
    avgPowerW: 177,
    maxPowerW: 320,
    avgCadenceRpm: 83,
    distanceKm: 22.6,
    calories: 479,
    energy: 479,
    rank: 3,
    riders: 24,
    zoneSeconds: [185, 348, 730, 1012, 425],
    isPersonalBest: false,
    isExcludedFromBests: false,
    ...overrides,
  };
}

export const createEnergyCurve = (energy) => Array.from({ length: 101 }, (_, step) => (energy * step) / 100);

export function createReferenceRide({ energy = 468, ...overrides } = {}) {
  return {
    resultId: createUuid(),
    className: 'Summit Push',
    localDate: '2026-11-03',
    durationMin: 45,
    energy,
    energyCurve: createEnergyCurve(energy),
    ...overrides,
  };
}

export function createResultDetail(overrides) {
  return createResult({
    series: { powerW: Array(2700).fill(177), hr: Array(2700).fill(149) },
    energyCurve: createEnergyCurve(479),
    bestEfforts: [
      { durationSeconds: 5, powerW: 310 },
      { durationSeconds: 60, powerW: 280 },
      { durationSeconds: 300, powerW: 241 },
      { durationSeconds: 1200, powerW: null },
    ],
    zoneThresholds: [112, 131, 149, 168],
    comparison: null,
    milestones: [],
    ...overrides,
  });
}

export function createMilestone(overrides) {
  return {
    id: createUuid(),
    memberId: createUuid(),
    kind: 'classes',
    threshold: 50,
    classType: null,
    resultId: createUuid(),
    achievedAt: '2026-11-03T18:00:00.000Z',
    localDate: '2026-11-03',
    ...overrides,
  };
}

/** `weeklyEnergies` ends with the current week. Each week with energy has one ride, at a quarter as many watts. */
export function createHistorySummary({ weeklyEnergies = [479], ...overrides } = {}) {
  const weeks = Array.from({ length: WEEK_COUNT }, (_, index) => {
    const energy = weeklyEnergies[index - WEEK_COUNT + weeklyEnergies.length] ?? 0;
    return {
      weekStart: addDaysToKey(FIRST_WEEK_START, 7 * index),
      classCount: energy > 0 ? 1 : 0,
      energy,
      avgPowerW: energy > 0 ? Math.round(energy / 4) : null,
    };
  });
  const riddenWeeks = weeks.filter((week) => week.classCount > 0);
  return {
    today: '2027-01-12',
    classCount: riddenWeeks.length,
    totalEnergy: weeklyEnergies.reduce((sum, energy) => sum + energy, 0),
    streakWeekCount: 1,
    weeks,
    days: riddenWeeks.map(({ weekStart, energy }) => ({ date: weekStart, classCount: 1, energy })),
    months: [],
    personalBests: [],
    ...overrides,
  };
}

/** One entry per rank from 1, 10 kJ apart. */
export function createStandings({ riderCount, ownRank }) {
  return Array.from({ length: riderCount }, (_, index) => ({
    entryId: index + 1,
    label: `Rider ${index + 1}`,
    photoUrl: null,
    rank: index + 1,
    energy: 500 - 10 * index,
    hidden: false,
    isSelf: index + 1 === ownRank,
  }));
}
