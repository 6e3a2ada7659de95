import { once } from 'node:events';
import http from 'node:http';
import { describe, expect, inject, it, onTestFinished, vi } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { Credential, Member, Studio } from '../../src/models/index.js';
import { setUpTestServer } from '../support/testServer.js';
import { runScript, startScript } from './runScript.js';

const server = setUpTestServer();

function buildEnvironment(overrides) {
  const { databaseUrl, publicUrl, smtpUrl, mailFrom } = server.config;
  return {
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: publicUrl,
    SMTP_URL: smtpUrl,
    MAIL_FROM: mailFrom,
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'info',
    ...overrides,
  };
}

function waitForLogEntry({ output }, message) {
  const findLine = () => output.stdout.split('\n').find((line) => line.includes(`"msg":"${message}"`));
  return vi.waitUntil(findLine, { timeout: 50_000 }).then(JSON.parse);
}

async function startProductionEntry(overrides) {
  const script = startScript(['src/main.js'], buildEnvironment(overrides));
  const { port } = await waitForLogEntry(script, 'Listening');
  return { ...script, url: `http://127.0.0.1:${port}` };
}

async function createScratchDatabase(templateUrl) {
  const databaseUrl = await createTemporaryDatabase(templateUrl);
  onTestFinished(() => dropDatabase(databaseUrl));
  return databaseUrl;
}

describe('src/main.js', { timeout: 60_000 }, () => {
  it('creates no account and no studio', async () => {
    await startProductionEntry();

    expect([await Member.count(), await Credential.count(), await Studio.count()]).toEqual([0, 0, 0]);
  });

  it('exits with one message that names an invalid setting', async () => {
    const { exitCode, stderr } = await runScript(['src/main.js'], buildEnvironment({ SMTP_URL: 'none' }));

    expect(exitCode).toBe(1);
    expect(stderr).toMatch(/^Invalid configuration.*\n {2}SMTP_URL: .*\n$/);
  });

  it('exits with one message, without the password, when it cannot connect to the database', async () => {
    const databaseUrl = new URL(server.config.databaseUrl);
    databaseUrl.pathname += '_missing';
    databaseUrl.password = 'hunter2';

    const { exitCode, stderr } = await runScript(
      ['src/main.js'],
      buildEnvironment({ DATABASE_URL: databaseUrl.href }),
    );

    expect(exitCode).toBe(1);
    expect(stderr).toMatch(/^Cannot connect to PostgreSQL at .*DATABASE_URL.*\n$/);
    expect(stderr).not.toContain('hunter2');
  });

  it('refuses to start before the migrations have run', async () => {
    const environment = buildEnvironment({ DATABASE_URL: await createScratchDatabase() });

    const { exitCode, stderr } = await runScript(['src/main.js'], environment);

    expect(exitCode).toBe(1);
    expect(stderr).toContain('npm run db:migrate');
  });

  it('reports on /health whether its database is reachable', async () => {
    const databaseUrl = await createScratchDatabase(inject('templateUrl'));
    const { url } = await startProductionEntry({ DATABASE_URL: databaseUrl });
    const statusBefore = (await fetch(`${url}/health`)).status;

    await dropDatabase(databaseUrl);

    expect([statusBefore, (await fetch(`${url}/health`)).status]).toEqual([200, 503]);
  });

  it('answers a request in flight before it exits on SIGTERM', async () => {
    const entry = await startProductionEntry();
    const headers = { 'Content-Type': 'application/json', Expect: '100-continue' };
    const request = http.request(`${entry.url}/auth/forgot`, { method: 'POST', headers });
    await once(request, 'continue');

    entry.childProcess.kill('SIGTERM');
    await waitForLogEntry(entry, 'Shutting down');
    const [response] = await once(request.end(JSON.stringify({ email: 'sam@example.com' })), 'response');

    expect(response.statusCode).toBe(204);
    expect((await entry.exitPromise).exitCode).toBe(0);
  });
});
