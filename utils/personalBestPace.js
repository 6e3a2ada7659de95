const PACE_START_SECONDS = 60;

// Between these two leads the previous verdict stands, so that a ride level with the best does not flicker.
const MIN_LEAD_TO_GAIN_KJ = 2;
const MIN_LEAD_TO_KEEP_KJ = 0.5;

function interpolateCurve(energyCurve, fraction) {
  const position = Math.min(fraction, 1) * (energyCurve.length - 1);
  const lowerEnergy = energyCurve[Math.floor(position)];
  return lowerEnergy + (energyCurve[Math.ceil(position)] - lowerEnergy) * (position % 1);
}

/**
 * Compares `sample.energy` with the energy of `personalBest` at the same fraction of its duration. Returns
 * `{ isAhead, leadKj }`, or null without a best ride or before PACE_START_SECONDS.
 */
export function computePace({ sample, durationMin, personalBest, wasAhead = false }) {
  if (!personalBest || !sample || sample.t < PACE_START_SECONDS) return null;
  const leadKj = sample.energy - interpolateCurve(personalBest.energyCurve, sample.t / (durationMin * 60));
  return {
    isAhead: leadKj >= (wasAhead ? MIN_LEAD_TO_KEEP_KJ : MIN_LEAD_TO_GAIN_KJ),
    leadKj: Math.round(leadKj),
  };
}
