import { ConflictError } from '../../utils/errors.js';

const REASONS_BY_CODE = {
  class_cancelled: 'This class was cancelled',
  booking_not_open: "Booking hasn't opened yet",
  booking_closed: 'Booking window closed',
  class_full: 'Class is full',
  cancellation_closed: 'This class has started, so the booking can no longer be cancelled',
  booking_cancelled: 'This booking was cancelled',
  still_waitlisted: "You're still on the waitlist for this class",
  not_waitlisted: "You're no longer on the waitlist for this class",
  check_in_not_open: "Check-in hasn't opened yet",
  check_in_closed: 'Check-in has closed. Please ask at the front desk.',
  bikes_not_numbered: "This studio doesn't have numbered bikes",
  bike_change_closed: 'This class has started, so bikes can no longer be changed',
  bike_unavailable: "That bike isn't available. Please pick another.",
  bike_taken: 'Someone just took that bike. Please pick another.',
};

export function createRefusal(code) {
  return new ConflictError(code, REASONS_BY_CODE[code]);
}

export function assertHoldsSpot(booking) {
  if (booking.status === 'cancelled') throw createRefusal('booking_cancelled');
  if (booking.status === 'waitlisted') throw createRefusal('still_waitlisted');
}
