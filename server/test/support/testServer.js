import supertest from 'supertest';
import { afterAll, beforeAll, inject } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { parseConfig } from '../../src/config.js';
import { createServer } from '../../src/createServer.js';
import { connectDatabase, disconnectDatabase } from '../../src/database/connection.js';
import { createLogger } from '../../src/logger.js';

export function createTestConfig(databaseUrl, environment = {}) {
  return parseConfig({
    DATABASE_URL: databaseUrl,
    PORT: '0',
    PUBLIC_URL: 'https://pedalume.example',
    SMTP_URL: 'smtp://127.0.0.1:1',
    MAIL_FROM: 'Pedalume <hello@pedalume.example>',
    ...environment,
  });
}

/** Starts a server that validates its responses against openapi.yaml. It runs no jobs. */
export async function startTestServer(config, logger = createLogger('error')) {
  const { port, stop } = await createServer({ config, logger, validateResponses: true });
  const url = `http://127.0.0.1:${port}`;
  return {
    url,
    stop,
    /** Returns a supertest agent that authenticates as a member or studio from the factories, or as nobody. */
    createClient(caller) {
      const agent = supertest.agent(url);
      return caller ? agent.set('Authorization', `Bearer ${caller.token}`) : agent;
    },
  };
}

/**
 * Gives the test file its own database and server. The returned object is filled before the first test with
 * `config`, `url` and `createClient`.
 */
export function setUpTestServer({ environment, logger } = {}) {
  const server = {};
  beforeAll(async () => {
    const databaseUrl = await createTemporaryDatabase(inject('templateUrl'));
    await connectDatabase(databaseUrl);
    server.config = createTestConfig(databaseUrl, environment);
    Object.assign(server, await startTestServer(server.config, logger));
  });
  afterAll(async () => {
    await server.stop();
    await disconnectDatabase();
    await dropDatabase(server.config.databaseUrl);
  });
  return server;
}
