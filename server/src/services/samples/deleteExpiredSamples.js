import { selectRows } from '../../database/connection.js';
import { getLateWriteCutoff } from './lateWrites.js';
import { SAMPLE_TABLES } from './sampleTables.js';

// A cancelled class counts as ended at its planned end.
const SELECT_CLOSED_CLASS_IDS = `
  SELECT id FROM class_sessions
  WHERE state IN ('finished', 'cancelled')
    AND coalesce(finished_at, start_at + make_interval(mins => duration_min)) <= $cutoff`;

/** Deletes the sample rows and published totals that no result can use any more. */
export async function deleteExpiredSamples() {
  const cutoff = getLateWriteCutoff();
  for (const table of SAMPLE_TABLES) {
    await selectRows(`DELETE FROM ${table} WHERE class_id IN (${SELECT_CLOSED_CLASS_IDS})`, { cutoff });
  }
  await selectRows(
    `DELETE FROM published_totals AS totals
     WHERE class_id IN (${SELECT_CLOSED_CLASS_IDS})
       AND NOT EXISTS (SELECT FROM session_results WHERE class_id = totals.class_id AND member_id = totals.member_id)`,
    { cutoff },
  );
}
