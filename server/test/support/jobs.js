import { runOnce } from 'graphile-worker';
import { createRunnerOptions } from '../../src/jobs/runnerOptions.js';
import { createLogger } from '../../src/logger.js';

/**
 * Runs every job that is due by `new Date()`, and those that they enqueue.
 *
 * @param dependencies `{ config }`, plus the `mailer` or `pushSender` that the due jobs use.
 */
export function runDueJobs(dependencies) {
  // One worker keeps the order of jobs deterministic.
  return runOnce({
    ...createRunnerOptions({ logger: createLogger('silent'), ...dependencies }),
    concurrency: 1,
  });
}
