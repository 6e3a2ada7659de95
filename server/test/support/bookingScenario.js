import { addMinutes } from 'date-fns';
import { expect } from 'vitest';
import { SPOT_STATUSES } from '../../src/models/Booking.js';
import { Booking, Notification } from '../../src/models/index.js';
import { setClock } from './clock.js';
import { createTestClass, createTestMember, createTestStudio } from './factories.js';

/** Returns the body of the `PUT /studio/classes/:id` request that would create `classSession`. */
export function createClassBody(classSession) {
  const { instructorId, name, classType, room, startAt, durationMin, capacity, bikeLayout } = classSession;
  return { instructorId, name, classType, room, startAt, durationMin, capacity, bikeLayout };
}

/** Adds the member's HTTP calls, which act on the latest booking that `book` returned. */
function createMemberActions(client, member, classId) {
  const actions = {
    member,
    client,
    async book() {
      const response = await client.post('/bookings').send({ classId });
      if (response.ok) actions.bookingId = response.body.id;
      return response;
    },
    cancel: () => client.delete(`/bookings/${actions.bookingId}`),
    checkIn: () => client.post(`/bookings/${actions.bookingId}/checkin`),
    pickBike: (bikeNumber) => client.put(`/bookings/${actions.bookingId}/bike`).send({ bikeNumber }),
    setDeadline: (waitlistExpiresAt) =>
      client.put(`/bookings/${actions.bookingId}/waitlist`).send({ waitlistExpiresAt }),
    getClass: async () => (await client.get(`/classes/${classId}`).expect(200)).body,
    getBooking: async () => (await actions.getClass()).booking,
    getInbox: async () => (await client.get('/me/notifications').expect(200)).body.items,
    getInboxKinds: async () => (await actions.getInbox()).map(({ kind }) => kind),
  };
  return actions;
}

/** Creates a studio with one class, and returns both with the calls that a test makes about that class. */
export async function createScenario(server, { studio: studioAttributes, ...classAttributes } = {}) {
  const studio = await createTestStudio(studioAttributes);
  const classSession = await createTestClass({ studio, ...classAttributes });
  const studioClient = server.createClient(studio);
  const classPath = `/studio/classes/${classSession.id}`;

  async function addMember(attributes) {
    const member = await createTestMember({ studio, ...attributes });
    return createMemberActions(server.createClient(member), member, classSession.id);
  }

  async function addBookedMembers(memberCount) {
    const members = [];
    while (members.length < memberCount) {
      members.push(await addMember());
      expect((await members.at(-1).book()).status).toBe(201);
    }
    return members;
  }

  return {
    studio,
    classSession,
    studioClient,
    addMember,
    addMembers: (memberCount) => Promise.all(Array.from({ length: memberCount }, () => addMember())),
    /** Books in order, so the members past the class's capacity are waitlisted. */
    addBookedMembers,
    changeClass: (changes) =>
      studioClient.put(classPath).send({ ...createClassBody(classSession), ...changes }),
    setState: (state, fields) => studioClient.put(`${classPath}/state`).send({ state, ...fields }),
    checkInAtStudio: ({ bookingId }) => studioClient.post(`/studio/bookings/${bookingId}/checkin`),
    setClockFromStart: (minutes) => setClock(addMinutes(classSession.startAt, minutes)),
  };
}

/** Checks what must hold for an upcoming class after any change, and returns its bookings. */
export async function expectConsistentClass(classSession) {
  await classSession.reload();
  const where = { classId: classSession.id };
  const bookings = await Booking.findAll({ where, order: ['waitlistPos'] });
  const spotBookings = bookings.filter(({ status }) => SPOT_STATUSES.includes(status));
  const waitlist = bookings.filter(({ status }) => status === 'waitlisted');
  const activeMemberIds = [...spotBookings, ...waitlist].map(({ memberId }) => memberId);

  expect(classSession.bookedCount).toBe(spotBookings.length);
  expect(waitlist.map(({ waitlistPos }) => waitlistPos)).toEqual(waitlist.map((_, index) => index + 1));
  expect(Math.min(classSession.freeSpotCount, waitlist.length)).toBe(0);
  expect(new Set(activeMemberIds).size).toBe(activeMemberIds.length);
  expect(await Notification.count({ where: { ...where, kind: 'promotion' } })).toBe(
    bookings.filter(({ promotedAt }) => promotedAt).length,
  );
  return { spotBookings, waitlist };
}
