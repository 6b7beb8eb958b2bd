import { BEN, BUILDING, createTokens } from './factories';

export const API_URL = 'https://api.nextbay.test';

export function createErrorResponse(status, code, fields) {
  return new Response(JSON.stringify({ code, message: code, ...fields }), { status });
}

function createSocketClass(sockets) {
  return class FakeWebSocket {
    send = jest.fn();
    close = jest.fn();

    constructor(url) {
      this.url = url;
      sockets.push(this);
    }
  };
}

/**
 * A `fetch` and a `WebSocket` to inject. By default it answers for Ben, a member of an empty
 * building. A route is a JSON body, null for 204, or a function from the request to either of
 * these or a Response.
 */
export function createFakeServer(routes) {
  const sockets = [];
  const server = {
    isReachable: true,
    clockOffsetMs: 0,
    requests: [],
    sockets,
    routes: {
      'GET /health': { status: 'ok' },
      'POST /auth/refresh': () => createTokens(),
      'POST /auth/logout': null,
      'GET /me': BEN,
      [`GET /buildings/${BUILDING.id}`]: BUILDING,
      [`GET /buildings/${BUILDING.id}/members`]: [],
      'GET /notifications': [],
      'GET /reservations': [],
      'GET /space-requests': [],
      'GET /spaces': [],
      'GET /windows': [],
      'PUT /devices/{deviceId}': null,
      'DELETE /devices/{deviceId}': null,
      ...routes,
    },
    getRequests: (route) => server.requests.filter((request) => request.route === route),
    WebSocket: createSocketClass(sockets),
    fetch: handleRequest,
  };

  async function handleRequest(fetchRequest) {
    const { method, url, headers, signal } = fetchRequest;
    const path = new URL(url).pathname.replace(/^\/devices\/.+/, '/devices/{deviceId}');
    const body = JSON.parse((await fetchRequest.text()) || 'null');
    const request = { route: `${method} ${path}`, url, headers, signal, body };
    server.requests.push(request);
    if (!server.isReachable) throw new Error('fetch failed');

    const route = server.routes[request.route];
    if (route === undefined) console.error(`The fake server has no route=${request.route}`);
    const result = typeof route === 'function' ? await route(request) : route;
    if (result instanceof Response) return result;
    return new Response(result && JSON.stringify(result), {
      status: result ? 200 : 204,
      headers: { 'X-Server-Time': new Date(Date.now() + server.clockOffsetMs).toISOString() },
    });
  }

  return server;
}

/** Returns a route that answers only when the test calls `sendResponse`. */
export function createDeferredRoute() {
  const deferred = {};
  const response = new Promise((resolve) => (deferred.sendResponse = resolve));
  deferred.requestReceived = new Promise((resolve) => {
    deferred.handleRequest = () => {
      resolve();
      return response;
    };
  });
  return deferred;
}
