import { randomUUID } from 'node:crypto';
import { addHours } from 'date-fns';
import {
  Booking,
  ClassSession,
  Credential,
  Instructor,
  Member,
  PrivacySettings,
} from '../../src/models/index.js';
import { createSession } from '../../src/services/accounts/authentication.js';
import { createStudio } from '../../src/services/studios/createStudio.js';

/** Returns a Studio whose `token` is its API key. */
export async function createTestStudio(attributes = {}) {
  const { studio, apiKey } = await createStudio({
    name: 'Northside Cycle',
    city: 'London',
    timezone: 'Europe/London',
    hasNumberedBikes: false,
    ...attributes,
  });
  return Object.assign(studio, { token: apiKey });
}

/** Returns a signed-in Member with its session `token`. No password matches its credential. */
export async function createTestMember({ studio, privacy, ...attributes } = {}) {
  const credential = await Credential.create({ passwordHash: '' });
  const member = await Member.create({
    authUid: credential.id,
    email: `${randomUUID()}@example.com`,
    fullName: 'Sam Rivera',
    displayName: 'SamR',
    homeStudioId: studio?.id ?? null,
    ...attributes,
  });
  await PrivacySettings.create({ memberId: member.id, ...privacy });
  return Object.assign(member, { token: await createSession(member) });
}

/** Returns a scheduled ClassSession that starts in 3 hours. */
export async function createTestClass({ studio, ...attributes }) {
  const instructorId =
    attributes.instructorId ?? (await Instructor.create({ studioId: studio.id, name: 'Maya Chen' })).id;
  return ClassSession.create({
    studioId: studio.id,
    instructorId,
    name: 'Power Climb',
    classType: 'Climb',
    room: 'Studio 1',
    startAt: addHours(new Date(), 3),
    durationMin: 45,
    capacity: 30,
    ...attributes,
  });
}

/** Writes a booking that holds a spot, whatever the class's state and time. Call it sequentially for one class. */
export async function createTestBooking({ classSession, member, status = 'checkedIn', ...attributes }) {
  await classSession.increment('bookedCount');
  const checkInFields = status === 'checkedIn' && {
    checkedInAt: new Date(),
    entryId: classSession.bookedCount,
  };
  return Booking.create({
    classId: classSession.id,
    memberId: member.id,
    status,
    ...checkInFields,
    ...attributes,
  });
}
