import { runLiveStatement } from '../../database/livePool.js';
import { getRiderClass } from './getRiderClass.js';
import { isHeartRateInRange, MAX_OVERTIME_SECONDS } from './sampleRules.js';
import { SQL_RIDER_STATUSES } from './sqlStatuses.js';
import { writeUnderClassLock } from './writeUnderClassLock.js';

// A strap sample is `{ classId, memberId, recordedAt, hr }`.

// Returns one row for each class whose shared lock is free, and stores the samples of those that are in state $2.
// A phone that is offline at the finish goes on recording, so samples after both the finish and the planned end are
// skipped.
const INSERT_STRAP_SAMPLES = {
  name: 'insertStrapSamples',
  text: `
    WITH class AS (
      SELECT id, state, duration_min, extract(epoch FROM started_at) * 1000 AS started_at_ms,
        extract(epoch FROM finished_at) * 1000 AS finished_at_ms
      FROM class_sessions WHERE id = ANY ($1::uuid[])
      FOR SHARE SKIP LOCKED
    ), stored AS (
      INSERT INTO strap_samples (class_id, member_id, t, hr)
      SELECT "classId", "memberId", t, hr
      FROM json_to_recordset($3::json) AS sample("classId" uuid, "memberId" uuid, "recordedAtMs" bigint, hr smallint)
      JOIN class ON class.id = "classId" AND class.state = $2
      JOIN bookings ON class_id = "classId" AND member_id = "memberId" AND status IN ${SQL_RIDER_STATUSES}
      CROSS JOIN floor(("recordedAtMs" - started_at_ms) / 1000) AS t
      WHERE t BETWEEN 0 AND duration_min * 60 + ${MAX_OVERTIME_SECONDS}
        AND (t < duration_min * 60 OR finished_at_ms IS NULL OR "recordedAtMs" <= finished_at_ms)
      ORDER BY "classId", "memberId", "recordedAtMs"
      ON CONFLICT DO NOTHING
      RETURNING class_id
    )
    SELECT id AS "classId", state, (SELECT count(*)::integer FROM stored) AS "storedCount" FROM class`,
};

function formatSamples(samples) {
  const rows = samples
    .filter(({ hr }) => isHeartRateInRange(hr))
    .map(({ classId, memberId, recordedAt, hr }) => ({
      classId,
      memberId,
      recordedAtMs: Date.parse(recordedAt),
      hr,
    }));
  return JSON.stringify(rows);
}

/**
 * Stores the samples of any number of live classes in one statement, without waiting for a lock. Returns a Map from
 * class id to state, which lacks the classes that another transaction has locked.
 */
export async function storeLiveStrapSamples(samples) {
  const classIds = [...new Set(samples.map(({ classId }) => classId))];
  const rows = await runLiveStatement(INSERT_STRAP_SAMPLES, [classIds, 'live', formatSamples(samples)]);
  return new Map(rows.map(({ classId, state }) => [classId, state]));
}

/** Stores the samples of one class that is locked or has finished. Throws ConflictError if it accepts none. */
export async function storeLateStrapSamples(classId, samples) {
  const createValues = (state) => [[classId], state, formatSamples(samples)];
  await writeUnderClassLock({ id: classId }, INSERT_STRAP_SAMPLES, createValues);
}

/** Stores a phone's backlog of `{ recordedAt, hr }` and resolves after the commit. */
export async function uploadStrapSamples({ memberId, classId, samples }) {
  const { id } = await getRiderClass({ memberId, classId });
  const strapSamples = samples.map((sample) => ({ ...sample, classId: id, memberId }));
  const statesByClassId = await storeLiveStrapSamples(strapSamples);
  if (statesByClassId.get(id) !== 'live') await storeLateStrapSamples(id, strapSamples);
}
