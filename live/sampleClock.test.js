import { createSampleClock, MAX_BURST_SECONDS } from './sampleClock';

const START_TIME = '2027-01-12T18:30:00.600Z';
const START_MS = Date.parse(START_TIME);

/** Returns the class's second, or null, for each arrival in seconds since the start. */
function assignSeconds(arrivalSeconds) {
  const sampleClock = createSampleClock(START_TIME);
  return arrivalSeconds
    .map((seconds) => sampleClock.assignTime(START_MS + seconds * 1000))
    .map((recordedAtMs) => recordedAtMs && (recordedAtMs - START_MS) / 1000);
}

it("counts seconds from the class's start, as the server does", () => {
  expect(assignSeconds([0.3, 0.5, 1.1])).toEqual([0, null, 1]);
});

it('fills the second that a late packet missed', () => {
  expect(assignSeconds([0.98, 2.01, 2.99, 3.98])).toEqual([0, 2, 1, 3]);
});

it('spreads a burst over the seconds since the previous packet', () => {
  expect(assignSeconds([0, 4, 4, 4, 4, 4])).toEqual([0, 4, 1, 2, 3, null]);
});

it('leaves the seconds of a lost signal empty', () => {
  const returnSecond = MAX_BURST_SECONDS + 2;
  expect(assignSeconds([0, returnSecond, returnSecond])).toEqual([0, returnSecond, null]);
});
