import { col, fn } from 'sequelize';
import { selectRows } from '../../database/connection.js';
import { RideSeries } from '../../models/index.js';

export const EMPTY_SERIES = {
  energy: [],
  powerW: [],
  cadenceRpm: [],
  speedKmh: [],
  distanceKm: [],
  studioHr: [],
  strapHr: [],
  studioCalories: null,
};

// The arrays travel as text in both directions, because the driver's array conversion takes several times the CPU.

/** Returns the ride's series as a plain object. Whatever `attributes` leaves out, or the ride lacks, is empty. */
export async function findRideSeries(resultId, { attributes = Object.keys(EMPTY_SERIES), transaction } = {}) {
  const series = await RideSeries.findByPk(resultId, {
    attributes: attributes.map((name) => [fn('to_json', col(RideSeries.getAttributes()[name].field)), name]),
    raw: true,
    transaction,
  });
  return { ...EMPTY_SERIES, ...series };
}

/** PostgreSQL's array literal of numbers and nulls differs from JSON's only in its brackets. */
function formatArrayLiteral(readings) {
  return `{${JSON.stringify(readings).slice(1, -1)}}`;
}

export function saveRideSeries(resultId, { studioCalories, ...arrays }, transaction) {
  const literals = Object.entries(arrays).map(([name, readings]) => [name, formatArrayLiteral(readings)]);
  return selectRows(
    `INSERT INTO ride_series
       (result_id, energy, power_w, cadence_rpm, speed_kmh, distance_km, studio_hr, strap_hr, studio_calories)
     VALUES ($resultId, $energy, $powerW, $cadenceRpm, $speedKmh, $distanceKm, $studioHr, $strapHr, $studioCalories)
     ON CONFLICT (result_id) DO UPDATE SET
       energy = excluded.energy, power_w = excluded.power_w, cadence_rpm = excluded.cadence_rpm,
       speed_kmh = excluded.speed_kmh, distance_km = excluded.distance_km, studio_hr = excluded.studio_hr,
       strap_hr = excluded.strap_hr, studio_calories = excluded.studio_calories`,
    { resultId, studioCalories, ...Object.fromEntries(literals) },
    { transaction },
  );
}

function copyWithLength(readings, length) {
  return readings.concat(new Array(length - readings.length).fill(null));
}

function getMergedLength(readings, seconds) {
  return seconds.reduce((length, t) => Math.max(length, t + 1), readings.length);
}

function mergeStudioColumns(series, columns) {
  if (!columns) return series;
  const length = getMergedLength(series.energy, columns.t);
  const merged = {
    ...series,
    energy: copyWithLength(series.energy, length),
    powerW: copyWithLength(series.powerW, length),
    cadenceRpm: copyWithLength(series.cadenceRpm, length),
    speedKmh: copyWithLength(series.speedKmh, length),
    distanceKm: copyWithLength(series.distanceKm, length),
    studioHr: copyWithLength(series.studioHr, length),
  };
  columns.t.forEach((t, rowIndex) => {
    // Every studio sample has an energy, so this keeps the whole first sample, missing readings included.
    if (merged.energy[t] !== null) return;
    merged.energy[t] = columns.energy[rowIndex];
    merged.powerW[t] = columns.powerW[rowIndex];
    merged.cadenceRpm[t] = columns.cadenceRpm[rowIndex];
    merged.speedKmh[t] = columns.speedKmh[rowIndex];
    merged.distanceKm[t] = columns.distanceKm[rowIndex];
    merged.studioHr[t] = columns.hr[rowIndex];
    const calories = columns.calories[rowIndex];
    if (calories !== null) merged.studioCalories = Math.max(merged.studioCalories ?? 0, calories);
  });
  return merged;
}

function mergeStrapColumns(series, columns) {
  if (!columns) return series;
  const strapHr = copyWithLength(series.strapHr, getMergedLength(series.strapHr, columns.t));
  columns.t.forEach((t, rowIndex) => {
    strapHr[t] ??= columns.hr[rowIndex];
  });
  return { ...series, strapHr };
}

/** Returns `series` with the rows of extractSampleRows added. A second that a source already filled is unchanged. */
export function mergeSampleRows(series, { studio, strap }) {
  return mergeStrapColumns(mergeStudioColumns(series, studio), strap);
}

/** Returns `{ powerW, hr }` of equal length. The strap wins over the studio's heart rate for the same second. */
export function combineReadings({ powerW, studioHr, strapHr }) {
  const length = Math.max(powerW.length, strapHr.length);
  return {
    powerW: copyWithLength(powerW, length),
    hr: copyWithLength(strapHr, length).map((hr, t) => hr ?? studioHr[t] ?? null),
  };
}
