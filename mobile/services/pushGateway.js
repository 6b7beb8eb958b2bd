import AsyncStorage from '@react-native-async-storage/async-storage';

import { ApiError } from '../api/errors';
import { useSessionStore } from '../stores/sessionStore';

const CURSOR_STORAGE_KEY = 'nextbay.notificationCursor';

/**
 * @typedef {import('../api/schema').components['schemas']['NotificationOutput']} Notification
 *
 * @typedef {object} PushGateway
 * @property {(deviceId: string, platform: string, token: ?string) => Promise<void>} register
 * @property {(deviceId: string) => Promise<void>} unregister
 * @property {(handler: (notifications: Notification[]) => void) => () => void} onMessage Calls
 *   `handler` with the notifications that arrived together, newest first. Returns the function
 *   that removes it.
 */

/**
 * A PushGateway without a push vendor: it fetches notifications after each socket event, and
 * whenever the operating system runs the background fetch.
 */
export function createPushGateway({ api, eventSocket, session, backgroundFetch }) {
  const handlers = new Set();
  let lastDelivery = Promise.resolve();

  async function fetchAndDeliver() {
    const { userId } = useSessionStore.getState();
    const notifications = await api.sendRequest('GET', '/notifications');
    const cursor = JSON.parse(await AsyncStorage.getItem(CURSOR_STORAGE_KEY));
    if (userId !== useSessionStore.getState().userId) return;

    const isFirstFetch = cursor?.userId !== userId;
    const lastId = Math.max(notifications[0]?.id ?? 0, isFirstFetch ? 0 : cursor.lastId);
    await AsyncStorage.setItem(CURSOR_STORAGE_KEY, JSON.stringify({ userId, lastId }));
    // What an account received before it signed in on this phone shows in Activity only.
    if (isFirstFetch) return;

    const newNotifications = notifications.filter(
      ({ id, isRead }) => id > cursor.lastId && !isRead,
    );
    if (newNotifications.length > 0)
      await Promise.all([...handlers].map((handler) => handler(newNotifications)));
  }

  /** Deliveries run one at a time, so that two events never deliver one notification twice. */
  function deliverNewMessages() {
    lastDelivery = lastDelivery.then(fetchAndDeliver).catch((error) => {
      // After a failed request the cursor is unchanged, and the next event delivers instead.
      if (!(error instanceof ApiError)) console.error(error);
    });
    return lastDelivery;
  }

  async function register(deviceId, platform, token) {
    await Promise.all([
      backgroundFetch.registerTask(),
      api.sendRequest('PUT', '/devices/{deviceId}', {
        params: { path: { deviceId } },
        body: { platform, token },
      }),
    ]);
  }

  function stopDelivery() {
    return Promise.all([
      backgroundFetch.unregisterTask(),
      AsyncStorage.removeItem(CURSOR_STORAGE_KEY),
    ]);
  }

  async function unregister(deviceId) {
    await Promise.all([
      stopDelivery(),
      api.sendRequest('DELETE', '/devices/{deviceId}', { params: { path: { deviceId } } }),
    ]);
  }

  function onMessage(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  }

  eventSocket.subscribe(deliverNewMessages);
  session.addEndListener(stopDelivery);
  return { register, unregister, onMessage, deliverNewMessages };
}
