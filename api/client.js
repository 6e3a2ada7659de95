import { ApiError, NetworkError } from './errors';
import { errorSchema } from './generated/schemas';
import { sendRequest, UNAVAILABLE_STATUSES } from './sendRequest';

function parseJson(text, schema) {
  try {
    return schema.safeParse(JSON.parse(text));
  } catch {
    return { success: false };
  }
}

function parseBody({ response: { ok, status }, body }, { schema, isBinary }) {
  if (!ok) {
    // A proxy's error page is not in the contract's error format.
    const { data } = parseJson(body, errorSchema);
    throw new ApiError({ status, code: 'unexpected_status', ...data });
  }
  if (isBinary) return body;
  if (!schema) return undefined;

  const { success, data } = parseJson(body, schema);
  if (!success) throw new ApiError({ status, code: 'invalid_response' });
  return data;
}

function createSessionEndedError() {
  return new ApiError({ status: 401, code: 'session_ended', reason: 'Please sign in again.' });
}

/**
 * Returns `{ get, post, put, delete, download, checkHealth }`. Each request method takes a path such as
 * '/classes' and these options, and rejects with an ApiError or a NetworkError:
 *
 * - `schema`: the generated schema of the response. Without one the call resolves with undefined.
 * - `searchParams`, `json`: the query and the JSON body. Undefined query values are omitted.
 * - `bytes`, `contentType`: a binary body.
 * - `token`: used in place of the session's token; null sends no credential.
 */
export function createApiClient({
  apiUrl,
  fetch,
  crashReporter,
  serverClock,
  getToken,
  hasNetwork,
  onUnauthorized,
  onReachabilityChange,
}) {
  async function send(method, path, { token, searchParams, json, bytes, contentType, isBinary }) {
    const requestedAt = Date.now();
    const result = await sendRequest(`${apiUrl}${path}`, {
      fetch,
      method,
      headers: { Authorization: token ? `Bearer ${token}` : undefined, 'Content-Type': contentType },
      searchParams,
      json,
      body: bytes,
      isBinary,
    }).catch((error) => {
      onReachabilityChange(false);
      throw error;
    });

    const { headers, status } = result.response;
    serverClock.synchronize(headers.get('X-Server-Time'), requestedAt);
    onReachabilityChange(!UNAVAILABLE_STATUSES.includes(status));
    return result;
  }

  async function sendWithSession(method, path, options) {
    const token = await getToken();
    if (!token) throw createSessionEndedError();

    const result = await send(method, path, { ...options, token });
    // A response that outlives its session must neither reach the next member nor sign that member out.
    if (token !== (await getToken())) throw createSessionEndedError();
    if (result.response.status === 401) onUnauthorized();
    return result;
  }

  async function request(method, path, options = {}) {
    if (!hasNetwork()) throw new NetworkError('offline');

    const sendAuthorized = options.token === undefined ? sendWithSession : send;
    try {
      return parseBody(await sendAuthorized(method, path, options), options);
    } catch (error) {
      crashReporter.recordError(error, { method, path });
      throw error;
    }
  }

  return {
    get: (path, options) => request('GET', path, options),
    post: (path, options) => request('POST', path, options),
    put: (path, options) => request('PUT', path, options),
    delete: (path, options) => request('DELETE', path, options),
    /** Resolves with the response body as a Uint8Array. */
    download: (path, options) => request('GET', path, { ...options, isBinary: true }),
    /** Never rejects: the outcome is delivered through `onReachabilityChange`. */
    checkHealth: () => send('GET', '/health', { token: null }).catch(() => undefined),
  };
}
