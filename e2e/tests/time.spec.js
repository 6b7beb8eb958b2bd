const { expect, test } = require('../support/fixtures');

const NEW_YORK = { timezoneId: 'America/New_York' };

test("an own space's state advances with the time", async ({
  owner,
  neighbour,
  space,
  openPhone,
  advanceTime,
}) => {
  const window = await owner.shareSpace(space, { start: '11:00' });
  await neighbour.reserveWindow(window, { start: '14:00', end: '15:00' });
  const phone = await openPhone(owner);
  await phone.openTab('My places');
  await expect(phone.getButton('P-3, Shared from 11:00')).toBeVisible();

  await advanceTime('11:00');
  await expect(phone.getButton('P-3, Shared until 17:00, Next: Ben (apt 4), 14:00')).toBeVisible();

  await advanceTime('14:00');
  await expect(phone.getButton('P-3, Reserved by Ben (apt 4)')).toBeVisible();

  await advanceTime('17:00');
  await expect(phone.getButton('P-3, Idle')).toBeVisible();
});

test('a reservation starts, counts down and ends while the phone is offline', async ({
  neighbour,
  openWindow,
  openPhone,
  advanceTime,
}) => {
  await neighbour.reserveWindow(openWindow, { start: '11:00', end: '12:00' });
  const phone = await openPhone(neighbour);
  await phone.openTab('My reservations');
  await expect(phone.getHeading('Upcoming')).toBeVisible();
  await phone.network.setAirplaneMode(true);

  await advanceTime('11:20');
  await expect(phone.getText('40 min left')).toBeVisible();

  await advanceTime('12:00');
  await expect(phone.getText(/^Completed$/)).toBeVisible();
});

test('a window leaves the list when less than 30 minutes remain', async ({
  admin,
  neighbour,
  openPhone,
  advanceTime,
}) => {
  await admin.shareNewSpace('G-1', { end: '11:00' });
  const phone = await openPhone(neighbour);
  await expect(phone.getButton('G-1')).toBeVisible();

  await advanceTime('10:31');

  await expect(phone.getHeading('No free spaces right now')).toBeVisible();
});

test('an open Reserve sheet stops offering a window that has run out', async ({
  admin,
  neighbour,
  openPhone,
  advanceTime,
}) => {
  await admin.shareNewSpace('G-1', { end: '11:00' });
  const phone = await openPhone(neighbour);
  await phone.tapButton('G-1');

  await advanceTime('11:30');

  await expect(phone.getSheet()).toContainText('This space has no free time left');
  await expect(phone.getButton(/^Reserve/)).toBeHidden();
});

test('a phone in New York shows building time', async ({ server, admin, neighbour, openPhone }) => {
  await server.setTime('23:00');
  await admin.shareNewSpace('G-1', { end: '2027-01-14 01:00' });

  const phone = await openPhone(neighbour, NEW_YORK);

  await expect(phone.getButton('G-1, Free until tomorrow 01:00')).toBeVisible();
  await expect(phone.getText('building time (Berlin)')).toBeVisible();
});

test('a phone in New York picks in building time', async ({ admin, neighbour, openPhone }) => {
  await admin.shareNewSpace('G-1');
  const phone = await openPhone(neighbour, NEW_YORK);

  await phone.tapButton('G-1');
  await phone.pickTime('Until', '13:00');
  await phone.tapButton('Reserve until 13:00');

  await expect
    .poll(() => neighbour.listReservations())
    .toMatchObject([{ endAt: '2027-01-13T12:00:00Z' }]);
});

test("a new building takes the registering phone's time zone", async ({ server, openPhone }) => {
  const phone = await openPhone(await server.createUser(), NEW_YORK);

  await phone.tapButton('Register building');
  await phone.fillField('Building name', 'Elm House');
  await phone.tapButton('Register');
  await phone.tapButton('Done');

  await phone.openTab('Building');
  await expect(phone.getButton('Time zone, New York')).toBeVisible();
});

test('"2 h" is elapsed time across the change to summer time', async ({
  server,
  admin,
  neighbour,
  openPhone,
}) => {
  await server.setTime('2027-03-28 01:30');
  await admin.shareNewSpace('G-1', { end: '2027-03-28 09:00' });
  const phone = await openPhone(neighbour);

  await phone.tapButton('G-1');
  await phone.tapButton('Reserve until 04:30');

  await expect(phone.getText(/^2 h left$/)).toBeVisible();
});

test('an overnight reservation shows as running after midnight', async ({
  server,
  owner,
  neighbour,
  space,
  openPhone,
}) => {
  const period = { start: '22:00', end: '2027-01-14 02:00' };
  await neighbour.reserveWindow(await owner.shareSpace(space, period), period);
  await server.setTime('2027-01-14 00:30');
  const [ownerPhone, neighbourPhone] = await Promise.all([openPhone(owner), openPhone(neighbour)]);

  await neighbourPhone.openTab('My reservations');
  await ownerPhone.openTab('My places');

  await expect(neighbourPhone.getText('1 h 30 min left')).toBeVisible();
  await expect(ownerPhone.getText('Reserved by Ben (apt 4)')).toBeVisible();
});

for (const phoneTime of ['2027-01-11 07:20', '2027-01-14 19:40']) {
  test(`a phone whose clock says ${phoneTime} reserves by the server's time`, async ({
    admin,
    neighbour,
    openPhone,
  }) => {
    await admin.shareNewSpace('G-1');
    const phone = await openPhone(neighbour, { phoneTime });

    await phone.tapButton('G-1, Free until 17:00');
    await phone.tapButton('Reserve until 12:00');

    await expect(phone.getText(/^2 h left$/)).toBeVisible();
  });
}

test('a wrong phone clock stays corrected on a cold start without a network', async ({
  neighbour,
  reservation,
  openPhone,
}) => {
  const phone = await openPhone(neighbour, { phoneTime: '13:00' });
  await phone.waitUntilStored(reservation.id);

  await phone.network.disconnectAtNextStart();
  await phone.restartApp();

  await phone.openTab('My reservations');
  await expect(phone.getText(/^Yours until 12:00/)).toBeVisible();
});
