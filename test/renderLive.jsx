import { act, waitFor } from '@testing-library/react-native';

import { RideObserver } from '../app/live/RideObserver';
import { LiveScreen } from '../app/tabs/LiveScreen';
import { createFakeWebSocket } from './fakeWebSocket';
import { createPrivacySettings, createProgress, getClassTime } from './liveFactories';
import { renderScreen } from './renderScreen';

function ObservedLiveScreen() {
  return (
    <>
      <RideObserver />
      <LiveScreen />
    </>
  );
}

/** Renders Live for a member with `bookings`, `elapsedSeconds` after the class's start. */
export async function renderLive({ bookings, progress, elapsedSeconds = 600, routes, ...options }) {
  const { WebSocket, sockets } = createFakeWebSocket();
  const context = await renderScreen(ObservedLiveScreen, {
    now: getClassTime(elapsedSeconds),
    services: { WebSocket },
    routes: {
      'GET /me/bookings': { items: bookings },
      'GET /me/privacy': createPrivacySettings(),
      'GET /classes/:id/progress': createProgress(progress),
      ...routes,
    },
    ...options,
  });
  if (bookings.some(({ status }) => status === 'checkedIn')) {
    await waitFor(() => expect(context.liveStore.getState().totals).not.toBeNull());
  }
  await waitFor(() => expect(context.queryClient.isFetching()).toBe(0));

  const sendMessage = (message) => act(async () => sockets.at(-1).receiveMessage(message));
  return { ...context, sockets, sendMessage };
}
