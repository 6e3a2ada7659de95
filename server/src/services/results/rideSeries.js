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

/** Returns the ride's series as a plain object. Arrays that `attributes` leaves out are empty. */
export async function findRideSeries(resultId, { attributes, transaction } = {}) {
  const series = await RideSeries.findByPk(resultId, { attributes, transaction, raw: true });
  return { ...EMPTY_SERIES, ...series };
}

function copyWithLength(readings, length) {
  return readings.concat(new Array(length - readings.length).fill(null));
}

function getMergedLength(readings, seconds) {
  return seconds.reduce((length, t) => Math.max(length, t + 1), readings.length);
}

function mergeStudioColumns(series, columns) {
  if (columns.t === null) return series;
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
  if (columns.t === null) return series;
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
