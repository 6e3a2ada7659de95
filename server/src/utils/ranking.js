/** Energy is compared and reported in steps of 0.1 kJ. */
export function roundEnergy(energy) {
  return Math.round(energy * 10) / 10;
}

/** Returns a copy of each rider with its `rank`, best first. Ties share a rank: 1, 2, 2, 4. */
export function rankByEnergy(riders) {
  // V8 is several times slower at a spread that adds a field.
  const rankedRiders = riders
    .map((rider) => Object.assign({ rank: 0 }, rider, { energy: roundEnergy(rider.energy) }))
    .sort((first, second) => second.energy - first.energy);
  rankedRiders.forEach((rider, index) => {
    const previousRider = rankedRiders[index - 1];
    rider.rank = previousRider?.energy === rider.energy ? previousRider.rank : index + 1;
  });
  return rankedRiders;
}
