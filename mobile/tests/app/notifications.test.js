import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import {
  fillField,
  launchMemberApp,
  launchSignedInApp,
  openTab,
  pressButton,
} from '../support/app';
import {
  ANA,
  BEN,
  BUILDING,
  createInterval,
  createNotification,
  createWindow,
} from '../support/factories';
import { createFakeServer } from '../support/fakeServer';
import { phone, tapNotification } from '../support/nativeModules';

const EVENT = { subjectId: 'window-1', spaceLabel: 'P-3', ...createInterval('10:00', '17:00') };

describe('registration', () => {
  test("registers a member's phone with its platform and no token", async () => {
    const { pushGateway } = await launchMemberApp(createFakeServer());

    expect([...pushGateway.registrations.values()]).toEqual([
      { platform: Platform.OS, token: null },
    ]);
  });

  test('unregisters the phone on sign-out', async () => {
    const { pushGateway } = await launchMemberApp(createFakeServer());

    await pressButton('Profile');
    await pressButton('Sign out');

    await screen.findByRole('button', { name: 'Sign in' });
    expect(pushGateway.registrations.size).toBe(0);
  });
});

describe('permission', () => {
  test('is requested only after the user has joined a building', async () => {
    const server = createFakeServer({
      'GET /me': { ...BEN, buildingId: null },
      'POST /buildings/join': BUILDING,
    });
    await launchSignedInApp(server);
    await pressButton(/Join with code/);
    await fillField('Invitation code', BUILDING.inviteCode);
    expect(phone.promptCount).toBe(0);

    server.routes['GET /me'] = BEN;
    await pressButton('Join building');

    await waitFor(() => expect(phone.promptCount).toBe(1));
  });

  test('a denial shows a hint in Profile', async () => {
    phone.permissionAnswer = 'denied';
    await launchMemberApp(createFakeServer());

    await pressButton('Profile');

    expect(await screen.findByRole('button', { name: /Notifications are off/ })).toBeOnTheScreen();
  });

  test('a grant shows no hint in Profile', async () => {
    await launchMemberApp(createFakeServer());

    await pressButton('Profile');

    await screen.findByRole('button', { name: 'Sign out' });
    expect(screen.queryByRole('button', { name: /Notifications are off/ })).toBeNull();
  });
});

describe('events', () => {
  test.each([
    ['emitWindowOpened', 'Space P-3 is free until 17:00'],
    ['emitReservationCreated', 'Ana (apt\u00a012) reserved P-3'],
    ['emitReservationCancelled', 'Ana (apt\u00a012) cancelled a reservation of P-3'],
    ['emitReservationVoided', 'Move your car'],
  ])('%s shows the notification "%s"', async (methodName, title) => {
    const { pushGateway } = await launchMemberApp(createFakeServer());

    await act(() => pushGateway[methodName]({ ...EVENT, actor: ANA }));

    expect(phone.shownNotifications).toMatchObject([{ title }]);
  });

  test.each(['granted', 'denied'])(
    'an opened window is listed before the next poll with permission %s',
    async (answer) => {
      phone.permissionAnswer = answer;
      const server = createFakeServer();
      const { pushGateway } = await launchMemberApp(server);

      server.routes['GET /windows'] = [createWindow()];
      await act(() => pushGateway.emitWindowOpened(EVENT));

      expect(
        await screen.findByRole('button', { name: /P-3, Free until 17:00/ }),
      ).toBeOnTheScreen();
    },
  );

  test('a voided reservation shows its banner on every tab', async () => {
    const server = createFakeServer();
    const { pushGateway } = await launchMemberApp(server);

    server.routes['GET /notifications'] = [
      createNotification({ kind: 'reservation_voided', needsDismissal: true }),
    ];
    await act(() => pushGateway.emitReservationVoided(EVENT));

    for (const title of ['Available', 'My places', 'My reservations', 'Building']) {
      await openTab(title);
      expect(await screen.findByText('Move your car')).toBeOnTheScreen();
    }
  });
});

describe('taps', () => {
  test('a tap on a free space opens Reserve', async () => {
    const { pushGateway } = await launchMemberApp(
      createFakeServer({ 'GET /windows': [createWindow()] }),
    );
    await act(() => pushGateway.emitWindowOpened(EVENT));

    act(() => tapNotification(phone.shownNotifications[0]));

    expect(await screen.findByRole('heading', { name: 'Reserve P-3' })).toBeOnTheScreen();
  });

  test.each([
    ['window_opened', 'Reserve P-3'],
    ['reminder', 'My reservations'],
    ['summary', 'Activity'],
  ])('a tap on a %s notification that launches the app opens "%s"', async (kind, heading) => {
    tapNotification({ data: { ...EVENT, kind } });

    await launchSignedInApp(createFakeServer({ 'GET /windows': [createWindow()] }));

    expect(await screen.findByRole('heading', { name: heading })).toBeOnTheScreen();
  });
});
