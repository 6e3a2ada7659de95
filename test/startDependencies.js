import { createDependencies } from '../app/createDependencies';
import { createFakeServices } from '../dev/fakes/createFakeServices';
import { createMember } from './factories';
import { API_URL, createFakeApi } from './fakeApi';

export const TOKEN = 'session-token';

const stopFunctions = [];

afterEach(() => stopFunctions.splice(0).forEach((stop) => stop()));

/** Fake services over a scripted API, on a phone in London with a 24-hour clock. */
export function createTestServices({ routes, services: overrides } = {}) {
  const api = createFakeApi({ 'GET /health': { status: 'ok' }, ...routes });
  const services = createFakeServices({ apiUrl: API_URL, fetch: api.fetch });
  Object.assign(services.device, { timezone: 'Europe/London', uses24HourClock: true });
  return { api, services: { ...services, ...overrides } };
}

/**
 * Starts the real dependencies and signs `member` in; null keeps what AsyncStorage holds. A second call
 * within one test shares that storage, like an app restart. `now` sets the server's clock, which keeps running.
 */
export async function startDependencies({ member = createMember(), routes, services: overrides, now } = {}) {
  const { api, services } = createTestServices({
    routes: { ...(member && { 'GET /me': member }), ...routes },
    services: overrides,
  });
  const dependencies = createDependencies(services);
  stopFunctions.push(dependencies.start());
  await dependencies.restore();
  if (now) dependencies.serverClock.synchronize(new Date(now).toISOString(), Date.now());
  if (member) await dependencies.sessionStore.getState().signIn({ token: TOKEN, member });
  return { ...dependencies, dependencies, api, member };
}
