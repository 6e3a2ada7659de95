import argon2 from 'argon2';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { Member, Session } from '../../src/models/index.js';
import {
  buildRegistration,
  createSecondSession,
  registerTestMember,
  TEST_PASSWORD,
} from '../support/accountFactories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

afterEach(() => vi.restoreAllMocks());

function register(fields) {
  return server.createClient().post('/auth/register').send(buildRegistration(fields));
}

function signIn(email, password = TEST_PASSWORD) {
  return server.createClient().post('/auth/login').send({ email, password });
}

describe('POST /auth/register', () => {
  it('signs the new member in, without a home studio', async () => {
    const { body } = await register({ displayName: 'Newbie' }).expect(201);

    const response = await server.createClient(body).get('/me').expect(200);

    expect(response.body).toMatchObject({ displayName: 'Newbie', homeStudio: null, units: 'metric' });
  });

  it('stores the password as an argon2id hash', async () => {
    const { body } = await register();

    const credential = await (await Member.findByPk(body.member.id)).getCredential();

    expect(credential.passwordHash).toMatch(/^\$argon2id\$/);
  });

  it('stores the session token only as a hash', async () => {
    const { body } = await register();

    const sessions = await Session.findAll({ where: { memberId: body.member.id } });

    expect(JSON.stringify(sessions)).not.toContain(body.token);
  });

  it('refuses an address that is taken in another case', async () => {
    await register({ email: 'taken@example.com' });

    const response = await register({ email: ' Taken@Example.COM ' }).expect(409);

    expect(response.body.fieldErrors).toHaveProperty('email');
  });

  it('creates one account from simultaneous requests', async () => {
    const responses = await Promise.all([1, 2, 3].map(() => register({ email: 'race@example.com' })));

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
  });

  it('refuses a control character in the address', async () => {
    const response = await register({ email: 'sam\u0007@example.com' }).expect(400);

    expect(response.body.fieldErrors).toHaveProperty('email');
  });

  it('refuses an invisible name', async () => {
    const response = await register({ fullName: '\u200B' }).expect(400);

    expect(response.body.fieldErrors).toHaveProperty('fullName');
  });
});

describe('POST /auth/login', () => {
  it('ignores case and surrounding spaces in the address', async () => {
    const member = await registerTestMember({ email: 'Zoë@Example.com' });

    const response = await signIn('  ZOË@example.COM ').expect(200);

    expect(response.body.member.id).toBe(member.id);
  });

  it('treats spaces as part of the password', async () => {
    const member = await registerTestMember();

    const response = await signIn(member.email, ` ${TEST_PASSWORD}`);

    expect(response.status).toBe(401);
  });

  it('accepts another encoding of the same accented password', async () => {
    const member = await registerTestMember({ password: 'café au lait'.normalize('NFC') });

    const response = await signIn(member.email, 'café au lait'.normalize('NFD'));

    expect(response.status).toBe(200);
  });

  it('refuses a wrong password and an unknown address alike', async () => {
    const member = await registerTestMember();

    const wrongPassword = await signIn(member.email, 'wrong password').expect(401);
    const unknownAddress = await signIn('unknown@example.com').expect(401);

    expect(wrongPassword.body.reason).toBe('Email or password is incorrect.');
    expect(unknownAddress.body).toEqual(wrongPassword.body);
  });

  it('computes a password hash for an unknown address too', async () => {
    const hashSpy = vi.spyOn(argon2, 'hash');

    await signIn('nobody@example.com').expect(401);

    expect(hashSpy).toHaveBeenCalledOnce();
  });

  it('refuses a password that is replaced while it is being verified', async () => {
    const member = await registerTestMember();
    vi.spyOn(argon2, 'verify').mockImplementationOnce(async () => {
      const body = { currentPassword: TEST_PASSWORD, newPassword: 'a new password' };
      await server.createClient(member).put('/me/password').send(body).expect(204);
      return true;
    });

    const response = await signIn(member.email);

    expect(response.status).toBe(401);
  });
});

describe('POST /auth/logout', () => {
  it('ends only the calling session', async () => {
    const member = await registerTestMember();
    const secondSession = await createSecondSession(member);

    await server.createClient(member).post('/auth/logout').expect(204);

    expect((await server.createClient(member).get('/me')).status).toBe(401);
    expect((await server.createClient(secondSession).get('/me')).status).toBe(200);
  });
});

describe('PUT /me/password', () => {
  function changePassword(member, currentPassword = TEST_PASSWORD) {
    return server
      .createClient(member)
      .put('/me/password')
      .send({ currentPassword, newPassword: 'a new password' });
  }

  it('replaces the password', async () => {
    const member = await registerTestMember();

    await changePassword(member).expect(204);

    expect((await signIn(member.email)).status).toBe(401);
    expect((await signIn(member.email, 'a new password')).status).toBe(200);
  });

  it('ends only the other sessions', async () => {
    const member = await registerTestMember();
    const secondSession = await createSecondSession(member);

    await changePassword(member).expect(204);

    expect((await server.createClient(member).get('/me')).status).toBe(200);
    expect((await server.createClient(secondSession).get('/me')).status).toBe(401);
  });

  it('reports a wrong current password as a field error', async () => {
    const response = await changePassword(await registerTestMember(), 'wrong password').expect(400);

    expect(response.body.fieldErrors).toHaveProperty('currentPassword');
  });
});
