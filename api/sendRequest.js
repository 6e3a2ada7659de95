import ky, { HTTPError, TimeoutError } from 'ky';

import { NetworkError } from './errors';

export const REQUEST_TIMEOUT_MS = 10_000;

// The timeout covers the body, and an export of a year's rides has several megabytes.
const DOWNLOAD_TIMEOUT_MS = 120_000;

/** Statuses with which the server or its proxy reports that it cannot serve any request. */
export const UNAVAILABLE_STATUSES = [502, 503, 504];

// The app's only retry layer. A write is never repeated without the member asking for it.
const RETRY_POLICY = { limit: 1, methods: ['get'], statusCodes: UNAVAILABLE_STATUSES, maxRetryAfter: 1000 };

/**
 * Sends one HTTP request and resolves with `{ response, body }` for every status, or rejects with a
 * NetworkError. `body` is text, or a Uint8Array for a successful response when `isBinary` is set.
 *
 * It takes no AbortSignal, because ky's retry calls `throwIfAborted`, which React Native lacks.
 */
export async function sendRequest(url, { fetch, isBinary, ...kyOptions }) {
  let body;

  // ky's timeout ends when `fetch` resolves, so the body is read before that.
  async function fetchWithBody(request, init) {
    const response = await fetch(request, init);
    body = isBinary && response.ok ? new Uint8Array(await response.arrayBuffer()) : await response.text();
    return response;
  }

  try {
    const response = await ky(url, {
      ...kyOptions,
      fetch: fetchWithBody,
      timeout: isBinary ? DOWNLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
      retry: RETRY_POLICY,
    });
    return { response, body };
  } catch (error) {
    if (error instanceof HTTPError) return { response: error.response, body };
    throw new NetworkError(error instanceof TimeoutError ? 'timeout' : 'unreachable', { cause: error });
  }
}
