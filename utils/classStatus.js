// `classSession` carries the member's `booking`. `now` is the server's time in milliseconds since the epoch.

const MAX_OVERTIME_MIN = 60;

export function holdsSpot(booking) {
  return ['booked', 'checkedIn', 'attended', 'noShow'].includes(booking?.status);
}

export function isWaitlisted(booking) {
  return booking?.status === 'waitlisted';
}

/** True while the class accepts bookings, cancellations and bike changes. */
export function isUpcoming({ state, startAt }, now) {
  return state === 'scheduled' && now < Date.parse(startAt);
}

/** Returns the time, in epoch milliseconds, after which the server stores no sample of this class. */
export function getRideDeadline({ startedAt, startAt, durationMin }) {
  return Date.parse(startedAt ?? startAt) + (durationMin + MAX_OVERTIME_MIN) * 60_000;
}

/** A live class can run past its planned end, but a cached copy must not stay live for ever. */
export function isOver(classSession, now) {
  const { state, endAt } = classSession;
  if (state === 'live') return now >= getRideDeadline(classSession);
  return state !== 'scheduled' || now >= Date.parse(endAt);
}

export function getSpotsLeft({ capacity, bookedCount }) {
  // The studio can lower `capacity` below `bookedCount`.
  return Math.max(0, capacity - bookedCount);
}

export function isWaitlistFull({ waitlistCapacity, waitlistCount }) {
  return waitlistCapacity !== null && waitlistCount >= waitlistCapacity;
}

export function isBeforeBookingWindow({ bookingOpensAt }, now) {
  return bookingOpensAt !== null && now < Date.parse(bookingOpensAt);
}

export function canCheckIn({ booking, state, checkInOpensAt, checkInClosesAt }, now) {
  return (
    booking?.status === 'booked' &&
    (state === 'scheduled' || state === 'live') &&
    now >= Date.parse(checkInOpensAt) &&
    now <= Date.parse(checkInClosesAt)
  );
}

export function canOpenLive(classSession, now) {
  return classSession.booking?.status === 'checkedIn' && !isOver(classSession, now);
}

/** Returns 'cancelled', 'started', 'booked', 'waitlisted', 'full' or 'available'; the first match wins. */
export function getClassStatus(classSession, now) {
  if (classSession.state === 'cancelled') return 'cancelled';
  if (!isUpcoming(classSession, now)) return 'started';
  if (holdsSpot(classSession.booking)) return 'booked';
  if (isWaitlisted(classSession.booking)) return 'waitlisted';
  return getSpotsLeft(classSession) === 0 ? 'full' : 'available';
}
