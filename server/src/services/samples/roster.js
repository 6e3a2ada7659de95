import { runLiveStatement } from '../../database/livePool.js';
import { SQL_RIDER_STATUSES } from './sqlStatuses.js';

const SELECT_ROSTER = {
  name: 'selectRoster',
  text: `
    SELECT studio_id AS "studioId", state, started_at AS "startedAt", (
      SELECT coalesce(json_agg(json_build_object(
        'entryId', booking.entry_id,
        'member', json_build_object(
          'id', member.id,
          'fullName', member.full_name,
          'displayName', member.display_name,
          'photoKey', member.photo_key,
          'privacy', json_build_object(
            'memberId', member.id,
            'incognito', privacy.incognito,
            'showOnLeaderboard', privacy.show_on_leaderboard,
            'showRealName', privacy.show_real_name,
            'showPhoto', privacy.show_photo,
            'showMetricsOnScreen', privacy.show_metrics_on_screen,
            'updatedAt', privacy.updated_at)),
        'finalRank', result.rank,
        'finalEnergy', result.energy
      ) ORDER BY booking.entry_id), '[]')
      FROM bookings AS booking
      JOIN members AS member ON member.id = booking.member_id
      JOIN privacy_settings AS privacy ON privacy.member_id = booking.member_id
      LEFT JOIN session_results AS result ON result.class_id = $1 AND result.member_id = booking.member_id
      WHERE booking.class_id = $1 AND booking.status IN ${SQL_RIDER_STATUSES}
    ) AS riders
    FROM class_sessions WHERE id = $1`,
};

/**
 * Returns `{ studioId, state, startedAt, riders }`, or null for an unknown class. `riders` maps the id of each
 * checked-in member to `{ entryId, member, finalRank, finalEnergy }`, with `member.privacy`.
 */
export async function findRoster(classId) {
  const [row] = await runLiveStatement(SELECT_ROSTER, [classId]);
  if (!row) return null;
  for (const { member } of row.riders) member.privacy.updatedAt = new Date(member.privacy.updatedAt);
  return { ...row, riders: new Map(row.riders.map((rider) => [rider.member.id, rider])) };
}
