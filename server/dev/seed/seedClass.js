import { subDays, subHours, subMinutes } from 'date-fns';
import { Booking, ClassSession } from '../../src/models/index.js';
import { listUsableBikeNumbers } from '../../src/services/booking/bikes.js';
import { createRandom, pickRandomItems } from '../random.js';
import { SIMULATED_RIDERS } from './people.js';
import { seedResults } from './seedResults.js';

/** Returns booking rows in order of arrival: the spots, then the waitlist. */
function buildBookings(attributes, members, getRandomNumber) {
  const bikeNumbers = pickRandomItems(
    listUsableBikeNumbers(attributes),
    attributes.capacity,
    getRandomNumber,
  );
  const createdAt = subDays(Math.min(attributes.startAt, Date.now()), 2);
  return members.map((member, index) => {
    const booking = { classId: attributes.id, memberId: member.id, createdAt };
    if (index < attributes.capacity) return { ...booking, status: 'booked', bikeNumber: bikeNumbers[index] };
    const waitlistPos = index - attributes.capacity + 1;
    return { ...booking, status: 'waitlisted', waitlistPos, initialWaitlistPos: waitlistPos };
  });
}

/** Creates a scheduled class that `testMembers` and `applicantCount` simulated riders have booked. */
export async function seedUpcomingClass({ attributes, applicantCount, testMembers }, transaction) {
  const getRandomNumber = createRandom(attributes.id);
  const members = [...pickRandomItems(SIMULATED_RIDERS, applicantCount, getRandomNumber), ...testMembers];
  await ClassSession.create(
    { ...attributes, bookedCount: Math.min(members.length, attributes.capacity) },
    { transaction },
  );
  await Booking.bulkCreate(buildBookings(attributes, members, getRandomNumber), {
    returning: false,
    transaction,
  });
}

/** Creates a finished class with its results. */
export async function seedFinishedClass({ attributes, applicantCount, testMembers }, transaction) {
  const getRandomNumber = createRandom(attributes.id);
  const { startAt, capacity } = attributes;
  const isOversubscribed = applicantCount > capacity;
  const simulatedCount = applicantCount + (isOversubscribed ? 3 : -Math.floor(getRandomNumber() * 5));
  const members = [...testMembers, ...pickRandomItems(SIMULATED_RIDERS, simulatedCount, getRandomNumber)];
  const riders = members.slice(0, capacity);
  const promotedCount = isOversubscribed ? 1 + Math.floor(getRandomNumber() * 5) : 0;

  const classSession = ClassSession.build({
    ...attributes,
    bookedCount: riders.length,
    state: 'finished',
    startedAt: startAt,
  });
  await classSession.set('finishedAt', classSession.endAt).save({ transaction });

  const bookings = buildBookings(attributes, members, getRandomNumber).map((booking, index) => {
    // The last `promotedCount` riders came from the head of the waitlist, and the rest of it never got in.
    const initialWaitlistPos = index - (capacity - promotedCount) + 1;
    if (index >= capacity) return { ...booking, status: 'cancelled', waitlistPos: null, initialWaitlistPos };
    const promotion = initialWaitlistPos > 0 && { initialWaitlistPos, promotedAt: subHours(startAt, 3) };
    return {
      ...booking,
      ...promotion,
      status: 'attended',
      entryId: index + 1,
      checkedInAt: subMinutes(startAt, 8),
    };
  });
  await Booking.bulkCreate(bookings, { returning: false, transaction });

  await seedResults(classSession, { riders, testMembers }, transaction);
}
