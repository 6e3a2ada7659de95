/** A sample's t may exceed the planned duration by this much. */
export const MAX_OVERTIME_SECONDS = 3600;

const MAX_INT32 = 2 ** 31 - 1;
const RANGES = {
  t: { min: 0, max: MAX_INT32 },
  energy: { min: 0, max: 100_000 },
  hr: { min: 25, max: 250 },
  powerW: { min: 0, max: 2500 },
  cadenceRpm: { min: 0, max: 250 },
  speedKmh: { min: 0, max: 150 },
  distanceKm: { min: 0, max: 2000 },
  calories: { min: 0, max: 100_000 },
};

function isInRange(value, { min, max }) {
  return typeof value === 'number' && value >= min && value <= max;
}

function normalizeInteger(value, range) {
  return isInRange(value, range) ? Math.round(value) : null;
}

// Three decimals keep a sample message short, and a metre is finer than any bike measures.
function normalizeDecimal(value, range) {
  return isInRange(value, range) ? Math.round(value * 1000) / 1000 : null;
}

/** Drops each sample whose t or energy is out of range, and replaces any other such reading with null. */
export function normalizeStudioSamples(samples) {
  return samples
    .filter((sample) => isInRange(sample.t, RANGES.t) && isInRange(sample.energy, RANGES.energy))
    .map((sample) => ({
      memberId: sample.memberId,
      t: sample.t,
      hr: normalizeInteger(sample.hr, RANGES.hr),
      powerW: normalizeInteger(sample.powerW, RANGES.powerW),
      cadenceRpm: normalizeInteger(sample.cadenceRpm, RANGES.cadenceRpm),
      speedKmh: normalizeDecimal(sample.speedKmh, RANGES.speedKmh),
      distanceKm: normalizeDecimal(sample.distanceKm, RANGES.distanceKm),
      calories: normalizeDecimal(sample.calories, RANGES.calories),
      energy: normalizeDecimal(sample.energy, RANGES.energy),
    }));
}

export function isHeartRateInRange(hr) {
  return isInRange(hr, RANGES.hr);
}
