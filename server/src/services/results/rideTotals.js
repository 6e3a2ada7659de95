import { getCalories } from '../../utils/calories.js';
import { countZoneSeconds } from '../../utils/heartRateZones.js';
import { roundEnergy } from '../../utils/ranking.js';
import { combineReadings } from './rideSeries.js';

/** Skips the seconds without a reading. `sum`, `average` and `max` are null when there is none. */
function summarizeReadings(readings) {
  let count = 0;
  let sum = 0;
  let max = 0;
  for (const reading of readings) {
    if (reading === null) continue;
    count += 1;
    sum += reading;
    max = Math.max(max, reading);
  }
  if (count === 0) return { count, sum: null, average: null, max: null };
  return { count, sum, average: sum / count, max };
}

function roundTo(value, decimalCount) {
  return value === null ? null : Math.round(value * 10 ** decimalCount) / 10 ** decimalCount;
}

/**
 * Returns the SessionResult attributes that follow from one rider's readings.
 *
 * @param publishedTotals The studio's PublishedTotals, or undefined.
 */
export function computeRideTotals({ series, publishedTotals, plannedDurationMin, zoneMaxHr }) {
  const { hr: heartRates } = combineReadings(series);
  const hr = summarizeReadings(heartRates);
  const power = summarizeReadings(series.powerW);
  const durationMin = Math.max(plannedDurationMin, Math.round(series.energy.length / 60));
  const energy = publishedTotals?.energy ?? summarizeReadings(series.energy).max;
  const publishedPowerW = publishedTotals?.avgPowerW ?? null;
  const calories = getCalories({
    studioCalories: publishedTotals?.calories ?? series.studioCalories,
    // A published average supersedes the power readings, which leaves energy as the measure of work.
    powerSum: publishedPowerW === null ? power.sum : null,
    energy: energy ?? 0,
  });
  return {
    durationMin,
    hasBikeData: energy !== null,
    energy: roundEnergy(energy ?? 0),
    calories: roundTo(calories, 1),
    distanceKm: roundTo(publishedTotals?.distanceKm ?? summarizeReadings(series.distanceKm).max, 3),
    avgPowerW: roundTo(publishedPowerW ?? power.average, 0),
    maxPowerW: power.max,
    powerSeconds: publishedPowerW === null ? power.count : durationMin * 60,
    avgCadenceRpm: roundTo(summarizeReadings(series.cadenceRpm).average, 0),
    avgHr: roundTo(hr.average, 0),
    maxHr: hr.max,
    zoneSeconds: countZoneSeconds(heartRates, zoneMaxHr),
  };
}
