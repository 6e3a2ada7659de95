import { createErrorResponse } from '../test/fakeApi';
import { startDependencies } from '../test/startDependencies';
import { HEALTH_CHECK_INTERVAL_MS, selectIsOffline } from './connectivityStore';

async function startWithResponse(response) {
  const context = await startDependencies({ routes: { 'POST /bookings': response } });
  await context.apiClient.post('/bookings').catch(() => undefined);
  return { ...context, isOffline: () => selectIsOffline(context.connectivityStore.getState()) };
}

const refuseConnection = () => Promise.reject(new Error('ECONNREFUSED'));

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

it('is offline without a network', async () => {
  const { services, isOffline } = await startWithResponse({});

  services.network.setOnline(false);

  expect(isOffline()).toBe(true);
});

it.each([
  ['a refused connection', refuseConnection],
  ['status 503', createErrorResponse(503)],
])('is offline after %s', async (_description, response) => {
  expect((await startWithResponse(response)).isOffline()).toBe(true);
});

it('stays online after a refusal', async () => {
  expect((await startWithResponse(createErrorResponse(409))).isOffline()).toBe(false);
});

it('recovers when a health check succeeds', async () => {
  const { isOffline } = await startWithResponse(refuseConnection);

  await jest.advanceTimersByTimeAsync(HEALTH_CHECK_INTERVAL_MS + 100);

  expect(isOffline()).toBe(false);
});

it('stops the health checks after it recovers', async () => {
  const { api } = await startWithResponse(refuseConnection);

  await jest.advanceTimersByTimeAsync(HEALTH_CHECK_INTERVAL_MS * 5);

  expect(api.getRequests('GET /health')).toHaveLength(1);
});
