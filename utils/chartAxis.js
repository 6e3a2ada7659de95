import { formatNumber } from './format';

const INTERVAL_COUNT = 2;
const STEP_MULTIPLIERS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 7, 8];
const MIN_STEP = 10;
const TIME_STEPS_MIN = [1, 2, 5, 10, 15, 20, 30, 60, 120];
const MAX_TIME_INTERVAL_COUNT = 4;

/**
 * Returns round `{ min, max, ticks }` that contain every reading of `values`. The range is never empty, so a
 * series of equal values is drawn as a level line.
 */
export function createValueAxis(values, { startsAtZero }) {
  const readings = values.filter((value) => value !== null);
  const highest = readings.reduce((max, value) => Math.max(max, value), 0);
  const lowest = startsAtZero ? 0 : readings.reduce((min, value) => Math.min(min, value), highest);

  for (let magnitude = MIN_STEP; ; magnitude *= 10) {
    // A series that does not start at zero gets a margin below its lowest reading.
    const min = Math.max(0, (Math.ceil(lowest / magnitude) - 1) * magnitude);
    const step = STEP_MULTIPLIERS.map((multiplier) => multiplier * magnitude).find(
      (candidate) => min + INTERVAL_COUNT * candidate >= highest,
    );
    if (step) {
      const ticks = Array.from({ length: INTERVAL_COUNT + 1 }, (_, index) => min + index * step);
      return { min, max: ticks.at(-1), ticks };
    }
  }
}

/** "900", "1.5k" or "12k". */
export function formatAxisValue(value) {
  return value < 1000 ? formatNumber(value) : `${value / 1000}k`;
}

/** Returns `{ fraction, label }` at round minutes of a ride. The last label carries the unit. */
export function createTimeLabels(durationSeconds) {
  const durationMin = durationSeconds / 60;
  const step =
    TIME_STEPS_MIN.find((candidate) => durationMin / candidate <= MAX_TIME_INTERVAL_COUNT) ??
    TIME_STEPS_MIN.at(-1);
  const labelCount = Math.floor(durationMin / step) + 1;
  return Array.from({ length: labelCount }, (_, index) => ({
    fraction: (index * step) / durationMin,
    label: index === labelCount - 1 ? `${index * step} min` : String(index * step),
  }));
}
