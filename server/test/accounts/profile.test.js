import { beforeEach, describe, expect, it } from 'vitest';
import { recordEvents } from '../support/eventRecorder.js';
import { createTestMember } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const CURRENT_YEAR = new Date().getUTCFullYear();

const server = setUpTestServer();
let member;
let client;

beforeEach(async () => {
  member = await createTestMember({ weightKg: 70 });
  client = server.createClient(member);
});

describe('PUT /me', () => {
  it('changes only the given fields', async () => {
    await client.put('/me').send({ units: 'imperial' }).expect(200);

    const response = await client.get('/me');

    expect(response.body).toMatchObject({ units: 'imperial', weightKg: 70, displayName: 'SamR' });
  });

  it('clears an optional field with null', async () => {
    const response = await client.put('/me').send({ weightKg: null }).expect(200);

    expect(response.body.weightKg).toBeNull();
  });

  it('stores a weight converted from pounds without rounding', async () => {
    await client.put('/me').send({ weightKg: 72.5747792 }).expect(200);

    expect((await client.get('/me')).body.weightKg).toBe(72.5747792);
  });

  it('bases the zones on the estimated max HR while none is set', async () => {
    const response = await client.put('/me').send({ birthYear: CURRENT_YEAR - 40 });

    expect(response.body).toMatchObject({ estimatedMaxHr: 180, zoneThresholds: [108, 126, 144, 162] });
  });

  it("bases the zones on the member's own max HR", async () => {
    const response = await client.put('/me').send({ birthYear: CURRENT_YEAR - 40, maxHr: 200 });

    expect(response.body.zoneThresholds).toEqual([120, 140, 160, 180]);
  });

  it.each([
    [13, 200],
    [12, 400],
  ])('answers an age of %i with %i', async (age, expectedStatus) => {
    const response = await client.put('/me').send({ birthYear: CURRENT_YEAR - age });

    expect(response.status).toBe(expectedStatus);
  });

  it.each(['email', 'homeStudioId', 'deletionRequestedAt'])('refuses to set %s', async (fieldName) => {
    const response = await client.put('/me').send({ [fieldName]: null });

    expect(response.status).toBe(400);
  });

  it.each(['山田 花子', 'علی‌رضا', 'प्रिया', "O'Neil <b>", '🚴‍♀️🔥', '🔥'.repeat(20), 'e\u0301'])(
    'stores the name %s as typed',
    async (displayName) => {
      const response = await client.put('/me').send({ displayName }).expect(200);

      expect(response.body.displayName).toBe(displayName);
    },
  );

  it.each([
    ['a line break', 'Sam\nR'],
    ['a terminal escape', 'Sam\u001B[2J'],
    ['a right-to-left override', 'Sam\u202ER'],
    ['only zero-width characters', '\u200B\u200D'],
    ['only Hangul fillers', '\u3164\u3164'],
    ['only blank Braille patterns', '\u2800 \u2800'],
  ])('refuses a name with %s', async (_, displayName) => {
    const response = await client.put('/me').send({ displayName }).expect(400);

    expect(response.body.fieldErrors).toHaveProperty('displayName');
  });

  it('announces a changed name to live classes', async () => {
    const getEvents = await recordEvents(server.config);

    await client.put('/me').send({ displayName: 'Sammy' }).expect(200);

    expect(await getEvents()).toEqual([{ type: 'memberChanged', memberId: member.id }]);
  });
});

describe('/me/privacy', () => {
  it('starts on the leaderboard under the display name, with all else off', async () => {
    const response = await client.get('/me/privacy').expect(200);

    expect(response.body).toMatchObject({
      incognito: false,
      showOnLeaderboard: true,
      showRealName: false,
      showPhoto: false,
      showMetricsOnScreen: false,
    });
  });

  it('keeps the other toggles through Incognito', async () => {
    await client.put('/me/privacy').send({ showRealName: true });
    await client.put('/me/privacy').send({ incognito: true });

    const response = await client.put('/me/privacy').send({ incognito: false });

    expect(response.body).toMatchObject({ showOnLeaderboard: true, showRealName: true });
  });

  it('keeps both of two simultaneous changes', async () => {
    await Promise.all([
      client.put('/me/privacy').send({ showRealName: true }),
      client.put('/me/privacy').send({ showPhoto: true }),
    ]);

    expect((await client.get('/me/privacy')).body).toMatchObject({ showRealName: true, showPhoto: true });
  });

  it('announces a change to live classes', async () => {
    const getEvents = await recordEvents(server.config);

    await client.put('/me/privacy').send({ incognito: true }).expect(200);

    expect(await getEvents()).toEqual([{ type: 'memberChanged', memberId: member.id }]);
  });
});
