import { addSeconds, subMinutes } from 'date-fns';
import { selectRows } from '../../src/database/connection.js';
import { createTestBooking, createTestClass, createTestMember, createTestStudio } from './factories.js';
import { openLiveSocket } from './liveSocket.js';

export function createSample(member, t, readings = {}) {
  return { memberId: member.id, t, energy: t, ...readings };
}

/**
 * Creates a class that started 10 minutes ago, with one checked-in member for each entry of `riders`, and returns it
 * with the actions of its studio and riders.
 */
export async function createLiveClass(server, { riders = [{}], ...attributes } = {}) {
  const studio = await createTestStudio();
  const startedAt = subMinutes(new Date(), 10);
  const classSession = await createTestClass({
    studio,
    state: 'live',
    startAt: startedAt,
    startedAt,
    ...attributes,
  });
  const members = [];
  for (const memberAttributes of riders) {
    members.push(await createTestMember({ studio, ...memberAttributes }));
    await createTestBooking({ classSession, member: members.at(-1) });
  }
  const classId = classSession.id;
  const studioClient = server.createClient(studio);

  return {
    studio,
    classSession,
    classId,
    members,
    postSamples: (...samples) => studioClient.post(`/studio/classes/${classId}/samples`).send({ samples }),
    setState: (state) => studioClient.put(`/studio/classes/${classId}/state`).send({ state }).expect(200),
    getDisplay: () => studioClient.get(`/studio/classes/${classId}/display`),
    createStrapSample: (t, hr) => ({ recordedAt: addSeconds(startedAt, t).toISOString(), hr }),
    selectSampleRows: (table) =>
      selectRows(`SELECT * FROM ${table} WHERE class_id = $1 ORDER BY t`, [classId]),
    /** Resolves with the member's socket after its first classState and leaderboard. */
    async connectRider(member, { target = server, ...webSocketOptions } = {}) {
      const socket = await openLiveSocket(target, { classId, token: member.token }, webSocketOptions);
      const { entries } = await socket.readMessage('leaderboard');
      return { ...socket, initialEntries: entries, initialState: await socket.readMessage('classState') };
    },
  };
}
