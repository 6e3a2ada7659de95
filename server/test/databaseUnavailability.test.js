import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { expect, it, onTestFinished, vi } from 'vitest';
import { selectRows } from '../src/database/connection.js';
import { isDatabaseUnavailable } from '../src/database/unavailability.js';
import { ACCOUNT_LIMITS, clearAttempts } from '../src/services/accounts/rateLimits.js';
import { setUpTestServer } from './support/testServer.js';

setUpTestServer();

it('counts a statement that fails by itself as a server error', async () => {
  const error = await selectRows('SELECT 1 / 0').catch((error) => error);

  expect(isDatabaseUnavailable(error)).toBe(false);
});

it('counts a connection lost during a query as unavailability', async () => {
  const error = await selectRows('SELECT pg_terminate_backend(pg_backend_pid())').catch((error) => error);

  expect(isDatabaseUnavailable(error)).toBe(true);
});

it('counts a connection lost while a rate limit is cleared as unavailability', async () => {
  vi.spyOn(RateLimiterPostgres.prototype, 'delete').mockRejectedValue(new Error('Connection terminated'));
  onTestFinished(() => vi.restoreAllMocks());

  const error = await clearAttempts(ACCOUNT_LIMITS.signIn, 'sam@example.com').catch((error) => error);

  expect(isDatabaseUnavailable(error)).toBe(true);
});
