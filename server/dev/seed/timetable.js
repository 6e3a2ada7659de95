import { addDays, format, getISODay, parseISO } from 'date-fns';
import { fromZonedTime } from 'date-fns-tz';
import { addCalendarDays, getCalendarDate } from '../../src/utils/calendarDates.js';
import { createRandom, deriveUuid } from '../random.js';
import { getInstructorId, INSTRUCTOR_NAMES } from './studios.js';

const [MAYA, JONAS, ADE, LUCIA] = INSTRUCTOR_NAMES;

export const LARGE_ROOM = { room: 'Studio 1', capacity: 30, bikeLayout: { bikeCount: 30, columnCount: 6 } };
const SMALL_ROOM = {
  room: 'Studio 2',
  capacity: 18,
  bikeLayout: { bikeCount: 20, columnCount: 5, unavailableBikeNumbers: [7, 20] },
};

export const CLIMB = {
  name: 'Power Climb',
  classType: 'Climb',
  durationMin: 45,
  description: 'Three long climbs at rising resistance, with short recoveries between them.',
};
const SPRINT = {
  name: 'Sprint Intervals',
  classType: 'Intervals',
  durationMin: 30,
  description: 'Short, all-out efforts with just enough rest to do it again. Bring water.',
};
const RHYTHM = {
  name: 'Rhythm Ride',
  classType: 'Rhythm',
  durationMin: 45,
  description: 'Ride to the beat, in and out of the saddle. Every song has its own pace.',
};
const ENDURANCE = {
  name: 'Endurance',
  classType: 'Endurance',
  durationMin: 60,
  description: 'A steady hour just below your limit. The best way to build your base.',
};
const RECOVERY = {
  name: 'Recovery Spin',
  classType: 'Recovery',
  durationMin: 30,
  description: 'Light resistance and easy legs, with a stretch at the end. Good for a first class.',
};

// `demand` is the number of members who want the class, as a fraction of its capacity.
const WEEKDAY_SLOTS = [
  { time: '06:45', instructorName: LUCIA, demand: 0.5, fields: { ...RHYTHM, ...LARGE_ROOM } },
  { time: '12:15', instructorName: ADE, demand: 0.6, fields: { ...SPRINT, ...SMALL_ROOM } },
  { time: '17:30', instructorName: JONAS, demand: 0.85, fields: { ...RHYTHM, ...LARGE_ROOM } },
  { time: '18:30', instructorName: MAYA, demand: 0.78, fields: { ...CLIMB, ...LARGE_ROOM } },
  { time: '19:00', instructorName: ADE, demand: 1.15, fields: { ...SPRINT, ...SMALL_ROOM } },
  { time: '19:45', instructorName: MAYA, demand: 0.45, fields: { ...ENDURANCE, ...LARGE_ROOM } },
  { time: '20:15', instructorName: JONAS, demand: 1.12, fields: { ...RECOVERY, ...SMALL_ROOM } },
];
const WEEKEND_SLOTS = [
  { time: '09:00', instructorName: LUCIA, demand: 0.8, fields: { ...ENDURANCE, ...LARGE_ROOM } },
  { time: '10:30', instructorName: JONAS, demand: 0.7, fields: { ...RHYTHM, ...LARGE_ROOM } },
  { time: '16:00', instructorName: MAYA, demand: 0.6, fields: { ...CLIMB, ...LARGE_ROOM } },
  { time: '17:15', instructorName: ADE, demand: 1.15, fields: { ...SPRINT, ...SMALL_ROOM } },
  { time: '18:30', instructorName: LUCIA, demand: 0.4, fields: { ...RECOVERY, ...SMALL_ROOM } },
];

const BOOKING_WINDOW_DAYS = 10;

/** Returns the studio's classes on the day that is `dayOffset` days from today. */
export function listTimetableClasses(studio, dayOffset) {
  const date = addCalendarDays(getCalendarDate(new Date(), studio.timezone), dayOffset);
  const day = parseISO(date);
  const weekday = getISODay(day);
  return (weekday <= 5 ? WEEKDAY_SLOTS : WEEKEND_SLOTS).map(({ time, instructorName, demand, fields }) => {
    const localTime = `${date}T${time}`;
    const startAt = fromZonedTime(localTime, studio.timezone);
    const demandVariation = (createRandom(localTime)() - 0.5) * 0.16;
    return {
      slotName: `${format(day, 'EEE')} ${time}`,
      applicantCount: Math.round((demand + demandVariation) * fields.capacity),
      attributes: {
        ...fields,
        id: deriveUuid(`${studio.name} ${localTime}`),
        studioId: studio.id,
        instructorId: getInstructorId(studio, instructorName),
        startAt,
        bookingOpensAt: addDays(startAt, -BOOKING_WINDOW_DAYS),
      },
    };
  });
}
