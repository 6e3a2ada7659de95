import { createUuid } from '../test/factories';
import {
  CLASS_ID,
  createLiveEntry,
  createProgress,
  createRideBooking,
  createSampleMessage,
} from '../test/liveFactories';
import { createLiveStore, FEED_TIMEOUT_MS } from './liveStore';

function openRide() {
  const { getState } = createLiveStore({ serverClock: { getTime: () => Date.now() } });
  getState().setBooking(createRideBooking());
  const sendSample = (fields) => getState().applyMessage(createSampleMessage(fields));
  return { ...getState(), getState, sendSample };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('clears the sample after the feed timeout', () => {
  const { getState, sendSample } = openRide();
  sendSample();
  jest.advanceTimersByTime(FEED_TIMEOUT_MS - 1);
  expect(getState().isFeedStale).toBe(false);
  jest.advanceTimersByTime(1);
  expect(getState()).toMatchObject({ sample: null, isFeedStale: true });
});

it('does not revive a stale feed with a repeated sample', () => {
  const { getState, sendSample } = openRide();
  sendSample({ t: 5 });
  jest.advanceTimersByTime(FEED_TIMEOUT_MS);
  sendSample({ t: 5 });
  expect(getState().sample).toBeNull();
});

it('never moves back to an earlier sample', () => {
  const { getState, sendSample } = openRide();
  sendSample({ t: 5 });
  sendSample({ t: 4 });
  expect(getState().sample.t).toBe(5);
});

it("counts each sample once when the server's totals arrive between samples", () => {
  const { getState, sendSample, applyProgress } = openRide();
  sendSample({ t: 10, powerW: 100 });
  sendSample({ t: 11, powerW: 200 });
  applyProgress(CLASS_ID, createProgress({ lastT: 10, power: { sum: 1000, count: 10 }, maxPowerW: 150 }));
  sendSample({ t: 12, powerW: 300 });
  expect(getState().totals).toMatchObject({ power: { sum: 1500, count: 12 }, maxPowerW: 300 });
});

it('averages zero power but not a missing reading', () => {
  const { getState, sendSample, applyProgress } = openRide();
  applyProgress(CLASS_ID, createProgress());
  [200, 0, null].forEach((powerW, t) => sendSample({ t, powerW }));
  expect(getState().totals.power).toEqual({ sum: 200, count: 2 });
});

it('marks the totals outdated after missed samples', () => {
  const { getState, sendSample, applyProgress } = openRide();
  applyProgress(CLASS_ID, createProgress({ lastT: 10 }));
  sendSample({ t: 11 });
  expect(getState().areTotalsOutdated).toBe(false);
  sendSample({ t: 60 });
  expect(getState().areTotalsOutdated).toBe(true);
});

it("ignores another class's totals", () => {
  const { getState, applyProgress } = openRide();
  applyProgress(createUuid(), createProgress());
  expect(getState().totals).toBeNull();
});

it('keeps the class live when an older copy of the booking arrives', () => {
  const { getState, setBooking } = openRide();
  setBooking(createRideBooking({ state: 'scheduled' }));
  expect(getState().classState).toBe('live');
});

it("starts another booking's ride empty", () => {
  const { getState, sendSample, setBooking } = openRide();
  sendSample();
  setBooking(createRideBooking({ id: createUuid(), state: 'scheduled' }));
  expect(getState()).toMatchObject({ classState: 'scheduled', sample: null, recentSamples: [] });
});

it('reorders the leaderboard on a rank update', () => {
  const { getState, applyMessage } = openRide();
  applyMessage({ type: 'leaderboard', entries: [createLiveEntry(1, 20), createLiveEntry(2, 19)] });
  applyMessage({
    type: 'rankUpdate',
    entries: [
      [1, 2, 21],
      [2, 1, 22],
    ],
  });
  expect(getState().entries).toMatchObject([
    { label: 'Rider 2', rank: 1, energy: 22 },
    { label: 'Rider 1', rank: 2, energy: 21 },
  ]);
});
