import { beforeAll, describe, expect, it } from 'vitest';
import { Booking } from '../../src/models/index.js';
import {
  createTestBooking,
  createTestClass,
  createTestMember,
  createTestStudio,
} from '../support/factories.js';
import { createTestResult } from '../support/resultFactories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let studio;
let otherStudio;

beforeAll(async () => {
  studio = await createTestStudio({ name: 'Velo Haus', city: 'Zürich' });
  otherStudio = await createTestStudio({ name: '100% Spin', city: 'Leeds' });
});

function joinStudio(member, body) {
  return server.createClient(member).post('/me/studio').send(body);
}

describe('GET /studios', () => {
  it.each([
    ['', ['100% Spin', 'Velo Haus']],
    [' velo ', ['Velo Haus']],
    ['LEEDS', ['100% Spin']],
    ['%', ['100% Spin']],
    ['_', []],
    ['\\', []],
  ])('answers the query "%s" with %j', async (q, expectedNames) => {
    const response = await server
      .createClient(await createTestMember())
      .get('/studios')
      .query({ q });

    expect(response.body.items.map(({ name }) => name)).toEqual(expectedNames);
  });

  it('reveals no join code', async () => {
    const response = await server
      .createClient(await createTestMember())
      .get('/studios')
      .expect(200);

    expect(response.text).not.toContain(studio.joinCode);
  });
});

describe('POST /me/studio', () => {
  it('ignores case, spaces and hyphens in the code', async () => {
    const joinCode = ` ${studio.joinCode.slice(0, 3)} - ${studio.joinCode.slice(3)}`.toLowerCase();

    const response = await joinStudio(await createTestMember(), { joinCode }).expect(200);

    expect(response.body.homeStudio.name).toBe('Velo Haus');
  });

  it('refuses an unknown code', async () => {
    const response = await joinStudio(await createTestMember(), { joinCode: '000000' }).expect(404);

    expect(response.body.fieldErrors).toHaveProperty('joinCode');
  });

  it('refuses the code of another studio than the selected one', async () => {
    const body = { joinCode: otherStudio.joinCode, studioId: studio.id };

    const response = await joinStudio(await createTestMember(), body);

    expect(response.status).toBe(404);
  });

  it('keeps the bookings when the member joins the home studio again', async () => {
    const member = await createTestMember({ studio });
    const classSession = await createTestClass({ studio });
    const booking = await createTestBooking({ classSession, member, status: 'booked' });

    await joinStudio(member, { joinCode: studio.joinCode }).expect(200);

    expect((await booking.reload()).status).toBe('booked');
  });
});

describe('a change of studio', () => {
  it('passes an upcoming spot to the waitlist', async () => {
    const [member, waitlistedMember] = [
      await createTestMember({ studio }),
      await createTestMember({ studio }),
    ];
    const classSession = await createTestClass({ studio, capacity: 1 });
    const booking = await createTestBooking({ classSession, member, status: 'booked' });
    const { body } = await server
      .createClient(waitlistedMember)
      .post('/bookings')
      .send({ classId: classSession.id });

    await joinStudio(member, { joinCode: otherStudio.joinCode }).expect(200);

    expect((await booking.reload()).status).toBe('cancelled');
    expect((await Booking.findByPk(body.id)).status).toBe('booked');
  });

  it('keeps the history', async () => {
    const member = await createTestMember({ studio });
    const result = await createTestResult({ member, studio });

    await joinStudio(member, { joinCode: otherStudio.joinCode }).expect(200);

    expect((await server.createClient(member).get(`/results/${result.id}`)).status).toBe(200);
  });

  it('leaves no spot at the old studio when bookings arrive simultaneously', async () => {
    const classSessions = await Promise.all([1, 2, 3, 4].map(() => createTestClass({ studio })));
    const members = await Promise.all(Array.from({ length: 8 }, () => createTestMember({ studio })));

    const responses = await Promise.all(
      members.flatMap((member) => [
        joinStudio(member, { joinCode: otherStudio.joinCode }),
        ...classSessions.map(({ id }) => server.createClient(member).post('/bookings').send({ classId: id })),
      ]),
    );

    await Promise.all(classSessions.map((classSession) => classSession.reload()));
    expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
    expect(classSessions.map(({ bookedCount }) => bookedCount)).toEqual([0, 0, 0, 0]);
  });
});
