import { createActivityColumns, createMonthLabels } from './activityGrid';
import { addDaysToKey } from './studioTime';

const createWeeks = (firstWeekStart, weekCount) =>
  Array.from({ length: weekCount }, (_, index) => ({ weekStart: addDaysToKey(firstWeekStart, 7 * index) }));

function getLevels(weekStart, days, today = '2027-06-01') {
  return createActivityColumns({ days, today }, [{ weekStart }])[0].levels;
}

it('grades each day against the best day, across a year end', () => {
  const days = [
    { date: '2026-12-28', energy: 100 },
    { date: '2026-12-31', energy: 400 },
    { date: '2027-01-03', energy: 600 },
  ];

  expect(getLevels('2026-12-28', days)).toEqual([1, 0, 0, 2, 0, 0, 3]);
});

it('marks a ride without energy on the day that daylight saving ends', () => {
  expect(getLevels('2026-10-19', [{ date: '2026-10-25', energy: 0 }])).toEqual([0, 0, 0, 0, 0, 0, 1]);
});

it('omits the days after today', () => {
  expect(getLevels('2027-01-11', [], '2027-01-12')).toEqual([0, 0]);
});

it('omits a month label that would overlap the next one', () => {
  expect(createMonthLabels(createWeeks('2026-11-30', 6))).toEqual([
    { columnIndex: 1, label: 'Dec' },
    { columnIndex: 5, label: 'Jan' },
  ]);
});
