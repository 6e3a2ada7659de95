import { runLiveStatement } from '../../database/livePool.js';
import { rankByEnergy, roundEnergy } from '../../utils/ranking.js';

const STALE_AFTER_MS = 10_000;

/** A row of live_rides as a JSON array of under 150 bytes, which parseRideTuple reads. */
export const SQL_RIDE_TUPLE = `json_build_array(
  member_id, t, hr, power_w, cadence_rpm, speed_kmh, distance_km, calories, energy,
  CASE WHEN power_count > 0 THEN power_sum END, (date_part('epoch', received_at) * 1000)::bigint)`;

const SELECT_LIVE_RIDES = {
  name: 'selectLiveRides',
  text: `SELECT coalesce(json_agg(${SQL_RIDE_TUPLE}), '[]') AS "rideTuples" FROM live_rides WHERE class_id = $1`,
};

function parseRideTuple(tuple) {
  const [
    memberId,
    t,
    hr,
    powerW,
    cadenceRpm,
    speedKmh,
    distanceKm,
    studioCalories,
    energy,
    powerSum,
    receivedAtMs,
  ] = tuple;
  return {
    memberId,
    t,
    hr,
    powerW,
    cadenceRpm,
    speedKmh,
    distanceKm,
    studioCalories,
    energy,
    powerSum,
    receivedAtMs,
  };
}

/** Returns a copy of `rides` with `rideTuples` applied. It skips a tuple that a read has already overtaken. */
export function mergeRideTuples(rides, rideTuples) {
  const mergedRides = new Map(rides);
  for (const ride of rideTuples.map(parseRideTuple)) {
    if (ride.t >= (mergedRides.get(ride.memberId)?.t ?? 0)) mergedRides.set(ride.memberId, ride);
  }
  return mergedRides;
}

/** Returns a Map from member id to that rider's latest readings and running totals. */
export async function findLiveRides(classId) {
  const [{ rideTuples }] = await runLiveStatement(SELECT_LIVE_RIDES, [classId]);
  return mergeRideTuples(new Map(), rideTuples);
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
