import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { createMember } from '../../test/factories';
import { createErrorResponse } from '../../test/fakeApi';
import { renderScreen } from '../../test/renderScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

const getToggle = () => screen.getByRole('switch', { name: 'Class reminders' });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('turns reminders off', async () => {
  const member = createMember();
  const routes = { 'PUT /me': ({ body }) => ({ ...member, ...body }) };
  const { sessionStore } = await renderScreen(NotificationSettingsScreen, { member, routes });

  await fireEventAsync.press(getToggle());

  await waitFor(() => expect(sessionStore.getState().member.remindersEnabled).toBe(false));
  expect(getToggle()).not.toBeChecked();
});

it('keeps reminders on when the change fails', async () => {
  await renderScreen(NotificationSettingsScreen, {
    routes: { 'PUT /me': createErrorResponse(429, { reason: 'Too many requests' }) },
  });

  await fireEventAsync.press(getToggle());

  await screen.findByText('Too many requests');
  await waitFor(() => expect(getToggle()).toBeChecked());
});

it('asks for permission', async () => {
  await renderScreen(NotificationSettingsScreen);

  await fireEventAsync.press(await screen.findByText('Turn on notifications'));

  expect(await screen.findByText('On for this phone')).toBeOnTheScreen();
});

it("leads to the phone's settings once permission is denied", async () => {
  const { services } = await renderScreen(NotificationSettingsScreen);
  services.pushNotifications.setPromptResult('denied');

  await fireEventAsync.press(await screen.findByText('Turn on notifications'));
  await fireEventAsync.press(await screen.findByText('Open Settings'));

  expect(services.device.openSettingsCount).toBe(1);
});
