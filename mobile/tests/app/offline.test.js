import { screen } from '@testing-library/react-native';

import { registerTask } from '../../services/backgroundFetch';
import {
  advanceTime,
  launchApp,
  launchMemberApp,
  openTab,
  pressButton,
  setNetworkConnected,
  terminateApp,
} from '../support/app';
import {
  createNotification,
  createReservation,
  createWindow,
  parseTime,
} from '../support/factories';
import { createFakeServer } from '../support/fakeServer';
import { runBackgroundTasks } from '../support/nativeModules';
import { createTestServices } from '../support/services';

test('a cold start in airplane mode with an expired access token shows the stale reservation', async () => {
  const server = createFakeServer({ 'GET /reservations': [createReservation()] });
  await launchMemberApp(server);
  await terminateApp();
  jest.setSystemTime(parseTime('11:00'));
  server.isReachable = false;

  await launchApp(server);
  await setNetworkConnected(false);
  await openTab('My reservations');

  expect(screen.getByText('P-3')).toBeOnTheScreen();
  expect(screen.getByText('Next to the lift')).toBeOnTheScreen();
  expect(screen.getByText(/Last updated 10:08/)).toBeOnTheScreen();
});

test('a cold start offline shows the alert that the background task fetched', async () => {
  const server = createFakeServer({ 'GET /reservations': [createReservation()] });
  await launchMemberApp(server);
  await terminateApp();
  server.routes['GET /notifications'] = [
    createNotification({ kind: 'reservation_voided', needsDismissal: true }),
  ];
  createTestServices(server);
  await registerTask();
  await runBackgroundTasks();
  server.isReachable = false;

  await launchApp(server);

  expect(await screen.findByText('Move your car')).toBeOnTheScreen();
});

test('Reserve is disabled while the phone has no network', async () => {
  await launchMemberApp(createFakeServer({ 'GET /windows': [createWindow()] }));
  await pressButton(/^P-3/);

  await setNetworkConnected(false);

  expect(screen.getByRole('button', { name: /^Reserve until/ })).toBeDisabled();
});

test('the stale banner disappears when the server answers again', async () => {
  const server = createFakeServer();
  await launchMemberApp(server);
  server.isReachable = false;
  await advanceTime(10_000);
  await screen.findByText(/Last updated/);

  server.isReachable = true;
  await advanceTime(5_000);

  expect(screen.queryByText(/Last updated/)).toBeNull();
});
