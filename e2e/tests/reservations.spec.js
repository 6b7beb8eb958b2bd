const { expect, test } = require('../support/fixtures');
const { formatLocalTime, parseLocalTime } = require('../support/times');

const AFTERNOON = { start: '14:00', end: '16:00' };

async function readReminderTimes(phone) {
  return (await phone.readDeviceRecord('reminders')).map(({ fireAt }) => formatLocalTime(fireAt));
}

test('a cancelled running reservation moves to the history', async ({
  neighbour,
  openWindow,
  openPhone,
}) => {
  await neighbour.reserveWindow(openWindow);
  const phone = await openPhone(neighbour);
  await phone.openTab('My reservations');

  await phone.tapButton('Cancel reservation');
  await expect(phone.getDialog()).toContainText('Ana Novak (apt 12)');
  await phone.tapButton('Cancel reservation');

  await expect(phone.getHeading('Nothing reserved')).toBeVisible();
  await expect(phone.getText(/^Cancelled$/)).toBeVisible();
});

test('cancelling an upcoming reservation frees its time in Available', async ({
  neighbour,
  openWindow,
  openPhone,
}) => {
  await neighbour.reserveWindow(openWindow, AFTERNOON);
  const phone = await openPhone(neighbour);
  await expect(phone.getButton('P-3, Free until 14:00')).toBeVisible();
  await phone.openTab('My reservations');

  await phone.tapButton('P-3, Today 14:00 – 16:00');
  await phone.tapButton('Cancel reservation');
  await expect(phone.getDialog()).toBeVisible();
  await phone.tapButton('Cancel reservation');

  await phone.openTab('Available');
  await expect(phone.getButton('P-3, Free until 17:00')).toBeVisible();
});

test('the history holds the last 90 days', async ({
  server,
  owner,
  neighbour,
  openWindow,
  openPhone,
}) => {
  await neighbour.reserveWindow(openWindow);
  await server.setTime('2027-01-15 10:00');
  const period = { end: '2027-01-15 12:00' };
  await neighbour.reserveWindow(await owner.shareNewSpace('G-1', period), period);
  await server.setTime('2027-04-14 10:00');
  const phone = await openPhone(neighbour);

  await phone.openTab('My reservations');

  await expect(phone.getText('Fri 15 Jan, 10:00 – 12:00')).toBeVisible();
  await expect(phone.getText('P-3')).toBeHidden();
});

test('Extend moves the end of the same reservation, up to the next one', async ({
  admin,
  neighbour,
  openWindow,
  reservation,
  openPhone,
}) => {
  await admin.reserveWindow(openWindow, { start: '13:30', end: '15:00' });
  const phone = await openPhone(neighbour);
  await phone.openTab('My reservations');

  await phone.tapButton('Extend');
  await expect(phone.getChip('+2 h')).toBeDisabled();
  await phone.getChip('Until free ends').click();
  await phone.tapButton('Keep until 13:30');

  await expect(phone.getText('3 h 30 min left')).toBeVisible();
  expect(await neighbour.listReservations()).toMatchObject([{ id: reservation.id }]);
});

test('Extend says so when a neighbour takes the following time', async ({
  admin,
  neighbour,
  openWindow,
  openPhone,
}) => {
  await neighbour.reserveWindow(openWindow, { end: '12:00' });
  const phone = await openPhone(neighbour);
  await phone.openTab('My reservations');
  await phone.tapButton('Extend');

  await admin.reserveWindow(openWindow, { start: '12:00', end: '15:00' });

  await expect(phone.getText("The space isn't free after your reservation")).toBeVisible();
  await expect(phone.getButton('Keep until 12:00')).toBeDisabled();
});

test('leaving early completes the reservation and frees the rest', async ({
  server,
  neighbour,
  openWindow,
  openPhone,
}) => {
  await neighbour.reserveWindow(openWindow, { end: '12:00' });
  await server.setTime('11:00');
  const phone = await openPhone(neighbour);
  await phone.openTab('My reservations');

  await phone.tapButton("I've left");
  await phone.tapButton("Yes, I've left");

  await expect(phone.getText(/^Completed$/)).toBeVisible();
  await phone.openTab('Available');
  await expect(phone.getButton('P-3, Free until 17:00')).toBeVisible();
});

test.describe('the reminder', () => {
  async function openPhoneWithReminder(openPhone, holder) {
    const phone = await openPhone(holder);
    await expect.poll(() => readReminderTimes(phone)).toEqual(['11:45']);
    return phone;
  }

  test('follows an extension', async ({ neighbour, openWindow, openPhone }) => {
    await neighbour.reserveWindow(openWindow);
    const phone = await openPhoneWithReminder(openPhone, neighbour);
    await phone.openTab('My reservations');

    await phone.tapButton('Extend');
    await phone.tapButton('Keep until 13:00');

    await expect.poll(() => readReminderTimes(phone)).toEqual(['12:45']);
  });

  test("follows the owner's earlier return", async ({
    owner,
    neighbour,
    openWindow,
    reservation,
    openPhone,
  }) => {
    const phone = await openPhoneWithReminder(openPhone, neighbour);

    await owner.changeWindowEnd(openWindow, '11:00', [reservation]);

    await expect.poll(() => readReminderTimes(phone)).toEqual(['10:45']);
  });

  test('is removed when the reservation is voided', async ({
    owner,
    neighbour,
    openWindow,
    reservation,
    openPhone,
  }) => {
    const phone = await openPhoneWithReminder(openPhone, neighbour);

    await owner.endWindow(openWindow, [reservation]);

    await expect.poll(() => readReminderTimes(phone)).toEqual([]);
  });
});

test('a later alert about a reservation replaces the earlier one', async ({
  owner,
  neighbour,
  openWindow,
  reservation,
  openPhone,
}) => {
  await owner.changeWindowEnd(openWindow, '11:00', [reservation]);
  await owner.endWindow(openWindow, [reservation]);

  const phone = await openPhone(neighbour);

  await expect(phone.getText(/^Move your car/)).toHaveText(['Move your car']);
});

test('the end of an upcoming reservation can be moved', async ({
  neighbour,
  openWindow,
  openPhone,
}) => {
  await neighbour.reserveWindow(openWindow, AFTERNOON);
  const phone = await openPhone(neighbour);
  await phone.openTab('My reservations');
  await phone.tapButton('P-3, Today 14:00 – 16:00');

  await phone.tapButton('Change end time');
  await phone.tapButton('Keep until 17:00');

  await expect(phone.getButton('P-3, Today 14:00 – 17:00')).toBeVisible();
});

test("a reservation is handed to the phone's calendar", async ({
  neighbour,
  space,
  openWindow,
  openPhone,
}) => {
  await neighbour.reserveWindow(openWindow, AFTERNOON);
  const phone = await openPhone(neighbour);
  await phone.openTab('My reservations');

  await phone.tapButton('P-3, Today 14:00 – 16:00');
  await phone.tapButton('Add to calendar');

  await expect
    .poll(() => phone.readDeviceRecord('calendarEvents'))
    .toMatchObject([
      {
        title: expect.stringContaining('P-3'),
        notes: expect.stringContaining(space.note),
        startAt: Date.parse(parseLocalTime('14:00')),
        endAt: Date.parse(parseLocalTime('16:00')),
      },
    ]);
});

test("an upcoming reservation's open sheet shows the end that the owner has moved", async ({
  owner,
  neighbour,
  openWindow,
  openPhone,
}) => {
  const reservation = await neighbour.reserveWindow(openWindow, AFTERNOON);
  const phone = await openPhone(neighbour);
  await phone.openTab('My reservations');
  await phone.tapButton('P-3, Today 14:00 – 16:00');

  await owner.changeWindowEnd(openWindow, '15:00', [reservation]);

  await expect(phone.getSheet('Today 14:00 – 15:00')).toBeVisible();
});

test("an upcoming reservation's open sheet closes when the reservation is voided", async ({
  owner,
  neighbour,
  openWindow,
  openPhone,
}) => {
  const reservation = await neighbour.reserveWindow(openWindow, AFTERNOON);
  const phone = await openPhone(neighbour);
  await phone.openTab('My reservations');
  await phone.tapButton('P-3, Today 14:00 – 16:00');
  await expect(phone.getSheet()).toBeVisible();

  await owner.endWindow(openWindow, [reservation]);

  await expect(phone.getSheet()).toBeHidden();
  await expect(phone.page.getByRole('alert')).toContainText('Your reservation is off');
});
