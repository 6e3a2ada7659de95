import { NotFoundError } from '../../utils/errors.js';
import { findLiveRides, hasCurrentReadings, rankRiders } from './liveRides.js';
import { findRoster } from './roster.js';

const STALE_METRICS = { powerW: null, cadenceRpm: null, hr: null };

/** Returns `{ rider, metrics }` for each ranked rider, best first and not yet filtered by privacy settings. */
export async function getClassDisplay({ studioId, classId }) {
  const roster = await findRoster(classId);
  if (roster?.studioId !== studioId) throw new NotFoundError('Class');
  const rides = await findLiveRides(classId);
  return rankRiders(roster, rides).map((rider) => {
    const ride = rides.get(rider.member.id);
    return { rider, metrics: hasCurrentReadings(roster, ride) ? ride : STALE_METRICS };
  });
}
