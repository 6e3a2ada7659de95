/** A longer interval without a packet is a lost signal, whose seconds stay empty. */
export const MAX_BURST_SECONDS = 10;

/**
 * Gives each strap reading its own second of a class that starts at `startTime` (ISO 8601). A packet carries no
 * time and arrives with jitter or, on Android with the screen off, in a burst. A further reading within one second
 * therefore takes a recent second that received none.
 */
export function createSampleClock(startTime) {
  const startMs = Date.parse(startTime);
  let lastSecond = null;
  let emptySeconds = [];

  function advanceTo(second) {
    const gapSeconds = lastSecond === null ? 0 : second - lastSecond - 1;
    if (gapSeconds <= MAX_BURST_SECONDS) {
      for (let age = gapSeconds; age > 0; age -= 1) emptySeconds.push(second - age);
    }
    emptySeconds = emptySeconds.filter((emptySecond) => second - emptySecond <= MAX_BURST_SECONDS);
    lastSecond = second;
    return second;
  }

  return {
    /** Returns the `recordedAtMs` of a reading that arrives at `nowMs`, or null when no second is free. */
    assignTime(nowMs) {
      const currentSecond = Math.floor((nowMs - startMs) / 1000);
      const second = currentSecond === lastSecond ? emptySeconds.shift() : advanceTo(currentSecond);
      return second === undefined ? null : startMs + second * 1000;
    },
  };
}
