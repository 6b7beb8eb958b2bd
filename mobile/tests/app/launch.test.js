import NetInfo from '@react-native-community/netinfo';
import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  advanceTime,
  launchApp,
  launchMemberApp,
  launchSignedInApp,
  pressButton,
} from '../support/app';
import { BEN, createWindow } from '../support/factories';
import { createFakeServer } from '../support/fakeServer';

describe('invitation links', () => {
  const INVITE_LINK = 'nextbay://join/K7M4XQ2P';

  test('a link that launches the app is kept for a signed-out user', async () => {
    Linking.getInitialURL.mockResolvedValueOnce(INVITE_LINK);

    await launchApp(createFakeServer());

    expect(await screen.findByText(/You're invited/)).toBeOnTheScreen();
  });

  test('a link that reaches the running app asks before joining', async () => {
    await launchSignedInApp(createFakeServer({ 'GET /me': { ...BEN, buildingId: null } }));
    await screen.findByRole('button', { name: /Join with code/ });

    act(() =>
      Linking.addEventListener.mock.calls.forEach(([, listener]) => listener({ url: INVITE_LINK })),
    );

    expect(await screen.findByRole('heading', { name: 'Join this building?' })).toBeOnTheScreen();
  });
});

describe('hosts', () => {
  test('requests and sockets go to the configured server only', async () => {
    const server = createFakeServer();

    await launchMemberApp(server);

    const hosts = [...server.requests, ...server.sockets].map(({ url }) => new URL(url).host);
    expect(new Set(hosts)).toEqual(new Set(['api.nextbay.test']));
  });

  test("NetInfo's third-party reachability check is off before the first subscription", async () => {
    await launchApp(createFakeServer());

    const { lastCall, invocationCallOrder } = NetInfo.configure.mock;
    expect(lastCall[0].reachabilityShouldRun()).toBe(false);
    expect(invocationCallOrder[0]).toBeLessThan(
      NetInfo.addEventListener.mock.invocationCallOrder[0],
    );
  });
});

describe('after a render error', () => {
  let server;

  beforeEach(async () => {
    server = createFakeServer({ 'GET /windows': [createWindow({ space: null })] });
    await launchSignedInApp(server);
    await screen.findByRole('button', { name: 'Restart' });
    await advanceTime(2_000);
    // React logs each error that a boundary catches.
    console.error.mockClear();
  });

  test('the recovery screen shows', () => {
    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  });

  test('Restart discards the cached data and keeps the user signed in', async () => {
    server.routes['GET /windows'] = [createWindow()];

    await pressButton('Restart');

    expect(await screen.findByRole('button', { name: /^P-3/ })).toBeOnTheScreen();
  });
});
