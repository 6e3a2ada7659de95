import { selectRows } from '../../database/connection.js';
import { Milestone } from '../../models/index.js';
import { MILESTONE_THRESHOLDS } from './updateMilestones.js';

/** Returns the member's progress by milestone kind. */
async function getProgress(memberId) {
  const [progress] = await selectRows(
    `SELECT count(*)::integer AS classes, coalesce(round(sum(energy)::numeric, 1), 0)::float AS energy
     FROM session_results WHERE member_id = $memberId`,
    { memberId },
  );
  return progress;
}

export async function listMilestones(memberId) {
  const [achieved, progress] = await Promise.all([
    Milestone.findAll({
      where: { memberId },
      include: { association: 'result', attributes: ['classType', 'localDate'] },
      order: [['achievedAt', 'DESC'], 'kind', ['threshold', 'DESC']],
    }),
    getProgress(memberId),
  ]);
  const upcoming = Object.entries(MILESTONE_THRESHOLDS).flatMap(([kind, thresholds]) =>
    thresholds
      .filter((threshold) => threshold > progress[kind])
      .map((threshold) => ({ kind, threshold, progress: progress[kind] })),
  );
  return { achieved, upcoming };
}
