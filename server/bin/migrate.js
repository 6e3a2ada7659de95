import { migrateDatabase } from '../src/database/migrations.js';
import { runDatabaseCommand } from './runDatabaseCommand.js';

await runDatabaseCommand(async (databaseUrl) => {
  const migrationNames = await migrateDatabase(databaseUrl);
  console.log(migrationNames.length > 0 ? `Applied ${migrationNames.join(', ')}` : 'No pending migrations');
});
