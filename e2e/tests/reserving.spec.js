const { expect, test } = require('../support/fixtures');

test('at 10:08 the preselected "2 h" reserves until 12:15 in two taps', async ({
  server,
  owner,
  neighbour,
  space,
  openPhone,
}) => {
  await owner.shareSpace(space);
  await server.setTime('10:08');
  const phone = await openPhone(neighbour);

  await phone.tapButton('P-3');
  await expect(phone.getChip('2 h')).toBeChecked();
  await expect(phone.getSheet()).toContainText(space.note);
  await phone.tapButton('Reserve until 12:15');

  await expect(phone.getText(/^Yours until 12:15/)).toBeVisible();
  expect(await neighbour.listReservations()).toMatchObject([{ startAt: '2027-01-13T09:00:00Z' }]);
});

test('chips that do not fit are disabled, and one that fits is preselected', async ({
  admin,
  neighbour,
  openWindow,
  openPhone,
}) => {
  await admin.reserveWindow(openWindow, { start: '11:30', end: '13:00' });
  const phone = await openPhone(neighbour);

  await phone.tapButton('P-3, Free until 11:30');

  await expect(phone.getChip('1 h')).toBeChecked();
  await expect(phone.getChip('2 h')).toBeDisabled();
  await expect(phone.getChip('4 h')).toBeDisabled();
  await phone.getChip('Until free ends').click();
  await expect(phone.getButton('Reserve until 11:30')).toBeEnabled();
});

test("a custom end is capped at the window's end", async ({
  owner,
  neighbour,
  space,
  openPhone,
}) => {
  await owner.shareSpace(space, { end: '17:00' });
  const phone = await openPhone(neighbour);
  await phone.tapButton('P-3');

  await phone.pickTime('Until', '18:00');

  await expect(phone.getButton('Reserve until 17:00')).toBeEnabled();
});

test('a later start and a custom end make an upcoming reservation', async ({
  owner,
  neighbour,
  space,
  openPhone,
}) => {
  await owner.shareSpace(space);
  const phone = await openPhone(neighbour);
  await phone.tapButton('P-3');

  await phone.pickTime('From', '14:00');
  await phone.pickTime('Until', '15:45');
  await phone.tapButton('Reserve today 14:00 – 15:45');

  await expect(phone.getHeading('Upcoming')).toBeVisible();
  await expect(phone.getButton('P-3, Today 14:00 – 15:45')).toBeVisible();
});

test('a space that is taken now is listed last, and Reserve starts when it comes free', async ({
  admin,
  owner,
  neighbour,
  openWindow,
  openPhone,
}) => {
  await admin.reserveWindow(openWindow, { end: '12:00' });
  await owner.shareNewSpace('P-9');
  const phone = await openPhone(neighbour);

  await expect(phone.getButton(/^P-/)).toContainText(['P-9', 'P-3']);
  await phone.tapButton('P-3, Free from 12:00 until 17:00');

  await expect(phone.getButton('Reserve today 12:00 – 14:00')).toBeEnabled();
  await expect(phone.getSheet().getByRole('img').first()).toHaveAccessibleName(
    'Taken until 12:00, then selected until 14:00, then free until 17:00',
  );
  await expect(phone.getSheet()).not.toContainText('Maja');
});

test('a scheduled window shows under "Coming up" and can be reserved', async ({
  owner,
  neighbour,
  space,
  openPhone,
}) => {
  await owner.shareSpace(space, { start: '2027-01-16 09:00', end: '2027-01-17 20:00' });
  const phone = await openPhone(neighbour);
  await expect(phone.getHeading('Coming up')).toBeVisible();

  await phone.tapButton('P-3, Sat 09:00 – Sun 20:00');
  await phone.tapButton('Reserve Sat 09:00 – 11:00');

  await expect(phone.getHeading('Upcoming')).toBeVisible();
  await expect(phone.getButton('P-3, Sat 09:00 – 11:00')).toBeVisible();
});

test('time that is taken while the sheet is open gives way to the remaining time', async ({
  admin,
  neighbour,
  openWindow,
  openPhone,
}) => {
  const phone = await openPhone(neighbour);
  await phone.tapButton('P-3');

  await admin.reserveWindow(openWindow, { end: '12:00' });

  await expect(phone.getSheet()).toContainText('Just taken');
  await phone.tapButton('Choose another time');
  await phone.tapButton('Reserve today 12:00 – 14:00');
  await expect(phone.getButton('P-3, Today 12:00 – 14:00')).toBeVisible();
});

test('two reservations can run together, and a third is refused with the limit', async ({
  owner,
  neighbour,
  openPhone,
}) => {
  for (const label of ['P-1', 'P-2', 'P-3']) await owner.shareNewSpace(label);
  const phone = await openPhone(neighbour);
  for (const reservationCount of [1, 2]) {
    await phone.tapButton(`P-${reservationCount}`);
    await phone.tapButton('Reserve until 12:00');
    await expect(phone.getText(`${reservationCount} of 2 in use`)).toBeVisible();
    await phone.openTab('Available');
  }

  await phone.tapButton('P-3');
  await phone.tapButton('Reserve until 12:00');

  await expect(phone.getText('You can hold 2 reservations at a time')).toBeVisible();
});
