import { addMinutes } from 'date-fns';
import { afterEach, describe, expect, it, onTestFinished } from 'vitest';
import { selectRows } from '../../src/database/connection.js';
import { createAccountJobs } from '../../src/jobs/accountJobs.js';
import { ACCOUNT_LIMITS } from '../../src/services/accounts/rateLimits.js';
import { registerTestMember, TEST_PASSWORD } from '../support/accountFactories.js';
import { setClock } from '../support/clock.js';
import { findTablesContaining } from '../support/databaseContents.js';
import { createTestMember, createTestStudio } from '../support/factories.js';
import { createTestConfig, setUpTestServer, startTestServer } from '../support/testServer.js';

const server = setUpTestServer();

afterEach(async () => {
  await selectRows('DELETE FROM rate_limits');
});

function sendRepeatedly(requestCount, sendRequest) {
  return Promise.all(Array.from({ length: requestCount }, (_, index) => sendRequest(index)));
}

function countRefusals(responses) {
  return responses.filter(({ status }) => status === 429).length;
}

function signIn(email, password = 'wrong password') {
  return server.createClient().post('/auth/login').send({ email, password });
}

function exhaustSignIns(email, attemptCount = ACCOUNT_LIMITS.signIn.points) {
  return sendRepeatedly(attemptCount, () => signIn(email));
}

function guessJoinCode(member, joinCode = '000000') {
  return server.createClient(member).post('/me/studio').send({ joinCode });
}

async function startSecondServer(environment) {
  const secondServer = await startTestServer(createTestConfig(server.config.databaseUrl, environment));
  onTestFinished(secondServer.stop);
  return secondServer;
}

describe('the limits per account', () => {
  it.each([
    ['signIn', (member) => signIn(member.email)],
    ['resetMail', ({ email }) => server.createClient().post('/auth/forgot').send({ email })],
    ['joinCode', guessJoinCode],
    ['dataExport', (member) => server.createClient(member).get('/me/export')],
    [
      'passwordChange',
      (member) =>
        server
          .createClient(member)
          .put('/me/password')
          .send({ currentPassword: 'wrong', newPassword: TEST_PASSWORD }),
    ],
  ])('refuse exactly the simultaneous %s attempts past the limit', async (limitName, sendRequest) => {
    const member = await createTestMember();

    const responses = await sendRepeatedly(ACCOUNT_LIMITS[limitName].points + 2, () => sendRequest(member));

    expect(countRefusals(responses)).toBe(2);
  });

  it('apply to an unknown address, in any case', async () => {
    await exhaustSignIns('unknown@example.com');

    expect((await signIn('UNKNOWN@example.com')).status).toBe(429);
  });

  it('say when to retry', async () => {
    setClock(new Date());
    await exhaustSignIns('unknown@example.com');

    const response = await signIn('unknown@example.com');

    expect(response.headers['retry-after']).toBe('900');
    expect(response.body.reason).toBe('Too many attempts. Please try again in 15 minutes.');
  });

  it('end after their duration', async () => {
    const member = await registerTestMember();
    await exhaustSignIns(member.email);

    setClock(addMinutes(new Date(), 16));

    expect((await signIn(member.email, TEST_PASSWORD)).status).toBe(200);
  });

  it('are shared between servers', async () => {
    const secondServer = await startSecondServer();
    const body = { email: 'unknown@example.com', password: 'wrong password' };
    await exhaustSignIns(body.email);

    const response = await secondServer.createClient().post('/auth/login').send(body);

    expect(response.status).toBe(429);
  });

  it('start again after a successful sign-in', async () => {
    const member = await registerTestMember();
    await exhaustSignIns(member.email, ACCOUNT_LIMITS.signIn.points - 1);

    await signIn(member.email, TEST_PASSWORD).expect(200);

    expect((await signIn(member.email)).status).toBe(401);
  });

  it('do not start again after a correct join code', async () => {
    const [member, studio] = [await createTestMember(), await createTestStudio()];
    await sendRepeatedly(ACCOUNT_LIMITS.joinCode.points - 1, () => guessJoinCode(member));

    await guessJoinCode(member, studio.joinCode).expect(200);

    expect(countRefusals(await sendRepeatedly(2, () => guessJoinCode(member)))).toBe(1);
  });
});

describe('the limit per network address', () => {
  function requestResetsFrom(targetServer, forwardedAddresses) {
    return sendRepeatedly(forwardedAddresses.length, (index) =>
      targetServer
        .createClient()
        .post('/auth/forgot')
        .set('X-Forwarded-For', forwardedAddresses[index])
        .send({ email: `member${index}@example.com` }),
    );
  }

  it('lets 60 members on one address sign in at once', async () => {
    const members = await sendRepeatedly(60, () => registerTestMember());

    const responses = await Promise.all(members.map(({ email }) => signIn(email, TEST_PASSWORD)));

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(60);
  });

  it('ignores X-Forwarded-For without a trusted proxy', async () => {
    const strictServer = await startSecondServer({ AUTH_REQUESTS_PER_IP_PER_MINUTE: '1' });

    const responses = await requestResetsFrom(strictServer, ['192.0.2.1', '192.0.2.2', '192.0.2.3']);

    expect(countRefusals(responses)).toBe(2);
  });

  it("counts each client's own address behind a trusted proxy", async () => {
    const strictServer = await startSecondServer({
      AUTH_REQUESTS_PER_IP_PER_MINUTE: '1',
      TRUSTED_PROXIES: 'loopback',
    });

    const responses = await requestResetsFrom(strictServer, ['192.0.2.1', '192.0.2.2', '192.0.2.2']);

    expect(countRefusals(responses)).toBe(1);
  });
});

describe('the stored counts', () => {
  it('hold no plain email or network address', async () => {
    await signIn('private@example.com').expect(401);

    expect(await findTablesContaining(['private@example.com', '127.0.0.1'])).toEqual([]);
  });

  it('are deleted by the cleanup job once they have expired', async () => {
    await signIn('unknown@example.com');
    setClock(addMinutes(new Date(), 2));

    await createAccountJobs(server).tasks.deleteExpiredAccountRecords();

    expect(await selectRows('SELECT key FROM rate_limits')).toEqual([
      { key: expect.stringMatching(/^signIn:/) },
    ]);
  });
});
