import { isOver } from './classStatus';

/** Whether `state` is one that a class never leaves. */
export function isFinalState(state) {
  return state === 'finished' || state === 'cancelled';
}

/** Returns the checked-in booking that Live shows, or undefined. A running class precedes a later one. */
export function findActiveBooking(bookings, now) {
  const candidates = bookings.filter(
    ({ status, classSession }) => status === 'checkedIn' && !isOver(classSession, now),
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
