import { selectRows } from '../../database/connection.js';
import { Member, SessionResult } from '../../models/index.js';
import { NotFoundError } from '../../utils/errors.js';
import { rankByEnergy } from '../../utils/ranking.js';

const MONTHLY_TOP_COUNT = 50;

/**
 * Turns `{ memberId, rank, energy }` rows into the riders that serializers/privacy.js takes. An entry's id is its
 * position, so that it cannot link a hidden rider to another leaderboard.
 */
async function loadRiders(rankedRows) {
  const members = await Member.findAll({
    where: { id: rankedRows.map(({ memberId }) => memberId) },
    attributes: ['id', 'fullName', 'displayName', 'photoKey'],
    include: 'privacy',
    raw: true,
    nest: true,
  });
  const membersById = new Map(members.map((member) => [member.id, member]));
  // A member may be erased between the two queries.
  return rankedRows
    .filter(({ memberId }) => membersById.has(memberId))
    .map(({ memberId, rank, energy }, index) => ({
      entryId: index + 1,
      rank,
      energy,
      member: membersById.get(memberId),
    }));
}

/** Returns the ranked riders of a class in which the member has a result. */
export async function getFinalLeaderboard({ memberId, classId }) {
  const results = await SessionResult.findAll({
    where: { classId },
    attributes: ['memberId', 'rank', 'energy'],
    order: ['rank', ['energy', 'DESC'], 'id'],
    raw: true,
  });
  if (!results.some((result) => result.memberId === memberId)) throw new NotFoundError('Class');
  return loadRiders(results.filter(({ rank }) => rank !== null));
}

/** Returns the studio's top riders of `month` ('yyyy-MM'), then the member when ranked lower. */
export async function getMonthlyLeaderboard({ memberId, studioId, month }) {
  const totals = await selectRows(
    `SELECT member_id AS "memberId", sum(energy) AS energy
     FROM session_results
     WHERE studio_id = $studioId AND has_bike_data
       AND local_date >= $firstDate::date AND local_date < ($firstDate::date + interval '1 month')::date
     GROUP BY member_id ORDER BY member_id`,
    { studioId, firstDate: `${month}-01` },
  );
  const visibleRows = rankByEnergy(totals).filter(
    (row, index) => index < MONTHLY_TOP_COUNT || row.memberId === memberId,
  );
  return { riderCount: totals.length, riders: await loadRiders(visibleRows) };
}
