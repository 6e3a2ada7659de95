// Generates api/generated/schemas.js from server/openapi.yaml. With --check it only compares the two.
const fs = require('node:fs/promises');
const path = require('node:path');
const { parseArgs } = require('node:util');

const { build } = require('@kubb/core');
const { pluginOas } = require('@kubb/plugin-oas');
const { pluginZod } = require('@kubb/plugin-zod');

const PROJECT_ROOT = path.join(__dirname, '..');
const CONTRACT_PATH = path.join(PROJECT_ROOT, 'server', 'openapi.yaml');
const OUTPUT_PATH = path.join(PROJECT_ROOT, 'api', 'generated', 'schemas.js');
const BANNER = '// Generated from server/openapi.yaml by `npm run api:generate`. Do not edit.';

async function generateSchemaSource() {
  const { sources } = await build({
    config: {
      root: PROJECT_ROOT,
      input: { path: CONTRACT_PATH },
      output: { path: path.dirname(OUTPUT_PATH), write: false, barrelType: false, defaultBanner: false },
      plugins: [
        pluginOas({ generators: [] }),
        pluginZod({
          version: '4',
          // Metro resolves the default, 'zod/v4', to the CommonJS build, which would be a second copy of zod.
          importPath: 'zod',
          dateType: 'stringOffset',
          output: { path: path.basename(OUTPUT_PATH), barrelType: false, banner: BANNER },
          // The app parses with component schemas, so per-operation schemas would only grow the bundle.
          exclude: [{ type: 'path', pattern: /.*/ }],
        }),
      ],
    },
  });
  return sources.get(OUTPUT_PATH);
}

async function main() {
  const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });
  const source = await generateSchemaSource();

  if (!options.check) {
    await fs.writeFile(OUTPUT_PATH, source);
  } else if (source !== (await fs.readFile(OUTPUT_PATH, 'utf8'))) {
    console.error('api/generated/ does not match server/openapi.yaml. Run `npm run api:generate`.');
    process.exitCode = 1;
  }
}

main();
