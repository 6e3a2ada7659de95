import { rankByEnergy } from '../../utils/ranking.js';

function assignAllRanks(results) {
  const riders = results
    .filter((result) => result.hasBikeData)
    .map((result) => ({ result, energy: result.energy }));
  for (const { result, rank } of rankByEnergy(riders)) result.rank = rank;
  for (const result of results) result.riders = riders.length;
}

/** Ranks each unranked result directly behind the riders with more energy, and changes nobody else. */
function assignMissingRanks(results) {
  const riderCount = Math.max(...results.map((result) => result.riders));
  const unrankedResults = results
    .filter((result) => result.rank === null)
    .sort((first, second) => second.energy - first.energy);
  for (const result of unrankedResults) {
    if (result.hasBikeData) {
      const ranksAhead = results.filter((other) => other.energy > result.energy).map((other) => other.rank);
      result.rank = Math.max(0, ...ranksAhead) + 1;
    }
    result.riders = Math.max(result.riders || riderCount, result.rank ?? 0);
  }
}

/** Sets `rank` and `riders` on all of a class's results, without saving them. */
export function assignRanks(results, { hasFrozenRanks }) {
  const hasRanksToKeep = hasFrozenRanks && results.some((result) => result.rank !== null);
  if (hasRanksToKeep) assignMissingRanks(results);
  else assignAllRanks(results);
}
