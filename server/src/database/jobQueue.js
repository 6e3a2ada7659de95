import { selectRows } from './connection.js';

/** Adds a job that commits or rolls back with `transaction`. A pending job with the same `jobKey` is replaced. */
export function enqueueJob(
  taskName,
  payload,
  { transaction, runAt = null, jobKey = null, maxAttempts = null },
) {
  return selectRows(
    `SELECT id FROM graphile_worker.add_job(
       $taskName, $payload::json, run_at := $runAt, job_key := $jobKey, max_attempts := $maxAttempts)`,
    { taskName, payload: JSON.stringify(payload), runAt, jobKey, maxAttempts },
    { transaction },
  );
}
