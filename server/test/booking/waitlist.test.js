import { subMinutes } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { createScenario } from '../support/bookingScenario.js';
import { runDueJobs } from '../support/jobs.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

/** One member holds the only spot, and two wait. */
async function createFullClass() {
  const scenario = await createScenario(server, { capacity: 1 });
  const [spotHolder, first, second] = await scenario.addBookedMembers(3);
  const deadline = subMinutes(scenario.classSession.startAt, 120);
  return { ...scenario, spotHolder, first, second, deadline };
}

describe('the waitlist', () => {
  it('gives positions in order of arrival', async () => {
    const { second } = await createFullClass();

    expect(await second.getClass()).toMatchObject({
      bookedCount: 1,
      waitlistCount: 2,
      booking: { status: 'waitlisted', waitlistPos: 2 },
    });
  });

  it('promotes and notifies position 1 when a booking is cancelled', async () => {
    const { spotHolder, first, second } = await createFullClass();

    await spotHolder.cancel();

    expect(await first.getBooking()).toMatchObject({ status: 'booked', waitlistPos: null });
    expect(await first.getInboxKinds()).toEqual(['promotion']);
    expect((await second.getBooking()).waitlistPos).toBe(1);
  });

  it('closes the gap when a member leaves it', async () => {
    const { first, second } = await createFullClass();

    await first.cancel();

    expect((await second.getBooking()).waitlistPos).toBe(1);
  });

  it('fills a raised capacity', async () => {
    const { changeClass } = await createFullClass();

    expect((await changeClass({ capacity: 5 })).body).toMatchObject({ bookedCount: 3, waitlistCount: 0 });
  });

  it('promotes nobody until bookedCount is below a lowered capacity', async () => {
    const { addBookedMembers, changeClass } = await createScenario(server, { capacity: 2 });
    const [firstHolder, secondHolder, waitlistedMember] = await addBookedMembers(3);
    await changeClass({ capacity: 1 });

    await firstHolder.cancel();
    expect((await waitlistedMember.getBooking()).status).toBe('waitlisted');
    await secondHolder.cancel();
    expect((await waitlistedMember.getBooking()).status).toBe('booked');
  });

  it('promotes nobody from startAt', async () => {
    const { changeClass, setClockFromStart } = await createFullClass();
    setClockFromStart(0);

    expect((await changeClass({ capacity: 5 })).body).toMatchObject({ bookedCount: 1, waitlistCount: 2 });
  });
});

describe('a waitlist deadline', () => {
  it('removes and notifies the member when it passes', async () => {
    const { first, second, deadline, setClockFromStart } = await createFullClass();
    await first.setDeadline(deadline);

    setClockFromStart(-120);
    await runDueJobs(server);

    expect((await first.getBooking()).status).toBe('cancelled');
    expect(await first.getInboxKinds()).toEqual(['waitlistExpired']);
    expect((await second.getBooking()).waitlistPos).toBe(1);
  });

  it('prevents promotion even before its job has run', async () => {
    const { spotHolder, first, second, deadline, setClockFromStart } = await createFullClass();
    await first.setDeadline(deadline);

    setClockFromStart(-120);
    await spotHolder.cancel();

    expect((await first.getBooking()).status).toBe('cancelled');
    expect((await second.getBooking()).status).toBe('booked');
  });

  it('has no effect once cleared', async () => {
    const { first, deadline, setClockFromStart } = await createFullClass();
    await first.setDeadline(deadline);
    await first.setDeadline(null);

    setClockFromStart(-119);
    await runDueJobs(server);

    expect((await first.getBooking()).status).toBe('waitlisted');
  });

  it('has no effect on a member who was promoted in time', async () => {
    const { spotHolder, first, deadline, setClockFromStart } = await createFullClass();
    await first.setDeadline(deadline);
    await spotHolder.cancel();

    setClockFromStart(-119);
    await runDueJobs(server);

    expect((await first.getBooking()).status).toBe('booked');
  });

  it.each([
    [600, 'Choose a time in the future.'],
    [0, 'Choose a time before the class starts.'],
  ])('is refused %i minutes before the start', async (minutes, reason) => {
    const { first, classSession } = await createFullClass();

    const response = await first.setDeadline(subMinutes(classSession.startAt, minutes));

    expect(response).toMatchObject({ status: 400, body: { reason } });
  });

  it('is refused for a booking that holds a spot', async () => {
    const { spotHolder, deadline } = await createFullClass();

    expect((await spotHolder.setDeadline(deadline)).body.code).toBe('not_waitlisted');
  });
});
