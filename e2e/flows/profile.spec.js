import {
  createTestBooking,
  createTestClass,
  createTestMember,
  createTestStudio,
} from '../../server/test/support/factories.js';
import { getField, openProfile, pressButton } from '../support/accountSteps.js';
import { expect, test } from '../support/test.js';

test('a weight of 20 kg blocks saving until it is corrected', async ({ openApp, studio }) => {
  const member = await createTestMember({ studio });
  const page = await openApp({ member });
  await openProfile(page);
  await pressButton(page, 'Edit profile');

  await getField(page, 'Weight').fill('20');
  await pressButton(page, 'Save');
  await expect(page.getByText('Weight must be between 30 and 250 kg.')).toBeVisible();
  expect((await member.reload()).weightKg).toBeNull();

  await getField(page, 'Weight').fill('72,5');
  await pressButton(page, 'Add photo');
  await pressButton(page, 'Save');
  await expect(page.getByLabel('Weight: 72.5 kg')).toBeVisible();
  expect((await member.reload()).weightKg).toBe(72.5);
});

test('a confirmed deletion request is pending until it is withdrawn', async ({ openApp, studio }) => {
  const member = await createTestMember({ studio });
  const page = await openApp({ member });
  await openProfile(page);

  await pressButton(page, 'Request Data Deletion');
  await pressButton(page, 'Request deletion');
  await expect(page.getByRole('status').filter({ hasText: 'Pending with' })).toContainText(
    'Deletion requested',
  );
  expect((await member.reload()).deletionRequestedAt).toBeInstanceOf(Date);

  await pressButton(page, 'Withdraw deletion request');
  await expect(page.getByText('Pending with')).toBeHidden();
  expect((await member.reload()).deletionRequestedAt).toBeNull();
});

test('a change of studio cancels the listed bookings and shows the new schedule', async ({
  openApp,
  studio,
}) => {
  const member = await createTestMember({ studio });
  const classSession = await createTestClass({ studio, name: 'Sunrise Sprint' });
  const booking = await createTestBooking({ classSession, member, status: 'booked' });
  const newStudio = await createTestStudio({ name: 'Vélo Atelier', city: 'Montréal' });
  const page = await openApp({ member });
  await openProfile(page);

  await pressButton(page, 'Home studio');
  await getField(page, 'Search studios').fill('velo ateleir');
  await pressButton(page, 'Vélo Atelier');
  await getField(page, 'Join code').fill(newStudio.joinCode);
  await pressButton(page, 'Join studio');
  await expect(page.getByRole('dialog')).toContainText('Sunrise Sprint');
  await pressButton(page, 'Change studio');

  await expect(page.getByRole('tab', { name: 'Schedule' })).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByText('Sunrise Sprint')).toHaveCount(0);
  expect((await member.reload()).homeStudioId).toBe(newStudio.id);
  expect((await booking.reload()).status).toBe('cancelled');
});
