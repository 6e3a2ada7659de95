import { selectRows } from './connection.js';

/** Adds a job that commits or rolls back with `transaction`. A pending job with the same `jobKey` is replaced. */
export function enqueueJob(
  taskName,
  payload,
  { transaction, runAt = new Date(), jobKey = null, maxAttempts = null },
) {
  return selectRows(
    `SELECT id FROM graphile_worker.add_job(
       $taskName, $payload::json, run_at := $runAt, job_key := $jobKey, max_attempts := $maxAttempts)`,
    { taskName, payload: JSON.stringify(payload), runAt, jobKey, maxAttempts },
    { transaction },
  );
}

/** Adds one immediately due job per payload, in one statement. */
export function enqueueJobs(taskName, payloads, { transaction }) {
  return selectRows(
    `SELECT job.id FROM json_array_elements($payloads::json) AS payloads (payload),
       graphile_worker.add_job($taskName, payloads.payload, run_at := $runAt) AS job`,
    { taskName, payloads: JSON.stringify(payloads), runAt: new Date() },
    { transaction },
  );
}
