import { act, waitFor } from '@testing-library/react-native';

import { advanceTime, launchApp, launchMemberApp, terminateApp } from '../support/app';
import { createNotification, createReservation, parseTime } from '../support/factories';
import { createFakeServer } from '../support/fakeServer';
import { phone } from '../support/nativeModules';

let server;

beforeEach(() => {
  server = createFakeServer({ 'GET /reservations': [createReservation({ end: '12:00' })] });
});

function getReminderTimes() {
  return phone.scheduledNotifications.map((notification) => notification.date);
}

test('a reminder is scheduled 15 minutes before a reservation ends', async () => {
  await launchMemberApp(server);

  await waitFor(() => expect(getReminderTimes()).toEqual([parseTime('11:45')]));
});

test('the reminder follows an extended reservation', async () => {
  await launchMemberApp(server);
  await waitFor(() => expect(getReminderTimes()).toHaveLength(1));

  server.routes['GET /reservations'] = [createReservation({ end: '13:00' })];
  act(() => server.sockets[0].onmessage());

  await waitFor(() => expect(getReminderTimes()).toEqual([parseTime('12:45')]));
});

test('the reminder of a voided reservation is cancelled', async () => {
  const { pushGateway } = await launchMemberApp(server);
  await waitFor(() => expect(getReminderTimes()).toHaveLength(1));

  server.routes['GET /reservations'] = [createReservation({ status: 'voided' })];
  await act(() => pushGateway.emitReservationVoided(createNotification()));

  await waitFor(() => expect(getReminderTimes()).toEqual([]));
});

test('the reminder allows for a phone clock that is 10 minutes slow', async () => {
  server.clockOffsetMs = 10 * 60_000;

  await launchMemberApp(server);

  await waitFor(() => expect(getReminderTimes()).toEqual([parseTime('11:35')]));
});

test('the reminder survives an offline restart', async () => {
  await launchMemberApp(server);
  await terminateApp();
  server.isReachable = false;

  await launchApp(server);
  await advanceTime(1_000);

  expect(getReminderTimes()).toEqual([parseTime('11:45')]);
});
