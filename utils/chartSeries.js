// A series is an array of evenly spaced values in which null marks a missing reading.

const clamp = (value, min, max) => Math.min(Math.max(value, min), max);

/** Returns the inclusive `{ start, end }` index ranges over which `predicate(value)` holds. */
export function findRuns(values, predicate) {
  const runs = [];
  values.forEach((value, index) => {
    if (!predicate(value)) return;
    const lastRun = runs.at(-1);
    if (lastRun?.end === index - 1) lastRun.end = index;
    else runs.push({ start: index, end: index });
  });
  return runs;
}

/** Returns the index of the highest reading within `radius` of `position`, or null when there is none. */
function findPeakIndex(values, position, radius) {
  const lastIndex = Math.min(Math.floor(position + radius), values.length - 1);
  let peakIndex = null;
  for (let index = Math.max(Math.ceil(position - radius), 0); index <= lastIndex; index += 1) {
    if (values[index] !== null && (peakIndex === null || values[index] > values[peakIndex]))
      peakIndex = index;
  }
  return peakIndex;
}

/**
 * Returns the index of the value that a chart of `columnCount` columns shows at `fraction` of its width.
 * A column that covers several values shows their peak. Neighbouring columns overlap by half, because the
 * graph's spline would flatten a peak that is only one column wide.
 */
export function findIndexAtFraction(values, fraction, columnCount) {
  const position = clamp(fraction, 0, 1) * (values.length - 1);
  if (values.length <= columnCount) return Math.round(position);
  return findPeakIndex(values, position, (values.length - 1) / (columnCount - 1)) ?? Math.round(position);
}

// The harmonic mean of the adjacent slopes keeps the curve between its two values.
function getTangent(values, index) {
  const value = values[index];
  const slopeBefore = value - (values[index - 1] ?? value);
  const slopeAfter = (values[index + 1] ?? value) - value;
  return slopeBefore * slopeAfter > 0 ? (2 * slopeBefore * slopeAfter) / (slopeBefore + slopeAfter) : 0;
}

/** Monotone cubic Hermite interpolation; null next to a missing value. */
function interpolateValue(values, position) {
  const index = Math.floor(position);
  const t = position - index;
  if (t === 0) return values[index];
  if (values[index] === null || values[index + 1] === null) return null;
  return (
    values[index] +
    (values[index + 1] - values[index]) * t * t * (3 - 2 * t) +
    getTangent(values, index) * t * (1 - t) ** 2 -
    getTangent(values, index + 1) * t * t * (1 - t)
  );
}

/** Returns `columnCount` values: a longer series keeps its peaks, a shorter one is interpolated. Gaps stay null. */
export function resampleSeries(values, columnCount) {
  return Array.from({ length: columnCount }, (_, column) =>
    values.length > columnCount
      ? values[findIndexAtFraction(values, column / (columnCount - 1), columnCount)]
      : interpolateValue(values, (column * (values.length - 1)) / (columnCount - 1)),
  );
}

/** Replaces each null with the nearer reading, so that a line does not bend towards a gap. */
export function fillGaps(values) {
  const filledValues = [...values];
  findRuns(values, (value) => value === null).forEach(({ start, end }) => {
    const valueBefore = values[start - 1] ?? values[end + 1] ?? 0;
    filledValues.fill(valueBefore, start, end + 1);
    filledValues.fill(values[end + 1] ?? valueBefore, Math.ceil((start + end) / 2), end + 1);
  });
  return filledValues;
}

/** Returns the indexes of readings that have no neighbouring reading, which a line cannot show. */
export function findIsolatedIndexes(values) {
  return findRuns(values, (value) => value !== null)
    .filter(({ start, end }) => start === end)
    .map(({ start }) => start);
}
