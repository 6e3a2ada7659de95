import { createRandom } from '../random.js';
import { ONE_RIDE_MEMBER, REGULAR_MEMBER } from './people.js';
import { seedFinishedClass } from './seedClass.js';
import { MAIN_STUDIO } from './studios.js';
import { listTimetableClasses } from './timetable.js';

export const HISTORY_DAY_COUNT = 364;
const WAITLIST_HISTORY_DAY_COUNT = 70;
const WAITLIST_SLOTS = ['Thu 19:00', 'Sun 17:15'];
const YEARLY_FITNESS_GAIN = 0.17;
const HOLIDAY_WEEKS_AGO = [14, 15, 33];

const RECENT_DAY_COUNT = 42;

// The probability that the regular member rides a slot, earlier in the year and in the last RECENT_DAY_COUNT.
const EARLIER_ATTENDANCE = {
  'Mon 17:30': 0.12,
  'Tue 18:30': 1,
  'Thu 19:00': 0.25,
  'Sat 09:00': 0.3,
  'Sun 18:30': 0.06,
};
const RECENT_ATTENDANCE = { 'Mon 17:30': 0.3, 'Tue 18:30': 1, 'Thu 19:00': 0.6, 'Sat 09:00': 0.9 };

function listTestMembers({ slotName }, daysAgo, getRandomNumber) {
  const isHoliday = HOLIDAY_WEEKS_AGO.includes(Math.floor(daysAgo / 7));
  const attendanceBySlot = daysAgo <= RECENT_DAY_COUNT ? RECENT_ATTENDANCE : EARLIER_ATTENDANCE;
  const testMembers = [];
  if (!isHoliday && getRandomNumber() < (attendanceBySlot[slotName] ?? 0)) {
    const fitness = 1 - (YEARLY_FITNESS_GAIN * daysAgo) / HISTORY_DAY_COUNT;
    testMembers.push({ ...REGULAR_MEMBER, thresholdPowerW: REGULAR_MEMBER.thresholdPowerW * fitness });
  }
  if (slotName === 'Tue 18:30' && daysAgo <= 7) testMembers.push(ONE_RIDE_MEMBER);
  return testMembers;
}

/** Creates the past classes that the test logins rode, and the recent full ones, from which waitlist odds come. */
export async function seedHistory(transaction) {
  const getRandomNumber = createRandom('history');
  for (let daysAgo = HISTORY_DAY_COUNT; daysAgo > 0; daysAgo -= 1) {
    for (const timetableClass of listTimetableClasses(MAIN_STUDIO, -daysAgo)) {
      const testMembers = listTestMembers(timetableClass, daysAgo, getRandomNumber);
      const hadWaitlist = WAITLIST_SLOTS.includes(timetableClass.slotName);
      if (testMembers.length > 0 || (hadWaitlist && daysAgo <= WAITLIST_HISTORY_DAY_COUNT)) {
        await seedFinishedClass({ ...timetableClass, testMembers }, transaction);
      }
    }
  }
}
