import { selectRows } from '../../src/database/connection.js';
import { SessionResult } from '../../src/models/index.js';
import { computeResults } from '../../src/services/results/computeResults.js';
import { EMPTY_SERIES } from '../../src/services/results/rideSeries.js';
import { computeRideTotals } from '../../src/services/results/rideTotals.js';
import { getCalendarDate } from '../../src/utils/calendarDates.js';
import { rankByEnergy } from '../../src/utils/ranking.js';
import { createRandom } from '../random.js';
import { createClassScript } from '../simulator/classScript.js';
import { createScriptedRide } from '../simulator/scriptedRide.js';
import { MAIN_STUDIO } from './studios.js';

function insertSamples(classSession, samples, transaction) {
  return selectRows(
    `INSERT INTO live_samples
       (class_id, member_id, t, hr, power_w, cadence_rpm, speed_kmh, distance_km, energy, received_at)
     SELECT $classId, sample.*, $receivedAt FROM json_to_recordset($samples) AS sample (
       "memberId" uuid, t int, hr int, "powerW" int, "cadenceRpm" int, "speedKmh" float, "distanceKm" float, energy float)`,
    { classId: classSession.id, receivedAt: classSession.finishedAt, samples: JSON.stringify(samples) },
    { transaction },
  );
}

function buildResult(classSession, { memberId, energy, rank }, riderCount) {
  const { id: classId, studioId, instructorId, classType, startAt, durationMin } = classSession;
  return {
    ...computeRideTotals({
      series: EMPTY_SERIES,
      publishedTotals: { energy },
      plannedDurationMin: durationMin,
      zoneMaxHr: null,
    }),
    classId,
    studioId,
    instructorId,
    classType,
    memberId,
    rank,
    riders: riderCount,
    date: startAt,
    localDate: getCalendarDate(startAt, MAIN_STUDIO.timezone),
  };
}

/** The results of `testMembers` are computed from a sample per second. To seed quickly, the others get only a total. */
export async function seedResults(classSession, { riders, testMembers }, transaction) {
  const getRandomNumber = createRandom(classSession.id);
  const totalIntensity = createClassScript(classSession).reduce((sum, { intensity }) => sum + intensity, 0);
  const rides = riders.map((rider) => {
    const { id: memberId, thresholdPowerW } = rider;
    if (!testMembers.includes(rider)) {
      return {
        memberId,
        energy: (totalIntensity * thresholdPowerW * (0.84 + getRandomNumber() * 0.12)) / 1000,
      };
    }
    const samples = createScriptedRide(classSession, { memberId, thresholdPowerW });
    return { memberId, energy: samples.at(-1).energy, samples };
  });

  const totalOnlyRides = rankByEnergy(rides).filter(({ samples }) => !samples);
  await SessionResult.bulkCreate(
    totalOnlyRides.map((ride) => buildResult(classSession, ride, rides.length)),
    { returning: false, transaction },
  );
  if (testMembers.length === 0) return;
  await insertSamples(
    classSession,
    rides.flatMap(({ samples = [] }) => samples),
    transaction,
  );
  await computeResults(classSession, transaction);
}
