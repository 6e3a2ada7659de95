import { parseArgs } from 'node:util';
import { assertMigrated } from '../src/database/migrations.js';
import { createStudio } from '../src/services/studios/createStudio.js';
import { runDatabaseCommand } from './runDatabaseCommand.js';

const USAGE = 'Usage: npm run studio:create -- --name NAME --city CITY --timezone ZONE [--numbered-bikes]';
const MAX_TEXT_LENGTH = 100;

function parseText(value, optionName) {
  const text = value?.trim();
  if (!text) throw new Error(`--${optionName} is required\n${USAGE}`);
  if (text.length > MAX_TEXT_LENGTH)
    throw new Error(`--${optionName} must be at most ${MAX_TEXT_LENGTH} characters`);
  return text;
}

function resolveTimezone(timeZone) {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch {
    return null;
  }
}

/** Intl also accepts offsets and abbreviations, but an offset ignores daylight saving and "BST" is Bangladesh. */
function parseTimezone(value) {
  const isIanaName = value.includes('/') || value.toUpperCase() === 'UTC';
  const timezone = isIanaName && resolveTimezone(value);
  if (!timezone) throw new Error(`--timezone must be an IANA name such as Europe/London, not "${value}"`);
  return timezone;
}

await runDatabaseCommand(async () => {
  const { values } = parseArgs({
    options: {
      name: { type: 'string' },
      city: { type: 'string' },
      timezone: { type: 'string' },
      'numbered-bikes': { type: 'boolean', default: false },
    },
  });
  await assertMigrated();
  const { studio, apiKey } = await createStudio({
    name: parseText(values.name, 'name'),
    city: parseText(values.city, 'city'),
    timezone: parseTimezone(parseText(values.timezone, 'timezone')),
    hasNumberedBikes: values['numbered-bikes'],
  });
  console.log(JSON.stringify({ id: studio.id, joinCode: studio.joinCode, apiKey }, null, 2));
});
