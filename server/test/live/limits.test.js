import { once } from 'node:events';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { WebSocket, WebSocketServer } from 'ws';
import { RiderConnection } from '../../src/live/RiderConnection.js';
import { createLiveClass, createSample } from '../support/liveClass.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
const STRAP_MESSAGE = { type: 'sample', recordedAt: '2026-01-01T10:00:00Z', hr: 140 };

describe('client messages', () => {
  it.each([
    ['invalid JSON', '{', 1008],
    ['null', 'null', 1008],
    ['a binary frame', Buffer.from(JSON.stringify(STRAP_MESSAGE)), 1008],
    ['an unknown type', JSON.stringify({ ...STRAP_MESSAGE, type: 'rankUpdate' }), 1008],
    ['an invalid timestamp', JSON.stringify({ ...STRAP_MESSAGE, recordedAt: 'now' }), 1008],
    ['a power reading', JSON.stringify({ ...STRAP_MESSAGE, powerW: 900 }), 1008],
    ['an energy reading', JSON.stringify({ ...STRAP_MESSAGE, energy: 900 }), 1008],
    ['an oversized message', ' '.repeat(1025), 1009],
  ])('closes only the socket that sends %s', async (_, data, expectedCode) => {
    const { members, postSamples, connectRider } = await createLiveClass(server, { riders: [{}, {}] });
    const [socket, otherSocket] = await Promise.all(members.map((member) => connectRider(member)));

    socket.webSocket.send(data);

    expect(await socket.waitForClose()).toBe(expectedCode);
    await postSamples(createSample(members[1], 1));
    expect((await otherSocket.readMessage('sample')).sample.t).toBe(1);
  });

  it.each([
    ['messages', (socket) => socket.send(STRAP_MESSAGE)],
    ['pings', (socket) => socket.webSocket.ping()],
  ])('closes a socket that sends too many %s', async (_, sendFrame) => {
    const { members, connectRider } = await createLiveClass(server);
    const socket = await connectRider(members[0]);

    for (let count = 0; count < 200; count += 1) sendFrame(socket);

    expect(await socket.waitForClose()).toBe(1008);
  });
});

describe('timeouts', () => {
  afterEach(() => vi.useRealTimers());

  async function connectWithFakeClock(webSocketOptions) {
    vi.useFakeTimers({ toFake: ['performance'] });
    const { members, connectRider } = await createLiveClass(server);
    return connectRider(members[0], webSocketOptions);
  }

  it('sends a heartbeat on an idle socket', async () => {
    const socket = await connectWithFakeClock();

    vi.advanceTimersByTime(3000);

    expect(await socket.readMessage('heartbeat')).toHaveProperty('serverTime');
  });

  it('drops a client that does not answer a ping', async () => {
    const socket = await connectWithFakeClock({ autoPong: false });
    vi.advanceTimersByTime(15_000);
    await once(socket.webSocket, 'ping');

    vi.advanceTimersByTime(10_000);

    expect(await socket.waitForClose()).toBe(1006);
  });

  it('keeps a client that answers a ping', async () => {
    const socket = await connectWithFakeClock();
    vi.advanceTimersByTime(15_000);
    await once(socket.webSocket, 'ping');
    // The round trip proves that the server has read the pong.
    socket.webSocket.ping();
    await once(socket.webSocket, 'pong');

    vi.advanceTimersByTime(10_000);
    await once(socket.webSocket, 'message');

    expect(socket.webSocket.readyState).toBe(WebSocket.OPEN);
  });
});

it('drops a client that stops reading instead of buffering for it', async () => {
  const webSocketServer = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  await once(webSocketServer, 'listening');
  const client = new WebSocket(`ws://127.0.0.1:${webSocketServer.address().port}`);
  const [[webSocket, request]] = await Promise.all([
    once(webSocketServer, 'connection'),
    once(client, 'open'),
  ]);
  onTestFinished(() => {
    client.terminate();
    webSocketServer.close();
  });
  const connection = new RiderConnection({ webSocket, tcpSocket: request.socket, rider: {} });
  const message = Buffer.alloc(64 * 1024, ' ');
  client.pause();

  for (let count = 0; count < 1000; count += 1) connection.send([message]);

  expect(connection.isOpen).toBe(false);
});
