import { createEventSocket } from '../../api/eventSocket';
import { API_URL, createFakeServer } from '../support/fakeServer';

const ABNORMAL_CLOSURE = { code: 1006 };

let api;
let sockets;
let eventSocket;

beforeEach(() => {
  const server = createFakeServer();
  api = {
    getAccessToken: jest.fn(async () => 'current-token'),
    refreshAccessToken: async () => 'refreshed-token',
  };
  sockets = server.sockets;
  eventSocket = createEventSocket({ apiUrl: API_URL, WebSocket: server.WebSocket, api });
  eventSocket.connect();
});

/** Closes the latest socket, and returns the delay of the reconnection on the fake clock. */
function failConnection() {
  const closedAt = Date.now();
  sockets.at(-1).onclose(ABNORMAL_CLOSURE);
  jest.advanceTimersToNextTimer();
  return Date.now() - closedAt;
}

test('sends the access token in the first message and not in the URL', async () => {
  await sockets[0].onopen();

  expect(sockets[0].url).toBe('wss://api.nextbay.test/events');
  expect(sockets[0].send.mock.calls).toEqual([['{"accessToken":"current-token"}']]);
});

test('closes the socket if no access token is available', async () => {
  api.getAccessToken.mockRejectedValue(new Error('refresh failed'));

  await sockets[0].onopen();

  expect(sockets[0].close).toHaveBeenCalled();
});

test('calls a listener for each message until it unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = eventSocket.subscribe(listener);

  sockets[0].onmessage();
  unsubscribe();
  sockets[0].onmessage();

  expect(listener).toHaveBeenCalledTimes(1);
});

test('the reconnection delay grows to at most 30 s', () => {
  const delays = Array.from({ length: 8 }, failConnection);

  expect(sockets).toHaveLength(9);
  expect(delays[0]).toBeLessThanOrEqual(1_000);
  expect(delays.at(-1)).toBeGreaterThanOrEqual(15_000);
  expect(delays.at(-1)).toBeLessThanOrEqual(30_000);
});

test('a message resets the reconnection delay', () => {
  Array.from({ length: 8 }, failConnection);

  sockets.at(-1).onmessage();

  expect(failConnection()).toBeLessThanOrEqual(1_000);
});

test('reconnects with a refreshed token after close code 4401', async () => {
  sockets[0].onclose({ code: 4401 });
  jest.advanceTimersToNextTimer();

  await sockets[1].onopen();

  expect(sockets[1].send).toHaveBeenCalledWith('{"accessToken":"refreshed-token"}');
});

test('does not reconnect after disconnect', () => {
  eventSocket.disconnect();

  sockets[0].onclose({ code: 1000 });
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
});

test('disconnect cancels a pending reconnection', () => {
  sockets[0].onclose(ABNORMAL_CLOSURE);

  eventSocket.disconnect();
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
});

test('closes a socket that opens after disconnect, without authenticating it', async () => {
  eventSocket.disconnect();
  sockets[0].close.mockClear();

  await sockets[0].onopen();

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets[0].send).not.toHaveBeenCalled();
});
