import { subDays } from 'date-fns';
import { expect, it } from 'vitest';
import { runInTransaction } from '../../src/database/connection.js';
import { deleteExpiredSamples } from '../../src/services/samples/deleteExpiredSamples.js';
import { deleteMemberSamples } from '../../src/services/samples/deleteMemberSamples.js';
import { uploadStrapSamples } from '../../src/services/samples/strapSamples.js';
import { createLiveClass, createSample } from '../support/liveClass.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

/** Returns a class of two riders, each with one row in each of the three sample tables. */
async function createClassWithSamples() {
  const liveClass = await createLiveClass(server, { riders: [{}, {}] });
  const { classId, members, postSamples, createStrapSample, selectSampleRows } = liveClass;
  for (const member of members) {
    await postSamples(createSample(member, 1));
    await uploadStrapSamples({ memberId: member.id, classId, samples: [createStrapSample(1, 140)] });
  }
  const selectAllRows = async () =>
    (await Promise.all(['live_samples', 'strap_samples', 'live_rides'].map(selectSampleRows))).flat();
  return { ...liveClass, selectAllRows };
}

it("deletes one member's samples and keeps the others'", async () => {
  const { members, selectAllRows } = await createClassWithSamples();

  await runInTransaction((transaction) => deleteMemberSamples(members[0].id, transaction));

  expect((await selectAllRows()).map((row) => row.member_id)).toEqual(Array(3).fill(members[1].id));
});

it.each([
  ['finished 8 days ago', 0, { state: 'finished', finishedAt: subDays(new Date(), 8) }],
  ['finished 6 days ago', 6, { state: 'finished', finishedAt: subDays(new Date(), 6) }],
  ['was cancelled 8 days ago', 0, { state: 'cancelled', startAt: subDays(new Date(), 8) }],
  ['is still live after 8 days', 6, { startAt: subDays(new Date(), 8) }],
])('of a class that %s keeps %i rows', async (_, expectedRowCount, attributes) => {
  const { classSession, selectAllRows } = await createClassWithSamples();
  await classSession.update(attributes);

  await deleteExpiredSamples();

  expect(await selectAllRows()).toHaveLength(expectedRowCount);
});
