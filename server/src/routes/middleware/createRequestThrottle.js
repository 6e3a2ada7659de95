import { setImmediate as waitForNextIteration } from 'node:timers/promises';
import { createBatcher } from '../../utils/createBatcher.js';

export const MAX_REQUESTS_PER_ITERATION = 10;

async function admitRequests(callbacks) {
  while (callbacks.length > 0) {
    await waitForNextIteration();
    for (const next of callbacks.splice(0, MAX_REQUESTS_PER_ITERATION)) next();
  }
}

/**
 * Spreads a burst of requests over several iterations of the event loop, in arrival order. A live sample needs several
 * iterations to reach its socket, so a few long ones would delay it by the whole burst.
 */
export function createRequestThrottle() {
  const batcher = createBatcher(admitRequests);
  return (request, response, next) => batcher.add(next);
}
