import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { createMember } from '../../test/factories';
import { createErrorResponse } from '../../test/fakeApi';
import { pressButton } from '../../test/formSteps';
import { createPrivacySettings } from '../../test/liveFactories';
import { renderScreen } from '../../test/renderScreen';
import { ProfileScreen } from './ProfileScreen';

const member = createMember({ weightKg: 72, maxHr: null, estimatedMaxHr: 184 });
const pendingMember = { ...member, deletionRequestedAt: '2027-01-10T12:00:00.000Z' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function selectOption(rowName, optionName) {
  await pressButton(rowName);
  await fireEventAsync.press(await screen.findByRole('radio', { name: optionName }));
}

it('marks the max heart rate as an estimate when none is set', async () => {
  await renderScreen(ProfileScreen, { member });

  expect(screen.getByLabelText('Max HR: 184 est.')).toBeOnTheScreen();
});

it('claims no leaderboard name while the privacy settings are unknown', async () => {
  await renderScreen(ProfileScreen, { member, routes: { 'GET /me/privacy': createErrorResponse(500) } });

  expect(screen.queryByText(/^Shown as/)).toBeNull();
});

it('shows the name that other riders see', async () => {
  const routes = { 'GET /me/privacy': createPrivacySettings({ showRealName: true }) };

  await renderScreen(ProfileScreen, { member, routes });

  expect(await screen.findByText('Shown as Maya Okafor')).toBeOnTheScreen();
});

it('shows the weight in pounds after a change of units', async () => {
  await renderScreen(ProfileScreen, {
    member,
    routes: { 'PUT /me': ({ body }) => ({ ...member, ...body }) },
  });

  await selectOption('Units, Metric', /^Imperial/);

  expect(await screen.findByLabelText('Weight: 158.7 lb')).toBeOnTheScreen();
});

it('keeps the units and says why when the phone is offline', async () => {
  const { services } = await renderScreen(ProfileScreen, { member });
  await act(async () => services.network.setOnline(false));

  await selectOption('Units, Metric', /^Imperial/);

  await screen.findByText("You're offline.");
  expect(screen.getByLabelText('Weight: 72 kg')).toBeOnTheScreen();
});

it('stores the chosen appearance', async () => {
  const { settingsStore } = await renderScreen(ProfileScreen, { member });

  await selectOption('Appearance, System', /^Light/);

  expect(settingsStore.getState().appearance).toBe('light');
});

it('shares the exported data as one JSON file', async () => {
  const { services } = await renderScreen(ProfileScreen, {
    member,
    now: '2027-01-12T12:00:00Z',
    routes: { 'GET /me/export': { member } },
  });

  await pressButton('Export my data');
  await act(() => jest.advanceTimersByTimeAsync(100));

  const { fileName, bytes } = services.fileSharing.lastFile;
  expect(fileName).toBe('pedalume-data-2027-01-12.json');
  expect(JSON.parse(new TextDecoder().decode(bytes))).toEqual({ member });
});

it('shows a confirmed deletion request as pending', async () => {
  await renderScreen(ProfileScreen, { member, routes: { 'POST /me/deletion': pendingMember } });
  await pressButton('Request Data Deletion');

  await pressButton('Request deletion');

  expect(await screen.findByText(/Pending with Northside Cycle since 10 January/)).toBeOnTheScreen();
});

it('shows a failed deletion request in its sheet', async () => {
  const routes = { 'POST /me/deletion': createErrorResponse(500, { reason: 'Try again later.' }) };
  await renderScreen(ProfileScreen, { member, routes });
  await pressButton('Request Data Deletion');

  await pressButton('Request deletion');

  expect(await screen.findByText('Try again later.')).toBeOnTheScreen();
});

it('offers deletion again after a withdrawal', async () => {
  await renderScreen(ProfileScreen, { member: pendingMember, routes: { 'DELETE /me/deletion': member } });

  await pressButton(/^Withdraw deletion request/);

  expect(await screen.findByRole('button', { name: 'Request Data Deletion' })).toBeOnTheScreen();
});
