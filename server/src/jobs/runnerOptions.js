import { Logger, parseCronItems } from 'graphile-worker';
import { createAccountJobs } from './accountJobs.js';
import { createBookingJobs } from './bookingJobs.js';
import { createResultJobs } from './resultJobs.js';

// The tasks share the pool of the HTTP requests, so this bounds what they take from it.
const CONCURRENT_JOB_COUNT = 3;
// The queue's own pool. One of its connections listens for new jobs.
const QUEUE_POOL_SIZE = 3;
const PINO_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' };

// Of the metadata only the error is logged, since the rest holds whole jobs.
function createWorkerLogger(logger) {
  return new Logger(({ taskIdentifier, jobId }) => (level, message, metadata) => {
    logger[PINO_LEVELS[level]]({ taskIdentifier, jobId, err: metadata?.error }, message);
  });
}

/** Returns graphile-worker's options, with every task and schedule of the server. */
export function createRunnerOptions(dependencies) {
  const jobGroups = [createAccountJobs, createBookingJobs, createResultJobs].map((createJobs) =>
    createJobs(dependencies),
  );
  return {
    connectionString: dependencies.config.databaseUrl,
    taskList: Object.assign({}, ...jobGroups.map(({ tasks }) => tasks)),
    parsedCronItems: parseCronItems(jobGroups.flatMap(({ cronItems }) => cronItems)),
    logger: createWorkerLogger(dependencies.logger),
    concurrency: CONCURRENT_JOB_COUNT,
    maxPoolSize: QUEUE_POOL_SIZE,
    noHandleSignals: true,
    // A job falls due by the clock that its task then checks.
    useNodeTime: true,
    // Unbatched, a failure to record a job's outcome is an unhandled rejection. Batched, it stops the worker pool.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  };
}
