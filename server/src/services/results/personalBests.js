import { Op } from 'sequelize';
import { selectRows } from '../../database/connection.js';
import { SessionResult } from '../../models/index.js';
import { computeEnergyCurve } from './rideCurves.js';
import { findRideSeries } from './rideSeries.js';

/**
 * Returns the member's SessionResult with the most energy in `classType`, or null. The earliest ride wins a tie.
 *
 * @param before Only rides whose class started before this Date count.
 * @param exceptResultId This ride does not count.
 */
export function findPersonalBest({ memberId, classType, before, exceptResultId }) {
  return SessionResult.findOne({
    where: {
      memberId,
      classType,
      hasBikeData: true,
      isExcludedFromBests: false,
      ...(before && { date: { [Op.lt]: before } }),
      ...(exceptResultId && { id: { [Op.ne]: exceptResultId } }),
    },
    include: { association: 'classSession', attributes: ['name'] },
    order: [['energy', 'DESC'], 'date', 'classId'],
  });
}

/** Returns `{ result, energyCurve }` for the ride that findPersonalBest selects, or null. */
export async function findReferenceRide(criteria) {
  const result = await findPersonalBest(criteria);
  if (!result) return null;
  const { energy } = await findRideSeries(result.id, { attributes: ['energy'] });
  return { result, energyCurve: computeEnergyCurve(result, energy) };
}

/** Returns the ride that findPersonalBest selects for each of the member's class types. */
export function listPersonalBests(memberId) {
  return selectRows(
    `SELECT DISTINCT ON (class_type)
       class_type AS "classType", id AS "resultId", local_date AS "localDate", energy
     FROM session_results
     WHERE member_id = $memberId AND has_bike_data AND NOT is_excluded_from_bests
     ORDER BY class_type, energy DESC, date, class_id`,
    { memberId },
  );
}
