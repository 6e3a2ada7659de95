import { act, renderAsync, screen, waitFor } from '@testing-library/react-native';

import { createMember } from '../test/factories';
import { createErrorResponse } from '../test/fakeApi';
import { createTestServices, startDependencies } from '../test/startDependencies';
import { App } from './App';

async function launchApp({ storedMember, routes, hasNetwork = true } = {}) {
  if (storedMember) await startDependencies({ member: storedMember });
  const { services, api } = createTestServices({ routes: { 'GET /me': storedMember, ...routes } });
  services.network.setOnline(hasNetwork);
  await renderAsync(<App services={services} />);
  await waitFor(() => expect(services.splashScreen.isHidden).toBe(true));
  return { services, api };
}

const queryScheduleTab = () => screen.queryByRole('tab', { name: 'Schedule' });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('opens on Sign-in without a stored session', async () => {
  await launchApp();

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('opens on Studio Picker for a member without a home studio', async () => {
  await launchApp({ storedMember: createMember({ homeStudio: null }) });

  expect(screen.getByText('Find your studio')).toBeOnTheScreen();
});

it('opens on Schedule after a cold start offline', async () => {
  await launchApp({ storedMember: createMember(), hasNetwork: false });

  expect(queryScheduleTab()).toBeSelected();
});

it('opens the tabs when the refreshed member has joined a studio', async () => {
  const storedMember = createMember({ homeStudio: null });

  await launchApp({ storedMember, routes: { 'GET /me': createMember({ id: storedMember.id }) } });

  expect(await screen.findByRole('tab', { name: 'Schedule' })).toBeSelected();
});

it('returns to Sign-in when the server rejects the stored token', async () => {
  const { services } = await launchApp({
    storedMember: createMember(),
    hasNetwork: false,
    routes: { 'GET /me': createErrorResponse(401) },
  });

  await act(async () => services.network.setOnline(true));

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('explains a sign-out that the server caused', async () => {
  await launchApp({ storedMember: createMember(), routes: { 'GET /me': createErrorResponse(401) } });

  expect(await screen.findByText('You were signed out')).toBeOnTheScreen();
});
