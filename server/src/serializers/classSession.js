import { serializeBooking } from './booking.js';
import { serializeInstructor } from './studio.js';
import { serializeTimestamp } from './values.js';

export function serializeStudioClass({ classSession, waitlistCount }) {
  return {
    id: classSession.id,
    studioId: classSession.studioId,
    instructorId: classSession.instructorId,
    instructor: serializeInstructor(classSession.instructor),
    name: classSession.name,
    description: classSession.description,
    classType: classSession.classType,
    room: classSession.room,
    startAt: serializeTimestamp(classSession.startAt),
    endAt: serializeTimestamp(classSession.endAt),
    durationMin: classSession.durationMin,
    capacity: classSession.capacity,
    bookedCount: classSession.bookedCount,
    waitlistCapacity: classSession.waitlistCapacity,
    waitlistCount,
    bookingOpensAt: serializeTimestamp(classSession.bookingOpensAt),
    checkInOpensAt: serializeTimestamp(classSession.checkInOpensAt),
    checkInClosesAt: serializeTimestamp(classSession.checkInClosesAt),
    state: classSession.state,
    startedAt: serializeTimestamp(classSession.startedAt),
  };
}

export function serializeMemberClass(entry) {
  return { ...serializeStudioClass(entry), booking: entry.booking && serializeBooking(entry.booking) };
}

export function serializeClassDetail(detail) {
  return {
    ...serializeMemberClass(detail),
    bikeMap: detail.bikeMap,
    waitlistOdds: detail.waitlistOdds,
    personalBestEnergy: detail.personalBest?.energy ?? null,
    ridesWithInstructorCount: detail.ridesWithInstructorCount,
    resultId: detail.result?.id ?? null,
  };
}

export function serializeUpcomingBooking(entry) {
  return { ...serializeBooking(entry.booking), classSession: serializeMemberClass(entry) };
}
