import { findRiderSession } from '../services/samples/riderSessions.js';
import { UUID_PATTERN } from '../utils/contract.js';
import { CLOSE_REASONS } from './closeReasons.js';

export const AUTH_SUBPROTOCOL = 'bearer';

function getToken(request) {
  const [scheme, token] = (request.headers['sec-websocket-protocol'] ?? '').split(',');
  return scheme.trim() === AUTH_SUBPROTOCOL ? token?.trim() : undefined;
}

function getClassId(request) {
  const classId = new URLSearchParams(request.url.split('?')[1]).get('classId') ?? '';
  return UUID_PATTERN.test(classId) ? classId.toLowerCase() : null;
}

/** Returns `{ rider: { classId, memberId, sessionId } }` or `{ closeReason }`. Never rejects. */
export async function authenticateRider(request, logger) {
  const token = getToken(request);
  const classId = getClassId(request);
  try {
    const session = token && (await findRiderSession({ token, classId }));
    if (!session) return { closeReason: CLOSE_REASONS.invalidToken };
    if (!session.isCheckedIn) return { closeReason: CLOSE_REASONS.notCheckedIn };
    return { rider: { classId, memberId: session.memberId, sessionId: session.sessionId } };
  } catch (error) {
    // Reporting this as an invalid token would sign the member out.
    logger.error({ err: error }, 'Authenticating a live socket failed');
    return { closeReason: CLOSE_REASONS.unavailable };
  }
}
