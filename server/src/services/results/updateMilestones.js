import { selectRows } from '../../database/connection.js';
import { Milestone, SessionResult } from '../../models/index.js';

export const MILESTONE_THRESHOLDS = {
  classes: [1, 10, 25, 50, 100, 250],
  energy: [10_000, 50_000, 100_000],
};

// Energy is summed in whole steps of 0.1 kJ, so that rides which add up to exactly a threshold reach it.
const EXPECTED_MILESTONES_SQL = `
  WITH rides AS (
    SELECT id, member_id, date, energy,
      has_bike_data AND NOT is_excluded_from_bests AS is_eligible,
      row_number() OVER history AS class_count,
      sum(round(energy * 10)::integer) OVER history AS total_energy_steps,
      max(energy) FILTER (WHERE has_bike_data AND NOT is_excluded_from_bests) OVER earlier_of_type AS previous_best
    FROM session_results
    WHERE member_id = ANY($memberIds::uuid[])
    WINDOW
      history AS (PARTITION BY member_id ORDER BY date, class_id),
      earlier_of_type AS (
        PARTITION BY member_id, class_type ORDER BY date GROUPS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING)
  )
  SELECT member_id AS "memberId", id AS "resultId", date AS "achievedAt", 'pb' AS kind, energy AS threshold
  FROM rides WHERE is_eligible AND energy > previous_best
  UNION ALL
  SELECT member_id, id, date, 'classes', class_count
  FROM rides WHERE class_count = ANY($classes::integer[])
  UNION ALL
  SELECT member_id, id, date, 'energy', threshold
  FROM rides JOIN unnest($energy::integer[]) AS threshold
    ON total_energy_steps >= threshold * 10 AND total_energy_steps - round(energy * 10) < threshold * 10`;

/** What stays the same about a milestone when a correction changes its energy or moves it to another ride. */
function getMilestoneKey({ kind, memberId, threshold, resultId }) {
  return kind === 'pb' ? resultId : `${memberId} ${kind} ${threshold}`;
}

function hasChanged(storedMilestone, { resultId, threshold }) {
  return storedMilestone.resultId !== resultId || storedMilestone.threshold !== threshold;
}

async function setPersonalBestFlags(milestones, isPersonalBest, transaction) {
  const resultIds = milestones.filter(({ kind }) => kind === 'pb').map(({ resultId }) => resultId);
  await SessionResult.update({ isPersonalBest }, { where: { id: resultIds }, transaction });
}

/**
 * Derives the members' milestones and isPersonalBest flags from their whole history and writes only the
 * differences, so that a milestone keeps its id. The caller holds the members' locks.
 */
export async function updateMilestones(memberIds, transaction) {
  const expectedMilestones = await selectRows(
    EXPECTED_MILESTONES_SQL,
    { memberIds, ...MILESTONE_THRESHOLDS },
    { transaction },
  );
  const storedMilestones = await Milestone.findAll({
    where: { memberId: memberIds },
    raw: true,
    transaction,
  });
  const unmatchedByKey = new Map(
    storedMilestones.map((milestone) => [getMilestoneKey(milestone), milestone]),
  );

  const newMilestones = [];
  for (const expectedMilestone of expectedMilestones) {
    const key = getMilestoneKey(expectedMilestone);
    const storedMilestone = unmatchedByKey.get(key);
    unmatchedByKey.delete(key);
    if (!storedMilestone) {
      newMilestones.push(expectedMilestone);
    } else if (hasChanged(storedMilestone, expectedMilestone)) {
      await Milestone.update(expectedMilestone, { where: { id: storedMilestone.id }, transaction });
    }
  }
  const obsoleteMilestones = [...unmatchedByKey.values()];

  await Milestone.destroy({ where: { id: obsoleteMilestones.map(({ id }) => id) }, transaction });
  await Milestone.bulkCreate(newMilestones, { transaction });
  await setPersonalBestFlags(obsoleteMilestones, false, transaction);
  await setPersonalBestFlags(newMilestones, true, transaction);
}
