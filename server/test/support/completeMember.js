import { addHours, subMinutes } from 'date-fns';
import { notifyMembers } from '../../src/services/notifications/notifyMembers.js';
import { createTestImage, registerTestMember } from './accountFactories.js';
import { createTestBooking, createTestClass, createTestMember, createTestStudio } from './factories.js';
import { createTestResult, insertStrapSamples } from './resultFactories.js';

async function addWaitlistEntry(client, studio) {
  const classSession = await createTestClass({ studio, capacity: 1 });
  await createTestBooking({ classSession, member: await createTestMember({ studio }), status: 'booked' });
  const { body } = await client.post('/bookings').send({ classId: classSession.id }).expect(201);
  await client
    .put(`/bookings/${body.id}/waitlist`)
    .send({ waitlistExpiresAt: addHours(new Date(), 1) })
    .expect(200);
  return classSession;
}

/** A booked member's samples are stored before any check-in. */
async function addPendingSamples(studioClient, { studio, member }) {
  const startAt = subMinutes(new Date(), 5);
  const classSession = await createTestClass({ studio, state: 'live', startAt, startedAt: startAt });
  await createTestBooking({ classSession, member, status: 'booked' });
  const samples = [{ memberId: member.id, t: 0, energy: 1, powerW: 150 }];
  await studioClient.post(`/studio/classes/${classSession.id}/samples`).send({ samples }).expect(200);
  await insertStrapSamples({ classSession, member }, [{ t: 0, hr: 141 }]);
}

/** Returns a signed-in Member who has rows in every table that can hold a member's data, at two studios. */
export async function createCompleteMember(server, { studio, ...registration }) {
  const member = await registerTestMember(registration);
  const client = server.createClient(member);
  await client.post('/me/studio').send({ joinCode: studio.joinCode }).expect(200);
  await client
    .put('/me/photo')
    .type('image/jpeg')
    .send(await createTestImage().jpeg().toBuffer())
    .expect(200);
  await client.post('/auth/forgot').send({ email: member.email }).expect(204);

  await createTestResult({ member, studio: await createTestStudio(), energy: 300 });
  await createTestResult({ member, studio, samples: [{ powerW: 200 }, { powerW: 220, energy: 0.4 }] });
  await addPendingSamples(server.createClient(studio), { studio, member });
  await client
    .put('/me/device')
    .send({ platform: 'ios', token: `device-${member.id}` })
    .expect(204);
  const classSession = await addWaitlistEntry(client, studio);
  await notifyMembers(classSession, [{ memberId: member.id }], () => ({
    kind: 'reminder',
    title: 'Soon',
    body: 'In 1 hour',
  }));
  return member.reload();
}
