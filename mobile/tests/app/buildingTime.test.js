import { screen } from '@testing-library/react-native';
import { Settings } from 'luxon';

import { advanceTime, launchMemberApp, openTab, pressButton, pressElement } from '../support/app';
import {
  createOwnedSpace,
  createOwnedWindow,
  createReservation,
  createWindow,
  parseTime,
} from '../support/factories';
import { createFakeServer } from '../support/fakeServer';

test('"2 h" at 01:30 ends at 04:30 on the night that the clocks go forward', async () => {
  jest.setSystemTime(parseTime('2027-03-28T01:30'));
  const window = createWindow({ start: '2027-03-28T01:00', end: '2027-03-28T08:00' });
  await launchMemberApp(createFakeServer({ 'GET /windows': [window] }));

  await pressButton(/^P-3/);
  await pressElement('radio', '2 h');

  expect(screen.getByRole('button', { name: 'Reserve until 04:30' })).toBeOnTheScreen();
});

test('a phone in New York shows "tomorrow 01:00" at 23:00 building time', async () => {
  Settings.defaultZone = 'America/New_York';
  jest.setSystemTime(parseTime('23:00'));
  const window = createWindow({ start: '22:00', end: '2027-01-14T01:00' });

  await launchMemberApp(createFakeServer({ 'GET /windows': [window] }));

  expect(
    await screen.findByRole('button', { name: /Free until tomorrow 01:00/ }),
  ).toBeOnTheScreen();
  expect(screen.getByText(/building time/)).toBeOnTheScreen();
});

describe('a reservation from 22:00 to 02:00, viewed at 00:30', () => {
  const period = { start: '2027-01-12T22:00', end: '02:00' };
  const reservation = createReservation(period);

  beforeEach(() => jest.setSystemTime(parseTime('00:30')));

  test('is running for the holder', async () => {
    await launchMemberApp(createFakeServer({ 'GET /reservations': [reservation] }));

    await openTab('My reservations');

    expect(await screen.findByText('Yours until 02:00')).toBeOnTheScreen();
  });

  test('is running for the owner', async () => {
    const window = createOwnedWindow({ ...period, freeIntervals: [], reservations: [reservation] });
    const space = createOwnedSpace({ state: 'reserved', window });
    await launchMemberApp(createFakeServer({ 'GET /spaces': [space] }));

    await openTab('My places');

    expect(
      await screen.findByRole('button', { name: /Reserved by Ben \(apt\s4\), Until 02:00/ }),
    ).toBeOnTheScreen();
  });
});

test('the time left advances without the server', async () => {
  const server = createFakeServer({ 'GET /reservations': [createReservation({ end: '11:00' })] });
  await launchMemberApp(server);
  await openTab('My reservations');
  await screen.findByText('52 min left');
  server.isReachable = false;

  await advanceTime(60_000);

  expect(screen.getByText('51 min left')).toBeOnTheScreen();
});
