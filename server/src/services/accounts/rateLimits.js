import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { getSequelize } from '../../database/connection.js';
import { convertDriverError } from '../../database/unavailability.js';
import { ApiError } from '../../utils/errors.js';
import { hashToken } from '../../utils/tokens.js';

/** Each allows `points` attempts per `duration` seconds. The subject is the account's email address. */
export const ACCOUNT_LIMITS = {
  signIn: { keyPrefix: 'signIn', points: 10, duration: 15 * 60 },
  resetMail: { keyPrefix: 'resetMail', points: 5, duration: 60 * 60 },
  passwordChange: { keyPrefix: 'passwordChange', points: 10, duration: 15 * 60 },
  joinCode: { keyPrefix: 'joinCode', points: 10, duration: 15 * 60 },
  dataExport: { keyPrefix: 'dataExport', points: 20, duration: 60 * 60 },
};

export class RateLimitError extends ApiError {
  constructor(retryAfterSeconds) {
    const minuteCount = Math.ceil(retryAfterSeconds / 60);
    const delay = minuteCount === 1 ? 'a minute' : `${minuteCount} minutes`;
    super(429, 'rate_limited', `Too many attempts. Please try again in ${delay}.`);
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

// A limiter takes its own connection from the pool, so never call one inside a transaction.
function createLimiter(limit) {
  return new RateLimiterPostgres({
    ...limit,
    storeClient: getSequelize(),
    storeType: 'sequelize',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
  });
}

// The limiter queries through the driver, so Sequelize does not classify its errors.
function throwConvertedError(rejection) {
  if (!(rejection instanceof RateLimiterRes)) throw convertDriverError(rejection);
  throw new RateLimitError(Math.max(1, Math.ceil(rejection.msBeforeNext / 1000)));
}

/** Counts one attempt by `subject`, which is stored only as a hash. Throws RateLimitError past the limit. */
export function consumeAttempt(limit, subject) {
  return createLimiter(limit).consume(hashToken(subject)).catch(throwConvertedError);
}

/** Takes back one counted attempt. */
export function refundAttempt(limit, subject) {
  return createLimiter(limit).reward(hashToken(subject)).catch(throwConvertedError);
}

export function clearAttempts(limit, subject) {
  return createLimiter(limit).delete(hashToken(subject)).catch(throwConvertedError);
}

export async function clearAccountAttempts(email) {
  for (const limit of Object.values(ACCOUNT_LIMITS)) await clearAttempts(limit, email);
}

export function deleteExpiredAttempts() {
  // All limits share one table, so any limiter clears the rows of all.
  return createLimiter(ACCOUNT_LIMITS.signIn).clearExpired(Date.now());
}
