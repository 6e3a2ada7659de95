import { findRiderSessions } from '../services/samples/riderSessions.js';
import { UUID_PATTERN } from '../utils/contract.js';
import { CLOSE_REASONS } from './closeReasons.js';
import { createBatcher } from './createBatcher.js';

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
  const batcher = createBatcher(async (attempts) => {
    try {
      const sessions = await findRiderSessions(attempts);
      attempts.forEach(({ resolve, classId }, index) => resolve(getOutcome(sessions[index], classId)));
    } catch (error) {
      // Reporting this as an invalid token would sign the members out.
      logger.error({ err: error }, 'Authenticating live sockets failed');
      attempts.forEach(({ resolve }) => resolve({ closeReason: CLOSE_REASONS.unavailable }));
    }
  });

  return function authenticateRider(request) {
    return new Promise((resolve) =>
      batcher.add({ token: getToken(request), classId: getClassId(request), resolve }),
    );
  };
}
