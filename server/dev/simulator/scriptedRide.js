import { createRandom } from '../random.js';
import { createClassScript } from './classScript.js';

const POWER_RESPONSE_SECONDS = 3;
const HEART_RATE_RESPONSE_SECONDS = 25;
const FATIGUE_PER_HOUR = 0.08;
const HEART_RATE_DRIFT_PER_HOUR = 9;

function roundTo(value, decimalCount) {
  return Number(value.toFixed(decimalCount));
}

/** Returns one studio sample per second of a member following the class's script. The same ids give the same ride. */
export function createScriptedRide(classSession, { memberId, thresholdPowerW }) {
  const getRandomNumber = createRandom(classSession.id + memberId);
  const getNoise = (amplitude) => (getRandomNumber() * 2 - 1) * amplitude;
  const dailyForm = 1 + getNoise(0.05);
  const state = { effortDrift: 0, powerW: 0, cadenceRpm: 60, hr: 92, distanceKm: 0, energy: 0 };

  return createClassScript(classSession).map(({ intensity, cadenceRpm }, t) => {
    const elapsedHours = t / 3600;
    state.effortDrift = state.effortDrift * 0.98 + getNoise(0.012);
    const effort = intensity * (1 + state.effortDrift);
    const targetPowerW = thresholdPowerW * dailyForm * effort * (1 - FATIGUE_PER_HOUR * elapsedHours);
    const targetHr = Math.min(184, 72 + 88 * effort + HEART_RATE_DRIFT_PER_HOUR * elapsedHours);

    state.powerW += (targetPowerW - state.powerW) / POWER_RESPONSE_SECONDS + getNoise(5);
    state.cadenceRpm += (cadenceRpm - state.cadenceRpm) / POWER_RESPONSE_SECONDS + getNoise(1.5);
    state.hr += (targetHr - state.hr) / HEART_RATE_RESPONSE_SECONDS;
    const powerW = Math.round(state.powerW);
    // Air resistance makes speed grow with the cube root of power.
    const speedKmh = 5.4 * Math.cbrt(powerW);
    state.distanceKm += speedKmh / 3600;
    state.energy += powerW / 1000;

    return {
      memberId,
      t,
      powerW,
      hr: Math.round(state.hr),
      cadenceRpm: Math.round(state.cadenceRpm),
      speedKmh: roundTo(speedKmh, 1),
      distanceKm: roundTo(state.distanceKm, 3),
      energy: roundTo(state.energy, 3),
    };
  });
}
