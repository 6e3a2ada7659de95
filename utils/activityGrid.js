import { addDaysToKey, formatDayKey } from './studioTime';

const ACTIVITY_LEVEL_COUNT = 3;
// A month's name is about three columns wide.
const MONTH_LABEL_COLUMN_COUNT = 3;

function getLevel(day, maxEnergy) {
  if (!day) return 0;
  return Math.max(1, Math.ceil((day.energy / (maxEnergy || 1)) * ACTIVITY_LEVEL_COUNT));
}

/**
 * Returns one column per entry of `weeks`: `{ weekStart, levels }`, with a level per day up to `summary.today`.
 * Level 0 is a day without a ride; 1 to ACTIVITY_LEVEL_COUNT grade its energy against the year's best day.
 */
export function createActivityColumns({ days, today }, weeks) {
  const daysByDate = new Map(days.map((day) => [day.date, day]));
  const maxEnergy = Math.max(0, ...days.map((day) => day.energy));
  return weeks.map(({ weekStart }) => ({
    weekStart,
    levels: Array.from({ length: 7 }, (_, dayIndex) => addDaysToKey(weekStart, dayIndex))
      .filter((dayKey) => dayKey <= today)
      .map((dayKey) => getLevel(daysByDate.get(dayKey), maxEnergy)),
  }));
}

/** Returns `{ columnIndex, label }` for each month's first week, except where the label has no room. */
export function createMonthLabels(weeks) {
  const monthStarts = weeks
    .map(({ weekStart }, columnIndex) => ({ columnIndex, label: formatDayKey(weekStart, 'MMM') }))
    .filter(({ label }, index, columns) => label !== columns[index - 1]?.label);
  return monthStarts.filter(
    ({ columnIndex }, index) =>
      (monthStarts[index + 1]?.columnIndex ?? Infinity) - columnIndex >= MONTH_LABEL_COLUMN_COUNT,
  );
}
