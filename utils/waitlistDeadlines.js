import { subMinutes } from 'date-fns/subMinutes';

import { formatMinutes } from './format';
import { addDaysToKey } from './studioTime';

const LEAD_MINUTES = [240, 120, 60, 30, 15];
const EVENING_TIME = '21:30';

/** Returns the future `{ value, label, description }` choices for `waitlistExpiresAt`, earliest first, then null. */
export function listDeadlineOptions({ startAt, booking }, now, studioTime) {
  const previousDayKey = addDaysToKey(studioTime.getDayKey(startAt), -1);
  const descriptionsByDeadline = new Map([
    // The current deadline matches no other option once the class has moved.
    ...(booking.waitlistExpiresAt ? [[booking.waitlistExpiresAt, 'Your current choice']] : []),
    [studioTime.getInstant(previousDayKey, EVENING_TIME), 'The evening before'],
    ...LEAD_MINUTES.map((minuteCount) => [
      subMinutes(startAt, minuteCount).toISOString(),
      `${formatMinutes(minuteCount)} before class`,
    ]),
  ]);
  const timedOptions = [...descriptionsByDeadline]
    .map(([value, description]) => ({ value, label: studioTime.formatDayAndTime(value, now), description }))
    .filter(({ value }) => Date.parse(value) > now)
    .sort((a, b) => Date.parse(a.value) - Date.parse(b.value));
  return [...timedOptions, { value: null, label: 'When class starts', description: 'Stay on to the end' }];
}
