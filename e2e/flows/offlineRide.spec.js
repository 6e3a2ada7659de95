import { createMemberClient } from '../../server/dev/apiClients.js';
import { createHeadlessPhone } from '../support/headlessPhone.js';
import { createRiddenClass } from '../support/liveClass.js';
import { test, expect } from '../support/test.js';

const RIDE_SECONDS = 12 * 60;
const OFFLINE_FROM_T = 60;
const RESTART_T = OFFLINE_FROM_T + 5 * 60;
const OFFLINE_UNTIL_T = OFFLINE_FROM_T + 10 * 60;

const getStrapHr = (t) => 110 + ((t * 7) % 70);

async function setUpRide({ backend, studio }) {
  // The class began RIDE_SECONDS ago, so the phones can replay its seconds without waiting for them.
  const { classSession, members, rides } = await createRiddenClass({
    studio,
    riders: [{ maxHr: 190 }, { maxHr: 190 }],
    elapsedSeconds: RIDE_SECONDS,
  });
  await studio.client.setClassState(classSession.id, 'live', RIDE_SECONDS);
  const bikeSamples = rides[0].slice(0, RIDE_SECONDS).map(({ hr, ...sample }) => sample);
  for (const member of members) {
    await studio.client.sendSamples(
      classSession.id,
      bikeSamples.map((sample) => ({ ...sample, memberId: member.id })),
    );
  }

  const clients = members.map((member) => createMemberClient(backend.apiUrl, member.token));
  const liveClass = await clients[0].sendRequest('GET', `/classes/${classSession.id}`);
  const phones = members.map((member) =>
    createHeadlessPhone({ apiUrl: backend.apiUrl, member, classSession: liveClass }),
  );
  await expect.poll(() => phones.every((phone) => phone.isConnected())).toBe(true);

  return {
    phones,
    finishClass: () => studio.client.setClassState(classSession.id, 'finished'),
    recordSeconds(phone, fromT, untilT) {
      for (let t = fromT; t < untilT; t += 1) {
        phone.recordHeartRate(getStrapHr(t), Date.parse(liveClass.startedAt) + t * 1000);
      }
    },
    /** Resolves with both riders' results once both queues are empty, without the fields that identify a rider. */
    async getResults() {
      for (const phone of phones) await expect.poll(phone.countStoredChunks).toBe(0);
      await Promise.all(phones.map((phone) => phone.stop()));
      return Promise.all(
        clients.map(async (client) => {
          const { resultId } = await client.sendRequest('GET', `/classes/${classSession.id}/progress`);
          const { id, memberId, bikeNumber, milestones, ...result } = await client.sendRequest(
            'GET',
            `/results/${resultId}`,
          );
          return result;
        }),
      );
    },
  };
}

for (const { name, returnsBeforeFinish } of [
  { name: 'during the class', returnsBeforeFinish: true },
  { name: 'after the class', returnsBeforeFinish: false },
]) {
  test(`ten minutes offline with a restart, back online ${name}, give the result of an uninterrupted ride`, async ({
    backend,
    studio,
  }) => {
    const { phones, recordSeconds, finishClass, getResults } = await setUpRide({ backend, studio });
    const [steadyPhone, interruptedPhone] = phones;
    recordSeconds(steadyPhone, 0, RIDE_SECONDS);
    await steadyPhone.uploadBacklog();

    recordSeconds(interruptedPhone, 0, OFFLINE_FROM_T);
    interruptedPhone.setAirplaneMode(true);
    recordSeconds(interruptedPhone, OFFLINE_FROM_T, RESTART_T);
    await interruptedPhone.restart();
    recordSeconds(interruptedPhone, RESTART_T, OFFLINE_UNTIL_T);
    if (returnsBeforeFinish) interruptedPhone.setAirplaneMode(false);
    recordSeconds(interruptedPhone, OFFLINE_UNTIL_T, RIDE_SECONDS);
    await interruptedPhone.uploadBacklog();
    await finishClass();
    if (!returnsBeforeFinish) interruptedPhone.setAirplaneMode(false);

    const [steadyResult, interruptedResult] = await getResults();
    expect(interruptedResult).toEqual(steadyResult);
    expect(interruptedResult.series.hr.slice(0, RIDE_SECONDS)).toEqual(
      Array.from({ length: RIDE_SECONDS }, (value, t) => getStrapHr(t)),
    );
  });
}
