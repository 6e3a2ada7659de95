// A segment is [minutes, starting intensity, ending intensity, cadence]. Intensity is a fraction of threshold power.
const WARM_UP = [5, 0.5, 0.75, 88];
const COOL_DOWN = [3, 0.6, 0.4, 80];

const MAIN_SETS = {
  Climb: [
    [9.5, 0.72, 1.25, 70],
    [3, 0.55, 0.55, 90],
  ],
  Intervals: [
    [0.5, 1.6, 1.45, 112],
    [1, 0.5, 0.55, 78],
    [1.5, 1.15, 1.15, 98],
    [1.5, 0.5, 0.6, 80],
  ],
  Rhythm: [
    [3.5, 0.8, 0.9, 96],
    [0.5, 0.55, 0.55, 80],
    [3, 0.95, 1.1, 66],
    [1, 0.55, 0.6, 84],
  ],
  Endurance: [
    [11, 0.78, 0.88, 88],
    [2, 0.62, 0.62, 92],
  ],
  Recovery: [
    [4, 0.52, 0.6, 86],
    [2, 0.62, 0.55, 94],
  ],
};

function expandSegment([minutes, startIntensity, endIntensity, cadenceRpm]) {
  const secondCount = minutes * 60;
  return Array.from({ length: secondCount }, (_, index) => ({
    intensity: startIntensity + ((endIntensity - startIntensity) * index) / secondCount,
    cadenceRpm,
  }));
}

/** Returns the instructor's `{ intensity, cadenceRpm }` for each second: a warm-up, the repeated main set, a cool-down. */
export function createClassScript({ classType, durationMin }) {
  const warmUp = expandSegment(WARM_UP);
  const coolDown = expandSegment(COOL_DOWN);
  const mainSet = (MAIN_SETS[classType] ?? MAIN_SETS.Rhythm).flatMap(expandSegment);
  const mainSecondCount = Math.max(0, durationMin * 60 - warmUp.length - coolDown.length);
  const mainPart = Array.from({ length: mainSecondCount }, (_, index) => mainSet[index % mainSet.length]);
  return [...warmUp, ...mainPart, ...coolDown].slice(0, durationMin * 60);
}
