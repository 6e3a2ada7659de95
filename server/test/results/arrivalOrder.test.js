import { addDays } from 'date-fns';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { Milestone, RideSeries, SessionResult } from '../../src/models/index.js';
import { createTestBooking, createTestMember, createTestStudio } from '../support/factories.js';
import {
  createFinishedClass,
  insertStrapSamples,
  insertStudioSamples,
  runComputeResults,
} from '../support/resultFactories.js';
import { setUpTestRider } from './setUpTestRider.js';

const { server } = setUpTestRider();

const CLASS_COUNT = 3;
const RIDER_COUNT = 2;
const PROPERTY_TIMEOUT_MS = 120_000;

const writeArbitrary = fc.record({
  source: fc.constantFrom('studio', 'studio', 'strap', 'published'),
  classIndex: fc.nat(CLASS_COUNT - 1),
  riderIndex: fc.nat(RIDER_COUNT - 1),
  t: fc.nat(2),
  energy: fc.constantFrom(0, 250.5, 4000, 6000),
  powerW: fc.option(fc.nat(2500)),
  hr: fc.integer({ min: 25, max: 250 }),
});

// Two different writes with one identity are ordered by definition: the first sample and the last correction win.
function getWriteIdentity({ source, classIndex, riderIndex, t }) {
  return [source, classIndex, riderIndex, source === 'published' ? null : t].join();
}

async function createClasses(studio, members) {
  const classSessions = [];
  for (let dayIndex = 0; dayIndex < CLASS_COUNT; dayIndex += 1) {
    const classSession = await createFinishedClass({ studio, startAt: addDays('2026-06-01', dayIndex) });
    for (const member of members) await createTestBooking({ classSession, member });
    classSessions.push(classSession);
  }
  return classSessions;
}

function applyWrite({ source, t, energy, powerW, hr }, ride, studio) {
  if (source === 'studio') return insertStudioSamples(ride, [{ t, energy, powerW, hr }]);
  if (source === 'strap') return insertStrapSamples(ride, [{ t, hr }]);
  return server
    .createClient(studio)
    .put(`/studio/classes/${ride.classSession.id}/results`)
    .send({ results: [{ memberId: ride.member.id, energy }] })
    .expect(200);
}

/** Reads everything that is stored about the member's rides, without the random ids. */
function readHistory({ id: memberId }) {
  const attributes = { exclude: ['id', 'classId', 'memberId', 'studioId', 'instructorId', 'resultId'] };
  const query = { where: { memberId }, attributes, raw: true };
  return Promise.all([
    SessionResult.findAll({
      ...query,
      include: { model: RideSeries, as: 'series', attributes },
      order: ['date'],
    }),
    Milestone.findAll({ ...query, order: ['achievedAt', 'kind', 'threshold'] }),
  ]);
}

async function computeHistories(writes, { computesAfterEachWrite }) {
  const studio = await createTestStudio();
  const members = await Promise.all(
    Array.from({ length: RIDER_COUNT }, () => createTestMember({ studio, maxHr: 190 })),
  );
  const classSessions = await createClasses(studio, members);
  for (const write of writes) {
    const classSession = classSessions[write.classIndex];
    await applyWrite(write, { classSession, member: members[write.riderIndex] }, studio);
    if (computesAfterEachWrite) await runComputeResults(classSession);
  }
  await Promise.all(classSessions.map(runComputeResults));
  return Promise.all(members.map(readHistory));
}

it(
  'gives the same results, ranks and milestones for any order of arrival',
  async () => {
    const orderPairs = fc
      .uniqueArray(writeArbitrary, { selector: getWriteIdentity, minLength: 8, maxLength: 14 })
      .chain((writes) =>
        fc.tuple(fc.constant(writes), fc.shuffledSubarray(writes, { minLength: writes.length })),
      );

    await fc.assert(
      fc.asyncProperty(orderPairs, async ([writes, shuffledWrites]) => {
        const expectedHistories = await computeHistories(writes, { computesAfterEachWrite: false });

        expect(await computeHistories(shuffledWrites, { computesAfterEachWrite: true })).toEqual(
          expectedHistories,
        );
      }),
      { seed: 20270110, numRuns: 6, endOnFailure: true },
    );
  },
  PROPERTY_TIMEOUT_MS,
);
