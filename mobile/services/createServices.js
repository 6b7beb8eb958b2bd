import { createApiClient } from '../api/client';
import { createEventSocket } from '../api/eventSocket';
import { createTransport } from '../api/transport';
import { useBuildingStore } from '../stores/buildingStore';
import { getServerTime, setServerTime } from '../stores/clockStore';
import { setServerReachable } from '../stores/connectionStore';
import { buildLocalNotification } from '../utils/notificationText';
import { createSession } from './session';

/** Connects an entry point's adapters to the API. deviceServices.js lists the adapters. */
export function createServices({
  apiUrl,
  fetch,
  WebSocket,
  tokenStorage,
  createPushGateway,
  ...adapters
}) {
  const { localNotifications } = adapters;
  const session = createSession({ tokenStorage, localNotifications });
  const sendRequest = createTransport({
    apiUrl,
    fetch,
    onServerTime: setServerTime,
    onReachabilityChange: setServerReachable,
  });
  const api = createApiClient({ sendRequest, session, getServerTime });
  const eventSocket = createEventSocket({ apiUrl, WebSocket, api });
  const pushGateway = createPushGateway({ api, eventSocket, session });

  // Registered outside React, because the background fetch runs without a rendered app.
  pushGateway.onMessage(async (notifications) => {
    const { building } = useBuildingStore.getState();
    if (!building) return;
    const clock = { now: getServerTime(), timeZone: building.timeZone };
    await localNotifications.showNotification(buildLocalNotification(notifications, clock));
  });

  return { ...adapters, api, eventSocket, pushGateway, session };
}
