import { holdsSpot, isWaitlisted } from './classStatus';

function moveBike(bikeMap, previousBooking, booking) {
  const otherBikeNumbers = bikeMap.takenBikeNumbers.filter(
    (number) => number !== previousBooking?.bikeNumber,
  );
  const hasBike = holdsSpot(booking) && booking.bikeNumber !== null;
  return {
    ...bikeMap,
    takenBikeNumbers: hasBike ? [...otherBikeNumbers, booking.bikeNumber] : otherBikeNumbers,
  };
}

/** Returns `classSession` with the member's changed `booking`, and the counts and bike map that follow from it. */
export function applyBookingToClass(classSession, booking) {
  const { booking: previousBooking, bookedCount, waitlistCount, bikeMap } = classSession;
  const getCountChange = (isCounted) => Number(isCounted(booking)) - Number(isCounted(previousBooking));
  return {
    ...classSession,
    booking,
    bookedCount: bookedCount + getCountChange(holdsSpot),
    waitlistCount: waitlistCount + getCountChange(isWaitlisted),
    ...(bikeMap && { bikeMap: moveBike(bikeMap, previousBooking, booking) }),
  };
}

/** Returns `upcomingBookings` with the booking of `classSession` added, replaced or, if cancelled, removed. */
export function applyClassToUpcomingBookings(upcomingBookings, classSession) {
  const otherBookings = upcomingBookings.filter(({ classId }) => classId !== classSession.id);
  if (classSession.booking.status === 'cancelled') return otherBookings;
  return [...otherBookings, { ...classSession.booking, classSession }].sort(
    (a, b) => Date.parse(a.classSession.startAt) - Date.parse(b.classSession.startAt),
  );
}
