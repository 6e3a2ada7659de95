import { selectRows } from '../database/connection.js';

// graphile-worker keeps the jobs of a killed process locked for 4 hours. Each worker pool therefore records a
// heartbeat, and unlocks the jobs of pools that stopped recording one. Heartbeats use the database's clock.

const HEARTBEAT_INTERVAL_MS = 10_000;
const HEARTBEAT_TIMEOUT_MS = 45_000;

export function recordHeartbeat(poolId) {
  return selectRows(
    `INSERT INTO worker_pool_heartbeats (pool_id, recorded_at) VALUES ($poolId, now())
     ON CONFLICT (pool_id) DO UPDATE SET recorded_at = now()`,
    { poolId },
  );
}

/** The bound on `locked_at` protects a new pool that took a job before its first heartbeat. */
export function unlockAbandonedJobs(timeoutMs) {
  return selectRows(
    `WITH cutoff AS (SELECT now() - $timeoutMs * interval '1 millisecond' AS time),
       expired AS (DELETE FROM worker_pool_heartbeats USING cutoff WHERE recorded_at < cutoff.time)
     SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
     FROM graphile_worker.jobs, cutoff
     WHERE locked_at < cutoff.time
       AND locked_by NOT IN (SELECT pool_id FROM worker_pool_heartbeats WHERE recorded_at >= cutoff.time)`,
    { timeoutMs },
  );
}

/** Returns a function that stops the heartbeat. */
export function startHeartbeat(
  poolId,
  logger,
  { intervalMs = HEARTBEAT_INTERVAL_MS, timeoutMs = HEARTBEAT_TIMEOUT_MS } = {},
) {
  let consecutiveSuccessCount = 0;
  const interval = setInterval(async () => {
    try {
      await recordHeartbeat(poolId);
      consecutiveSuccessCount += 1;
      // After a database outage every heartbeat is old, so the other pools first get a full timeout to renew theirs.
      if (consecutiveSuccessCount * intervalMs > timeoutMs) await unlockAbandonedJobs(timeoutMs);
    } catch (error) {
      consecutiveSuccessCount = 0;
      logger.warn({ err: error, poolId }, 'Worker pool heartbeat failed');
    }
  }, intervalMs);
  return () => clearInterval(interval);
}
