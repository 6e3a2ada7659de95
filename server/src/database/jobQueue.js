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

/** Adds `jobs`, each `{ payload, jobKey }` and immediately due, in one statement. */
export function enqueueJobs(taskName, jobs, { transaction }) {
  return selectRows(
    `SELECT job.id FROM json_to_recordset($jobs::json) AS jobs (payload json, "jobKey" text),
       graphile_worker.add_job($taskName, jobs.payload, run_at := $runAt, job_key := jobs."jobKey") AS job`,
    { taskName, jobs: JSON.stringify(jobs), runAt: new Date() },
    { transaction },
  );
}

/** Removes the jobs whose `jobKey` has one of `recordIds` as a colon-separated part. A running job is not retried. */
export function removeJobsByRecordIds(recordIds, transaction) {
  return selectRows(
    `SELECT graphile_worker.remove_job(key) FROM graphile_worker.jobs
     WHERE string_to_array(key, ':') && $recordIds::text[]`,
    { recordIds },
    { transaction },
  );
}
