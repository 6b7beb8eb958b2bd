import { BackgroundTaskResult } from 'expo-background-task';

import { createNotification, createReservation, parseTime } from '../support/factories';
import { createErrorResponse, createFakeServer } from '../support/fakeServer';
import { phone, runBackgroundTasks } from '../support/nativeModules';
import { createMemberServices, createTestServices } from '../support/services';
import { resetStores } from '../support/stores';

let server;

// The system starts a new process on a locked phone, after the access token has expired.
beforeEach(async () => {
  server = createFakeServer({ 'GET /reservations': [createReservation({ end: '14:00' })] });
  const { pushGateway } = await createMemberServices(server);
  await pushGateway.register('device-1', 'ios', null);
  await runBackgroundTasks();
  await resetStores();
  jest.setSystemTime(parseTime('11:00'));
  phone.isLocked = true;
  createTestServices(server);
});

test('shows a new notification without a rendered app', async () => {
  server.routes['GET /notifications'] = [createNotification()];

  const results = await runBackgroundTasks();

  expect(results).toEqual([BackgroundTaskResult.Success]);
  expect(phone.shownNotifications).toMatchObject([{ title: 'Space P-3 is free until 17:00' }]);
});

test('moves the reminder of a shortened reservation', async () => {
  server.routes['GET /reservations'] = [createReservation({ end: '12:00' })];

  await runBackgroundTasks();

  expect(phone.scheduledNotifications).toMatchObject([{ date: parseTime('11:45') }]);
});

test.each([
  ['a voided reservation', () => [createReservation({ status: 'voided' })]],
  ['a removed member', () => createErrorResponse(403, 'membership_required')],
])('cancels the reminder of %s', async (_name, route) => {
  server.routes['GET /reservations'] = route;

  await runBackgroundTasks();

  expect(phone.scheduledNotifications).toEqual([]);
});

test('fails and keeps the reminder if the server is unreachable', async () => {
  server.isReachable = false;

  const results = await runBackgroundTasks();

  expect(results).toEqual([BackgroundTaskResult.Failed]);
  expect(phone.scheduledNotifications).toMatchObject([{ date: parseTime('13:45') }]);
});

test('unregisters itself if the sign-in was revoked', async () => {
  server.routes['POST /auth/refresh'] = createErrorResponse(401, 'invalid_token');

  await runBackgroundTasks();

  expect(phone.registeredTaskNames.size).toBe(0);
});

test('sends no request while notifications are not allowed', async () => {
  phone.permission = { status: 'denied', canAskAgain: false };
  server.requests = [];

  await runBackgroundTasks();

  expect(server.requests).toEqual([]);
});
