import {
  findSessionByToken,
  findStudioIdByApiKey,
  InvalidTokenError,
} from '../../services/accounts/authentication.js';
import { UnauthorizedError } from '../../utils/errors.js';

// These replace the OpenAPI validator's security handlers, which report a database failure as 401
// and would sign members out.

function getBearerToken(request) {
  return request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
}

/** Sets `request.session` and `request.member`. */
export async function authenticateMember(request, response, next) {
  const token = getBearerToken(request);
  const session = token && (await findSessionByToken(token));
  if (!session) throw new InvalidTokenError();
  request.session = session;
  request.member = session.member;
  next();
}

/** Sets `request.studioId`. */
export async function authenticateStudio(request, response, next) {
  const apiKey = getBearerToken(request);
  const studioId = apiKey && (await findStudioIdByApiKey(apiKey));
  if (!studioId)
    throw new UnauthorizedError('invalid_api_key', 'Authorization must be "Bearer <studio API key>"');
  request.studioId = studioId;
  next();
}
