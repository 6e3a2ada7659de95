import { selectRows } from '../../database/connection.js';

// One array per column is several times cheaper to transfer than one row per second.
const STUDIO_SOURCE = {
  table: 'live_samples',
  columns: `json_build_object(
    't', array_agg(t), 'energy', array_agg(energy), 'powerW', array_agg(power_w),
    'cadenceRpm', array_agg(cadence_rpm), 'speedKmh', array_agg(speed_kmh), 'distanceKm', array_agg(distance_km),
    'hr', array_agg(hr), 'calories', array_agg(calories))`,
};
const STRAP_SOURCE = {
  table: 'strap_samples',
  columns: `json_build_object('t', array_agg(t), 'hr', array_agg(hr))`,
};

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

// A class's rows share their pages, so one pass for all riders is cheaper than one each. DELETE ... RETURNING would
// sort the rows on disk.
async function extractColumns({ table, columns }, bind, transaction) {
  const source = `${table} WHERE class_id = $classId AND member_id = ANY ($memberIds::uuid[])`;
  const riders = await selectRows(
    `SELECT member_id AS "memberId", ${columns} AS columns FROM ${source} GROUP BY member_id`,
    bind,
    { transaction },
  );
  await selectRows(`DELETE FROM ${source}`, bind, { transaction });
  return new Map(riders.map((rider) => [rider.memberId, rider.columns]));
}

/**
 * Deletes the riders' sample rows. Returns a Map from member id to `{ studio, strap }`, each an object of parallel
 * arrays, or undefined without rows. The caller holds the class's exclusive lock, so that no row arrives meanwhile.
 */
export async function extractSampleRows(classId, memberIds, transaction) {
  const studioColumns = await extractColumns(STUDIO_SOURCE, { classId, memberIds }, transaction);
  const strapColumns = await extractColumns(STRAP_SOURCE, { classId, memberIds }, transaction);
  return new Map(memberIds.map((id) => [id, { studio: studioColumns.get(id), strap: strapColumns.get(id) }]));
}
