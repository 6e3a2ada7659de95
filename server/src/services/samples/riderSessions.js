import { runLiveStatement } from '../../database/livePool.js';
import { hashToken } from '../../utils/tokens.js';
import { SQL_RIDER_STATUSES } from './sqlStatuses.js';

const SELECT_RIDER_SESSIONS = {
  name: 'selectRiderSessions',
  text: `
    SELECT session.id AS "sessionId", session.member_id AS "memberId", EXISTS (
      SELECT FROM bookings
      WHERE class_id = credential.class_id AND member_id = session.member_id AND status IN ${SQL_RIDER_STATUSES}
    ) AS "isCheckedIn"
    FROM unnest($1::text[], $2::uuid[]) WITH ORDINALITY AS credential(token_hash, class_id, index)
    LEFT JOIN sessions AS session USING (token_hash)
    ORDER BY credential.index`,
};

const SELECT_SESSION_IDS = {
  name: 'selectSessionIds',
  text: 'SELECT id FROM sessions WHERE member_id = $1',
};

/**
 * Returns `{ sessionId, memberId, isCheckedIn }` for each `{ token, classId }`, in the same order. `classId` may be
 * null, and `sessionId` is null for an invalid token.
 */
export function findRiderSessions(credentials) {
  const tokenHashes = credentials.map(({ token }) => hashToken(token));
  const classIds = credentials.map(({ classId }) => classId);
  return runLiveStatement(SELECT_RIDER_SESSIONS, [tokenHashes, classIds]);
}

export async function findSessionIds(memberId) {
  const rows = await runLiveStatement(SELECT_SESSION_IDS, [memberId]);
  return rows.map(({ id }) => id);
}
