import { addDays } from 'date-fns';
import { beforeEach, describe, expect, it } from 'vitest';
import { PrivacySettings } from '../../src/models/index.js';
import { setClock } from '../support/clock.js';
import {
  createTestBooking,
  createTestClass,
  createTestMember,
  createTestStudio,
} from '../support/factories.js';
import { createFinishedClass, insertStudioSamples, runComputeResults } from '../support/resultFactories.js';
import { setUpTestRider } from './setUpTestRider.js';

const rider = setUpTestRider();

beforeEach(() => setClock('2026-07-15T12:00Z'));

/** Takes `[member, energy]` pairs; a null energy means no bike data. */
async function rideClass(energyByMember) {
  const classSession = await createFinishedClass({ studio: rider.studio });
  for (const [member, energy] of energyByMember) {
    await createTestBooking({ classSession, member });
    await insertStudioSamples({ classSession, member }, energy === null ? [] : [{ energy }]);
  }
  await runComputeResults(classSession);
  return classSession;
}

function createOtherMember(attributes) {
  return createTestMember({ studio: rider.studio, displayName: 'Kit', ...attributes });
}

describe.each([
  ['final leaderboard', async ({ id }) => (await rider.getBody(`/classes/${id}/leaderboard`)).items],
  ['monthly leaderboard', async () => (await rider.getBody('/me/studio')).entries],
])('%s', (title, getEntries) => {
  it('lists the riders with bike data, best first', async () => {
    const classSession = await rideClass([
      [rider.member, 200],
      [await createOtherMember(), 300],
      [await createOtherMember(), null],
    ]);

    expect(await getEntries(classSession)).toMatchObject([
      { entryId: 1, label: 'Kit', rank: 1, energy: 300, isSelf: false },
      { entryId: 2, label: 'SamR', rank: 2, energy: 200, isSelf: true },
    ]);
  });

  it('shares a rank in a tie', async () => {
    const classSession = await rideClass([
      [rider.member, 200],
      [await createOtherMember(), 200],
      [await createOtherMember(), 100],
    ]);

    expect((await getEntries(classSession)).map(({ rank }) => rank)).toEqual([1, 1, 3]);
  });

  it('hides a rider who went incognito after the class', async () => {
    const otherMember = await createOtherMember({
      photoKey: crypto.randomUUID(),
      privacy: { showPhoto: true, showRealName: true },
    });
    const classSession = await rideClass([
      [rider.member, 200],
      [otherMember, 300],
    ]);
    await PrivacySettings.update({ incognito: true }, { where: { memberId: otherMember.id } });

    expect((await getEntries(classSession))[0]).toEqual({
      entryId: 1,
      label: 'Incognito',
      photoUrl: null,
      rank: 1,
      energy: 300,
      hidden: true,
      isSelf: false,
    });
  });
});

it('answers 404 for the leaderboard of a class that the member did not ride', async () => {
  const classSession = await rideClass([[await createOtherMember(), 300]]);

  expect((await rider.client.get(`/classes/${classSession.id}/leaderboard`)).status).toBe(404);
});

describe('studio community', () => {
  it("sums the rides of the studio's calendar month", async () => {
    await rider.createResults([
      { date: '2026-06-30T22:30Z', energy: 1 },
      { date: '2026-06-30T23:30Z', energy: 20 },
      { date: '2026-07-14T07:00Z', energy: 300 },
    ]);

    expect(await rider.getBody('/me/studio')).toMatchObject({ month: '2026-07', entries: [{ energy: 320 }] });
  });

  it('leaves out rides at another studio', async () => {
    await rider.createResult({ studio: await createTestStudio() });

    expect(await rider.getBody('/me/studio')).toMatchObject({ riderCount: 0, entries: [] });
  });

  it("appends the member's row to the top 50", async () => {
    const otherMembers = await Promise.all(Array.from({ length: 51 }, () => createOtherMember()));
    await rideClass([[rider.member, 1], ...otherMembers.map((member, index) => [member, 100 + index])]);

    const { riderCount, entries } = await rider.getBody('/me/studio');

    expect(riderCount).toBe(52);
    expect(entries.slice(49)).toMatchObject([{ rank: 50 }, { rank: 52, isSelf: true }]);
  });

  it("counts an instructor's scheduled classes of the next 7 days and the member's rides", async () => {
    const { studio } = rider;
    const { instructorId } = await rider.createResult();
    await createTestClass({ studio, instructorId });
    await createTestClass({ studio, instructorId, state: 'cancelled' });
    await createTestClass({ studio, instructorId, startAt: addDays(new Date(), 8) });

    expect((await rider.getBody('/me/studio')).instructors).toMatchObject([
      { instructor: { name: 'Maya Chen' }, upcomingClassCount: 1, rideCount: 1 },
    ]);
  });

  it('answers 404 without a home studio', async () => {
    await rider.member.update({ homeStudioId: null });

    expect((await rider.client.get('/me/studio')).status).toBe(404);
  });
});
