import { expect, it } from 'vitest';
import {
  createTestBooking,
  createTestClass,
  createTestMember,
  createTestStudio,
} from '../support/factories.js';
import {
  createFinishedClass,
  findTestResult,
  insertStudioSamples,
  runComputeResults,
} from '../support/resultFactories.js';
import { setUpTestRider } from './setUpTestRider.js';

const rider = setUpTestRider();
const samples = [{ energy: 100, powerW: 200, distanceKm: 5, calories: 110 }];

function publishTotals(classId, totals) {
  return rider.publishResults(classId, [{ memberId: rider.member.id, ...totals }]);
}

it('overrides the computed totals', async () => {
  const result = await rider.createResult({ samples });
  const totals = { energy: 400, distanceKm: 20, calories: 450, avgPowerW: 150 };

  await publishTotals(result.classId, totals).expect(200, { storedCount: 1, skippedCount: 0 });

  expect(await result.reload()).toMatchObject(totals);
});

it('returns to the computed value for a total that a correction omits', async () => {
  const result = await rider.createResult({ samples });
  await publishTotals(result.classId, { energy: 400, distanceKm: 20 });

  await publishTotals(result.classId, { energy: 90 });

  expect(await result.reload()).toMatchObject({ energy: 90, distanceKm: 5 });
});

it('keeps published totals through a late upload', async () => {
  const result = await rider.createResult({ samples });
  const classSession = await result.getClassSession();
  await publishTotals(classSession.id, { energy: 90 });

  await insertStudioSamples({ classSession, member: rider.member }, [{ t: 1, energy: 500, powerW: 300 }]);
  await runComputeResults(classSession);

  expect(await result.reload()).toMatchObject({ energy: 90, avgPowerW: 250 });
});

it('ranks a rider who had no bike data', async () => {
  const result = await rider.createResult({ samples: [] });

  await publishTotals(result.classId, { energy: 400 });

  expect(await result.reload()).toMatchObject({ rank: 1, riders: 1, calories: 400 });
});

it('applies totals published during the class at its finish', async () => {
  const { studio, member } = rider;
  const classSession = await createTestClass({ studio, state: 'live', startedAt: new Date() });
  await createTestBooking({ classSession, member });
  await publishTotals(classSession.id, { energy: 400 });
  expect(await findTestResult({ classSession, member })).toBeNull();

  await runComputeResults(await classSession.update({ state: 'finished', finishedAt: new Date() }));

  expect((await findTestResult({ classSession, member })).energy).toBe(400);
});

it("keeps a no-show's totals for a late check-in", async () => {
  const { studio, member } = rider;
  const classSession = await createFinishedClass({ studio });
  const booking = await createTestBooking({ classSession, member, status: 'noShow' });
  await publishTotals(classSession.id, { energy: 400 });
  expect(await findTestResult({ classSession, member })).toBeNull();

  await booking.update({ status: 'checkedIn', entryId: 1 });
  await runComputeResults(classSession);

  expect((await findTestResult({ classSession, member })).energy).toBe(400);
});

it('skips a member without a spot', async () => {
  const { classId } = await rider.createResult();
  const stranger = await createTestMember({ studio: rider.studio });

  const { body } = await rider.publishResults(classId, [{ memberId: stranger.id, energy: 400 }]);

  expect(body).toEqual({ storedCount: 0, skippedCount: 1 });
});

it('takes the last entry for a member who is named twice', async () => {
  const result = await rider.createResult();
  const entries = [100, 200].map((energy) => ({ memberId: rider.member.id, energy }));

  await rider.publishResults(result.classId, entries).expect(200, { storedCount: 1, skippedCount: 1 });

  expect((await result.reload()).energy).toBe(200);
});

it.each(['scheduled', 'cancelled'])('refuses a %s class', async (state) => {
  const classSession = await createTestClass({ studio: rider.studio, state });

  expect((await publishTotals(classSession.id, { energy: 400 })).status).toBe(409);
});

it("answers 404 for another studio's class", async () => {
  const { classId } = await rider.createResult({ studio: await createTestStudio() });

  expect((await publishTotals(classId, { energy: 1 })).status).toBe(404);
});
