import AsyncStorage from '@react-native-async-storage/async-storage';

import { ApiError, NetworkError } from '../api/errors';
import { createFakeWebSocket } from '../test/fakeWebSocket';
import { createClassStateMessage, createRideBooking, getClassTime, STARTED_AT } from '../test/liveFactories';
import { MESSAGE_TIMEOUT_MS } from './liveSocket';
import { createRideConnection } from './rideConnection';
import { UPLOAD_DELAY_MS } from './sampleUploader';

async function joinClass({ state = 'live', post = jest.fn(async () => {}) } = {}) {
  const { WebSocket, sockets } = createFakeWebSocket();
  const connection = createRideConnection({
    services: { apiUrl: 'https://test', WebSocket, keyValueStorage: AsyncStorage },
    apiClient: { post },
    serverClock: { getTime: () => Date.now(), synchronize: jest.fn() },
    memberId: 'maya',
    getToken: async () => 'token',
    onMessage: jest.fn(),
    onConnectionChange: jest.fn(),
    onUpload: jest.fn(),
    onError: jest.fn(),
  });
  connection.joinClass(createRideBooking({ state }).classSession);
  await jest.advanceTimersByTimeAsync(0);
  sockets[0].receiveMessage(createClassStateMessage(state));
  await jest.advanceTimersByTimeAsync(0);
  const getUploadedSamples = () => post.mock.calls.flatMap(([, { json }]) => json.samples);
  return { connection, socket: sockets[0], post, getUploadedSamples };
}

async function countStoredChunks() {
  await jest.advanceTimersByTimeAsync(0);
  return (await AsyncStorage.getAllKeys()).length;
}

function recordSeconds(connection, secondCount) {
  for (let t = 0; t < secondCount; t += 1) {
    jest.setSystemTime(new Date(getClassTime(t)));
    connection.recordHeartRate(150);
  }
}

beforeEach(() => jest.useFakeTimers({ now: new Date(STARTED_AT) }));
afterEach(() => jest.clearAllTimers());

it('sends at most one sample per second', async () => {
  const { connection, socket } = await joinClass();
  [150, 151, 152].forEach((hr) => connection.recordHeartRate(hr));
  expect(socket.sentMessages).toEqual([{ type: 'sample', recordedAt: STARTED_AT, hr: 150 }]);
});

it('keeps each packet of a burst that follows seconds without one', async () => {
  const { connection, socket } = await joinClass();
  connection.recordHeartRate(150);
  jest.setSystemTime(new Date(getClassTime(3)));
  [151, 152, 153].forEach((hr) => connection.recordHeartRate(hr));
  expect(socket.sentMessages.map(({ recordedAt }) => recordedAt).sort()).toEqual(
    [0, 1, 2, 3].map(getClassTime),
  );
});

it('stores a sample until it is acknowledged', async () => {
  const { connection, socket } = await joinClass();
  connection.recordHeartRate(150);
  expect(await countStoredChunks()).toBe(1);
  socket.receiveMessage({ type: 'sampleAck', recordedAt: STARTED_AT });
  expect(await countStoredChunks()).toBe(0);
});

it('uploads a sample that is not acknowledged in time', async () => {
  const { connection, getUploadedSamples } = await joinClass();
  connection.recordHeartRate(150);
  await jest.advanceTimersByTimeAsync(UPLOAD_DELAY_MS);
  expect(getUploadedSamples()).toEqual([{ recordedAt: STARTED_AT, hr: 150 }]);
  expect(await countStoredChunks()).toBe(0);
});

it('sends a backlog in batches over HTTP instead of the socket', async () => {
  const { connection, socket, post } = await joinClass();
  recordSeconds(connection, 400);
  await connection.uploadBacklog();
  expect(socket.sentMessages).toHaveLength(5);
  expect(post.mock.calls.map(([, { json }]) => json.samples.length)).toEqual([300, 100]);
});

it.each([
  ['a network failure', new NetworkError('offline')],
  ["a proxy's status 404", new ApiError({ status: 404, code: 'unexpected_status' })],
  ['status 429', new ApiError({ status: 429 })],
  ['status 500', new ApiError({ status: 500 })],
])('retries a batch after %s, also once the class has finished', async (name, error) => {
  const { connection, socket, post } = await joinClass({ post: jest.fn().mockRejectedValueOnce(error) });
  connection.recordHeartRate(150);
  socket.receiveMessage(createClassStateMessage('finished'));
  await jest.advanceTimersByTimeAsync(2 * UPLOAD_DELAY_MS);
  expect(post).toHaveBeenCalledTimes(2);
  expect(await countStoredChunks()).toBe(0);
});

it.each([400, 404, 409])('drops a batch that is refused with %d', async (status) => {
  const { connection } = await joinClass({ post: jest.fn().mockRejectedValue(new ApiError({ status })) });
  connection.recordHeartRate(150);
  await connection.uploadBacklog();
  expect(await countStoredChunks()).toBe(0);
});

it('uploads no further batch after stop', async () => {
  const { connection, post } = await joinClass();
  recordSeconds(connection, 400);
  post.mockImplementation(() => connection.stop());
  await connection.uploadBacklog();
  expect(post).toHaveBeenCalledTimes(1);
});

it.each(['scheduled', 'finished', 'cancelled'])('records nothing while the class is %s', async (state) => {
  const { connection } = await joinClass({ state });
  connection.recordHeartRate(150);
  expect(await countStoredChunks()).toBe(0);
});

it("records nothing before the planned start while it awaits the socket's first message", async () => {
  const { connection } = await joinClass({ state: 'scheduled' });
  jest.setSystemTime(new Date(getClassTime(-600)));
  connection.joinClass(createRideBooking({ state: 'scheduled' }).classSession);
  connection.recordHeartRate(150);
  expect(await countStoredChunks()).toBe(0);
});

it('records while disconnected from a scheduled class, which may have started', async () => {
  const { connection, socket } = await joinClass({ state: 'scheduled' });
  socket.receiveClose(1006);
  connection.recordHeartRate(150);
  expect(await countStoredChunks()).toBe(1);
});

it('records for a scheduled class whose socket is silent while no timer runs', async () => {
  const { connection } = await joinClass({ state: 'scheduled' });
  jest.setSystemTime(Date.now() + MESSAGE_TIMEOUT_MS);
  connection.recordHeartRate(150);
  expect(await countStoredChunks()).toBe(1);
});

it('records nothing later than one hour after the planned end', async () => {
  const { connection } = await joinClass();
  jest.setSystemTime(new Date(getClassTime(2700 + 3601)));
  connection.recordHeartRate(150);
  expect(await countStoredChunks()).toBe(0);
});
