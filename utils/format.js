/** Shown in place of a value that is null or undefined. */
export const MISSING_VALUE = '—';

const ORDINAL_SUFFIXES = { 1: 'st', 2: 'nd', 3: 'rd' };
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const MS_PER_MINUTE = 60_000;

/** "12,480" or "18.4". Live calls this many times a second, and Intl is slow on Hermes. */
export function formatNumber(value, fractionDigitCount = 0) {
  if (!Number.isFinite(value)) return MISSING_VALUE;
  const digits = Math.abs(value).toFixed(fractionDigitCount);
  const sign = value < 0 && Number(digits) !== 0 ? '-' : '';
  return sign + digits.replace(/^\d+/, (integerPart) => integerPart.replace(/\B(?=(\d{3})+$)/g, ','));
}

/** "1st", "12th", "23rd". */
export function formatOrdinal(value) {
  if (!Number.isFinite(value)) return MISSING_VALUE;
  const isTeen = value % 100 >= 11 && value % 100 <= 13;
  return `${formatNumber(value)}${isTeen ? 'th' : (ORDINAL_SUFFIXES[value % 10] ?? 'th')}`;
}

/** "1 class", "1,200 classes". */
export function formatCount(count, singularNoun, pluralNoun = `${singularNoun}s`) {
  return `${formatNumber(count)} ${count === 1 ? singularNoun : pluralNoun}`;
}

/** "04:07", and "1:04:07" from one hour. A negative duration shows as zero. */
export function formatDuration(totalSeconds) {
  if (!Number.isFinite(totalSeconds)) return MISSING_VALUE;
  const wholeSeconds = Math.max(0, Math.floor(totalSeconds));
  const hours = Math.floor(wholeSeconds / 3600);
  const minutesAndSeconds = [Math.floor(wholeSeconds / 60) % 60, wholeSeconds % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}

/** "26 min", "2 h 5 min" or, from 24 hours, "3 days". */
export function formatMinutes(minuteCount) {
  if (minuteCount >= MINUTES_PER_DAY) return formatCount(Math.round(minuteCount / MINUTES_PER_DAY), 'day');
  const hours = Math.floor(minuteCount / MINUTES_PER_HOUR);
  const minutes = minuteCount % MINUTES_PER_HOUR;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "in 26 min", "just now" or "5 min ago". A countdown rounds up, so it never reads zero early. */
export function formatRelativeTime(instant, now) {
  const minutesAhead = (new Date(instant) - new Date(now)) / MS_PER_MINUTE;
  if (minutesAhead > 0) return `in ${formatMinutes(Math.ceil(minutesAhead))}`;
  return minutesAhead > -1 ? 'just now' : `${formatMinutes(Math.floor(-minutesAhead))} ago`;
}
