import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { Logger, runMigrations } from 'graphile-worker';
import { SequelizeStorage, Umzug } from 'umzug';
import { getSequelize } from './connection.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

function createMigrator() {
  const sequelize = getSequelize();
  return new Umzug({
    migrations: {
      glob: ['*.sql', { cwd: MIGRATIONS_DIRECTORY }],
      // PostgreSQL runs the statements of one multi-statement query in one transaction.
      resolve: ({ name, path }) => ({ name, up: async () => sequelize.query(await readFile(path, 'utf8')) }),
    },
    storage: new SequelizeStorage({ sequelize, tableName: 'schema_migrations' }),
  });
}

/** Migrates the job queue and the application's tables. Returns the names of the applied migrations. */
export async function migrateDatabase(databaseUrl) {
  await runMigrations({ connectionString: databaseUrl, logger: new Logger(() => () => {}) });
  const appliedMigrations = await createMigrator().up();
  return appliedMigrations.map(({ name }) => name);
}

export async function assertMigrated() {
  const pendingNames = (await createMigrator().pending()).map(({ name }) => name);
  if (pendingNames.length > 0) {
    throw new Error(`Pending migrations: ${pendingNames.join(', ')}. Run "npm run db:migrate".`);
  }
}
