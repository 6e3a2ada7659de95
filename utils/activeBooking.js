const MAX_OVERTIME_MIN = 60;

/** Whether `state` is one that a class never leaves. */
export function isFinalState(state) {
  return state === 'finished' || state === 'cancelled';
}

/** Returns the time, in epoch milliseconds, after which the server stores no sample of this class. */
export function getRideDeadline({ startedAt, startAt, durationMin }) {
  return Date.parse(startedAt ?? startAt) + (durationMin + MAX_OVERTIME_MIN) * 60_000;
}

// A class that the studio never starts lapses at its planned end. A cached class can be live long after its end.
function isUpcomingOrRunning(classSession, now) {
  if (classSession.state === 'live') return now < getRideDeadline(classSession);
  return classSession.state === 'scheduled' && now < Date.parse(classSession.endAt);
}

/** Returns the checked-in booking that Live shows, or undefined. A running class precedes a later one. */
export function findActiveBooking(bookings, now) {
  const candidates = bookings.filter(
    ({ status, classSession }) => status === 'checkedIn' && isUpcomingOrRunning(classSession, now),
  );
  return candidates.find(({ classSession }) => classSession.state === 'live') ?? candidates[0];
}

/** Returns the first booking that the member can still check in to, or undefined. */
export function findNextBooking(bookings, now) {
  return bookings.find(
    ({ status, classSession }) => status === 'booked' && now <= Date.parse(classSession.checkInClosesAt),
  );
}

export function hasCheckInOpened(booking, now) {
  return now >= Date.parse(booking.classSession.checkInOpensAt);
}
