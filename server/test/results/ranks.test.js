import { expect, it } from 'vitest';
import { RIDERS_PER_CHUNK } from '../../src/services/results/computeResults.js';
import { findTestResult, insertStudioSamples, runComputeResults } from '../support/resultFactories.js';
import { setUpFinishedClass } from './setUpFinishedClass.js';

const { createRider, computeResult, getClassSession } = setUpFinishedClass();

async function computeRanks(riders) {
  await runComputeResults(getClassSession());
  const results = await Promise.all(riders.map(findTestResult));
  return results.map((result) => `${result.rank} of ${result.riders}`);
}

async function createRiders(energies) {
  const riders = [];
  for (const energy of energies) riders.push(await createRider([{ energy }]));
  return riders;
}

async function eraseRiderAndFreezeRanks(rider) {
  await runComputeResults(getClassSession());
  await rider.member.destroy();
  await getClassSession().update({ hasFrozenRanks: true });
}

it('shares a rank between riders who tie to 0.1 kJ', async () => {
  const riders = await createRiders([300, 200.01, 200.04, 100]);

  expect(await computeRanks(riders)).toEqual(['1 of 4', '2 of 4', '2 of 4', '4 of 4']);
});

it('ranks a class that exceeds one chunk of riders', async () => {
  const riderCount = RIDERS_PER_CHUNK + 1;
  const riders = await createRiders(Array.from({ length: riderCount }, (_, index) => 500 - index));

  expect(await computeRanks(riders)).toEqual(riders.map((_, index) => `${index + 1} of ${riderCount}`));
});

it('gives a rider without bike data zero energy and no rank', async () => {
  await createRider([{ energy: 100 }]);
  const rider = await createRider([]);

  expect(await computeResult(rider)).toMatchObject({ energy: 0, calories: 0, rank: null, riders: 1 });
});

it('re-ranks the class after a late upload', async () => {
  const riders = await createRiders([200, 100]);
  await runComputeResults(getClassSession());
  await insertStudioSamples(riders[1], [{ t: 1, energy: 250 }]);

  expect(await computeRanks(riders)).toEqual(['2 of 2', '1 of 2']);
});

it('keeps frozen ranks after a late upload', async () => {
  const [winner, ...riders] = await createRiders([300, 200, 100]);
  await eraseRiderAndFreezeRanks(winner);
  await insertStudioSamples(riders[1], [{ t: 1, energy: 250 }]);

  expect(await computeRanks(riders)).toEqual(['2 of 3', '3 of 3']);
});

it('ranks a late check-in without moving frozen ranks', async () => {
  const [winner, runnerUp] = await createRiders([300, 200]);
  await eraseRiderAndFreezeRanks(winner);
  const lateRider = await createRider([{ energy: 100 }]);

  expect(await computeRanks([runnerUp, lateRider])).toEqual(['2 of 2', '3 of 3']);
});
