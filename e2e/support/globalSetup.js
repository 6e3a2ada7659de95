import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { createMigratedDatabase, dropDatabase } from '../../server/dev/databases.js';
import { startStaticServer } from '../../server/dev/standIns.js';

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const OUTPUT_DIRECTORY = `${ROOT_DIRECTORY}dev/dist`;

function exportDevEntry() {
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--output-dir', OUTPUT_DIRECTORY, 'dev'], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/**
 * Serves the exported dev entry and creates the database that each worker copies. To iterate faster, E2E_APP_URL can
 * name a running preview, and E2E_TEMPLATE_URL an idle database that is already seeded.
 */
export default async function setUpEnvironment() {
  if (!process.env.E2E_APP_URL) {
    exportDevEntry();
    process.env.E2E_APP_URL = await startStaticServer(OUTPUT_DIRECTORY);
  }
  if (process.env.E2E_TEMPLATE_URL) return undefined;
  process.env.E2E_TEMPLATE_URL = await createMigratedDatabase();
  return () => dropDatabase(process.env.E2E_TEMPLATE_URL);
}
