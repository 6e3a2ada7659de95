import { Op } from 'sequelize';
import { Booking, Studio } from '../../models/index.js';
import { createBikeChangedMessage } from '../notifications/messages.js';
import { notifyMembers } from '../notifications/notifyMembers.js';
import { changeBooking } from './changeBooking.js';
import { assertHoldsSpot, createRefusal } from './refusals.js';

const DEFAULT_COLUMN_COUNT = 6;

function getBikeLayout({ bikeLayout, capacity }) {
  return {
    bikeCount: capacity,
    columnCount: Math.min(capacity, DEFAULT_COLUMN_COUNT),
    unavailableBikeNumbers: [],
    ...bikeLayout,
  };
}

export function listUsableBikeNumbers(classSession) {
  const { bikeCount, unavailableBikeNumbers } = getBikeLayout(classSession);
  return Array.from({ length: bikeCount }, (_, index) => index + 1).filter(
    (bikeNumber) => !unavailableBikeNumbers.includes(bikeNumber),
  );
}

async function listTakenBikeNumbers(classSession, transaction) {
  const bookings = await Booking.findAll({
    attributes: ['bikeNumber'],
    where: { classId: classSession.id, bikeNumber: { [Op.ne]: null } },
    order: ['bikeNumber'],
    raw: true,
    transaction,
  });
  return bookings.map(({ bikeNumber }) => bikeNumber);
}

async function hasNumberedBikes(classSession, transaction) {
  return (await Studio.findByPk(classSession.studioId, { transaction })).hasNumberedBikes;
}

export async function getBikeMap(classSession) {
  return { ...getBikeLayout(classSession), takenBikeNumbers: await listTakenBikeNumbers(classSession) };
}

/** Returns null when the bikes have no numbers, or when a lowered capacity leaves more riders than bikes. */
export async function findLowestFreeBikeNumber(classSession, transaction) {
  if (!(await hasNumberedBikes(classSession, transaction))) return null;
  const takenBikeNumbers = await listTakenBikeNumbers(classSession, transaction);
  return (
    listUsableBikeNumbers(classSession).find((bikeNumber) => !takenBikeNumbers.includes(bikeNumber)) ?? null
  );
}

export function pickBike({ memberId, bookingId, bikeNumber }) {
  return changeBooking({ memberId, bookingId }, async (booking, classSession, transaction) => {
    if (booking.bikeNumber === bikeNumber) return;
    if (!(await hasNumberedBikes(classSession, transaction))) throw createRefusal('bikes_not_numbered');
    assertHoldsSpot(booking);
    if (!classSession.isUpcoming) throw createRefusal('bike_change_closed');
    if (!listUsableBikeNumbers(classSession).includes(bikeNumber)) throw createRefusal('bike_unavailable');
    const takenBikeNumbers = await listTakenBikeNumbers(classSession, transaction);
    if (takenBikeNumbers.includes(bikeNumber)) throw createRefusal('bike_taken');
    await booking.update({ bikeNumber }, { transaction });
  });
}

/** Takes members off the bikes that the class's layout lacks. A checked-in rider gets the lowest free one instead. */
export async function vacateUnusableBikes(classSession, transaction) {
  const bookings = await Booking.findAll({
    where: { classId: classSession.id, bikeNumber: { [Op.notIn]: listUsableBikeNumbers(classSession) } },
    order: ['bikeNumber'],
    transaction,
  });
  for (const booking of bookings) {
    const isCheckedIn = booking.status === 'checkedIn';
    const bikeNumber = isCheckedIn ? await findLowestFreeBikeNumber(classSession, transaction) : null;
    await booking.update({ bikeNumber }, { transaction });
  }
  await notifyMembers(classSession, bookings, createBikeChangedMessage, transaction);
}
