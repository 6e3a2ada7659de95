import { randomUUID } from 'node:crypto';
import { addHours } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { runInTransaction } from '../../src/database/connection.js';
import { cancelUpcomingBookings } from '../../src/services/booking/cancelUpcomingBookings.js';
import { createScenario } from '../support/bookingScenario.js';
import { setClock } from '../support/clock.js';
import { createTestStudio } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

describe('booking', () => {
  it('takes a spot in an open class', async () => {
    const { addMember } = await createScenario(server);
    const member = await addMember();

    expect(await member.book()).toMatchObject({ status: 201, body: { status: 'booked', waitlistPos: null } });
    expect((await member.getClass()).bookedCount).toBe(1);
  });

  it('returns the existing booking when repeated, even after the start', async () => {
    const { addBookedMembers, setClockFromStart } = await createScenario(server);
    const [member] = await addBookedMembers(1);
    const { bookingId } = member;
    setClockFromStart(1);

    expect(await member.book()).toMatchObject({ status: 200, body: { id: bookingId } });
    expect((await member.getClass()).bookedCount).toBe(1);
  });

  it('refuses with "Class is full" only when the waitlist is full too', async () => {
    const { addBookedMembers, addMember } = await createScenario(server, {
      capacity: 1,
      waitlistCapacity: 1,
    });
    await addBookedMembers(2);

    expect(await (await addMember()).book()).toMatchObject({
      status: 409,
      body: { reason: 'Class is full' },
    });
  });

  it('opens at bookingOpensAt', async () => {
    const bookingOpensAt = addHours(new Date(), 1);
    const member = await (await createScenario(server, { bookingOpensAt })).addMember();

    expect((await member.book()).body.code).toBe('booking_not_open');
    setClock(bookingOpensAt);
    expect((await member.book()).status).toBe(201);
  });

  it('closes at startAt', async () => {
    const { addMember, setClockFromStart } = await createScenario(server);
    setClockFromStart(0);

    expect((await (await addMember()).book()).body.reason).toBe('Booking window closed');
  });

  it('closes when the class goes live early', async () => {
    const { addMember, setState } = await createScenario(server);
    await setState('live');

    expect((await (await addMember()).book()).body.reason).toBe('Booking window closed');
  });

  it("answers 404 for another studio's class", async () => {
    const { addMember } = await createScenario(server);
    const member = await addMember({ studio: await createTestStudio() });

    expect((await member.book()).status).toBe(404);
  });

  it('answers 404 for an unknown class', async () => {
    const { client } = await (await createScenario(server)).addMember();

    expect((await client.post('/bookings').send({ classId: randomUUID() })).status).toBe(404);
  });
});

describe('cancellation', () => {
  it('frees the spot once, however often it is repeated', async () => {
    const [member] = await (await createScenario(server)).addBookedMembers(2);
    await member.cancel();

    expect(await member.cancel()).toMatchObject({ status: 200, body: { status: 'cancelled' } });
    expect((await member.getClass()).bookedCount).toBe(1);
  });

  it('allows a new booking afterwards', async () => {
    const [member] = await (await createScenario(server)).addBookedMembers(1);
    await member.cancel();

    const { body: booking } = await member.book();

    expect(await member.getBooking()).toEqual({ ...booking, status: 'booked' });
  });

  it('is refused from startAt', async () => {
    const { addBookedMembers, setClockFromStart } = await createScenario(server);
    const [member] = await addBookedMembers(1);
    setClockFromStart(0);

    expect((await member.cancel()).body.code).toBe('cancellation_closed');
  });

  it("answers 404 for another member's booking", async () => {
    const [owner, otherMember] = await (await createScenario(server)).addBookedMembers(2);

    expect((await otherMember.client.delete(`/bookings/${owner.bookingId}`)).status).toBe(404);
  });
});

describe('cancelUpcomingBookings', () => {
  function cancelAll({ member }, studioId) {
    return runInTransaction((transaction) =>
      cancelUpcomingBookings({ memberId: member.id, studioId }, transaction),
    );
  }

  it('passes the spot to the waitlist', async () => {
    const [member, waitlistedMember] = await (
      await createScenario(server, { capacity: 1 })
    ).addBookedMembers(2);

    await cancelAll(member);

    expect((await waitlistedMember.getBooking()).status).toBe('booked');
  });

  it('keeps the booking of a class that has started', async () => {
    const { addBookedMembers, setState } = await createScenario(server);
    const [member] = await addBookedMembers(1);
    await setState('live');

    await cancelAll(member);

    expect((await member.getBooking()).status).toBe('booked');
  });

  it('keeps the bookings at studios other than studioId', async () => {
    const [member] = await (await createScenario(server)).addBookedMembers(1);

    await cancelAll(member, randomUUID());

    expect((await member.getBooking()).status).toBe('booked');
  });
});
