import { createRandom } from '../random.js';
import { ONE_RIDE_MEMBER, REGULAR_MEMBER } from './people.js';
import { seedFinishedClass } from './seedClass.js';
import { MAIN_STUDIO } from './studios.js';
import { listTimetableClasses } from './timetable.js';

export const HISTORY_DAY_COUNT = 364;
const WAITLIST_HISTORY_DAY_COUNT = 35;
const YEARLY_FITNESS_GAIN = 0.17;
const HOLIDAY_WEEKS_AGO = [14, 15, 33];

const ATTENDANCE_BY_SLOT = {
  'Mon 17:30': 0.15,
  'Tue 18:30': 1,
  'Thu 19:00': 0.35,
  'Sat 09:00': 0.35,
  'Sun 18:30': 0.06,
};

function listTestMembers({ slotName }, daysAgo, getRandomNumber) {
  const isHoliday = HOLIDAY_WEEKS_AGO.includes(Math.floor(daysAgo / 7));
  const testMembers = [];
  if (!isHoliday && getRandomNumber() < (ATTENDANCE_BY_SLOT[slotName] ?? 0)) {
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
      const hadWaitlist = timetableClass.applicantCount > timetableClass.attributes.capacity;
      if (testMembers.length > 0 || (hadWaitlist && daysAgo <= WAITLIST_HISTORY_DAY_COUNT)) {
        await seedFinishedClass({ ...timetableClass, testMembers }, transaction);
      }
    }
  }
}
