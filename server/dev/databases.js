import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { parseDatabaseUrl, readEnvironment } from '../src/config.js';
import { connectDatabase, DatabaseUnreachableError, disconnectDatabase } from '../src/database/connection.js';
import { migrateDatabase } from '../src/database/migrations.js';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/pedalume_dev';

export function getDevDatabaseUrl() {
  return parseDatabaseUrl({ DATABASE_URL: readEnvironment().DATABASE_URL || DEFAULT_DATABASE_URL });
}

function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs a statement in the maintenance database of the server that `databaseUrl` names. */
async function runMaintenanceQuery(databaseUrl, sql, values) {
  const connectionString = replaceDatabaseName(databaseUrl, 'postgres');
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 5000 });
  await client.connect().catch((error) => {
    throw new DatabaseUnreachableError(databaseUrl, error);
  });
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}

function quoteDatabaseName(databaseUrl) {
  return pg.escapeIdentifier(getDatabaseName(databaseUrl));
}

export async function createDatabaseIfMissing(databaseUrl) {
  const { rowCount } = await runMaintenanceQuery(databaseUrl, 'SELECT FROM pg_database WHERE datname = $1', [
    getDatabaseName(databaseUrl),
  ]);
  if (rowCount === 0)
    await runMaintenanceQuery(databaseUrl, `CREATE DATABASE ${quoteDatabaseName(databaseUrl)}`);
}

/** Creates a throwaway database beside the dev database, as a copy of `templateUrl`, and returns its URL. */
export async function createTemporaryDatabase(templateUrl) {
  const databaseUrl = replaceDatabaseName(
    getDevDatabaseUrl(),
    `pedalume_test_${randomBytes(6).toString('hex')}`,
  );
  const template = templateUrl ? quoteDatabaseName(templateUrl) : 'DEFAULT';
  await runMaintenanceQuery(
    databaseUrl,
    `CREATE DATABASE ${quoteDatabaseName(databaseUrl)} TEMPLATE ${template}`,
  );
  return databaseUrl;
}

/** Creates a throwaway database with the current schema and returns its URL. Leaves this process disconnected. */
export async function createMigratedDatabase() {
  const databaseUrl = await createTemporaryDatabase();
  await connectDatabase(databaseUrl);
  await migrateDatabase(databaseUrl);
  await disconnectDatabase();
  return databaseUrl;
}

export async function dropDatabase(databaseUrl) {
  await runMaintenanceQuery(
    databaseUrl,
    `DROP DATABASE IF EXISTS ${quoteDatabaseName(databaseUrl)} WITH (FORCE)`,
  );
}
