import { createStore } from 'zustand';

import { INITIAL_STRAP_STATE } from '../live/strapConnection';

/** Mirrors the strap connection's state, with `hr`: the strap's current bpm, or null without a reading. */
export function createStrapStore() {
  return createStore(() => ({ ...INITIAL_STRAP_STATE, hr: null }));
}
