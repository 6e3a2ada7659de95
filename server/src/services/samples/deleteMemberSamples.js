import { selectRows } from '../../database/connection.js';
import { SAMPLE_TABLES } from './sampleTables.js';

/** Call it before deleting the member: the rows are indexed by class, and the bookings name the classes. */
export async function deleteMemberSamples(memberId, transaction) {
  for (const table of SAMPLE_TABLES) {
    await selectRows(
      `DELETE FROM ${table}
       WHERE member_id = $memberId AND class_id IN (SELECT class_id FROM bookings WHERE member_id = $memberId)`,
      { memberId },
      { transaction },
    );
  }
}
