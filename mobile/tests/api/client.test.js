import { loadTokens } from '../../services/tokenStorage';
import { useSessionStore } from '../../stores/sessionStore';
import { ANA, BEN, createTokens, parseTime } from '../support/factories';
import { createDeferredRoute, createErrorResponse, createFakeServer } from '../support/fakeServer';
import { createMemberServices } from '../support/services';

let server;
let api;
let session;

beforeEach(async () => {
  server = createFakeServer();
  ({ api, session } = await createMemberServices(server));
});

function expireAccessToken() {
  jest.setSystemTime(parseTime('11:00'));
}

function refuseToken() {
  return createErrorResponse(401, 'invalid_token');
}

function getBearerToken({ headers }) {
  return headers.get('Authorization')?.replace('Bearer ', '');
}

test('sends the access token as a Bearer header', async () => {
  await api.sendRequest('GET', '/me');

  expect(server.requests[0].headers.get('Authorization')).toBe(
    `Bearer ${session.getTokens().accessToken}`,
  );
});

test('three requests that get 401 at once cause one refresh and three successful retries', async () => {
  const { accessToken } = session.getTokens();
  server.routes['GET /me'] = (request) =>
    getBearerToken(request) === accessToken ? refuseToken() : BEN;

  const users = await Promise.all([1, 2, 3].map(() => api.sendRequest('GET', '/me')));

  expect(users).toEqual([BEN, BEN, BEN]);
  expect(server.getRequests('POST /auth/refresh')).toHaveLength(1);
  expect(server.getRequests('GET /me')).toHaveLength(6);
});

test('a 401 that arrives after a refresh reuses its token', async () => {
  const deferred = createDeferredRoute();
  server.routes['GET /me'] = jest.fn(() => BEN).mockImplementationOnce(deferred.handleRequest);
  const user = api.sendRequest('GET', '/me');
  await deferred.requestReceived;
  await api.refreshAccessToken();

  deferred.sendResponse(refuseToken());

  expect(await user).toEqual(BEN);
  expect(server.getRequests('POST /auth/refresh')).toHaveLength(1);
});

test('refreshes and stores an expired access token before the request', async () => {
  expireAccessToken();
  const newTokens = createTokens();
  server.routes['POST /auth/refresh'] = newTokens;

  await api.sendRequest('GET', '/me');

  expect(server.getRequests('GET /me').map(getBearerToken)).toEqual([newTokens.accessToken]);
  expect(await loadTokens()).toEqual(newTokens);
});

test('retries a refused request only once', async () => {
  server.routes['GET /me'] = refuseToken;

  await expect(api.sendRequest('GET', '/me')).rejects.toMatchObject({ code: 'invalid_token' });

  expect(server.getRequests('GET /me')).toHaveLength(2);
});

test('a refused refresh token ends the session', async () => {
  expireAccessToken();
  server.routes['POST /auth/refresh'] = refuseToken;

  await expect(api.sendRequest('GET', '/me')).rejects.toThrow();

  expect(useSessionStore.getState()).toMatchObject({ userId: null, endReason: 'expired' });
  expect(await loadTokens()).toBeNull();
});

test.each([
  ['a network failure', () => Promise.reject(new Error('fetch failed'))],
  ['a 503', () => createErrorResponse(503, 'service_unavailable')],
  ["a proxy's 401", () => new Response('<html>', { status: 401 })],
])('%s during a refresh keeps the session', async (_name, route) => {
  const tokens = session.getTokens();
  expireAccessToken();
  server.routes['POST /auth/refresh'] = route;

  await expect(api.sendRequest('GET', '/me')).rejects.toThrow();

  expect(session.getTokens()).toEqual(tokens);
});

test.each([
  ['succeeds', () => createTokens(BEN)],
  ['is refused', refuseToken],
])(
  "a refresh that %s after another user has signed in keeps that user's session",
  async (_name, createResponse) => {
    const deferred = createDeferredRoute();
    server.routes['POST /auth/refresh'] = deferred.handleRequest;
    const refresh = api.refreshAccessToken();
    await session.endSession('signedOut');
    await session.startSession(createTokens(ANA));

    deferred.sendResponse(createResponse());
    await Promise.allSettled([refresh]);

    expect(useSessionStore.getState().userId).toBe(ANA.id);
  },
);
