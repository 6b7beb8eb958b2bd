import { createTransport } from '../../api/transport';
import { NOW } from '../support/factories';
import { API_URL, createErrorResponse, createFakeServer } from '../support/fakeServer';

const onServerTime = jest.fn();
const onReachabilityChange = jest.fn();
let server;
let sendRequest;

beforeEach(() => {
  server = createFakeServer();
  sendRequest = createTransport({
    apiUrl: API_URL,
    fetch: server.fetch,
    onServerTime,
    onReachabilityChange,
  });
});

/** Like Expo's fetch, it rejects with an error that is not an AbortError. */
function waitForAbort({ signal }) {
  return new Promise((_resolve, reject) =>
    signal.addEventListener('abort', () => reject(new Error('fetch failed'))),
  );
}

test('sends a JSON body and resolves to the parsed response', async () => {
  server.routes['POST /spaces'] = ({ body }) => ({ id: 'space-1', ...body });

  const space = await sendRequest('POST', '/spaces', { body: { label: 'Garaža 3' } });

  expect(space).toEqual({ id: 'space-1', label: 'Garaža 3' });
  expect(server.requests[0].headers.get('Content-Type')).toBe('application/json');
});

test.each([
  ['DELETE', '/reservations/{id}', '/reservations/7'],
  ['POST', '/reservations/{id}/complete', '/reservations/7/complete'],
])('sends %s %s without a body or a content type', async (method, path, expectedPath) => {
  server.routes[`${method} ${expectedPath}`] = null;

  await sendRequest(method, path, { params: { path: { id: 7 } } });

  expect(server.requests).toMatchObject([{ url: API_URL + expectedPath, body: null }]);
  expect(server.requests[0].headers.has('Content-Type')).toBe(false);
});

test("reports the server's time", async () => {
  server.clockOffsetMs = 90_000;

  await sendRequest('GET', '/me');

  expect(onServerTime).toHaveBeenCalledWith(NOW + 90_000);
});

test('rejects with the code, field errors and details of a refusal', async () => {
  const fields = {
    fieldErrors: { inviteCode: 'join_locked' },
    details: { retryAfterSeconds: 600 },
  };
  server.routes['POST /buildings/join'] = createErrorResponse(429, 'join_locked', fields);

  await expect(sendRequest('POST', '/buildings/join')).rejects.toMatchObject({
    code: 'join_locked',
    ...fields,
  });
});

test.each([
  ['a refusal', () => createErrorResponse(403, 'forbidden'), 'forbidden', true],
  ['a 503', () => createErrorResponse(503, 'service_unavailable'), 'service_unavailable', false],
  [
    'a failed connection',
    () => Promise.reject(new Error('fetch failed')),
    'network_failure',
    false,
  ],
  ["a proxy's error page", () => new Response('<html>', { status: 502 }), 'network_failure', false],
  ["a captive portal's page", () => new Response('<html>'), 'network_failure', false],
])('classifies %s', async (_name, route, code, isReachable) => {
  server.routes['GET /me'] = route;

  await expect(sendRequest('GET', '/me')).rejects.toMatchObject({ code });

  expect(onReachabilityChange.mock.calls).toEqual([[isReachable]]);
});

test('times out after 10 s', async () => {
  server.routes['GET /me'] = waitForAbort;
  const handleError = jest.fn();
  sendRequest('GET', '/me').catch(handleError);

  await jest.advanceTimersByTimeAsync(9_999);
  expect(handleError).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(handleError).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
});

test('a write that times out does not mark the server unreachable', async () => {
  server.routes['POST /reservations'] = waitForAbort;

  const result = sendRequest('POST', '/reservations').catch((error) => error);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await result).toMatchObject({ code: 'timeout' });
  expect(onReachabilityChange).not.toHaveBeenCalled();
});
