import { selectRows } from '../../database/connection.js';

/** Returns those of `memberIds` who have sample rows in the class. */
export async function findMemberIdsWithSampleRows(classId, memberIds, transaction) {
  const rows = await selectRows(
    `SELECT rider.id
     FROM unnest($memberIds::uuid[]) AS rider (id)
     WHERE EXISTS (SELECT FROM live_samples WHERE class_id = $classId AND member_id = rider.id)
        OR EXISTS (SELECT FROM strap_samples WHERE class_id = $classId AND member_id = rider.id)`,
    { classId, memberIds },
    { transaction },
  );
  return rows.map(({ id }) => id);
}

/**
 * Deletes one rider's sample rows and returns them as `{ studio, strap }`, each an object of parallel arrays that
 * are null without rows. One JSON array per column is several times cheaper to transfer than one row per second.
 */
export async function extractSampleRows(classId, memberId, transaction) {
  const [sampleColumns] = await selectRows(
    `WITH studio_rows AS (
       DELETE FROM live_samples WHERE class_id = $classId AND member_id = $memberId RETURNING *
     ), strap_rows AS (
       DELETE FROM strap_samples WHERE class_id = $classId AND member_id = $memberId RETURNING *
     )
     SELECT
       (SELECT json_build_object(
          't', json_agg(t), 'energy', json_agg(energy), 'powerW', json_agg(power_w),
          'cadenceRpm', json_agg(cadence_rpm), 'speedKmh', json_agg(speed_kmh),
          'distanceKm', json_agg(distance_km), 'hr', json_agg(hr), 'calories', json_agg(calories))
        FROM studio_rows) AS studio,
       (SELECT json_build_object('t', json_agg(t), 'hr', json_agg(hr)) FROM strap_rows) AS strap`,
    { classId, memberId },
    { transaction },
  );
  return sampleColumns;
}
