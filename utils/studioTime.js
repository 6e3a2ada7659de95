// An instant is an ISO 8601 string, a Date or milliseconds since the epoch. A day key is a calendar
// date without a time zone, as 'yyyy-MM-dd'.
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isEqual } from 'date-fns/isEqual';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { toZonedTime } from 'date-fns-tz/toZonedTime';

const DAY_KEY_PATTERN = 'yyyy-MM-dd';
const SHORT_DAY_PATTERN = 'EEE d MMM';
const RELATIVE_DAY_NAMES = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

// Hermes on iOS has rejected the current name of this zone. Every engine accepts the older one.
const TIMEZONE_ALIASES = { 'Asia/Kolkata': 'Asia/Calcutta' };
const resolveAlias = (timezone) => TIMEZONE_ALIASES[timezone] ?? timezone;

/** Formats a day key with a date-fns `pattern`; by default as "Mon 11 Jan". */
export function formatDayKey(dayKey, pattern = SHORT_DAY_PATTERN) {
  return format(parseISO(dayKey), pattern);
}

export function addDaysToKey(dayKey, dayCount) {
  return format(addDays(parseISO(dayKey), dayCount), DAY_KEY_PATTERN);
}

/** Returns the number of days from `startDayKey` to `endDayKey`, negative when the end is earlier. */
export function countDaysBetween(startDayKey, endDayKey) {
  return differenceInCalendarDays(parseISO(endDayKey), parseISO(startDayKey));
}

/** Returns the day key of the Monday on or before `dayKey`. */
export function getWeekStartKey(dayKey) {
  return format(startOfISOWeek(parseISO(dayKey)), DAY_KEY_PATTERN);
}

/** Returns "Yesterday", "Today" or "Tomorrow", and otherwise `formatDayKey(dayKey, pattern)`. */
export function formatRelativeDayKey(dayKey, todayKey, pattern) {
  return RELATIVE_DAY_NAMES[countDaysBetween(todayKey, dayKey)] ?? formatDayKey(dayKey, pattern);
}

/** Returns functions that read and format instants in the studio's `timezone`, whatever the phone's is. */
export function createStudioTime({ timezone, deviceTimezone, uses24HourClock }) {
  // Patterns must not use time-zone tokens, which would describe the phone's zone. `formatInTimeZone` adds only
  // those tokens, and imports all of date-fns for them.
  const formatInstant = (instant, pattern) =>
    format(toZonedTime(new Date(instant), resolveAlias(timezone)), pattern);
  const getDayKey = (instant) => formatInstant(instant, DAY_KEY_PATTERN);
  const formatTime = (instant) => formatInstant(instant, uses24HourClock ? 'HH:mm' : 'h:mm a');
  const formatDay = (instant, now, pattern) =>
    formatRelativeDayKey(getDayKey(instant), getDayKey(now), pattern);

  /** Returns the ISO instant at which the studio's clock shows `time` ('HH:mm') on `dayKey`. */
  function getInstant(dayKey, time = '00:00') {
    const instant = fromZonedTime(`${dayKey}T${time}:00`, resolveAlias(timezone));
    // date-fns-tz moves a time that daylight saving skips backwards, which for midnight is the day before.
    const shownTime = formatInstant(instant, "yyyy-MM-dd'T'HH:mm");
    const skippedMs = Date.parse(`${dayKey}T${time}Z`) - Date.parse(`${shownTime}Z`);
    return new Date(instant.getTime() + Math.max(0, skippedMs)).toISOString();
  }

  return {
    timezone,
    getDayKey,
    getInstant,
    /** Formats with a date-fns pattern. */
    formatInstant,
    /** "18:30" or "6:30 PM". */
    formatTime,
    /** "Today", "Tomorrow", "Yesterday" or "Mon 11 Jan". */
    formatDay,

    /** `{ time: '6:30', period: 'PM' }`, for setting the period in smaller type. It is null on a 24-hour clock. */
    getTimeParts(instant) {
      const [time, period = null] = formatTime(instant).split(' ');
      return { time, period };
    },

    /** "18:30 – 19:15". */
    formatTimeRange: (start, end) => `${formatTime(start)} – ${formatTime(end)}`,

    /** "Tomorrow at 18:30". */
    formatDayAndTime: (instant, now) => `${formatDay(instant, now)} at ${formatTime(instant)}`,

    /** Returns the half-open ISO interval of `dayCount` days. A daylight-saving day has 23 or 25 hours. */
    getDayRange: (dayKey, dayCount = 1) => ({
      from: getInstant(dayKey),
      to: getInstant(addDaysToKey(dayKey, dayCount)),
    }),

    /** Returns a note for the member when the phone's clock differs from the studio's at `instant`, else null. */
    getTimezoneNote(instant) {
      // A phone can report a zone that Intl rejects. Formatting would throw; this yields an unequal date.
      const getClockTime = (zone) => toZonedTime(new Date(instant), resolveAlias(zone));
      if (isEqual(getClockTime(timezone), getClockTime(deviceTimezone))) return null;
      return `Times are in studio time (${timezone.split('/').pop().replaceAll('_', ' ')})`;
    },
  };
}
