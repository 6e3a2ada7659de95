import { describe, expect, it } from 'vitest';
import { setClock } from '../support/clock.js';
import { setUpTestRider } from './setUpTestRider.js';

const rider = setUpTestRider();

async function getSummary(now, rideDates = []) {
  setClock(now);
  await rider.createResults(rideDates.map((date) => ({ date })));
  return rider.getBody('/me/history');
}

function listRiddenWeeks({ weeks }) {
  return weeks.filter((week) => week.classCount > 0).map((week) => [week.weekStart, week.classCount]);
}

it('gives a new member 52 empty weeks that end with the current one', async () => {
  const summary = await getSummary('2026-06-10T12:00Z');

  expect(summary).toMatchObject({ classCount: 0, totalEnergy: 0, streakWeekCount: 0, days: [], months: [] });
  expect(summary.weeks).toHaveLength(52);
  expect(summary.weeks.at(-1)).toEqual({
    weekStart: '2026-06-08',
    classCount: 0,
    energy: 0,
    avgPowerW: null,
  });
});

it("takes today from the studio's time zone", async () => {
  await rider.studio.update({ timezone: 'Pacific/Auckland' });

  expect((await getSummary('2026-06-07T13:00Z')).today).toBe('2026-06-08');
});

it('answers for a member without a home studio', async () => {
  await rider.member.update({ homeStudioId: null });

  expect((await getSummary('2026-06-07T23:30Z')).today).toBe('2026-06-07');
});

it('counts a ride older than 52 weeks in the totals and months only', async () => {
  const summary = await getSummary('2026-06-10T12:00Z', ['2025-06-15T12:00Z', '2026-06-09T12:00Z']);

  expect(summary).toMatchObject({
    classCount: 2,
    totalEnergy: 800,
    days: [{ date: '2026-06-09', classCount: 1, energy: 400 }],
    months: [
      { month: '2026-06', classCount: 1 },
      { month: '2025-06', classCount: 1 },
    ],
  });
});

describe('weeks', () => {
  it('keeps a week together across a year end', async () => {
    const rideDates = ['2026-12-28T07:00Z', '2027-01-03T23:30Z', '2027-01-04T00:00Z'];

    expect(listRiddenWeeks(await getSummary('2027-01-06T12:00Z', rideDates))).toEqual([
      ['2026-12-28', 2],
      ['2027-01-04', 1],
    ]);
  });

  it("starts the week at the studio's midnight after the clocks go forward", async () => {
    const rideDates = ['2026-03-29T22:30Z', '2026-03-29T23:30Z'];

    expect(listRiddenWeeks(await getSummary('2026-04-01T12:00Z', rideDates))).toEqual([
      ['2026-03-23', 1],
      ['2026-03-30', 1],
    ]);
  });

  it('keeps the extra hour in its week when the clocks go back', async () => {
    const rideDates = ['2026-10-18T23:15Z', '2026-10-25T23:45Z'];

    expect(listRiddenWeeks(await getSummary('2026-10-28T12:00Z', rideDates))).toEqual([['2026-10-19', 2]]);
  });

  it('weights average power by the seconds that have a reading', async () => {
    await rider.createResults([
      { date: '2026-06-08T07:00Z', samples: [{ powerW: 100 }, { powerW: 100 }, { powerW: 100 }] },
      { date: '2026-06-09T07:00Z', samples: [{ powerW: 300 }] },
      { date: '2026-06-10T07:00Z', samples: [] },
    ]);

    expect((await getSummary('2026-06-10T12:00Z')).weeks.at(-1).avgPowerW).toBe(150);
  });
});

describe('streak', () => {
  it.each([
    ['includes the current week once it has a ride', ['2026-12-22', '2026-12-31', '2027-01-05'], 3],
    ['survives a current week without a ride', ['2026-12-22', '2026-12-31'], 2],
    ['ends at a past week without a ride', ['2026-12-22', '2027-01-05'], 1],
    ['is zero after a whole week without a ride', ['2026-12-22'], 0],
  ])('%s', async (title, rideDates, expectedWeekCount) => {
    expect((await getSummary('2027-01-10T12:00Z', rideDates)).streakWeekCount).toBe(expectedWeekCount);
  });
});

describe('personal bests', () => {
  it('lists the best ride of each class type, the earliest of a tie', async () => {
    const [climb, , sprint] = await rider.createResults([
      { date: '2026-06-01', energy: 500 },
      { date: '2026-06-02', energy: 500 },
      { date: '2026-06-03', energy: 200, classType: 'Sprint' },
    ]);

    expect((await rider.getBody('/me/history')).personalBests).toEqual([
      { classType: 'Climb', resultId: climb.id, localDate: '2026-06-01', energy: 500 },
      { classType: 'Sprint', resultId: sprint.id, localDate: '2026-06-03', energy: 200 },
    ]);
  });

  it('leaves out excluded rides and rides without bike data', async () => {
    await rider.createResults([{ isExcludedFromBests: true }, { samples: [] }]);

    expect((await rider.getBody('/me/history')).personalBests).toEqual([]);
  });
});
