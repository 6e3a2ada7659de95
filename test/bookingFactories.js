import { addMinutes, subMinutes } from 'date-fns';

import { createUuid } from './factories';

/** A Tuesday evening, on which London's clock equals UTC. */
export const NOW = '2027-01-12T18:00:00.000Z';
export const NOW_MS = Date.parse(NOW);

const STUDIO_ID = createUuid();
const MEMBER_ID = createUuid();

export function getInstantInMinutes(minuteCount) {
  return addMinutes(NOW, minuteCount).toISOString();
}

export function createInstructor(name = 'Maya Chen') {
  return { id: createUuid(), studioId: STUDIO_ID, name, photoUrl: null };
}

export function createBooking(classId, overrides) {
  return {
    id: createUuid(),
    classId,
    memberId: MEMBER_ID,
    bikeNumber: null,
    status: 'booked',
    waitlistPos: null,
    waitlistExpiresAt: null,
    createdAt: NOW,
    checkedInAt: null,
    ...overrides,
  };
}

/** A class at 20:00 with free spots. `booking` holds the overrides of the member's booking, if there is one. */
export function createClass({
  startsInMinutes = 120,
  startAt = getInstantInMinutes(startsInMinutes),
  instructor = createInstructor(),
  booking,
  ...overrides
} = {}) {
  const id = createUuid();
  return {
    id,
    studioId: STUDIO_ID,
    instructorId: instructor.id,
    instructor,
    name: 'Power Climb',
    description: 'Three long climbs.',
    classType: 'Climb',
    room: 'Studio 1',
    startAt,
    endAt: addMinutes(startAt, 45).toISOString(),
    durationMin: 45,
    capacity: 12,
    bookedCount: 5,
    waitlistCapacity: null,
    waitlistCount: 0,
    bookingOpensAt: null,
    checkInOpensAt: subMinutes(startAt, 30).toISOString(),
    checkInClosesAt: addMinutes(startAt, 10).toISOString(),
    state: 'scheduled',
    startedAt: null,
    booking: booking ? createBooking(id, booking) : null,
    ...overrides,
  };
}

export function createNotification(overrides) {
  return {
    id: createUuid(),
    kind: 'promotion',
    title: "You're in",
    body: 'A spot opened up.',
    classId: createUuid(),
    createdAt: getInstantInMinutes(-5),
    readAt: null,
    ...overrides,
  };
}

function createClassDetail(classSession) {
  const { booking } = classSession;
  return {
    bikeMap: {
      bikeCount: 12,
      columnCount: 6,
      unavailableBikeNumbers: [],
      takenBikeNumbers: booking?.bikeNumber ? [booking.bikeNumber] : [],
    },
    waitlistOdds: null,
    personalBestEnergy: null,
    ridesWithInstructorCount: 0,
    resultId: null,
    ...classSession,
  };
}

/** Scripted routes over `classes`. A successful write changes its class, so later reads show it. */
export function createBookingRoutes(classes = []) {
  const findClass = (classId) => classes.find(({ id }) => id === classId);
  const changeBooking = (bookingId, changes) =>
    Object.assign(classes.find(({ booking }) => booking?.id === bookingId).booking, changes);

  function bookClass({ body }) {
    const classSession = findClass(body.classId);
    const isFull = classSession.bookedCount >= classSession.capacity;
    classSession[isFull ? 'waitlistCount' : 'bookedCount'] += 1;
    classSession.booking = createBooking(
      body.classId,
      isFull && { status: 'waitlisted', waitlistPos: classSession.waitlistCount },
    );
    return classSession.booking;
  }

  return {
    'GET /classes': ({ query }) => ({
      items: classes.filter(({ startAt }) => startAt >= query.from && startAt < query.to),
    }),
    'GET /classes/:id': ({ params }) => createClassDetail(findClass(params.id)),
    'GET /me/bookings': () => ({
      items: classes
        .filter(({ booking }) => ['booked', 'waitlisted', 'checkedIn'].includes(booking?.status))
        .map((classSession) => ({ ...classSession.booking, classSession })),
    }),
    'GET /me/notifications': { items: [], nextCursor: null, unreadCount: 0 },
    'PUT /me/device': undefined,
    'DELETE /me/device': undefined,
    'POST /bookings': bookClass,
    'DELETE /bookings/:id': ({ params }) =>
      changeBooking(params.id, { status: 'cancelled', waitlistPos: null }),
    'POST /bookings/:id/checkin': ({ params }) =>
      changeBooking(params.id, { status: 'checkedIn', checkedInAt: NOW }),
    'PUT /bookings/:id/bike': ({ params, body }) => changeBooking(params.id, body),
    'PUT /bookings/:id/waitlist': ({ params, body }) => changeBooking(params.id, body),
  };
}
