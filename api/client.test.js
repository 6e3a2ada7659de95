import { redactError } from '../services/redactError';
import { createMember, createUuid } from '../test/factories';
import { createErrorResponse, createJsonResponse } from '../test/fakeApi';
import { startDependencies, TOKEN } from '../test/startDependencies';
import { getErrorMessage } from './errors';
import { memberSchema } from './generated/schemas';
import { REQUEST_TIMEOUT_MS } from './sendRequest';

function failConnection() {
  throw new Error('ECONNREFUSED');
}

async function captureError(requestPromise) {
  const errorPromise = requestPromise.catch((error) => error);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
  return errorPromise;
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

describe('requests', () => {
  it("sends the session's token", async () => {
    const { apiClient, api } = await startDependencies();

    await apiClient.get('/me');

    expect(api.getRequests('GET /me')[0].headers.get('Authorization')).toBe(`Bearer ${TOKEN}`);
  });

  it('sends no credential when token is null', async () => {
    const { apiClient, api } = await startDependencies();

    await apiClient.get('/health', { token: null });

    expect(api.getRequests('GET /health')[0].headers.has('Authorization')).toBe(false);
  });

  it('encodes the query and omits undefined values', async () => {
    const { apiClient, api } = await startDependencies({ routes: { 'GET /studios': {} } });

    await apiClient.get('/studios', { searchParams: { q: 'Vélo & co+', cursor: undefined } });

    expect(api.getRequests('GET /studios')[0].query).toEqual({ q: 'Vélo & co+' });
  });

  it('sends a JSON body', async () => {
    const { apiClient, api } = await startDependencies({ routes: { 'PUT /me': {} } });

    await apiClient.put('/me', { json: { units: 'imperial' } });

    expect(api.getRequests('PUT /me')[0].body).toEqual({ units: 'imperial' });
  });

  it('uploads bytes unchanged', async () => {
    const { apiClient, api } = await startDependencies({ routes: { 'PUT /me/photo': {} } });

    await apiClient.put('/me/photo', { bytes: Uint8Array.of(255, 216, 0), contentType: 'image/jpeg' });

    expect([...api.getRequests('PUT /me/photo')[0].body]).toEqual([255, 216, 0]);
  });
});

describe('responses', () => {
  it('resolves with the parsed body', async () => {
    const { apiClient, member } = await startDependencies();

    expect(await apiClient.get('/me', { schema: memberSchema })).toEqual(member);
  });

  it('rejects a body that breaks the schema', async () => {
    const { apiClient } = await startDependencies({ routes: { 'GET /me': { id: 1 } } });

    await expect(apiClient.get('/me', { schema: memberSchema })).rejects.toMatchObject({
      code: 'invalid_response',
    });
  });

  it('downloads bytes unchanged', async () => {
    const routes = { 'GET /file': () => new Response(Uint8Array.of(14, 0, 200)) };
    const { apiClient } = await startDependencies({ routes });

    expect([...(await apiClient.download('/file'))]).toEqual([14, 0, 200]);
  });

  it("rejects with a refusal's fields", async () => {
    const refusal = { code: 'invalid_input', reason: 'Check the form', fieldErrors: { maxHr: 'Too low' } };
    const { apiClient } = await startDependencies({
      routes: { 'PUT /me': createErrorResponse(400, refusal) },
    });

    await expect(apiClient.put('/me')).rejects.toMatchObject({ status: 400, ...refusal });
  });

  it("never shows a proxy's error page to the member", async () => {
    const routes = { 'PUT /me': new Response('<h1>Bad Gateway</h1>', { status: 502 }) };
    const { apiClient } = await startDependencies({ routes });

    const error = await captureError(apiClient.put('/me'));

    expect(getErrorMessage(error)).toBe('Something went wrong. Try again in a moment.');
  });

  it('synchronizes the clock with X-Server-Time', async () => {
    const headers = { 'X-Server-Time': '2031-05-06T07:08:09.000Z' };
    const { apiClient, serverClock } = await startDependencies({
      routes: { 'GET /me': createJsonResponse({}, { headers }) },
    });

    await apiClient.get('/me');

    expect(serverClock.getTime()).toBe(Date.parse('2031-05-06T07:08:09.000Z'));
  });
});

describe('connection failures', () => {
  it('times out when the body stalls after the headers', async () => {
    const fetch = async () => ({ ok: true, status: 200, text: () => new Promise(() => {}) });
    const { apiClient } = await startDependencies({ services: { fetch } });

    expect(await captureError(apiClient.get('/me'))).toMatchObject({ name: 'NetworkError', code: 'timeout' });
  });

  it('completes a download that takes longer than the timeout of other requests', async () => {
    const sendSlowly = () =>
      new Promise((resolve) => setTimeout(resolve, 3 * REQUEST_TIMEOUT_MS, new Response(Uint8Array.of(14))));
    const { apiClient } = await startDependencies({ routes: { 'GET /file': sendSlowly } });

    const downloadPromise = apiClient.download('/file');
    await jest.advanceTimersByTimeAsync(3 * REQUEST_TIMEOUT_MS);

    expect([...(await downloadPromise)]).toEqual([14]);
  });

  it.each([
    ['get', 2],
    ['post', 1],
  ])('attempts a failing %s %p time(s)', async (method, expectedCount) => {
    const route = `${method.toUpperCase()} /bookings`;
    const { apiClient, api } = await startDependencies({ routes: { [route]: failConnection } });

    await captureError(apiClient[method]('/bookings'));

    expect(api.getRequests(route)).toHaveLength(expectedCount);
  });

  it('fails at once without a network', async () => {
    const { apiClient, services } = await startDependencies();
    services.network.setOnline(false);

    await expect(apiClient.get('/me')).rejects.toMatchObject({ code: 'offline' });
  });

  it('reports a failure without ids, query values or the reason', async () => {
    const routes = { 'GET /classes/:id': createErrorResponse(409, { code: 'taken', reason: 'Maya has it' }) };
    const { apiClient, services } = await startDependencies({ routes });

    await captureError(apiClient.get(`/classes/${createUuid()}`, { searchParams: { q: 'maya' } }));

    const [{ error, attributes }] = services.crashReporter.recordedErrors;
    expect(redactError(error, attributes).message).toBe(
      'ApiError method=GET path=/classes/:id status=409 code=taken',
    );
  });
});

describe('sessions', () => {
  it('signs out on a 401', async () => {
    const { apiClient, sessionStore } = await startDependencies({
      routes: { 'GET /me': createErrorResponse(401) },
    });

    await captureError(apiClient.get('/me'));

    expect(sessionStore.getState().status).toBe('signedOut');
  });

  it('stays signed in on a 401 to a call without a credential', async () => {
    const { apiClient, sessionStore } = await startDependencies({
      routes: { 'POST /auth/login': createErrorResponse(401) },
    });

    await captureError(apiClient.post('/auth/login', { token: null }));

    expect(sessionStore.getState().status).toBe('signedIn');
  });

  async function switchMemberDuringRequest(response) {
    const { apiClient, api, sessionStore } = await startDependencies();
    api.setRoutes({
      'GET /me': async () => {
        await sessionStore.getState().signIn({ token: 'second-token', member: createMember() });
        return response;
      },
    });
    return { sessionStore, error: await captureError(apiClient.get('/me')) };
  }

  it("keeps the second member signed in after a 401 to the first member's token", async () => {
    const { sessionStore } = await switchMemberDuringRequest(createErrorResponse(401));

    expect(sessionStore.getState().token).toBe('second-token');
  });

  it("discards a response to the first member's request", async () => {
    const { error } = await switchMemberDuringRequest(createMember());

    expect(error).toMatchObject({ code: 'session_ended' });
  });
});
