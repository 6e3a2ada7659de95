import { runLiveStatement } from '../../database/livePool.js';
import { hashToken } from '../../utils/tokens.js';
import { SQL_RIDER_STATUSES } from './sqlStatuses.js';

const SELECT_RIDER_SESSION = {
  name: 'selectRiderSession',
  text: `
    SELECT id AS "sessionId", member_id AS "memberId", EXISTS (
      SELECT FROM bookings
      WHERE class_id = $2 AND member_id = sessions.member_id AND status IN ${SQL_RIDER_STATUSES}
    ) AS "isCheckedIn"
    FROM sessions WHERE token_hash = $1`,
};

const SELECT_SESSION_IDS = {
  name: 'selectSessionIds',
  text: 'SELECT id FROM sessions WHERE member_id = $1',
};

/** Returns `{ sessionId, memberId, isCheckedIn }`, or null for an invalid token. `classId` may be null. */
export async function findRiderSession({ token, classId }) {
  const [row] = await runLiveStatement(SELECT_RIDER_SESSION, [hashToken(token), classId]);
  return row ?? null;
}

export async function findSessionIds(memberId) {
  const rows = await runLiveStatement(SELECT_SESSION_IDS, [memberId]);
  return rows.map(({ id }) => id);
}
