import { runInTransaction } from '../../database/connection.js';
import { SPOT_STATUSES } from '../../models/Booking.js';
import { Booking, PublishedTotals } from '../../models/index.js';
import { ConflictError } from '../../utils/errors.js';
import { lockClassSession } from '../lockClassSession.js';
import { computeResults } from './computeResults.js';

/** Returns one PublishedTotals row per member who has a spot. The last entry for a member wins. */
async function buildTotalsRows(classId, results, transaction) {
  const resultsByMemberId = new Map(results.map((result) => [result.memberId, result]));
  const bookings = await Booking.findAll({
    where: { classId, memberId: [...resultsByMemberId.keys()], status: SPOT_STATUSES },
    transaction,
  });
  return bookings.map(({ memberId }) => {
    const { energy, distanceKm = null, calories = null, avgPowerW = null } = resultsByMemberId.get(memberId);
    return { classId, memberId, energy, distanceKm, calories, avgPowerW };
  });
}

/** Replaces the named riders' published totals. Those of a live class take effect when it finishes. */
export function publishResults({ studioId, classId, results }) {
  return runInTransaction(async (transaction) => {
    const classSession = await lockClassSession({ id: classId, studioId }, transaction);
    if (!['live', 'finished'].includes(classSession.state)) {
      throw new ConflictError(
        'class_not_started',
        `Class state must be live or finished, but is ${classSession.state}`,
      );
    }
    const rows = await buildTotalsRows(classSession.id, results, transaction);
    await PublishedTotals.bulkCreate(rows, {
      updateOnDuplicate: ['energy', 'distanceKm', 'calories', 'avgPowerW'],
      transaction,
    });
    if (classSession.state === 'finished') {
      const correctedMemberIds = rows.map(({ memberId }) => memberId);
      await computeResults(classSession, transaction, { correctedMemberIds });
    }
    return { storedCount: rows.length, skippedCount: results.length - rows.length };
  });
}
