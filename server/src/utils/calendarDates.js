import { formatInTimeZone } from 'date-fns-tz';

// A calendar date is a 'yyyy-MM-dd' string. Arithmetic on it runs in UTC, where every day has 24 hours.

const DAY_MS = 24 * 60 * 60 * 1000;

export function getCalendarDate(instant, timezone) {
  return formatInTimeZone(instant, timezone, 'yyyy-MM-dd');
}

export function addCalendarDays(calendarDate, dayCount) {
  return new Date(Date.parse(calendarDate) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns the Monday of the date's week. */
export function getWeekStart(calendarDate) {
  const daysSinceMonday = (new Date(calendarDate).getUTCDay() + 6) % 7;
  return addCalendarDays(calendarDate, -daysSinceMonday);
}
