const ZONE_START_PERCENTAGES = [60, 70, 80, 90];

export function estimateMaxHr(birthYear, date) {
  if (birthYear === null) return null;
  const age = date.getUTCFullYear() - birthYear;
  return Math.round(208 - 0.7 * age);
}

/** Returns the maximum heart rate that the member's zones are based on, or null without maxHr and birthYear. */
export function getEffectiveMaxHr(member, date) {
  return member.maxHr ?? estimateMaxHr(member.birthYear, date);
}

/** Returns the lowest bpm of zones 2 to 5. */
export function getZoneThresholds(maxHr) {
  if (maxHr === null) return null;
  return ZONE_START_PERCENTAGES.map((percentage) => Math.ceil((maxHr * percentage) / 100));
}

/** Returns how many of the per-second `readings` fall in each of the five zones; all zero when `maxHr` is null. */
export function countZoneSeconds(readings, maxHr) {
  const zoneSeconds = [0, 0, 0, 0, 0];
  const thresholds = getZoneThresholds(maxHr);
  if (thresholds === null) return zoneSeconds;
  for (const hr of readings) {
    if (hr !== null) zoneSeconds[thresholds.findLastIndex((threshold) => hr >= threshold) + 1] += 1;
  }
  return zoneSeconds;
}
