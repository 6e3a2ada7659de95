import { subDays } from 'date-fns';
import { beforeAll, describe, expect, it } from 'vitest';
import { hashToken } from '../../src/utils/tokens.js';
import { createCompleteMember } from '../support/completeMember.js';
import { createTestMember, createTestStudio } from '../support/factories.js';
import { createTestResult } from '../support/resultFactories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let studio;
let member;

beforeAll(async () => {
  studio = await createTestStudio();
  member = await createCompleteMember(server, { studio });
});

function exportData(exporter = member) {
  return server.createClient(exporter).get('/me/export').expect(200);
}

describe('GET /me/export', () => {
  it('holds every kind of record', async () => {
    const { body } = await exportData();

    expect(body).toMatchObject({
      member: { email: member.email, fullName: member.fullName },
      homeStudio: { name: studio.name },
      privacySettings: { incognito: false },
      photoJpegBase64: expect.stringMatching(/^\/9j\//),
      sessions: [{ devicePlatform: 'ios' }],
      bookings: [
        { status: 'attended' },
        { status: 'attended' },
        { status: 'booked' },
        { status: 'waitlisted' },
      ],
      notifications: [{ kind: 'reminder' }],
      milestones: [{ kind: 'classes', threshold: 1 }],
      publishedTotals: [{ energy: 300 }],
      pendingBikeSamples: [{ t: 0, powerW: 150 }],
      pendingStrapSamples: [{ t: 0, hr: 141 }],
      rides: [{ series: { powerW: [200, 220] }, classSession: { name: 'Power Climb' } }, { energy: 300 }],
    });
  });

  it('holds no secret', async () => {
    const { passwordHash } = await member.getCredential();
    const secrets = [
      passwordHash,
      hashToken(member.token),
      `device-${member.id}`,
      studio.joinCode,
      studio.apiKeyHash,
    ];

    const { text } = await exportData();

    expect(secrets.filter((secret) => text.includes(secret))).toEqual([]);
  });

  it('holds nothing of another member', async () => {
    const { body } = await exportData(await createTestMember({ studio }));

    expect(body).toMatchObject({ bookings: [], rides: [], pendingBikeSamples: [], photoJpegBase64: null });
  });

  it('holds each ride of a history longer than one page, newest first', async () => {
    const rider = await createTestMember({ studio });
    const expectedEnergies = Array.from({ length: 12 }, (_, index) => index + 1);
    for (const energy of expectedEnergies) {
      await createTestResult({ member: rider, studio, energy, date: subDays(new Date(), energy) });
    }

    const { body } = await exportData(rider);

    expect(body.rides.map(({ energy }) => energy)).toEqual(expectedEnergies);
  });
});
