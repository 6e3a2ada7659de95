import { roundEnergy } from '../../utils/ranking.js';

const CURVE_STEP_COUNT = 100;
const BEST_EFFORT_DURATIONS_SECONDS = [5, 60, 300, 1200];
const MIN_BEST_EFFORT_COVERAGE = 0.9;

/** Starts at the origin and never falls, even when the bike's counter resets. */
function listEnergyPoints(energyReadings) {
  const points = [{ seconds: 0, energy: 0 }];
  energyReadings.forEach((energy, t) => {
    if (energy !== null) points.push({ seconds: t + 1, energy: Math.max(energy, points.at(-1).energy) });
  });
  return points;
}

function interpolateEnergy(points, seconds) {
  const nextIndex = points.findIndex((point) => point.seconds > seconds);
  if (nextIndex === -1) return points.at(-1).energy;
  const previous = points[nextIndex - 1];
  const next = points[nextIndex];
  const fraction = (seconds - previous.seconds) / (next.seconds - previous.seconds);
  return previous.energy + fraction * (next.energy - previous.energy);
}

/**
 * Returns cumulative kJ at 0%, 1%, ..., 100% of the ride. The curve is scaled to end at `result.energy`, which the
 * studio may have corrected, and is linear for a ride without readings.
 */
export function computeEnergyCurve(result, energyReadings) {
  const durationSeconds = Math.max(result.durationMin * 60, energyReadings.length);
  const points = listEnergyPoints(energyReadings);
  const measuredEnergy = points.at(-1).energy;
  return Array.from({ length: CURVE_STEP_COUNT + 1 }, (_, step) => {
    const timeFraction = step / CURVE_STEP_COUNT;
    const energyFraction =
      measuredEnergy === 0
        ? timeFraction
        : interpolateEnergy(points, timeFraction * durationSeconds) / measuredEnergy;
    return roundEnergy(energyFraction * result.energy);
  });
}

function findBestAverage(readings, windowLength) {
  let bestAverage = null;
  let sum = 0;
  let count = 0;
  readings.forEach((enteringReading, t) => {
    const leavingReading = t >= windowLength ? readings[t - windowLength] : null;
    sum += (enteringReading ?? 0) - (leavingReading ?? 0);
    count += Number(enteringReading !== null) - Number(leavingReading !== null);
    if (t + 1 >= windowLength && count >= windowLength * MIN_BEST_EFFORT_COVERAGE) {
      bestAverage = Math.max(bestAverage ?? 0, Math.round(sum / count));
    }
  });
  return bestAverage;
}

/** A window counts when at least 90% of its seconds have a reading; `powerW` is null when none does. */
export function computeBestEfforts(powerReadings) {
  return BEST_EFFORT_DURATIONS_SECONDS.map((durationSeconds) => ({
    durationSeconds,
    powerW: findBestAverage(powerReadings, durationSeconds),
  }));
}
