import pg from 'pg';
import { onTestFinished } from 'vitest';
import { EVENT_CHANNEL } from '../../src/database/events.js';

/** Listens until the test ends. Returns a function that resolves to the events committed so far. */
export async function recordEvents({ databaseUrl }) {
  const client = new pg.Client(databaseUrl);
  const events = [];
  client.on('notification', ({ payload }) => events.push(JSON.parse(payload)));
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(`LISTEN ${EVENT_CHANNEL}`);
  return async function getEvents() {
    // PostgreSQL delivers pending notifications before it completes a query.
    await client.query('SELECT 1');
    return events;
  };
}
