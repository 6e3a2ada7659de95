import { onTestFinished, vi } from 'vitest';

/** Sets the server's clock, and stops it there, for the rest of the test. */
export function setClock(time) {
  vi.useFakeTimers({ toFake: ['Date'], now: new Date(time) });
  onTestFinished(() => vi.useRealTimers());
}
