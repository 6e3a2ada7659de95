import pg from 'pg';
import { convertDriverError } from './unavailability.js';

// The queries of a live class run as prepared statements on a pool of their own, because a burst of bookings can
// hold every connection of Sequelize's pool for seconds. No statement on this pool may wait for a class's lock.

const POOL_SIZE = 4;
const TIMEOUT_MS = 5000;

let pool;

export function openLivePool(databaseUrl) {
  pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: TIMEOUT_MS,
    query_timeout: TIMEOUT_MS,
  });
  // The pool discards an idle connection that fails, but an 'error' event without a listener ends the process.
  pool.on('error', () => {});
}

export function closeLivePool() {
  return pool.end();
}

/**
 * Runs `statement`, a `{ name, text }` with `$1` parameters, in a transaction of its own and returns its rows.
 * Like Sequelize, it throws ConnectionError when the database is unavailable.
 */
export async function runLiveStatement(statement, values) {
  try {
    const { rows } = await pool.query({ name: statement.name, text: statement.text, values });
    return rows;
  } catch (error) {
    throw convertDriverError(error);
  }
}
