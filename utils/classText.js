import { holdsSpot, isUpcoming, isWaitlisted } from './classStatus';
import { formatDuration, formatMinutes, formatOrdinal, formatRelativeTime } from './format';

const SECONDS_PER_DAY = 24 * 60 * 60;

/** Joins the non-empty `parts` with a middle dot. */
export function joinParts(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** "Bike 12", "2nd on waitlist", or null. */
export function formatSpot(booking) {
  if (isWaitlisted(booking)) return `${formatOrdinal(booking.waitlistPos)} on waitlist`;
  return holdsSpot(booking) && booking.bikeNumber ? `Bike ${booking.bikeNumber}` : null;
}

/** "Starts in 26 min" or "Started 3 min ago". */
export function formatStart(classSession, now) {
  if (isUpcoming(classSession, now)) return `Starts ${formatRelativeTime(classSession.startAt, now)}`;
  const startedAt = Math.min(Date.parse(classSession.startedAt ?? classSession.startAt), now);
  return `Started ${formatRelativeTime(startedAt, now)}`;
}

/** "1:04:07" within the last 24 hours before `instant`, and "3 days" earlier. */
export function formatCountdown(instant, now) {
  const secondCount = Math.ceil((Date.parse(instant) - now) / 1000);
  return secondCount < SECONDS_PER_DAY ? formatDuration(secondCount) : formatMinutes(secondCount / 60);
}
