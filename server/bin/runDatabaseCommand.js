import { parseDatabaseUrl, readEnvironment } from '../src/config.js';
import { connectDatabase, disconnectDatabase } from '../src/database/connection.js';
import { runCommand } from '../src/utils/runCommand.js';

/** Runs an operator command while connected to DATABASE_URL. */
export function runDatabaseCommand(command) {
  return runCommand(async () => {
    const databaseUrl = parseDatabaseUrl(readEnvironment());
    await connectDatabase(databaseUrl);
    await command(databaseUrl);
    await disconnectDatabase();
  });
}
