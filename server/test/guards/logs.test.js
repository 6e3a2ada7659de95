import { beforeEach, describe, expect, it, vi } from 'vitest';
import { selectRows } from '../../src/database/connection.js';
import { createLogger } from '../../src/logger.js';
import { buildRegistration, createTestImage } from '../support/accountFactories.js';
import { createTestMember, createTestStudio } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const WEIGHT_KG = 71.23456;

let logText;
const server = setUpTestServer({ logger: createLogger('debug', { write: (line) => (logText += line) }) });

beforeEach(() => {
  logText = '';
});

/** A request is logged after its response, so this waits for the entry of one more request. */
async function findLoggedValues(values) {
  await server.createClient().get('/health');
  await vi.waitUntil(() => logText.includes('/health'));
  return values.filter((value) => logText.includes(value));
}

describe('the log', () => {
  it("has a request's method, path and status", async () => {
    await server.createClient().get('/me').expect(401);

    const expectedValues = ['"method":"GET"', '"path":"/me"', '"status":401'];
    expect(await findLoggedValues(expectedValues)).toEqual(expectedValues);
  });

  it("has none of a member's details or secrets", async () => {
    const studio = await createTestStudio();
    const registration = buildRegistration();
    const { body } = await server.createClient().post('/auth/register').send(registration).expect(201);
    await server.createClient(body).post('/me/studio').send({ joinCode: studio.joinCode }).expect(200);
    await server.createClient(body).put('/me').send({ weightKg: WEIGHT_KG }).expect(200);

    expect(
      await findLoggedValues([...Object.values(registration), body.token, studio.joinCode, WEIGHT_KG]),
    ).toEqual([]);
  });

  it("has no studio's API key", async () => {
    const studio = await createTestStudio();

    await server.createClient(studio).get('/studio/deletion-requests').expect(200);

    expect(await findLoggedValues([studio.token])).toEqual([]);
  });

  it('has no reset token', async () => {
    await server.createClient().get('/auth/reset?token=secret-reset-token');

    expect(await findLoggedValues(['secret-reset-token'])).toEqual([]);
  });

  it("has no photo's key", async () => {
    const client = server.createClient(await createTestMember());
    const { body } = await client
      .put('/me/photo')
      .type('image/jpeg')
      .send(await createTestImage().jpeg().toBuffer());
    const { pathname } = new URL(body.photoUrl);

    await client.get(pathname).expect(200);

    expect(await findLoggedValues([pathname])).toEqual([]);
  });

  it('has no part of a malformed body', async () => {
    await server.createClient().post('/auth/login').type('json').send('{"password": hunter2}').expect(400);

    expect(await findLoggedValues(['hunter2'])).toEqual([]);
  });

  it("has a database error's message but neither its parameters nor the failing row", async () => {
    const member = await createTestMember();
    await selectRows("ALTER TABLE members ADD CHECK (display_name <> 'Refused')");

    await server
      .createClient(member)
      .put('/me')
      .send({ weightKg: WEIGHT_KG, displayName: 'Refused' })
      .expect(500);

    expect(await findLoggedValues(['violates check constraint', WEIGHT_KG, member.email])).toEqual([
      'violates check constraint',
    ]);
  });
});
