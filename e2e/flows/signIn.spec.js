import { Member, Session } from '../../server/src/models/index.js';
import {
  createTestBooking,
  createTestClass,
  createTestMember,
  createTestStudio,
} from '../../server/test/support/factories.js';
import {
  createEmail,
  fillFields,
  getField,
  openProfile,
  PASSWORD,
  pressButton,
  registerMember,
  signIn,
  signOut,
  waitForResetLink,
} from '../support/accountSteps.js';
import { installAirplaneMode } from '../support/airplaneMode.js';
import { expect, test } from '../support/test.js';

const getScheduleTab = (page) => page.getByRole('tab', { name: 'Schedule' });

test('a new member creates an account, joins by code and finishes the first run', async ({
  openApp,
  studio,
}) => {
  const email = createEmail();
  const page = await openApp();

  await pressButton(page, 'Create account');
  await fillFields(page, {
    'Full name': 'Zoë Müller',
    'Display name': 'Zoë 🚴',
    Email: ` ${email} `,
    Password: PASSWORD,
  });
  await pressButton(page, 'Create account');
  await getField(page, 'Join code').fill(
    `${studio.joinCode.slice(0, 3)}-${studio.joinCode.slice(3)} `.toLowerCase(),
  );
  await pressButton(page, 'Join studio');
  await page.getByRole('radio', { name: 'Imperial' }).click();
  await getField(page, 'Birth year').fill('1990');
  await pressButton(page, 'Continue');

  await expect(getScheduleTab(page)).toBeVisible();
  expect(await Member.findOne({ where: { email }, raw: true })).toMatchObject({
    displayName: 'Zoë 🚴',
    homeStudioId: studio.id,
    units: 'imperial',
    birthYear: 1990,
  });
});

test('a forgotten password is reset through the mailed link', async ({ openApp, backend, studio }) => {
  const { email } = await registerMember(backend, { studio });
  const page = await openApp();

  await signIn(page, { email, password: 'not my password' });
  await expect(page.getByText('Email or password is incorrect.')).toBeVisible();
  await pressButton(page, 'Forgot password');
  await pressButton(page, 'Send reset link');
  const resetPage = await page.context().newPage();
  await resetPage.goto(await waitForResetLink(backend, email));
  await resetPage.getByLabel('New password').fill('a brand new password');
  await resetPage.getByRole('button').click();
  await expect(resetPage.getByLabel('New password')).toBeHidden();
  await resetPage.close();
  await pressButton(page, 'Done');
  await expect(page.getByText('Check your email')).toBeHidden();
  await signIn(page, { email, password: 'a brand new password' });

  await expect(getScheduleTab(page)).toBeVisible();
});

test('a session that the server has ended signs the phone out', async ({ openApp, studio }) => {
  const member = await createTestMember({ studio });
  const page = await openApp({ member });
  await expect(getScheduleTab(page)).toBeVisible();

  await Session.destroy({ where: { memberId: member.id } });
  await page.reload();

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('a cold start offline stays signed in', async ({ openApp, backend, studio }) => {
  const page = await openApp({ member: await createTestMember({ studio }) });
  const setAirplaneMode = await installAirplaneMode(page, backend);

  await setAirplaneMode(true);
  await page.reload();
  await openProfile(page);

  await expect(page.getByText('Sam Rivera')).toBeVisible();
});

test('a sign-out offline ends the server session after a later start online', async ({
  openApp,
  backend,
  studio,
}) => {
  const member = await createTestMember({ studio });
  const countSessions = () => Session.count({ where: { memberId: member.id } });
  const page = await openApp({ member });
  const setAirplaneMode = await installAirplaneMode(page, backend);

  await setAirplaneMode(true);
  await signOut(page);
  await page.reload();
  await page.getByRole('button', { name: 'Sign in' }).waitFor();
  expect(await countSessions()).toBe(1);
  await setAirplaneMode(false);

  await expect.poll(countSessions).toBe(0);
});

test('a second member on the same phone sees nothing of the first', async ({ openApp, backend, studio }) => {
  const firstMember = await createTestMember({ studio, fullName: 'Priya Raman', displayName: 'PriyaR' });
  const classSession = await createTestClass({ studio, name: 'Sunrise Sprint' });
  await createTestBooking({ classSession, member: firstMember, status: 'booked' });
  const secondMember = await registerMember(backend, {
    studio: await createTestStudio({ name: 'Harbour Spin' }),
  });
  const firstMemberPattern = new RegExp(
    ['Priya', 'Sunrise Sprint', studio.name, firstMember.id, firstMember.email, firstMember.token].join('|'),
  );
  const page = await openApp({ member: firstMember });
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain('Sunrise Sprint');

  await signOut(page);
  await signIn(page, secondMember);

  for (const name of ['Schedule', 'Live', 'History', 'Profile']) {
    await page.getByRole('tab', { name }).click();
    expect(await page.locator('body').textContent()).not.toMatch(firstMemberPattern);
  }
  await expect.poll(readStorage).not.toMatch(firstMemberPattern);
});
