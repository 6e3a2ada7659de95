import { consumeAttempt } from '../../services/accounts/rateLimits.js';

/** One generous limit for all routes that use it, since a whole class shares the studio's Wi-Fi address. */
export function createAddressLimiter({ authRequestsPerIpPerMinute }) {
  const limit = { keyPrefix: 'address', points: authRequestsPerIpPerMinute, duration: 60 };
  return async function limitByAddress(request, response, next) {
    // request.ip is undefined once the client has disconnected.
    await consumeAttempt(limit, request.ip ?? '');
    next();
  };
}
