import { fillGaps, findIndexAtFraction, findIsolatedIndexes, resampleSeries } from './chartSeries';

const COLUMN_COUNT = 140;
const createSteadyRide = () => Array(2700).fill(150);

describe('resampleSeries', () => {
  it('keeps a one-second peak at any second of a ride', () => {
    const peaks = Array.from({ length: 100 }, (_, index) => {
      const values = createSteadyRide();
      values[Math.round((index * 2699) / 99)] = 900;
      return Math.max(...resampleSeries(values, COLUMN_COUNT));
    });

    expect(new Set(peaks)).toEqual(new Set([900]));
  });

  it('keeps a gap as null instead of zero', () => {
    const columns = resampleSeries(createSteadyRide().fill(null, 1200, 1500), COLUMN_COUNT);

    expect(new Set(columns)).toEqual(new Set([150, null]));
  });

  it('keeps zero power as a reading', () => {
    const columns = resampleSeries(createSteadyRide().fill(0, 1200, 1500), COLUMN_COUNT);

    expect(new Set(columns)).toEqual(new Set([150, 0]));
  });

  it('passes through each value of a short series', () => {
    const columns = resampleSeries([100, 900, 300], 21);

    expect([columns[0], columns[10], columns[20]]).toEqual([100, 900, 300]);
  });

  it('never overshoots the values of a short series', () => {
    const columns = resampleSeries([0, 0, 10, 900, 890, 0], COLUMN_COUNT);

    expect(columns.filter((value) => value < 0 || value > 900)).toEqual([]);
  });

  it('draws equal values as a level line', () => {
    expect(new Set(resampleSeries([400, 400, 400, 400], COLUMN_COUNT))).toEqual(new Set([400]));
  });

  it('does not connect values across a missing one', () => {
    expect(resampleSeries([100, null, 300], 5)).toEqual([100, null, null, null, 300]);
  });
});

describe('findIndexAtFraction', () => {
  it('selects the nearest value of a short series', () => {
    expect(findIndexAtFraction([1, 9, 1, 1], 0.6, COLUMN_COUNT)).toBe(2);
  });

  it('selects the peak under the finger in a long series', () => {
    const values = createSteadyRide().fill(900, 1360, 1361);

    expect(findIndexAtFraction(values, 0.5, COLUMN_COUNT)).toBe(1360);
  });

  it.each([
    [-0.3, 0],
    [1.4, 3],
  ])('clamps fraction %p to index %p', (fraction, expectedIndex) => {
    expect(findIndexAtFraction([1, 2, 3, 4], fraction, COLUMN_COUNT)).toBe(expectedIndex);
  });
});

it('fills each gap with the nearer reading', () => {
  expect(fillGaps([null, 5, null, null, 9, null])).toEqual([5, 5, 5, 9, 9, 9]);
});

it('finds the readings that have no neighbour', () => {
  expect(findIsolatedIndexes([1, null, 2, 3, null, 4])).toEqual([0, 5]);
});
