import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { Studio } from '../../src/models/index.js';
import { createTestMember, createTestStudio } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';
import { runScript } from './runScript.js';

const server = setUpTestServer();

function runCommand(...commandLine) {
  return runScript(commandLine, { DATABASE_URL: server.config.databaseUrl });
}

function createStudio(timezone, ...options) {
  return runCommand(
    'bin/createStudio.js',
    '--name',
    'Velo Haus',
    '--city',
    'Zürich',
    '--timezone',
    timezone,
    ...options,
  );
}

async function getApiKeyStatus(apiKey) {
  return (await server.createClient({ token: apiKey }).get('/studio/deletion-requests')).status;
}

async function getJoinCodeStatus(joinCode) {
  return (
    await server
      .createClient(await createTestMember())
      .post('/me/studio')
      .send({ joinCode })
  ).status;
}

describe('studio:create', () => {
  it('prints a working join code and API key', async () => {
    const { joinCode, apiKey } = JSON.parse((await createStudio('Europe/Zurich')).stdout);

    expect([await getJoinCodeStatus(joinCode), await getApiKeyStatus(apiKey)]).toEqual([200, 200]);
  });

  it("stores the options, with the time zone's canonical spelling", async () => {
    const { id } = JSON.parse((await createStudio('europe/zurich', '--numbered-bikes')).stdout);

    expect(await Studio.findByPk(id)).toMatchObject({
      city: 'Zürich',
      timezone: 'Europe/Zurich',
      hasNumberedBikes: true,
    });
  });

  it.each(['Europe/Atlantis', 'BST', ''])('refuses the time zone "%s"', async (timezone) => {
    expect(await createStudio(timezone)).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(/^--timezone/),
    });
  });
});

describe('studio:rotate', () => {
  it('replaces only the API key with --api-key', async () => {
    const studio = await createTestStudio();

    const { stdout } = await runCommand('bin/rotateStudioSecret.js', '--id', studio.id, '--api-key');

    expect(await getApiKeyStatus(JSON.parse(stdout).apiKey)).toBe(200);
    expect([await getApiKeyStatus(studio.token), await getJoinCodeStatus(studio.joinCode)]).toEqual([
      401, 200,
    ]);
  });

  it('replaces only the join code with --join-code', async () => {
    const studio = await createTestStudio();

    const { stdout } = await runCommand('bin/rotateStudioSecret.js', '--id', studio.id, '--join-code');

    expect(await getJoinCodeStatus(JSON.parse(stdout).joinCode)).toBe(200);
    expect([await getApiKeyStatus(studio.token), await getJoinCodeStatus(studio.joinCode)]).toEqual([
      200, 404,
    ]);
  });

  it('refuses an unknown studio', async () => {
    const outcome = await runCommand('bin/rotateStudioSecret.js', '--id', randomUUID(), '--api-key');

    expect(outcome).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('No studio has the id') });
  });
});
