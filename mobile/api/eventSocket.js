const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

/**
 * The client of `WS /events`. Listeners are called after each change on the server, and after
 * each connection, because changes can be missed while there is none.
 */
export function createEventSocket({ apiUrl, WebSocket, api }) {
  const url = `${apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/events`;
  const listeners = new Set();
  let currentSocket = null;
  let reconnectTimer = null;
  let failureCount = 0;

  function openSocket(getAccessToken) {
    const socket = new WebSocket(url);
    currentSocket = socket;
    socket.onopen = async () => {
      // Android ignores close() on a socket that is still connecting.
      if (socket !== currentSocket) {
        socket.close();
        return;
      }
      try {
        socket.send(JSON.stringify({ accessToken: await getAccessToken() }));
      } catch {
        socket.close();
      }
    };
    socket.onmessage = () => {
      failureCount = 0;
      listeners.forEach((listener) => listener());
    };
    socket.onclose = ({ code }) => {
      if (socket === currentSocket) scheduleReconnect(code);
    };
  }

  function scheduleReconnect(closeCode) {
    const getAccessToken =
      closeCode === UNAUTHORIZED_CLOSE_CODE ? api.refreshAccessToken : api.getAccessToken;
    const maxDelayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
    failureCount += 1;
    // Jitter spreads the reconnections that follow a server restart.
    const delayMs = maxDelayMs * (0.5 + Math.random() / 2);
    reconnectTimer = setTimeout(() => openSocket(getAccessToken), delayMs);
  }

  function disconnect() {
    const socket = currentSocket;
    currentSocket = null;
    clearTimeout(reconnectTimer);
    socket?.close();
  }

  function connect() {
    disconnect();
    failureCount = 0;
    openSocket(api.getAccessToken);
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return { connect, disconnect, subscribe };
}
