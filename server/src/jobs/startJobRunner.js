import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { run } from 'graphile-worker';
import { startHeartbeat } from './heartbeat.js';
import { createRunnerOptions } from './runnerOptions.js';

const RESTART_DELAY_MS = 1000;

/**
 * Runs one worker pool until `signal` aborts or one of its queue queries fails. Such a query may have left a job
 * locked that nothing runs. Retiring the pool ends its heartbeat, and so gets that job unlocked.
 */
async function runWorkerPool(dependencies, events, signal) {
  let stopHeartbeat;
  events.once('pool:create', ({ workerPool }) => {
    stopHeartbeat = startHeartbeat(workerPool.id, dependencies.logger, dependencies.heartbeatOptions);
  });
  const runner = await run({ ...createRunnerOptions(dependencies), events });

  const stopRunner = () =>
    runner.stop().catch((error) => dependencies.logger.warn({ err: error }, 'Job runner stop failed'));
  events.once('worker:getJob:error', stopRunner);
  signal.addEventListener('abort', stopRunner);
  if (signal.aborted) stopRunner();
  try {
    await runner.promise;
  } finally {
    signal.removeEventListener('abort', stopRunner);
    stopHeartbeat();
  }
}

async function runUntilAborted(dependencies, signal) {
  const runningPools = new Set();
  while (!signal.aborted) {
    const events = new EventEmitter();
    const poolStopped = runWorkerPool(dependencies, events, signal).catch((error) => {
      dependencies.logger.error({ err: error }, 'Job runner failed');
    });
    runningPools.add(poolStopped);
    poolStopped.then(() => runningPools.delete(poolStopped));
    // The next pool does not wait for a retiring one to finish its running jobs.
    await Promise.race([poolStopped, once(events, 'pool:gracefulShutdown')]);
    if (!signal.aborted) await sleep(RESTART_DELAY_MS);
  }
  await Promise.all(runningPools);
}

/**
 * Runs jobs in the background, through database outages. `stop()` resolves when the running jobs have finished.
 *
 * @param dependencies `{ config, logger, mailer, pushSender, heartbeatOptions? }`
 */
export async function startJobRunner(dependencies) {
  const abortController = new AbortController();
  const completion = runUntilAborted(dependencies, abortController.signal);
  return {
    stop() {
      abortController.abort();
      return completion;
    },
  };
}
