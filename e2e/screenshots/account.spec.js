import { addDays } from 'date-fns';
import { Session } from '../../server/src/models/index.js';
import {
  createTestBooking,
  createTestClass,
  createTestMember,
  createTestStudio,
} from '../../server/test/support/factories.js';
import {
  fillFields,
  getField,
  openProfile,
  pressButton,
  registerMember,
  signIn,
  waitForResetLink,
} from '../support/accountSteps.js';
import { captureScreen } from '../support/captureScreen.js';
import { expect, test } from '../support/test.js';

const LONG_NAMES = {
  fullName: 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de la Cruz',
  displayName: 'WWWWWWWWWWWWWWWWWW🚴🔥',
  email: 'maximiliana.wolfeschlegelsteinhausen@a-rather-long-domain.example.com',
};

async function captureWithText(page, text, name) {
  await page.getByText(text).last().waitFor();
  await captureScreen(page, name);
}

async function openProfileOf(openApp, attributes) {
  const page = await openApp({ member: await createTestMember(attributes) });
  await openProfile(page);
  return page;
}

test('sign-in', async ({ openApp, backend }) => {
  const page = await openApp();
  await captureWithText(page, 'Book your bike', 'sign-in');
  await signIn(page, { email: 'nobody@example.com' });
  await captureWithText(page, 'is incorrect', 'sign-in-wrong-password');
  await page.route(`${backend.apiUrl}/auth/login`, (route) => route.abort());
  await pressButton(page, 'Sign in');
  await captureWithText(page, "couldn't reach", 'sign-in-unreachable');
});

test('sign-in after a revoked session', async ({ openApp }) => {
  const member = await createTestMember();
  const page = await openApp({ member });
  await Session.destroy({ where: { memberId: member.id } });
  await page.reload();
  await captureWithText(page, 'You were signed out', 'sign-in-revoked');
});

test('create account', async ({ openApp }) => {
  const page = await openApp();
  await pressButton(page, 'Create account');
  await captureScreen(page, 'create-account');
  await fillFields(page, { 'Display name': 'S', Email: 'sam@', Password: 'short' });
  await pressButton(page, 'Create account');
  await captureWithText(page, 'Enter your name', 'create-account-invalid');
  await pressButton(page, 'Read the privacy policy');
  await captureWithText(page, 'What Pedalume stores', 'privacy-policy');
});

test('password reset', async ({ openApp, backend }) => {
  const { email } = await registerMember(backend);
  const page = await openApp();
  await getField(page, 'Email').fill(email);
  await pressButton(page, 'Forgot password');
  await captureScreen(page, 'forgot-password');
  await pressButton(page, 'Send reset link');
  await captureWithText(page, 'Check your email', 'forgot-password-sent');
  const resetLink = await waitForResetLink(backend, email);
  await page.goto(resetLink);
  await captureScreen(page, 'reset-page');
  await page.getByLabel('New password').fill('a brand new password');
  await pressButton(page, 'Save password');
  await captureScreen(page, 'reset-page-done');
  await page.goto(resetLink);
  await captureScreen(page, 'reset-page-expired');
});

test('studio picker and first run', async ({ openApp }) => {
  const studio = await createTestStudio({
    name: 'The Greater Manchester Indoor Cycling Collective',
    city: 'Ashton-under-Lyne',
  });
  const page = await openApp({ member: await createTestMember({ email: 'sam.rivera@example.com' }) });
  await captureWithText(page, 'London', 'studio-picker');
  await pressButton(page, 'Account');
  await captureScreen(page, 'studio-picker-account');
  await pressButton(page, 'Delete account');
  await captureWithText(page, 'Delete your account?', 'studio-picker-delete');
  await pressButton(page, 'Keep my account');
  await expect(page.getByRole('dialog')).toBeHidden();
  await getField(page, 'Search studios').fill('zzzz');
  await captureWithText(page, 'No studios found', 'studio-picker-no-match');
  await getField(page, 'Search studios').fill('manchster');
  await captureScreen(page, 'studio-picker-search');
  await pressButton(page, studio.name);
  await getField(page, 'Join code').fill('ABC-123');
  await pressButton(page, 'Join studio');
  await captureWithText(page, "doesn't match", 'studio-code-wrong');
  await getField(page, 'Join code').fill(studio.joinCode);
  await pressButton(page, 'Join studio');
  await captureWithText(page, 'Example ride', 'first-run');
});

test('studio picker without its list', async ({ openApp, backend }) => {
  const page = await openApp({ member: await createTestMember() });
  await page.getByText('Find your studio').waitFor();
  await page.route(`${backend.apiUrl}/studios`, () => {});
  await page.reload();
  await captureWithText(page, 'Find your studio', 'studio-picker-loading');
  await page.route(`${backend.apiUrl}/studios`, (route) => route.fulfill({ status: 500 }));
  await page.reload();
  await captureWithText(page, 'Try again', 'studio-picker-error');
});

test('profile', async ({ openApp, studio }) => {
  const page = await openProfileOf(openApp, {
    studio,
    email: 'sam.r@example.com',
    weightKg: 72,
    birthYear: 1995,
    maxHr: 186,
  });
  await captureWithText(page, 'Display name only', 'profile');
  await pressButton(page, 'Appearance');
  await captureScreen(page, 'profile-appearance');
  await page.getByRole('radio', { name: 'System' }).click();
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'profile-sign-out');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Request Data Deletion');
  await captureScreen(page, 'profile-deletion');
  await pressButton(page, 'Request deletion');
  await page.getByText('Pedalume 1').scrollIntoViewIfNeeded();
  await captureWithText(page, 'Withdraw deletion request', 'profile-deletion-requested');
  await pressButton(page, 'Change password');
  await captureScreen(page, 'change-password');
});

test('profile with long names, offline', async ({ openApp }) => {
  const studio = await createTestStudio({ name: 'The West Yorkshire Indoor Cycling Cooperative' });
  const attributes = {
    ...LONG_NAMES,
    studio,
    units: 'imperial',
    weightKg: 112.4,
    birthYear: 1968,
    deletionRequestedAt: new Date(),
  };
  const page = await openProfileOf(openApp, attributes);
  await page.getByText('Display name only').waitFor();
  await page.evaluate(() => globalThis.pedalumeServices.network.setOnline(false));
  await captureScreen(page, 'profile-long-names');
  await pressButton(page, 'Edit profile');
  await pressButton(page, 'Add photo');
  await pressButton(page, 'Save');
  await captureWithText(page, 'back online', 'edit-profile-long-names');
});

test('edit profile', async ({ openApp, studio }) => {
  const page = await openProfileOf(openApp, {
    studio,
    email: 'rivera@example.com',
    weightKg: 72,
    birthYear: 1995,
  });
  await pressButton(page, 'Edit profile');
  await captureScreen(page, 'edit-profile');
  await fillFields(page, { Weight: '20', 'Birth year': '95', 'Max heart rate': '300' });
  await pressButton(page, 'Save');
  await captureWithText(page, 'Weight must be', 'edit-profile-invalid');
  await pressButton(page, 'Back');
  await captureWithText(page, 'Discard changes?', 'edit-profile-discard');
});

test('change studio', async ({ openApp, studio }) => {
  const member = await createTestMember({ studio });
  for (const [index, name] of ['Power Climb', 'Sprint Intervals'].entries()) {
    const classSession = await createTestClass({ studio, name, startAt: addDays(new Date(), index + 1) });
    await createTestBooking({ classSession, member, status: 'booked' });
  }
  const page = await openApp({ member });
  await openProfile(page);
  await pressButton(page, 'Home studio');
  await captureWithText(page, 'London', 'change-studio');
  await getField(page, 'Join code').fill('ABC123');
  await pressButton(page, 'Join studio');
  await captureWithText(page, 'this cancels', 'change-studio-confirmation');
});

test('recovery screen', async ({ openApp, studio }) => {
  const page = await openApp({ member: await createTestMember({ studio }) });
  await page.getByRole('tab', { name: 'Profile' }).waitFor();
  await page.evaluate(() => {
    // React logs the render error that this test provokes.
    console.error = () => {};
    globalThis.pedalumeServices.device.appVersion = { isRenderable: false };
  });
  await openProfile(page);
  await captureWithText(page, 'Something went wrong', 'recovery');
});
