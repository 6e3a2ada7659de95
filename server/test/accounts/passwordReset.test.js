import { addMinutes } from 'date-fns';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { startMailSink } from '../../dev/standIns.js';
import { createAccountJobs } from '../../src/jobs/accountJobs.js';
import { PasswordReset } from '../../src/models/index.js';
import { createMailer } from '../../src/transports/mailer.js';
import { registerTestMember, TEST_PASSWORD } from '../support/accountFactories.js';
import { setClock } from '../support/clock.js';
import { findTablesContaining } from '../support/databaseContents.js';
import { runDueJobs } from '../support/jobs.js';
import { setUpTestServer } from '../support/testServer.js';

const NEW_PASSWORD = 'a brand new password';

const server = setUpTestServer();
let mailSink;
let mails;
let isRefusingMail;
let member;

beforeEach(async () => {
  mails = [];
  isRefusingMail = false;
  mailSink = await startMailSink((mail) => {
    if (isRefusingMail) throw new Error(`Mailbox ${mail.to.text} is busy`);
    mails.push(mail);
  });
  member = await registerTestMember();
});

afterEach(async () => {
  await PasswordReset.destroy({ where: {} });
  await mailSink.stop();
});

function advanceClock(minuteCount) {
  setClock(addMinutes(new Date(), minuteCount));
}

function sendQueuedMails() {
  const { config } = server;
  return runDueJobs({ config, mailer: createMailer({ ...config, smtpUrl: mailSink.smtpUrl }) });
}

async function requestMail(email = member.email) {
  await server.createClient().post('/auth/forgot').send({ email }).expect(204);
  await sendQueuedMails();
}

async function requestToken() {
  await requestMail();
  return mails.at(-1).text.match(/^https:\/\/pedalume\.example\/auth\/reset\?token=(\S+)$/m)[1];
}

function openLink(token) {
  return server.createClient().get('/auth/reset').query({ token });
}

function submitPassword(token, password = NEW_PASSWORD) {
  return server.createClient().post('/auth/reset').type('form').send({ token, password });
}

function signIn(password) {
  return server.createClient().post('/auth/login').send({ email: member.email, password });
}

describe('the reset mail', () => {
  it("goes to the account's address, however it was typed", async () => {
    await requestMail(member.email.toUpperCase());

    expect(mails.map((mail) => mail.to.text)).toEqual([member.email]);
  });

  it('is not sent to an unknown address', async () => {
    await requestMail('unknown@example.com');

    expect(mails).toEqual([]);
  });

  it('is retried after the SMTP server refused it', async () => {
    isRefusingMail = true;
    await requestMail();
    isRefusingMail = false;

    advanceClock(1);
    await sendQueuedMails();

    expect(mails).toHaveLength(1);
  });

  it('leaves no address in the job queue after a refusal', async () => {
    isRefusingMail = true;

    await requestMail();

    expect(await findTablesContaining([member.email])).toEqual(['public.members']);
  });

  it('holds the only plain copy of the token', async () => {
    const token = await requestToken();

    expect(await findTablesContaining([token])).toEqual([]);
  });
});

describe('the reset link', () => {
  it('replaces the password', async () => {
    await submitPassword(await requestToken()).expect(200);

    expect((await signIn(TEST_PASSWORD)).status).toBe(401);
    expect((await signIn(NEW_PASSWORD)).status).toBe(200);
  });

  it('ends every session', async () => {
    await submitPassword(await requestToken()).expect(200);

    expect((await server.createClient(member).get('/me')).status).toBe(401);
  });

  it('is not used up by being opened', async () => {
    const token = await requestToken();

    await openLink(token).expect(200);

    expect((await submitPassword(token)).status).toBe(200);
  });

  it('is not used up by a password that is too short', async () => {
    const token = await requestToken();

    const response = await submitPassword(token, 'short').expect(400);

    expect(response.text).toContain('Use 8 to 128 characters.');
    expect((await submitPassword(token)).status).toBe(200);
  });

  it('works once, also for simultaneous submissions', async () => {
    const token = await requestToken();

    const responses = await Promise.all([submitPassword(token), submitPassword(token)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  it.each([
    [59, 200],
    [61, 400],
  ])('answers after %i minutes with %i', async (minuteCount, expectedStatus) => {
    const token = await requestToken();

    advanceClock(minuteCount);

    expect((await submitPassword(token)).status).toBe(expectedStatus);
  });

  it('stops working once another link was used', async () => {
    const firstToken = await requestToken();

    await submitPassword(await requestToken()).expect(200);

    expect((await openLink(firstToken)).status).toBe(400);
  });

  it('lifts the sign-in limit that the forgotten password ran into', async () => {
    await Promise.all(Array.from({ length: 10 }, () => signIn('wrong password')));
    await signIn(TEST_PASSWORD).expect(429);

    await submitPassword(await requestToken()).expect(200);

    expect((await signIn(NEW_PASSWORD)).status).toBe(200);
  });

  it('is deleted by the cleanup job once it has expired', async () => {
    await requestToken();
    advanceClock(61);

    await createAccountJobs(server).tasks.deleteExpiredAccountRecords();

    expect(await PasswordReset.count()).toBe(0);
  });
});

describe('the reset page', () => {
  it.each(['', '?token=', '?token=unknown', '?token=unknown&utm_source=mail'])(
    'says how to get a new link for the query "%s"',
    async (query) => {
      const response = await server.createClient().get(`/auth/reset${query}`).expect(400);

      expect(response.text).toContain('Forgot password');
    },
  );

  it('does not upgrade its form to https', async () => {
    const response = await openLink(await requestToken());

    expect(response.headers['content-security-policy']).not.toContain('upgrade-insecure-requests');
  });

  it("escapes the member's address", async () => {
    member = await registerTestMember({ email: "o'neil&co@example.com" });

    const response = await openLink(await requestToken());

    expect(response.text).toContain('o&#39;neil&amp;co@example.com');
  });
});
