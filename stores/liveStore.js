import { createStore } from 'zustand';

import { isFinalState } from '../utils/activeBooking';
import { applyRankUpdate, sortEntries } from '../utils/liveLeaderboard';
import { computePace } from '../utils/personalBestPace';
import { addSampleToTotals, appendRecent } from '../utils/rideTotals';

export const FEED_TIMEOUT_MS = 10_000;

// A longer step in `t` means that the phone missed samples which the server's totals include.
const MAX_SAMPLE_STEP_SECONDS = 3;

const NO_RIDE = {
  booking: null,
  classState: null,
  startedAt: null,
  isConnected: false,
  /** The current studio sample; null before the first one and while `isFeedStale`. */
  sample: null,
  lastSampleAt: null,
  isFeedStale: false,
  /** Kept to be added again to the server's totals, which can be older than the latest sample. */
  recentSamples: [],
  /** Null until the server's totals have arrived, since the phone may have joined mid-class. */
  totals: null,
  areTotalsOutdated: true,
  personalBest: null,
  pace: null,
  entries: [],
};

export const selectClassId = (state) => state.booking?.classId;
export const selectOwnEntry = (state) => state.entries.find((entry) => entry.isSelf);

/** The ride that Live shows. It stays after the class has ended, until `closeRide`. */
export function createLiveStore({ serverClock }) {
  let feedTimeoutId;

  return createStore((set, get) => {
    function restartFeedTimeout() {
      clearTimeout(feedTimeoutId);
      feedTimeoutId = setTimeout(() => set({ sample: null, isFeedStale: true }), FEED_TIMEOUT_MS);
    }

    function updatePace() {
      const { sample, booking, personalBest, pace } = get();
      const { durationMin } = booking.classSession;
      set({ pace: computePace({ sample, durationMin, personalBest, wasAhead: pace?.isAhead }) });
    }

    // A class only advances, and a cached booking can be older than the socket's last message.
    function applyClassState({ state, startedAt }) {
      const { classState } = get();
      if (state === classState || isFinalState(classState)) return;
      if (classState === 'live' && state === 'scheduled') return;
      set({ classState: state, startedAt });
      if (state === 'live') restartFeedTimeout();
      else clearTimeout(feedTimeoutId);
    }

    function applySample(sample) {
      const { recentSamples, totals, areTotalsOutdated } = get();
      const previousSample = recentSamples[recentSamples.length - 1];
      if (previousSample && sample.t <= previousSample.t) return;

      const hasGap = totals !== null && sample.t - (totals.lastT ?? 0) > MAX_SAMPLE_STEP_SECONDS;
      set({
        sample,
        lastSampleAt: serverClock.getTime(),
        isFeedStale: false,
        recentSamples: appendRecent(recentSamples, sample),
        totals: totals && addSampleToTotals(totals, sample),
        areTotalsOutdated: areTotalsOutdated || hasGap,
      });
      updatePace();
      restartFeedTimeout();
    }

    function closeRide() {
      clearTimeout(feedTimeoutId);
      set(NO_RIDE);
    }

    return {
      ...NO_RIDE,
      closeRide,

      /** Opens the ride of `booking`, or updates the open ride with a newer copy of its booking. */
      setBooking(booking) {
        if (booking.id !== get().booking?.id) closeRide();
        set({ booking });
        applyClassState(booking.classSession);
      },

      /**
       * For a ride whose booking is no longer active. A finished or cancelled class stays, to be shown.
       * `classSession` is null when the member can no longer see the class.
       */
      endRide(classId, classSession) {
        if (classId !== selectClassId(get())) return;
        if (isFinalState(classSession?.state)) applyClassState(classSession);
        else closeRide();
      },

      applyMessage(message) {
        if (message.type === 'classState') applyClassState(message);
        if (message.type === 'sample') applySample(message.sample);
        if (message.type === 'leaderboard') set({ entries: sortEntries(message.entries) });
        if (message.type === 'rankUpdate') set({ entries: applyRankUpdate(get().entries, message.entries) });
      },

      /** Replaces the totals with the server's, and adds the samples that are newer than those. */
      applyProgress(classId, { personalBest, resultId, ...serverTotals }) {
        if (classId !== selectClassId(get())) return;
        const totals = get().recentSamples.reduce(addSampleToTotals, serverTotals);
        set({ totals, personalBest, areTotalsOutdated: false });
        updatePace();
      },
    };
  });
}
