import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { ANA, BEN, createNotification, createTokens } from '../support/factories';
import { createDeferredRoute, createFakeServer } from '../support/fakeServer';
import { phone } from '../support/nativeModules';
import { createMemberServices } from '../support/services';

const handler = jest.fn();
let server;
let eventSocket;
let pushGateway;
let session;

beforeEach(async () => {
  server = createFakeServer();
  ({ eventSocket, pushGateway, session } = await createMemberServices(server));
  pushGateway.onMessage(handler);
});

function setNotificationIds(...ids) {
  server.routes['GET /notifications'] = ids.map((id) => createNotification({ id }));
}

function getDeliveredIds() {
  return handler.mock.calls.map(([notifications]) => notifications.map(({ id }) => id));
}

describe('registration', () => {
  beforeEach(() => pushGateway.register('device-1', 'ios', null));

  test('register tells the server and starts the background task', () => {
    expect(server.getRequests('PUT /devices/{deviceId}')).toMatchObject([
      { url: expect.stringMatching(/device-1$/), body: { platform: 'ios', token: null } },
    ]);
    expect(phone.registeredTaskNames.size).toBe(1);
  });

  test('unregister tells the server and stops the background task', async () => {
    await pushGateway.unregister('device-1');

    expect(server.getRequests('DELETE /devices/{deviceId}')).toHaveLength(1);
    expect(phone.registeredTaskNames.size).toBe(0);
  });

  test.each(['signedOut', 'expired', 'deleted'])(
    'a session that ends as %s stops the background task',
    async (endReason) => {
      await session.endSession(endReason);

      expect(phone.registeredTaskNames.size).toBe(0);
    },
  );
});

test('does not deliver what the account received before it signed in on this phone', async () => {
  setNotificationIds(2, 1);

  await pushGateway.deliverNewMessages();
  await pushGateway.deliverNewMessages();

  expect(getDeliveredIds()).toEqual([]);
});

describe('after the first fetch', () => {
  beforeEach(() => pushGateway.deliverNewMessages());

  test('a socket event delivers the new notifications together', async () => {
    eventSocket.connect();
    setNotificationIds(2, 1);

    server.sockets[0].onmessage();

    await waitFor(() => expect(getDeliveredIds()).toEqual([[2, 1]]));
  });

  test('notifications that arrive together show as one', async () => {
    setNotificationIds(3, 2, 1);

    await pushGateway.deliverNewMessages();

    expect(phone.shownNotifications).toMatchObject([{ title: '3 updates from your building' }]);
  });

  test('simultaneous events deliver a notification once', async () => {
    setNotificationIds(1);

    await Promise.all([pushGateway.deliverNewMessages(), pushGateway.deliverNewMessages()]);

    expect(getDeliveredIds()).toEqual([[1]]);
  });

  test('a notification that was read on another phone is not delivered', async () => {
    server.routes['GET /notifications'] = [createNotification({ isRead: true })];

    await pushGateway.deliverNewMessages();

    expect(getDeliveredIds()).toEqual([]);
  });

  test('the event after a failed fetch delivers its notification', async () => {
    setNotificationIds(1);
    server.isReachable = false;
    await pushGateway.deliverNewMessages();
    server.isReachable = true;

    await pushGateway.deliverNewMessages();

    expect(getDeliveredIds()).toEqual([[1]]);
  });

  test('a response that arrives after a change of user is neither delivered nor stored', async () => {
    const deferred = createDeferredRoute();
    server.routes['GET /notifications'] = deferred.handleRequest;
    const delivery = pushGateway.deliverNewMessages();
    await deferred.requestReceived;
    await session.endSession('signedOut');
    await session.startSession(createTokens(ANA));

    deferred.sendResponse([createNotification()]);
    await delivery;

    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(getDeliveredIds()).toEqual([]);
    expect(JSON.stringify(entries)).not.toContain(BEN.id);
  });
});
