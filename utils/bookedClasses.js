import { canCheckIn, holdsSpot, isOver, isUpcoming, isWaitlisted } from './classStatus';

/** Returns the classes of `upcomingBookings`, without those that a cached list has outlived. */
export function selectBookedClasses(upcomingBookings, now) {
  return upcomingBookings
    .map(({ classSession }) => classSession)
    .filter((classSession) =>
      isWaitlisted(classSession.booking) ? isUpcoming(classSession, now) : !isOver(classSession, now),
    );
}

/** Returns the class that most needs attention: an open check-in, else the first spot, else the first waitlist. */
export function findNextClass(bookedClasses, now) {
  return (
    bookedClasses.find((classSession) => canCheckIn(classSession, now)) ??
    bookedClasses.find(({ booking }) => holdsSpot(booking)) ??
    bookedClasses[0]
  );
}

/** Back-to-back classes do not overlap. A waitlist entry counts, since it can become a spot at any time. */
export function findOverlappingClasses(classSession, bookedClasses) {
  return bookedClasses.filter(
    ({ id, startAt, endAt }) =>
      id !== classSession.id &&
      Date.parse(startAt) < Date.parse(classSession.endAt) &&
      Date.parse(endAt) > Date.parse(classSession.startAt),
  );
}

/** "2 booked", "1 waitlisted" or both; empty without bookings. */
export function formatBookingCounts(bookedClasses) {
  const waitlistedCount = bookedClasses.filter(({ booking }) => isWaitlisted(booking)).length;
  const bookedCount = bookedClasses.length - waitlistedCount;
  return [bookedCount && `${bookedCount} booked`, waitlistedCount && `${waitlistedCount} waitlisted`]
    .filter(Boolean)
    .join(' · ');
}
