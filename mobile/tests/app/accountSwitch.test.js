import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import {
  advanceTime,
  fillField,
  launchMemberApp,
  openTab,
  pressButton,
  terminateApp,
} from '../support/app';
import { ANA, createNotification, createReservation, createTokens } from '../support/factories';
import { createErrorResponse, createFakeServer } from '../support/fakeServer';
import { phone } from '../support/nativeModules';

async function launchAppAsBen() {
  const server = createFakeServer({
    'GET /reservations': [createReservation()],
    'GET /notifications': [createNotification()],
  });
  const { pushGateway } = await launchMemberApp(server);
  await act(() => pushGateway.emitWindowOpened(createNotification()));
  await advanceTime(2_000);
  return server;
}

async function signOut() {
  await pressButton('Profile');
  await pressButton('Sign out');
}

/** Ana's lists fail to load, so that nothing replaces data that is left over from Ben. */
async function signInAsAna(server) {
  Object.assign(server.routes, {
    'POST /auth/login': createTokens(ANA),
    'GET /me': ANA,
    'GET /reservations': () => createErrorResponse(500, 'internal_error'),
    'GET /notifications': () => createErrorResponse(500, 'internal_error'),
  });
  await fillField('E-mail', ANA.email);
  await fillField('Password', 'a long password');
  await pressButton('Sign in');
  await screen.findByRole('heading', { name: 'Available' });
}

test("the next user sees none of the previous user's data", async () => {
  const server = await launchAppAsBen();

  await signOut();
  await signInAsAna(server);
  await openTab('My reservations');

  expect(screen.queryByText('P-3')).toBeNull();
  expect(screen.queryByRole('button', { name: /unread/ })).toBeNull();
});

test("the next user gets none of the previous user's notifications and reminders", async () => {
  const server = await launchAppAsBen();
  expect(phone).toMatchObject({ shownNotifications: [{}], scheduledNotifications: [{}] });

  await signOut();
  await signInAsAna(server);

  expect(phone).toMatchObject({ shownNotifications: [], scheduledNotifications: [] });
});

test("signing out leaves nothing of the account in the phone's storage", async () => {
  await launchAppAsBen();

  await signOut();
  await terminateApp();

  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(entries)).not.toMatch(/ben|Lipa|P-3/);
  expect(phone.secureItems.size).toBe(0);
});
