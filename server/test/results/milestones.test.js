import { addDays } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { runInTransaction } from '../../src/database/connection.js';
import { ClassSession, SessionResult } from '../../src/models/index.js';
import { updateMilestones } from '../../src/services/results/updateMilestones.js';
import { createTestBooking } from '../support/factories.js';
import { createFinishedClass, insertStudioSamples, runComputeResults } from '../support/resultFactories.js';
import { setUpTestRider } from './setUpTestRider.js';

const rider = setUpTestRider();

function getDate(dayIndex) {
  return addDays(new Date('2026-01-01T12:00Z'), dayIndex);
}

function createDailyRides(energies) {
  return rider.createResults(energies.map((energy, dayIndex) => ({ energy, date: getDate(dayIndex) })));
}

/** Inserts copies of `result` on the following days in bulk, which is far quicker than finishing each class. */
async function copyRide(result, copyCount) {
  const classAttributes = (await result.getClassSession()).get();
  const classSessions = await ClassSession.bulkCreate(
    Array.from({ length: copyCount }, () => ({ ...classAttributes, id: crypto.randomUUID() })),
  );
  await SessionResult.bulkCreate(
    classSessions.map(({ id }, index) => ({
      ...result.get(),
      id: crypto.randomUUID(),
      classId: id,
      date: getDate(index + 1),
    })),
  );
  await runInTransaction((transaction) => updateMilestones([result.memberId], transaction));
}

async function listMilestones(kind) {
  const { items } = await rider.getBody('/me/milestones');
  return items.filter((milestone) => milestone.kind === kind);
}

async function listThresholds(kind) {
  return (await listMilestones(kind)).map(({ threshold }) => threshold);
}

function correctEnergy(result, energy) {
  return rider.publishResults(result.classId, [{ memberId: rider.member.id, energy }]).expect(200);
}

function setExclusion(result, isExcludedFromBests) {
  return rider.client.put(`/results/${result.id}`).send({ isExcludedFromBests }).expect(200);
}

describe('class counts', () => {
  it('awards the first class, even without bike data', async () => {
    await rider.createResult({ samples: [] });

    expect(await listThresholds('classes')).toEqual([1]);
  });

  it.each([10, 25, 50, 100, 250])('awards %i classes with exactly that ride', async (threshold) => {
    await copyRide(await rider.createResult({ date: getDate(0) }), threshold - 2);
    expect(await listThresholds('classes')).not.toContain(threshold);

    const result = await rider.createResult({ date: getDate(threshold) });

    expect((await listMilestones('classes'))[0]).toMatchObject({ threshold, resultId: result.id });
  });

  it('moves a milestone to an earlier ride that arrives later, under the same id', async () => {
    await rider.createResult({ date: getDate(1) });
    const [{ id }] = await listMilestones('classes');

    const earlierResult = await rider.createResult({ date: getDate(0) });

    expect(await listMilestones('classes')).toMatchObject([
      { id, resultId: earlierResult.id, achievedAt: getDate(0).toISOString() },
    ]);
  });
});

describe('cumulative energy', () => {
  it.each([10_000, 50_000, 100_000])('awards %i kJ with the ride that reaches it', async (threshold) => {
    const results = await createDailyRides([threshold - 0.3, 0.1, 0.1, 0.1]);

    expect((await listMilestones('energy'))[0]).toMatchObject({ threshold, resultId: results[3].id });
  });

  it('awards every threshold that one ride passes', async () => {
    await createDailyRides([60_000]);

    expect(await listThresholds('energy')).toEqual([50_000, 10_000]);
  });

  it('withdraws a milestone that a correction undoes', async () => {
    const [result] = await createDailyRides([10_000]);

    await correctEnergy(result, 1000);

    expect(await listThresholds('energy')).toEqual([]);
  });

  it('lists the thresholds ahead with the progress', async () => {
    await createDailyRides([10_000, 0.5]);

    expect((await rider.getBody('/me/milestones')).upcoming).toEqual([
      ...[10, 25, 50, 100, 250].map((threshold) => ({ kind: 'classes', threshold, progress: 2 })),
      ...[50_000, 100_000].map((threshold) => ({ kind: 'energy', threshold, progress: 10_000.5 })),
    ]);
  });
});

describe('personal bests', () => {
  it.each([
    ['the first ride only sets the baseline', [400], []],
    ['a tie is no personal best', [400, 400], []],
    ['0.1 kJ more is a personal best', [400, 400.1], [400.1]],
    ['a ride must beat every earlier one', [400, 300, 350, 410], [410]],
  ])('%s', async (title, energies, expectedThresholds) => {
    await createDailyRides(energies);

    expect(await listThresholds('pb')).toEqual(expectedThresholds);
  });

  it('compares only rides of the same class type', async () => {
    await rider.createResults([
      { date: getDate(0), energy: 300 },
      { date: getDate(1), energy: 400, classType: 'Sprint' },
    ]);

    expect(await listThresholds('pb')).toEqual([]);
  });

  it('takes no baseline from a ride without bike data', async () => {
    await rider.createResults([{ date: getDate(0), samples: [] }, { date: getDate(1) }]);

    expect(await listThresholds('pb')).toEqual([]);
  });

  it('shows the flag and the milestone on the ride', async () => {
    const [, result] = await createDailyRides([300, 400]);

    expect(await rider.getBody(`/results/${result.id}`)).toMatchObject({
      isPersonalBest: true,
      milestones: [{ kind: 'pb', threshold: 400, classType: 'Climb', localDate: '2026-01-02' }],
    });
  });

  it('withdraws a personal best when a better earlier ride arrives', async () => {
    const [, result] = await createDailyRides([300, 400]);

    await rider.createResult({ date: getDate(-1), energy: 500 });

    expect(await listThresholds('pb')).toEqual([]);
    expect((await result.reload()).isPersonalBest).toBe(false);
  });

  it('keeps the id of a corrected personal best', async () => {
    const [, result] = await createDailyRides([300, 400]);
    const [{ id }] = await listMilestones('pb');

    await correctEnergy(result, 390);

    expect(await listMilestones('pb')).toMatchObject([{ id, threshold: 390 }]);
  });

  it('passes the personal best on when a ride is excluded', async () => {
    const [, faultyResult] = await createDailyRides([300, 2000, 400]);

    const { body } = await setExclusion(faultyResult, true);

    expect(body).toMatchObject({ isExcludedFromBests: true, isPersonalBest: false });
    expect(await listThresholds('pb')).toEqual([400]);
  });

  it('restores the personal best when the ride is included again', async () => {
    const [, result] = await createDailyRides([300, 2000, 400]);
    await setExclusion(result, true);

    await setExclusion(result, false);

    expect(await listThresholds('pb')).toEqual([2000]);
  });

  it('keeps an exclusion through a correction', async () => {
    const [, result] = await createDailyRides([300, 2000]);
    await setExclusion(result, true);

    await correctEnergy(result, 1900);

    expect(await listThresholds('pb')).toEqual([]);
  });
});

it("awards each milestone once when a member's classes finish at once", async () => {
  const { studio, member } = rider;
  const classSessions = [];
  for (const [dayIndex, energy] of [3000, 3500, 4000, 100].entries()) {
    const classSession = await createFinishedClass({ studio, startAt: getDate(dayIndex) });
    await createTestBooking({ classSession, member });
    await insertStudioSamples({ classSession, member }, [{ energy }]);
    classSessions.push(classSession);
  }

  await Promise.all(classSessions.map(runComputeResults));

  expect((await rider.getBody('/me/milestones')).items).toMatchObject([
    { kind: 'energy', threshold: 10_000, localDate: '2026-01-03' },
    { kind: 'pb', threshold: 4000 },
    { kind: 'pb', threshold: 3500 },
    { kind: 'classes', threshold: 1, localDate: '2026-01-01' },
  ]);
});
