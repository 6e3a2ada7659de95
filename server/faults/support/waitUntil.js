import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;

/** Unlike vi.waitUntil, it names the condition when it times out. */
export async function waitUntil(description, isSatisfied, timeoutMs = 30_000) {
  const deadline = performance.now() + timeoutMs;
  while (!(await isSatisfied())) {
    if (performance.now() > deadline) throw new Error(`Timed out after ${timeoutMs} ms until ${description}`);
    await sleep(POLL_INTERVAL_MS);
  }
}
