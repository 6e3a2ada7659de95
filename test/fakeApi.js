export const API_URL = 'https://api.pedalume.test';

export function createJsonResponse(body, { status = 200, headers } = {}) {
  return new Response(JSON.stringify(body), {
    status,
    headers: { 'Content-Type': 'application/json', ...headers },
  });
}

/** `error` is the contract's `{ code, reason, fieldErrors? }`. */
export function createErrorResponse(status, error) {
  return createJsonResponse({ code: 'refused', reason: 'Refused', ...error }, { status });
}

function matchRoute(route, endpoint) {
  const match = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(endpoint);
  return match && { ...match.groups };
}

async function readBody(request) {
  if (request.headers.get('Content-Type') === 'application/json') return request.json();
  return request.body ? new Uint8Array(await request.arrayBuffer()) : undefined;
}

/**
 * A scripted `fetch`. `initialRoutes` maps 'GET /classes/:id' to a result or to a function of
 * `{ params, query, body, headers }`. A result is a JSON body, a Response, or undefined for 204.
 * A function that throws simulates a connection failure.
 */
export function createFakeApi(initialRoutes = {}) {
  const routes = { ...initialRoutes };
  const requests = [];

  async function fetch(request) {
    const url = new URL(request.url);
    const endpoint = `${request.method} ${url.pathname}`;
    const route = Object.keys(routes).find((candidate) => matchRoute(candidate, endpoint));
    const receivedRequest = {
      endpoint,
      params: route ? matchRoute(route, endpoint) : {},
      query: Object.fromEntries(url.searchParams),
      body: await readBody(request),
      headers: request.headers,
    };
    requests.push(receivedRequest);
    if (!route) {
      return createErrorResponse(501, { code: 'not_scripted', reason: `No route for ${endpoint}` });
    }

    const handler = routes[route];
    const result = typeof handler === 'function' ? await handler(receivedRequest) : handler;
    if (result instanceof Response) return result.clone();
    return result === undefined ? new Response(null, { status: 204 }) : createJsonResponse(result);
  }

  return {
    fetch,
    setRoutes: (changedRoutes) => Object.assign(routes, changedRoutes),
    /** Returns the requests received for `route`, oldest first. */
    getRequests: (route) => requests.filter(({ endpoint }) => matchRoute(route, endpoint)),
  };
}
