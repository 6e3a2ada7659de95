import { selectRows } from '../../database/connection.js';
import { getLateWriteCutoff } from './lateWrites.js';
import { SAMPLE_TABLES } from './sampleTables.js';

/** Deletes the rows that no result can use any more. A cancelled class counts as ended at its planned end. */
export async function deleteExpiredSamples() {
  for (const table of SAMPLE_TABLES) {
    await selectRows(
      `DELETE FROM ${table} USING class_sessions
       WHERE class_sessions.id = class_id AND state IN ('finished', 'cancelled')
         AND coalesce(finished_at, start_at + make_interval(mins => duration_min)) <= $cutoff`,
      { cutoff: getLateWriteCutoff() },
    );
  }
}
