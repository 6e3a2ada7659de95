// `zoneThresholds` comes from the server and lists the lowest bpm of zones 2 to 5.
export const ZONE_NAMES = ['Easy', 'Steady', 'Moderate', 'Hard', 'Max'];

/** Returns 0 to 4 for zones 1 to 5, or null without a heart rate or thresholds. */
export function getZoneIndex(hr, zoneThresholds) {
  if (hr == null || !zoneThresholds) return null;
  return zoneThresholds.filter((threshold) => hr >= threshold).length;
}

/** Returns a zone's bpm as "< 112", "112–130" or "168+". */
export function formatZoneRange(zoneIndex, zoneThresholds) {
  if (zoneIndex === 0) return `< ${zoneThresholds[0]}`;
  const lowestHr = zoneThresholds[zoneIndex - 1];
  return zoneIndex === zoneThresholds.length
    ? `${lowestHr}+`
    : `${lowestHr}–${zoneThresholds[zoneIndex] - 1}`;
}
