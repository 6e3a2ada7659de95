import { setImmediate as waitForNextIteration } from 'node:timers/promises';
import { describe, expect, it } from 'vitest';
import {
  createRequestThrottle,
  MAX_REQUESTS_PER_ITERATION,
} from '../src/routes/middleware/createRequestThrottle.js';

const REQUEST_INDEXES = Array.from({ length: 3 * MAX_REQUESTS_PER_ITERATION + 1 }, (_, index) => index);

/** Returns the array to which each request's index is added when it is admitted. */
function sendBurst() {
  const throttleRequest = createRequestThrottle();
  const admittedIndexes = [];
  for (const index of REQUEST_INDEXES) throttleRequest({}, {}, () => admittedIndexes.push(index));
  return admittedIndexes;
}

describe('createRequestThrottle', () => {
  it('admits every request of a burst in arrival order', async () => {
    const admittedIndexes = sendBurst();

    await expect.poll(() => admittedIndexes).toEqual(REQUEST_INDEXES);
  });

  it('lets other callbacks run during a burst', async () => {
    const admittedIndexes = sendBurst();

    while (admittedIndexes.length === 0) await waitForNextIteration();

    expect(admittedIndexes).toHaveLength(MAX_REQUESTS_PER_ITERATION);
  });
});
