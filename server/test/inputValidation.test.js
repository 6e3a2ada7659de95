import { beforeAll, describe, expect, it } from 'vitest';
import { createTestMember } from './support/factories.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();
let client;

beforeAll(async () => {
  client = server.createClient(await createTestMember());
});

describe('every response', () => {
  it("carries the server's clock", async () => {
    const response = await client.get('/health').expect(200);

    expect(Date.parse(response.headers['x-server-time'])).toBeLessThanOrEqual(Date.now());
  });
});

describe('/health', () => {
  it('answers a HEAD request', async () => {
    const response = await client.head('/health');

    expect(response.status).toBe(200);
  });
});

describe('request validation', () => {
  it('names the field that breaks the contract', async () => {
    const response = await client.put('/me').send({ weightKg: 20 }).expect(400);

    expect(response.body.fieldErrors).toEqual({ weightKg: 'weightKg must be >= 30' });
  });

  it('names an unknown field that is called like an inherited property', async () => {
    const response = await client.put('/me').send('{"toString": 1}').type('json').expect(400);

    expect(response.body.reason).toContain('toString');
  });

  it('checks a length after trimming', async () => {
    const response = await client.put('/me').send({ displayName: ' a ' }).expect(400);

    expect(response.body.fieldErrors).toHaveProperty('displayName');
  });

  it.each([
    ['NUL', 'a\u0000b'],
    ['an unpaired surrogate', 'ab\ud83d'],
  ])('refuses %s in a string', async (_, fullName) => {
    const response = await client.put('/me').send({ fullName }).expect(400);

    expect(response.body.fieldErrors).toHaveProperty('fullName');
  });

  it('refuses malformed JSON without quoting it', async () => {
    const response = await client.post('/auth/login').type('json').send('{"password": hunter2').expect(400);

    expect(response.body.reason).toBe('body must be valid JSON');
  });

  it('refuses a body past the size limit', async () => {
    const response = await client.put('/me').send({ fullName: 'a'.repeat(200_000) });

    expect(response.status).toBe(413);
  });

  it('refuses a deeply nested body', async () => {
    const response = await client
      .put('/me')
      .type('json')
      .send('['.repeat(20_000) + ']'.repeat(20_000));

    expect(response.status).toBe(400);
  });

  it.each(['1', 'urn:uuid:6f1c1c1e-8a3b-4a53-9d0e-1f2a3b4c5d6e', '%E0%A4%A'])(
    'refuses the id %s',
    async (id) => {
      const response = await client.get(`/classes/${id}`);

      expect(response.status).toBe(400);
    },
  );

  it.each(['2027-02-30T10:00:00Z', '0000-01-01T00:00:00Z', '2027-01-01T23:59:60Z', '2027-01-01T10:00:00'])(
    'refuses the timestamp %s',
    async (from) => {
      const response = await client.get('/classes').query({ from, to: '2027-03-01T00:00:00Z' }).expect(400);

      expect(response.body.fieldErrors).toHaveProperty('from');
    },
  );

  it('answers an unknown path with a JSON error', async () => {
    const response = await client.get('/unknown').expect(404);

    expect(response.body.code).toBe('not_found');
  });
});
