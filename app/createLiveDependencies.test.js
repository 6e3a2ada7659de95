import AsyncStorage from '@react-native-async-storage/async-storage';

import { queryKeys } from '../hooks/queryKeys';
import { createMember } from '../test/factories';
import { createFakeWebSocket } from '../test/fakeWebSocket';
import {
  createClassStateMessage,
  createPrivacySettings,
  createRideBooking,
  STARTED_AT,
} from '../test/liveFactories';
import { startDependencies, TOKEN } from '../test/startDependencies';

const UPLOAD_ROUTE = 'POST /classes/:id/samples';

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

async function startRide() {
  const { WebSocket, sockets } = createFakeWebSocket();
  const context = await startDependencies({ services: { WebSocket }, routes: { [UPLOAD_ROUTE]: undefined } });
  context.liveStore.getState().setBooking(createRideBooking());
  await flushPromises();
  sockets[0].receiveMessage(createClassStateMessage('live'));
  return { ...context, sockets };
}

async function startRideWithQueuedSamples() {
  const context = await startRide();
  await context.strapActions.scan();
  await jest.advanceTimersByTimeAsync(1000);
  context.strapActions.pair('fake-strap-1');
  await jest.advanceTimersByTimeAsync(3000);
  return context;
}

beforeEach(() =>
  jest.useFakeTimers({ now: new Date(STARTED_AT), doNotFake: ['nextTick', 'queueMicrotask'] }),
);

it.each([
  ['the app returns to the foreground', ({ appLifecycle }) => appLifecycle.setForeground(true)],
  ['the network returns', ({ network }) => [false, true].forEach((isOnline) => network.setOnline(isOnline))],
])('reconnects at once when %s', async (name, simulateEvent) => {
  const { services, sockets } = await startRide();
  simulateEvent(services);
  await flushPromises();
  expect(sockets.map((socket) => socket.isClosed)).toEqual([true, false]);
});

it('signs out when the socket is closed with 4401', async () => {
  const { sessionStore, sockets } = await startRide();
  sockets[0].receiveClose(4401);
  expect(sessionStore.getState().status).toBe('signedOut');
});

it('closes the socket and the ride at sign-out', async () => {
  const { sessionStore, liveStore, sockets } = await startRide();
  await sessionStore.getState().signOut();
  expect(sockets[0].isClosed).toBe(true);
  expect(liveStore.getState().booking).toBeNull();
});

it('stores the privacy settings that the socket confirms', async () => {
  const { queryClient, sockets } = await startRide();
  sockets[0].receiveMessage({ type: 'privacyApplied', privacy: createPrivacySettings({ incognito: true }) });
  await flushPromises();
  expect(queryClient.getQueryData(queryKeys.privacy).incognito).toBe(true);
});

it('uploads queued samples only when their own member signs in again', async () => {
  const { api, member, sessionStore } = await startRideWithQueuedSamples();
  const { signIn, signOut } = sessionStore.getState();

  await signOut();
  await signIn({ token: 'other-token', member: createMember() });
  await jest.advanceTimersByTimeAsync(10_000);
  expect(api.getRequests(UPLOAD_ROUTE)).toHaveLength(0);

  await signOut();
  await signIn({ token: TOKEN, member });
  await jest.advanceTimersByTimeAsync(1000);
  expect(api.getRequests(UPLOAD_ROUTE)).toHaveLength(1);
});

it("erases a member's queued samples and pairing", async () => {
  const { member, eraseRideData } = await startRideWithQueuedSamples();
  const listMemberKeys = async () =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.includes(member.id));
  expect(await listMemberKeys()).toHaveLength(2);

  await eraseRideData(member.id);
  await jest.advanceTimersByTimeAsync(3000);
  expect(await listMemberKeys()).toEqual([]);
});
