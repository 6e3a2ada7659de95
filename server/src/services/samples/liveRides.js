import { runLiveStatement } from '../../database/livePool.js';
import { rankByEnergy, roundEnergy } from '../../utils/ranking.js';

const STALE_AFTER_MS = 10_000;

// One JSON value costs Node less to parse than a row per rider.
const SELECT_LIVE_RIDES = {
  name: 'selectLiveRides',
  text: `
    SELECT coalesce(json_agg(ride), '[]') AS rides FROM (
      SELECT member_id AS "memberId", t, hr, power_w AS "powerW", cadence_rpm AS "cadenceRpm",
        speed_kmh AS "speedKmh", distance_km AS "distanceKm", calories AS "studioCalories", energy,
        CASE WHEN power_count > 0 THEN power_sum END AS "powerSum",
        (extract(epoch FROM received_at) * 1000)::bigint AS "receivedAtMs"
      FROM live_rides WHERE class_id = $1
    ) AS ride`,
};

/** Returns a Map from member id to that rider's latest readings and running totals. */
export async function findLiveRides(classId) {
  const [{ rides }] = await runLiveStatement(SELECT_LIVE_RIDES, [classId]);
  return new Map(rides.map((ride) => [ride.memberId, ride]));
}

/** Whether `ride`, which may be undefined, holds readings that are recent enough to show. */
export function hasCurrentReadings(roster, ride) {
  return roster.state === 'live' && ride !== undefined && Date.now() - ride.receivedAtMs < STALE_AFTER_MS;
}

/**
 * Returns `{ entryId, member, rank, energy }` for each checked-in rider with bike data, best first. A finished class
 * is ranked by its results, which include late samples and the studio's corrections.
 */
export function rankRiders(roster, rides) {
  const riders = [...roster.riders.values()];
  if (roster.state === 'finished') {
    return riders
      .filter(({ finalRank }) => finalRank !== null)
      .map((rider) => ({ ...rider, rank: rider.finalRank, energy: roundEnergy(rider.finalEnergy) }))
      .sort((first, second) => first.rank - second.rank);
  }
  return rankByEnergy(
    riders
      .filter(({ member }) => rides.has(member.id))
      .map(({ entryId, member }) => ({ entryId, member, energy: rides.get(member.id).energy })),
  );
}
