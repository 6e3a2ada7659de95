import { randomInt } from 'node:crypto';
import { Op } from 'sequelize';
import { Booking } from '../../models/index.js';

// Two digits keep the rankUpdate message of a usual class short.
const MIN_ENTRY_ID_COUNT = 99;

/**
 * Returns an unused leaderboard id for the rider of `bikeNumber`. It is random, because check-in also assigns bikes in
 * ascending order: consecutive ids would tell the room which bike an Incognito rider is on.
 */
export async function generateEntryId({ classId, bikeNumber }, transaction) {
  const bookings = await Booking.findAll({
    attributes: ['entryId'],
    where: { classId, entryId: { [Op.ne]: null } },
    raw: true,
    transaction,
  });
  const excludedIds = new Set([bikeNumber, ...bookings.map(({ entryId }) => entryId)]);
  const idCount = Math.max(MIN_ENTRY_ID_COUNT, 2 * excludedIds.size);
  const freeIds = Array.from({ length: idCount }, (_, index) => index + 1).filter(
    (id) => !excludedIds.has(id),
  );
  return freeIds[randomInt(freeIds.length)];
}
