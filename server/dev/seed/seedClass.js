import { subDays, subHours, subMinutes } from 'date-fns';
import { selectRows } from '../../src/database/connection.js';
import { Booking, ClassSession } from '../../src/models/index.js';
import { computeResults } from '../../src/services/results/computeResults.js';
import { createRandom, pickRandomItems } from '../random.js';
import { createScriptedRide } from '../simulator/scriptedRide.js';
import { SIMULATED_RIDERS } from './people.js';

function listUsableBikes({ bikeCount, unavailableBikeNumbers = [] }) {
  return Array.from({ length: bikeCount }, (_, index) => index + 1).filter(
    (bikeNumber) => !unavailableBikeNumbers.includes(bikeNumber),
  );
}

/** Returns booking rows in order of arrival: the spots, then the waitlist. */
function buildBookings(attributes, members, getRandomNumber) {
  const bikeNumbers = pickRandomItems(
    listUsableBikes(attributes.bikeLayout),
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

function insertSamples(classSession, samples, transaction) {
  return selectRows(
    `INSERT INTO live_samples
       (class_id, member_id, t, hr, power_w, cadence_rpm, speed_kmh, distance_km, energy, received_at)
     SELECT $classId, sample.*, $receivedAt FROM json_to_recordset($samples) AS sample (
       "memberId" uuid, t int, hr int, "powerW" int, "cadenceRpm" int, "speedKmh" float, "distanceKm" float, energy float)`,
    { classId: classSession.id, receivedAt: classSession.finishedAt, samples: JSON.stringify(samples) },
    { transaction },
  );
}

/** Creates a scheduled class that `testMembers` and `applicantCount` simulated riders have booked. */
export async function seedUpcomingClass({ attributes, applicantCount, testMembers }, transaction) {
  const getRandomNumber = createRandom(attributes.id);
  const members = [...pickRandomItems(SIMULATED_RIDERS, applicantCount, getRandomNumber), ...testMembers];
  await ClassSession.create(
    { ...attributes, bookedCount: Math.min(members.length, attributes.capacity) },
    { transaction },
  );
  await Booking.bulkCreate(buildBookings(attributes, members, getRandomNumber), { transaction });
}

/** Creates a finished class with its results. Only `testMembers` get a sample for every second. */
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
      status: 'checkedIn',
      entryId: index + 1,
      checkedInAt: subMinutes(startAt, 8),
    };
  });
  await Booking.bulkCreate(bookings, { transaction });

  const samples = riders.flatMap((rider) => {
    const ride = createScriptedRide(classSession, {
      memberId: rider.id,
      thresholdPowerW: rider.thresholdPowerW,
    });
    return testMembers.includes(rider) ? ride : [{ memberId: rider.id, t: 0, energy: ride.at(-1).energy }];
  });
  await insertSamples(classSession, samples, transaction);
  await computeResults(classSession, transaction);
}
