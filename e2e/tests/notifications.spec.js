const { expect, test } = require('../support/fixtures');

test('permission is asked for only after the user joins a building', async ({
  server,
  building,
  openPhone,
}) => {
  const phone = await openPhone(await server.createUser());
  await phone.tapButton('Join with code');
  expect(await phone.readDeviceRecord('permissionStatus')).toBe('undetermined');

  await phone.fillField('Invitation code', building.inviteCode);
  await phone.tapButton('Join building');

  await expect.poll(() => phone.readDeviceRecord('permissionStatus')).toBe('granted');
});

test('with permission denied the app works and Profile shows a hint', async ({
  admin,
  neighbour,
  openPhone,
}) => {
  const phone = await openPhone(neighbour, { device: { permissionAnswer: 'denied' } });

  await admin.shareNewSpace('G-1');

  await expect(phone.getButton('G-1')).toBeVisible();
  await expect(phone.getButton('Activity, 1 unread')).toBeVisible();
  await phone.tapButton('Profile');
  await expect(phone.getButton('Notifications are off')).toBeVisible();
});

test('the hint goes away after permission is granted in Settings', async ({
  neighbour,
  openPhone,
}) => {
  const phone = await openPhone(neighbour, { device: { permissionAnswer: 'denied' } });
  await phone.tapButton('Profile');

  await phone.tapButton('Notifications are off');
  await phone.setAppState('background');
  await phone.setAppState('active');

  await expect(phone.getButton('Notifications are off')).toBeHidden();
});

test('the worker announces a scheduled window when it opens', async ({
  admin,
  neighbour,
  openPhone,
  advanceTime,
}) => {
  const phone = await openPhone(neighbour);
  await admin.shareNewSpace('G-1', { start: '14:00' });
  await expect(phone.getHeading('Coming up')).toBeVisible();
  expect(await phone.readNotificationTitles()).toEqual([]);

  await advanceTime('14:00');

  await expect
    .poll(() => phone.readNotificationTitles())
    .toEqual(['Space G-1 is free until 17:00']);
  await expect(phone.getButton('G-1, Free until 17:00')).toBeVisible();
});

test('a tapped announcement opens Reserve from another screen', async ({
  admin,
  neighbour,
  openPhone,
}) => {
  const phone = await openPhone(neighbour);
  await phone.openTab('Building');
  await phone.tapButton('Profile');
  await admin.shareNewSpace('G-1');

  await phone.tapNotification('Space G-1 is free until 17:00');
  await phone.tapButton('Reserve until 12:00');

  await expect(phone.getText(/^Yours until 12:00/)).toBeVisible();
});

test('a tapped announcement whose window has ended says so', async ({
  admin,
  neighbour,
  openPhone,
}) => {
  const phone = await openPhone(neighbour);
  const window = await admin.shareNewSpace('G-1');
  await phone.waitForNotification('Space G-1 is free until 17:00');
  await admin.endWindow(window);

  await phone.tapNotification('Space G-1 is free until 17:00');

  await expect(phone.getText('That space is no longer free')).toBeVisible();
});

test("the owner's notification of a reservation opens the space", async ({
  owner,
  neighbour,
  openWindow,
  openPhone,
}) => {
  const phone = await openPhone(owner);
  await neighbour.reserveWindow(openWindow);

  await phone.tapNotification('Ben (apt 4) reserved P-3');

  await expect(phone.getHeading('Parked now')).toBeVisible();
});

test('the owner is notified of a cancellation', async ({
  owner,
  neighbour,
  reservation,
  openPhone,
}) => {
  const phone = await openPhone(owner);

  await neighbour.sendRequest('DELETE', `/reservations/${reservation.id}`);

  await expect
    .poll(() => phone.readNotificationTitles())
    .toEqual(['Ben (apt 4) cancelled a reservation of P-3']);
});

test('with the toggles off, only a voided reservation is notified', async ({
  owner,
  neighbour,
  openWindow,
  reservation,
  openPhone,
}) => {
  await neighbour.sendRequest('PATCH', '/me', { notifyNewFree: false, notifyMySpace: false });
  const phone = await openPhone(neighbour);

  await owner.shareNewSpace('G-1');
  await owner.endWindow(openWindow, [reservation]);

  await expect.poll(() => phone.readNotificationTitles()).toEqual(['Move your car']);
  await expect(phone.getButton('Activity, 1 unread')).toBeVisible();
});

test('notifications that arrive together show as one, which opens Activity', async ({
  admin,
  neighbour,
  openPhone,
}) => {
  const phone = await openPhone(neighbour);
  await phone.network.waitUntilIdle();
  await phone.setAppState('background');
  for (const label of ['G-1', 'G-2', 'G-3']) await admin.shareNewSpace(label);

  await phone.setAppState('active');
  await phone.tapNotification('3 updates from your building');

  await expect(phone.getButton(/^Unread, Space G-/)).toHaveCount(3);
  expect(await phone.readNotificationTitles()).toHaveLength(1);
});

test('an announcement whose window is over is not delivered late', async ({
  admin,
  neighbour,
  openPhone,
  advanceTime,
}) => {
  const phone = await openPhone(neighbour);
  await phone.network.waitUntilIdle();
  await phone.setAppState('background');
  await admin.shareNewSpace('G-1', { end: '11:00' });
  await admin.shareNewSpace('G-2', { end: '17:00' });

  await advanceTime('11:00');
  await phone.setAppState('active');

  await expect
    .poll(() => phone.readNotificationTitles())
    .toEqual(['Space G-2 is free until 17:00']);
});

test('Activity shows a notification as unread on the first visit only', async ({
  admin,
  neighbour,
  openPhone,
}) => {
  await admin.shareNewSpace('G-1');
  const phone = await openPhone(neighbour);

  await phone.tapButton('Activity, 1 unread');
  await expect(phone.getButton(/^Unread, Space G-1 is free until 17:00/)).toBeVisible();
  await phone.tapButton('Back');
  await phone.tapButton(/^Activity$/);

  await expect(phone.getButton(/^Space G-1 is free until 17:00/)).toBeVisible();
});

test('a row of Activity opens its subject each time that it is tapped', async ({
  admin,
  neighbour,
  openPhone,
}) => {
  await admin.shareNewSpace('G-1');
  const phone = await openPhone(neighbour);
  await phone.tapButton('Activity');
  await phone.tapButton('Space G-1 is free');
  await phone.tapButton('Close');

  await phone.tapButton('Activity');
  await phone.tapButton('Space G-1 is free');

  await expect(phone.getSheet('Reserve G-1')).toBeVisible();
});
