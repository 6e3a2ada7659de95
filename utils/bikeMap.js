function getBikeStatus(number, { unavailableBikeNumbers, takenBikeNumbers }, ownBikeNumber) {
  if (number === ownBikeNumber) return 'own';
  if (unavailableBikeNumbers.includes(number)) return 'unavailable';
  return takenBikeNumbers.includes(number) ? 'taken' : 'free';
}

/** Returns rows of `{ number, status }`; `status` is 'own', 'free', 'taken' or 'unavailable'. */
export function listBikeRows(bikeMap, ownBikeNumber) {
  const { bikeCount, columnCount } = bikeMap;
  const bikes = Array.from({ length: bikeCount }, (_, index) => ({
    number: index + 1,
    status: getBikeStatus(index + 1, bikeMap, ownBikeNumber),
  }));
  return Array.from({ length: Math.ceil(bikeCount / columnCount) }, (_, rowIndex) =>
    bikes.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}
