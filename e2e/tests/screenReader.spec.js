const { expect, test } = require('../support/fixtures');

const TAB_NAMES = ['My places', 'My reservations', 'Building', 'Available'];

async function visitTabs(phone) {
  for (const tabName of TAB_NAMES) {
    await phone.openTab(tabName);
    await expect(phone.page.getByRole('progressbar')).toBeHidden();
  }
}

function readAnnouncements(phone) {
  return phone.readDeviceRecord('announcements');
}

test("focus moves to a sheet's title when it opens", async ({ neighbour, openPhone }) => {
  const phone = await openPhone(neighbour, { reducedMotion: 'no-preference' });

  await phone.tapButton('Ask for a space');

  await expect(phone.getHeading('Ask for a space')).toBeFocused();
});

test("focus moves to a dialog's title when it opens", async ({ neighbour, openPhone }) => {
  const phone = await openPhone(neighbour);
  await phone.openTab('Building');

  await phone.tapButton('Leave building');

  await expect(phone.getHeading('Leave Lipa 12?')).toBeFocused();
});

test('a row keeps the focus when a poll adds one above it', async ({
  owner,
  neighbour,
  openPhone,
}) => {
  await owner.shareNewSpace('P-3');
  const phone = await openPhone(neighbour);
  await phone.restartWithSilentSocket();
  await phone.getButton('P-3').focus();
  await owner.shareNewSpace('G-1');

  await phone.advanceToNextPoll();

  await expect(phone.getButton('Free until')).toContainText(['G-1', 'P-3']);
  await expect(phone.getButton('P-3')).toBeFocused();
});

test('going offline is announced by the visible tab only', async ({ neighbour, openPhone }) => {
  const phone = await openPhone(neighbour);
  await visitTabs(phone);

  await phone.network.setAirplaneMode(true);
  await visitTabs(phone);

  expect(await readAnnouncements(phone)).toEqual([expect.stringContaining("You're offline")]);
});

test('a voided reservation is announced once, although every tab shows it', async ({
  owner,
  neighbour,
  openWindow,
  reservation,
  openPhone,
}) => {
  const phone = await openPhone(neighbour);

  await owner.endWindow(openWindow, [reservation]);
  await expect(phone.getButton('Got it')).toBeVisible();
  await visitTabs(phone);

  expect(await readAnnouncements(phone)).toEqual([expect.stringContaining('Move your car')]);
});

test('a free space is announced if the phone may show no notification', async ({
  owner,
  neighbour,
  openPhone,
}) => {
  const phone = await openPhone(neighbour, { device: { permissionAnswer: 'denied' } });

  await owner.shareNewSpace('G-1');

  await expect
    .poll(() => readAnnouncements(phone))
    .toEqual([expect.stringContaining('Space G-1 is free until 17:00')]);
});

test("each of a form's errors is announced", async ({ openPhone }) => {
  const phone = await openPhone();

  await phone.tapButton('Sign in');

  await expect
    .poll(() => readAnnouncements(phone))
    .toEqual(['Enter your e-mail address.', 'Enter your password.']);
});
