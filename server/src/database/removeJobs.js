import { selectRows } from './connection.js';

/** Removes the jobs whose `jobKey` has one of `recordIds` as a colon-separated part. A running job is not retried. */
export function removeJobsByRecordIds(recordIds, transaction) {
  return selectRows(
    `SELECT graphile_worker.remove_job(key) FROM graphile_worker.jobs
     WHERE string_to_array(key, ':') && $recordIds::text[]`,
    { recordIds },
    { transaction },
  );
}
