/** The span of `recentPower` in the server's RideProgress. */
const RECENT_SECONDS = 300;

function addReading(total, reading) {
  return reading === null ? total : { sum: total.sum + reading, count: total.count + 1 };
}

/** Appends `entry` and drops the entries that are more than RECENT_SECONDS older. */
export function appendRecent(entries, entry) {
  return [...entries.filter(({ t }) => t > entry.t - RECENT_SECONDS), entry];
}

/** `totals` has the shape of the server's RideProgress. A sample up to `totals.lastT` is already counted. */
export function addSampleToTotals(totals, { t, powerW, cadenceRpm }) {
  if (totals.lastT !== null && t <= totals.lastT) return totals;
  const hasPower = powerW !== null;
  return {
    lastT: t,
    power: addReading(totals.power, powerW),
    cadence: addReading(totals.cadence, cadenceRpm),
    maxPowerW: hasPower ? Math.max(totals.maxPowerW ?? 0, powerW) : totals.maxPowerW,
    recentPower: hasPower ? appendRecent(totals.recentPower, { t, powerW }) : totals.recentPower,
  };
}

/** Returns the rounded mean of a `{ sum, count }`, or null without readings. */
export function computeAverage({ sum, count }) {
  return count === 0 ? null : Math.round(sum / count);
}
