import { formatSamplesStoredCall } from '../../database/events.js';
import { runLiveStatement } from '../../database/livePool.js';
import { dropMergedSamples } from './dropMergedSamples.js';
import { SQL_RIDE_TUPLE } from './liveRides.js';
import { MAX_OVERTIME_SECONDS, normalizeStudioSamples } from './sampleRules.js';
import { SQL_SPOT_STATUSES } from './sqlStatuses.js';
import { writeUnderClassLock } from './writeUnderClassLock.js';

// A NOTIFY payload must be under 8,000 bytes, so a larger class takes several events.
const MAX_RIDES_PER_EVENT = 50;

const LATEST_SAMPLE_ASSIGNMENTS = ['t', 'hr', 'power_w', 'cadence_rpm', 'speed_kmh', 'received_at']
  .map(
    (column) => `${column} = CASE WHEN excluded.t > ride.t THEN excluded.${column} ELSE ride.${column} END`,
  )
  .join(', ');

// Returns no row, and stores nothing, unless the class is in state $3 and its shared lock is free. That lock keeps a
// finish from missing the samples. Rows are written in key order, so that overlapping batches cannot deadlock.
const INSERT_STUDIO_SAMPLES = {
  name: 'insertStudioSamples',
  text: `
    WITH class AS (
      SELECT id, state, duration_min FROM class_sessions
      WHERE id = $1 AND studio_id = $2 AND state = $3
      FOR SHARE SKIP LOCKED
    ), stored AS (
      INSERT INTO live_samples
        (class_id, member_id, t, hr, power_w, cadence_rpm, speed_kmh, distance_km, calories, energy, received_at)
      SELECT class.id, "memberId", t, hr, "powerW", "cadenceRpm", "speedKmh", "distanceKm", calories, energy,
        $5::timestamptz
      FROM class, json_to_recordset($4::json) AS sample(
        "memberId" uuid, t integer, hr smallint, "powerW" smallint, "cadenceRpm" smallint,
        "speedKmh" float8, "distanceKm" float8, calories float8, energy float8)
      WHERE t <= class.duration_min * 60 + ${MAX_OVERTIME_SECONDS}
        AND "memberId" = ANY (ARRAY(
          SELECT member_id FROM bookings WHERE class_id = $1 AND status IN ${SQL_SPOT_STATUSES}))
      ORDER BY "memberId", t
      ON CONFLICT DO NOTHING
      RETURNING *
    ), rides AS (
      INSERT INTO live_rides AS ride (
        class_id, member_id, t, hr, power_w, cadence_rpm, speed_kmh, received_at,
        distance_km, calories, energy, max_power_w, power_sum, power_count, cadence_sum, cadence_count)
      SELECT DISTINCT ON (member_id)
        class_id, member_id, t, hr, power_w, cadence_rpm, speed_kmh, received_at,
        max(distance_km) OVER rider, max(calories) OVER rider, max(energy) OVER rider, max(power_w) OVER rider,
        coalesce(sum(power_w) OVER rider, 0), count(power_w) OVER rider,
        coalesce(sum(cadence_rpm) OVER rider, 0), count(cadence_rpm) OVER rider
      FROM stored
      WHERE $3 = 'live'
      WINDOW rider AS (PARTITION BY member_id)
      ORDER BY member_id, t DESC
      ON CONFLICT (class_id, member_id) DO UPDATE SET
        ${LATEST_SAMPLE_ASSIGNMENTS},
        distance_km = greatest(ride.distance_km, excluded.distance_km),
        calories = greatest(ride.calories, excluded.calories),
        energy = greatest(ride.energy, excluded.energy),
        max_power_w = greatest(ride.max_power_w, excluded.max_power_w),
        power_sum = ride.power_sum + excluded.power_sum,
        power_count = ride.power_count + excluded.power_count,
        cadence_sum = ride.cadence_sum + excluded.cadence_sum,
        cadence_count = ride.cadence_count + excluded.cadence_count
      RETURNING ${SQL_RIDE_TUPLE} AS tuple
    ), events AS (
      SELECT ${formatSamplesStoredCall({ classId: '$1::uuid', rideTuples: 'json_agg(tuple)' })}
      FROM (SELECT tuple, row_number() OVER () - 1 AS index FROM rides) AS numbered_rides
      GROUP BY index / ${MAX_RIDES_PER_EVENT}
    )
    SELECT (SELECT count(*)::integer FROM stored) AS "storedCount", (SELECT count(*) FROM events) AS "eventCount"
    FROM class`,
};

/** Stores a studio's batch and resolves after the commit. A live class takes one round trip to the database. */
export async function ingestSamples({ studioId, classId, samples }) {
  const validSamples = normalizeStudioSamples(samples);
  const createValues = (state, batch) => [
    classId,
    studioId,
    state,
    JSON.stringify(batch),
    new Date().toISOString(),
  ];
  const createLateValues = async (state, transaction) =>
    createValues(state, await dropMergedSamples(classId, validSamples, transaction));

  const [row] = await runLiveStatement(INSERT_STUDIO_SAMPLES, createValues('live', validSamples));
  const { storedCount } =
    row ?? (await writeUnderClassLock({ id: classId, studioId }, INSERT_STUDIO_SAMPLES, createLateValues));
  return { storedCount, skippedCount: samples.length - storedCount };
}
