import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { queryKeys } from '../../hooks/queryKeys';
import { createErrorResponse } from '../../test/fakeApi';
import { createPrivacySettings } from '../../test/liveFactories';
import { renderScreen } from '../../test/renderScreen';
import { PrivacyScreen } from './PrivacyScreen';

const getSwitch = (name) => screen.getByRole('switch', { name });

async function renderPrivacy(toggles) {
  const privacy = createPrivacySettings(toggles);
  const savePrivacy = ({ body }) => Object.assign(privacy, body);
  const context = await renderScreen(PrivacyScreen, {
    routes: { 'GET /me/privacy': () => privacy, 'PUT /me/privacy': savePrivacy },
  });
  await screen.findByText('What others see');
  return { ...context, savePrivacy };
}

it('previews the real name once it is turned on', async () => {
  await renderPrivacy();
  fireEvent.press(getSwitch('Show real name'));
  expect(await screen.findByLabelText(/^Rank 4, Maya Okafor/)).toBeOnTheScreen();
});

it('shows the toggles off under Incognito and restores them afterwards', async () => {
  await renderPrivacy({ incognito: true, showRealName: true });
  expect(getSwitch('Show real name')).not.toBeChecked();
  fireEvent.press(getSwitch('Incognito'));
  await waitFor(() => expect(getSwitch('Show real name')).toBeChecked());
});

it('leaves a switch unchanged until the server confirms', async () => {
  await renderPrivacy();
  fireEvent.press(getSwitch('Incognito'));
  expect(screen.getByText('Applying…')).toBeOnTheScreen();
  expect(getSwitch('Incognito')).not.toBeChecked();
  await waitFor(() => expect(getSwitch('Incognito')).toBeChecked());
});

it('shows a failed change as not applied until a retry succeeds', async () => {
  const { api, savePrivacy } = await renderPrivacy();
  api.setRoutes({ 'PUT /me/privacy': createErrorResponse(500) });
  fireEvent.press(getSwitch('Incognito'));
  expect(await screen.findByText('Privacy change not applied')).toBeOnTheScreen();
  expect(getSwitch('Incognito')).not.toBeChecked();

  api.setRoutes({ 'PUT /me/privacy': savePrivacy });
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  await waitFor(() => expect(getSwitch('Incognito')).toBeChecked());
});

it('shows a change as applied when only its response was lost', async () => {
  const { api, savePrivacy } = await renderPrivacy();
  api.setRoutes({
    'PUT /me/privacy': (request) => {
      savePrivacy(request);
      throw new Error('The connection was reset');
    },
  });
  fireEvent.press(getSwitch('Incognito'));
  await waitFor(() => expect(getSwitch('Incognito')).toBeChecked());
  expect(screen.queryByText('Privacy change not applied')).toBeNull();
});

it("invalidates the member after a change, since the photo's URL is replaced", async () => {
  const { queryClient, member } = await renderPrivacy();
  queryClient.setQueryData(queryKeys.me, member);
  fireEvent.press(getSwitch('Show photo'));
  await waitFor(() => expect(getSwitch('Show photo')).toBeChecked());
  expect(queryClient.getQueryState(queryKeys.me).isInvalidated).toBe(true);
});

it('offers a retry when the settings fail to load', async () => {
  await renderScreen(PrivacyScreen, { routes: { 'GET /me/privacy': createErrorResponse(500) } });
  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
