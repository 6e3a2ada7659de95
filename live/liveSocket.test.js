import { createFakeWebSocket } from '../test/fakeWebSocket';
import { HEARTBEAT } from '../test/liveFactories';
import { MAX_RECONNECT_DELAY_MS, MESSAGE_TIMEOUT_MS, openLiveSocket } from './liveSocket';

async function openSocket(options) {
  const { WebSocket, sockets } = createFakeWebSocket();
  const callbacks = { onMessage: jest.fn(), onConnectionChange: jest.fn(), onRefusal: jest.fn() };
  const getToken = async () => 'token';
  const liveSocket = openLiveSocket({
    WebSocket,
    url: 'wss://test/live',
    getToken,
    ...callbacks,
    ...options,
  });
  await jest.advanceTimersByTimeAsync(0);
  return { liveSocket, sockets, ...callbacks };
}

/** Fails the newest socket, and returns the milliseconds until the next one opens. */
async function measureReconnectDelay(sockets) {
  const failedAt = Date.now();
  sockets.at(-1).receiveClose(1006);
  await jest.advanceTimersToNextTimerAsync();
  return Date.now() - failedAt;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

it('sends the token as a subprotocol', async () => {
  const { sockets } = await openSocket();
  expect(sockets[0]).toMatchObject({ url: 'wss://test/live', protocols: ['bearer', 'token'] });
});

it('skips a message of an unknown type and stays connected', async () => {
  const { sockets, onMessage } = await openSocket();
  sockets[0].receiveMessage({ type: 'applause' });
  sockets[0].receiveMessage(HEARTBEAT);
  expect(onMessage.mock.calls).toEqual([[HEARTBEAT]]);
});

it.each([
  [0, [250, 500, 1000, 1500, 1500]],
  [1, [500, 1000, 2000, 3000, 3000]],
])('backs off to at most 3 s with a jitter of %d', async (jitter, expectedDelays) => {
  jest.spyOn(Math, 'random').mockReturnValue(jitter);
  const { sockets } = await openSocket();
  const delays = [];
  while (delays.length < expectedDelays.length) delays.push(await measureReconnectDelay(sockets));
  expect(delays).toEqual(expectedDelays);
});

it('resets the backoff after a message', async () => {
  const { sockets } = await openSocket();
  await measureReconnectDelay(sockets);
  await measureReconnectDelay(sockets);
  sockets.at(-1).receiveMessage(HEARTBEAT);
  expect(await measureReconnectDelay(sockets)).toBeLessThanOrEqual(500);
});

it('replaces a socket that is silent for the message timeout', async () => {
  const { sockets, onConnectionChange } = await openSocket();
  sockets[0].receiveMessage(HEARTBEAT);
  await jest.advanceTimersByTimeAsync(MESSAGE_TIMEOUT_MS + MAX_RECONNECT_DELAY_MS);
  expect(sockets.map((socket) => socket.isClosed)).toEqual([true, false]);
  expect(onConnectionChange.mock.calls).toEqual([[true], [false]]);
});

it('ignores the late close event of a replaced socket', async () => {
  const { liveSocket, sockets } = await openSocket();
  liveSocket.reconnectNow();
  await jest.advanceTimersByTimeAsync(0);
  sockets[0].receiveClose(1006);
  await jest.advanceTimersByTimeAsync(MAX_RECONNECT_DELAY_MS);
  expect(sockets.map((socket) => socket.isClosed)).toEqual([true, false]);
});

it('closes a replaced socket that completes its handshake afterwards', async () => {
  const { liveSocket, sockets } = await openSocket();
  liveSocket.reconnectNow();
  await jest.advanceTimersByTimeAsync(0);
  sockets.forEach((socket) => socket.receiveOpen());
  expect(sockets.map((socket) => socket.isClosed)).toEqual([true, false]);
});

it.each([1008, 1009, 1012])('reconnects after close code %d', async (code) => {
  const { sockets } = await openSocket();
  sockets[0].receiveClose(code);
  await jest.advanceTimersByTimeAsync(MAX_RECONNECT_DELAY_MS);
  expect(sockets).toHaveLength(2);
});

it.each([4401, 4404])('reports close code %d and does not reconnect', async (code) => {
  const { liveSocket, sockets, onRefusal } = await openSocket();
  sockets[0].receiveClose(code);
  liveSocket.reconnectNow();
  await jest.advanceTimersByTimeAsync(MESSAGE_TIMEOUT_MS);
  expect(onRefusal).toHaveBeenCalledWith(code);
  expect(sockets).toHaveLength(1);
});

it('retries while the token is unreadable', async () => {
  const getToken = jest
    .fn()
    .mockRejectedValueOnce(new Error('The keychain is locked'))
    .mockResolvedValue('token');
  const { sockets } = await openSocket({ getToken });
  await jest.advanceTimersByTimeAsync(MAX_RECONNECT_DELAY_MS);
  expect(sockets).toHaveLength(1);
});

it('opens no socket when it is closed while the token is read', async () => {
  const { liveSocket, sockets } = await openSocket();
  liveSocket.reconnectNow();
  liveSocket.close();
  await jest.advanceTimersByTimeAsync(MESSAGE_TIMEOUT_MS);
  expect(sockets).toHaveLength(1);
});
