import { findRiderSessions } from '../services/samples/riderSessions.js';
import { UUID_PATTERN } from '../utils/contract.js';
import { createBatchQueue } from '../utils/createBatchQueue.js';
import { CLOSE_REASONS } from './closeReasons.js';

export const AUTH_SUBPROTOCOL = 'bearer';

function getToken(request) {
  const [scheme, token = ''] = (request.headers['sec-websocket-protocol'] ?? '').split(',');
  return scheme.trim() === AUTH_SUBPROTOCOL ? token.trim() : '';
}

function getClassId(request) {
  const classId = new URLSearchParams(request.url.split('?')[1]).get('classId') ?? '';
  return UUID_PATTERN.test(classId) ? classId.toLowerCase() : null;
}

function getOutcome({ sessionId, memberId, isCheckedIn }, classId) {
  if (sessionId === null) return { closeReason: CLOSE_REASONS.invalidToken };
  if (!isCheckedIn) return { closeReason: CLOSE_REASONS.notCheckedIn };
  return { rider: { classId, memberId, sessionId } };
}

/**
 * Returns a function that resolves an upgrade request to `{ rider: { classId, memberId, sessionId } }` or
 * `{ closeReason }`. Concurrent requests share a query, so that a mass reconnect leaves the live pool to ingest.
 */
export function createRiderAuthenticator(logger) {
  const enqueueAttempt = createBatchQueue(async (queueKey, attempts) => {
    try {
      const sessions = await findRiderSessions(attempts);
      return attempts.map(({ classId }, index) => getOutcome(sessions[index], classId));
    } catch (error) {
      // Reporting this as an invalid token would sign the members out.
      logger.error({ err: error }, 'Authenticating live sockets failed');
      return attempts.map(() => ({ closeReason: CLOSE_REASONS.unavailable }));
    }
  });

  return function authenticateRider(request) {
    return enqueueAttempt('riders', { token: getToken(request), classId: getClassId(request) });
  };
}
