import { formatInTimeZone } from 'date-fns-tz';

// Each message takes `{ classSession, booking, timezone }` and returns `{ kind, title, body }`. Dates are absolute,
// because the inbox shows the text long after "tomorrow" has passed.

function formatStart(startAt, timezone) {
  return formatInTimeZone(startAt, timezone, "EEE d MMM 'at' HH:mm");
}

function describeClass({ classSession, timezone }) {
  return `${classSession.name} on ${formatStart(classSession.startAt, timezone)}`;
}

export function createPromotionMessage(context) {
  return {
    kind: 'promotion',
    title: "You're in",
    body: `A spot opened up. You're booked for ${describeClass(context)}.`,
  };
}

export function createWaitlistExpiredMessage(context) {
  return {
    kind: 'waitlistExpired',
    title: "You're off the waitlist",
    body: `No spot opened up in ${describeClass(context)} by your deadline.`,
  };
}

export function createReminderMessage({ classSession, booking, timezone }) {
  const startTime = formatInTimeZone(classSession.startAt, timezone, 'HH:mm');
  const bikeSentence = booking.bikeNumber ? ` You're on bike ${booking.bikeNumber}.` : '';
  return {
    kind: 'reminder',
    title: 'Your class is coming up',
    body: `${classSession.name} starts at ${startTime} in ${classSession.room}.${bikeSentence}`,
  };
}

export function createClassCancelledMessage(context) {
  return {
    kind: 'classCancelled',
    title: 'Class cancelled',
    body: `The studio cancelled ${describeClass(context)}.`,
  };
}

/** `previousStartAt` is null when the time did not change, and `newInstructor` when the instructor did not. */
export function createClassChangedMessage({
  classSession,
  timezone,
  previousStartAt,
  newInstructor,
  isCheckInRevoked,
}) {
  if (!previousStartAt) {
    return {
      kind: 'classChanged',
      title: 'New instructor',
      body: `${newInstructor.name} is now teaching ${describeClass({ classSession, timezone })}.`,
    };
  }
  const previousStart = formatStart(previousStartAt, timezone);
  const newStart = formatStart(classSession.startAt, timezone);
  const instructorSentence = newInstructor ? ` ${newInstructor.name} is now teaching it.` : '';
  const checkInSentence = isCheckInRevoked ? ' Please check in again before it starts.' : '';
  return {
    kind: 'classChanged',
    title: 'Class moved',
    body: `${classSession.name} moved from ${previousStart} to ${newStart}.${instructorSentence}${checkInSentence}`,
  };
}

export function createBikeChangedMessage(context) {
  const { bikeNumber } = context.booking;
  const nextStep = bikeNumber ? `You're now on bike ${bikeNumber}.` : 'You still have your spot.';
  return {
    kind: 'classChanged',
    title: 'Bike change',
    body: `Your bike for ${describeClass(context)} is no longer available. ${nextStep}`,
  };
}
