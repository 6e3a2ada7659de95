import { listBikeRows } from './bikeMap';

const bikeMap = { bikeCount: 5, columnCount: 2, unavailableBikeNumbers: [4], takenBikeNumbers: [1, 2] };

it.each([
  [2, [2, 2, 1]],
  [50, [5]],
])('fills rows of %d columns in order', (columnCount, expectedLengths) => {
  expect(listBikeRows({ ...bikeMap, columnCount }, null).map((row) => row.length)).toEqual(expectedLengths);
});

it('gives each bike its status', () => {
  expect(
    listBikeRows(bikeMap, 2)
      .flat()
      .map(({ status }) => status),
  ).toEqual(['taken', 'own', 'free', 'unavailable', 'free']);
});
