import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';
import { selectRows } from '../../database/connection.js';
import { addCalendarDays, getCalendarDate } from '../../utils/calendarDates.js';

const HISTORY_WEEK_COUNT = 26;
const MAX_CLASS_COUNT = 10;
const MIN_CLASS_COUNT = 4;

/** Returns the same weekday and wall-clock time of each earlier week, across daylight-saving changes. */
function listEarlierStartTimes(startAt, timezone) {
  const date = getCalendarDate(startAt, timezone);
  const time = formatInTimeZone(startAt, timezone, 'HH:mm:ss.SSS');
  return Array.from({ length: HISTORY_WEEK_COUNT }, (_, index) =>
    fromZonedTime(`${addCalendarDays(date, -7 * (index + 1))}T${time}`, timezone),
  );
}

/**
 * Returns `{ position, promotedCount, classCount }`, or null with too little history. A class is comparable when it
 * was held in the same weekly slot with the same classType and its waitlist reached `position`. That position got in
 * when a member who joined at or behind it was promoted, or when the class started with a free spot.
 */
export async function getWaitlistOdds(classSession, timezone, position) {
  const outcomes = await selectRows(
    `SELECT bool_or(bookings.promoted_at IS NOT NULL) OR classes.booked_count < classes.capacity AS "isPromoted"
     FROM class_sessions AS classes
     JOIN bookings ON bookings.class_id = classes.id AND bookings.initial_waitlist_pos >= $position
     WHERE classes.studio_id = $studioId AND classes.start_at = ANY ($startTimes::timestamptz[])
       AND classes.class_type = $classType AND classes.state = 'finished'
     GROUP BY classes.id
     ORDER BY classes.start_at DESC
     LIMIT $limit`,
    {
      position,
      studioId: classSession.studioId,
      classType: classSession.classType,
      startTimes: listEarlierStartTimes(classSession.startAt, timezone),
      limit: MAX_CLASS_COUNT,
    },
  );
  if (outcomes.length < MIN_CLASS_COUNT) return null;
  const promotedCount = outcomes.filter(({ isPromoted }) => isPromoted).length;
  return { position, promotedCount, classCount: outcomes.length };
}
