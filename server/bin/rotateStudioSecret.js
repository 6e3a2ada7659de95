import { parseArgs } from 'node:util';
import { rotateStudioSecrets } from '../src/services/studios/rotateStudioSecrets.js';
import { runDatabaseCommand } from './runDatabaseCommand.js';

const USAGE = 'Usage: npm run studio:rotate -- --id STUDIO_ID [--api-key] [--join-code]';

await runDatabaseCommand(async () => {
  const { values } = parseArgs({
    options: { id: { type: 'string' }, 'api-key': { type: 'boolean' }, 'join-code': { type: 'boolean' } },
  });
  if (!values.id || !(values['api-key'] || values['join-code'])) {
    throw new Error(`--id and at least one of --api-key and --join-code are required\n${USAGE}`);
  }
  const secrets = await rotateStudioSecrets(values.id, {
    shouldRotateApiKey: values['api-key'],
    shouldRotateJoinCode: values['join-code'],
  });
  console.log(JSON.stringify(secrets, null, 2));
});
