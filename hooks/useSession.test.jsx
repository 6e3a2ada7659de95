import { act, waitFor } from '@testing-library/react-native';

import { renderAppHook } from '../test/renderScreen';
import { TOKEN } from '../test/startDependencies';
import { useSessionStatus, useSignOut } from './useSession';

const useSession = () => ({ status: useSessionStatus(), signOut: useSignOut() });

it("revokes the session's token on the server", async () => {
  const { result, api } = await renderAppHook(useSession, { routes: { 'POST /auth/logout': undefined } });

  await act(() => result.current.signOut());

  await waitFor(() =>
    expect(api.getRequests('POST /auth/logout')[0].headers.get('Authorization')).toBe(`Bearer ${TOKEN}`),
  );
});

it('signs out while offline', async () => {
  const { result, services } = await renderAppHook(useSession);
  services.network.setOnline(false);

  await act(() => result.current.signOut());

  expect(result.current.status).toBe('signedOut');
});

it('revokes a session that was signed out offline once the phone is online', async () => {
  const { result, services, api } = await renderAppHook(useSession, {
    routes: { 'POST /auth/logout': undefined },
  });
  services.network.setOnline(false);
  await act(() => result.current.signOut());

  await act(async () => services.network.setOnline(true));

  await waitFor(() => expect(api.getRequests('POST /auth/logout')).not.toHaveLength(0));
});
