import { timeoutManager } from '@tanstack/react-query';

// React Query delays a save of its cache and a mutation's removal by up to 1 s, and offers no way to cancel either.
// Left pending, the save would write one test's cache into the next test's storage.
const timeoutIds = [];

timeoutManager.setTimeoutProvider({
  setTimeout(callback, delayMs) {
    const timeoutId = setTimeout(callback, delayMs);
    timeoutIds.push(timeoutId);
    return timeoutId;
  },
  // Each global is read at call time, since a test may install fake timers.
  clearTimeout: (timeoutId) => clearTimeout(timeoutId),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: (intervalId) => clearInterval(intervalId),
});

const clearRealTimeout = clearTimeout;
const clearQueryTimeouts = () => timeoutIds.splice(0).forEach((timeoutId) => clearRealTimeout(timeoutId));

beforeEach(clearQueryTimeouts);
afterAll(clearQueryTimeouts);
