import { Op } from 'sequelize';
import { expect, it } from 'vitest';
import { selectRows } from '../../src/database/connection.js';
import { Booking, ClassSession, Notification } from '../../src/models/index.js';

// 1006 is a lost connection, and 1012 asks the app to reconnect.
const RETRYABLE_CLOSE_CODES = [1006, 1012];

function expectSameItems(actualItems, expectedItems) {
  expect(expectedItems.length).toBeGreaterThan(0);
  const sortItems = (items) => items.map((item) => JSON.stringify(item)).sort();
  expect(sortItems(actualItems)).toEqual(sortItems(expectedItems));
}

/** Registers the tests that every scenario must pass, whatever its fault. */
export function registerInvariantTests(scenario) {
  const { api, deployment, liveTraffic, bookingTraffic } = scenario;

  it('stores every studio sample', async () => {
    const expectedRows = liveTraffic.studios.flatMap(({ liveClass, sentSeconds }) =>
      liveClass.members.flatMap(({ id }) => sentSeconds.map((t) => ({ id, t }))),
    );

    expectSameItems(await selectRows('SELECT member_id AS id, t FROM live_samples'), expectedRows);
  });

  it("counts a retried studio sample once in the rider's totals", async () => {
    const expectedRows = liveTraffic.studios.flatMap(({ liveClass, sentSeconds }) =>
      liveClass.members.map(({ id }) => ({ id, count: sentSeconds.length })),
    );

    const rows = await selectRows('SELECT member_id AS id, power_count AS count FROM live_rides');
    expectSameItems(rows, expectedRows);
  });

  it('stores every strap sample', async () => {
    const expectedRows = liveTraffic.riders.flatMap(({ member, recordedSamples }) =>
      recordedSamples.map(({ t, hr }) => ({ id: member.id, t, hr })),
    );

    expectSameItems(await selectRows('SELECT member_id AS id, t, hr FROM strap_samples'), expectedRows);
  });

  it('holds exactly the acknowledged bookings and cancellations', async () => {
    const bookings = await Booking.findAll({ where: { classId: bookingTraffic.classId } });

    expectSameItems(
      bookings.map(({ id, status }) => ({ id, isCancelled: status === 'cancelled' })),
      bookingTraffic.acknowledgedBookings,
    );
  });

  it('leaves the class exactly full', async () => {
    const { id, capacity, bookedCount } = await ClassSession.findByPk(bookingTraffic.classId);

    const rowCount = await Booking.count({ where: { classId: id, status: 'booked' } });
    expect({ bookedCount, rowCount }).toEqual({ bookedCount: capacity, rowCount: capacity });
  });

  it('writes one inbox entry per promotion', async () => {
    const query = { attributes: ['memberId'], raw: true };

    expectSameItems(
      await Notification.findAll({ ...query, where: { kind: 'promotion' } }),
      await Booking.findAll({ ...query, where: { promotedAt: { [Op.ne]: null } } }),
    );
  });

  it('delivers every acknowledged reset mail', () => {
    const expectedRecipients = bookingTraffic.acknowledgedMailRecipients;

    expectSameItems(
      expectedRecipients.filter((email) => deployment.mailRecipients.includes(email)),
      expectedRecipients,
    );
  });

  it('refuses a request only with 503', () => {
    expect(api.failureMessages.filter((message) => /answered (?!503)/.test(message))).toEqual([]);
  });

  it('closes a socket only with a code after which the app reconnects', () => {
    expect(liveTraffic.listCloseCodes().filter((code) => !RETRYABLE_CLOSE_CODES.includes(code))).toEqual([]);
  });

  it('keeps both server processes running until SIGTERM', () => {
    expect(scenario.exitCodes).toEqual([0, 0]);
  });
}
