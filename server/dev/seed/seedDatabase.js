import { runInTransaction } from '../../src/database/connection.js';
import { ClassSession, Member, Studio } from '../../src/models/index.js';
import { REGULAR_MEMBER } from './people.js';
import { seedAccounts } from './seedAccounts.js';
import { seedUpcomingClass } from './seedClass.js';
import { seedHistory } from './seedHistory.js';
import { MAIN_STUDIO, STUDIOS } from './studios.js';
import { listTimetableClasses } from './timetable.js';

const SCHEDULE_DAY_COUNT = 14;
const REGULAR_MEMBER_SLOTS = ['Tue 18:30', 'Thu 19:00', 'Sat 09:00'];

async function seedSchedule(studio, transaction) {
  for (let dayOffset = 0; dayOffset < SCHEDULE_DAY_COUNT; dayOffset += 1) {
    for (const { slotName, applicantCount, attributes } of listTimetableClasses(studio, dayOffset)) {
      if (await ClassSession.findByPk(attributes.id, { transaction })) continue;
      const isBookable = studio === MAIN_STUDIO && attributes.bookingOpensAt < new Date();
      const isRegularBooked =
        isBookable && dayOffset > 0 && dayOffset < 7 && REGULAR_MEMBER_SLOTS.includes(slotName);
      await seedUpcomingClass(
        {
          attributes,
          applicantCount: isBookable ? applicantCount : 0,
          testMembers: isRegularBooked ? [REGULAR_MEMBER] : [],
        },
        transaction,
      );
    }
  }
}

/** Seeds an empty database, and extends the schedule of a seeded one to the next two weeks. */
export function seedDatabase() {
  return runInTransaction(async (transaction) => {
    if (!(await Studio.findByPk(MAIN_STUDIO.id, { transaction }))) {
      // The test logins have a published password, so they must never join real members.
      if ((await Member.count({ transaction })) > 0) {
        throw new Error(
          'DATABASE_URL names a database that has members but no sample data. Name an empty or new one.',
        );
      }
      console.log('Creating the sample data...');
      await seedAccounts(transaction);
      await seedHistory(transaction);
    }
    for (const studio of STUDIOS) await seedSchedule(studio, transaction);
  });
}
