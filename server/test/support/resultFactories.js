import { addMinutes, subDays } from 'date-fns';
import { runInTransaction, selectRows } from '../../src/database/connection.js';
import { PublishedTotals, SessionResult } from '../../src/models/index.js';
import { lockClassSession } from '../../src/services/lockClassSession.js';
import { computeResults } from '../../src/services/results/computeResults.js';
import { createTestBooking, createTestClass } from './factories.js';

/** Returns a finished ClassSession, by default yesterday's, whose results are not computed yet. */
export function createFinishedClass({ startAt = subDays(new Date(), 1), ...attributes }) {
  const finishedAt = addMinutes(startAt, attributes.durationMin ?? 45);
  return createTestClass({ state: 'finished', startAt, startedAt: startAt, finishedAt, ...attributes });
}

export function runComputeResults(classSession) {
  return runInTransaction(async (transaction) =>
    computeResults(await lockClassSession({ id: classSession.id }, transaction), transaction),
  );
}

export function findTestResult({ classSession, member }) {
  return SessionResult.findOne({ where: { classId: classSession.id, memberId: member.id } });
}

/** Writes rows as ingest does. A sample's `t` defaults to its index, and its `energy` to 0. */
export function insertStudioSamples({ classSession, member }, samples) {
  return selectRows(
    `INSERT INTO live_samples
       (class_id, member_id, t, energy, power_w, hr, cadence_rpm, speed_kmh, distance_km, calories, received_at)
     SELECT $classId, $memberId, sample.*, $receivedAt
     FROM json_to_recordset($samples) AS sample (t int, energy float, "powerW" int, hr int, "cadenceRpm" int,
       "speedKmh" float, "distanceKm" float, calories float)`,
    {
      classId: classSession.id,
      memberId: member.id,
      receivedAt: new Date(),
      samples: JSON.stringify(samples.map((sample, t) => ({ t, energy: 0, ...sample }))),
    },
  );
}

/** Writes rows as a strap upload does. Each sample is `{ t, hr }`. */
export function insertStrapSamples({ classSession, member }, samples) {
  return selectRows(
    `INSERT INTO strap_samples (class_id, member_id, t, hr)
     SELECT $classId, $memberId, t, hr FROM json_to_recordset($samples) AS sample (t int, hr int)`,
    { classId: classSession.id, memberId: member.id, samples: JSON.stringify(samples) },
  );
}

/**
 * Returns the member's SessionResult in a finished class of its own, computed from `samples` when given and from a
 * published `energy` otherwise. The remaining attributes overwrite the computed ones.
 */
export async function createTestResult({
  member,
  studio,
  date,
  classType = 'Climb',
  className = 'Power Climb',
  durationMin = 45,
  instructorId,
  energy = 400,
  samples,
  ...attributes
}) {
  const classSession = await createFinishedClass({
    studio,
    startAt: date && new Date(date),
    classType,
    name: className,
    durationMin,
    ...(instructorId && { instructorId }),
  });
  await createTestBooking({ classSession, member });
  if (samples) await insertStudioSamples({ classSession, member }, samples);
  else await PublishedTotals.create({ classId: classSession.id, memberId: member.id, energy });
  await runComputeResults(classSession);
  const result = await findTestResult({ classSession, member });
  return result.update(attributes);
}

/** Returns the member's results for `rides`, computed in the given order. Each ride holds createTestResult options. */
export async function createTestResults({ member, studio }, rides) {
  const results = [];
  for (const ride of rides) results.push(await createTestResult({ member, studio, ...ride }));
  return results;
}
