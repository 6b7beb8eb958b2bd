const { expect, test } = require('../support/fixtures');

test('without a network, the write buttons of every screen are disabled', async ({
  neighbour,
  openWindow,
  openPhone,
}) => {
  await neighbour.reserveWindow(openWindow);
  await neighbour.addSpace('G-1');
  await neighbour.shareNewSpace('G-2');
  const buttonNamesByTab = {
    Available: ['Ask for a space'],
    'My places': ['Add space', 'Share now', 'Change time', 'End sharing'],
    'My reservations': ['Extend', "I've left", 'Cancel reservation'],
    Building: ['Leave building'],
  };
  const phone = await openPhone(neighbour);
  for (const [tabName, buttonNames] of Object.entries(buttonNamesByTab)) {
    await phone.openTab(tabName);
    for (const name of buttonNames) await expect(phone.getButton(name)).toBeEnabled();
  }

  await phone.network.setAirplaneMode(true);

  for (const [tabName, buttonNames] of Object.entries(buttonNamesByTab)) {
    await phone.openTab(tabName);
    await expect(phone.getText("You're offline. Last updated")).toBeVisible();
    for (const name of buttonNames) await expect(phone.getButton(name)).toBeDisabled();
  }
  await phone.tapButton('Profile');
  await expect(phone.getButton('Delete account')).toBeDisabled();
  await expect(phone.getSwitch('New free space')).toBeDisabled();
});

test('the list catches up when the network returns', async ({ admin, neighbour, openPhone }) => {
  const phone = await openPhone(neighbour);
  await phone.restartWithoutPolling();
  await phone.network.setAirplaneMode(true);
  await expect(phone.getText("You're offline")).toBeVisible();
  await admin.shareNewSpace('G-1');

  await phone.network.setAirplaneMode(false);

  await expect(phone.getButton('G-1')).toBeVisible();
  await expect(phone.getText("You're offline")).toBeHidden();
});

test('an unreachable server counts as offline until it answers again', async ({
  admin,
  neighbour,
  openPhone,
}) => {
  await admin.shareNewSpace('G-1');
  const phone = await openPhone(neighbour);
  await expect(phone.getButton('G-1')).toBeVisible();

  await phone.network.blockServer();
  await phone.advanceToNextPoll();
  await expect(phone.getText("You're offline. Last updated")).toBeVisible();
  await phone.tapButton('G-1');
  await expect(phone.getButton('Reserve until')).toBeDisabled();

  await phone.network.restoreServer();
  await expect(phone.getButton('Reserve until')).toBeEnabled();
});

const OUTAGES = {
  'no network': (network) => network.disconnectAtNextStart(),
  'an unreachable server': (network) => network.blockServer(),
};

for (const [description, startOutage] of Object.entries(OUTAGES)) {
  test(`a cold start with ${description} and an expired token shows the stale lists`, async ({
    neighbour,
    space,
    reservation,
    openPhone,
    advanceTime,
  }) => {
    const phone = await openPhone(neighbour);
    await phone.waitUntilStored(reservation.id);
    await phone.waitUntilStored('freeIntervals');
    await startOutage(phone.network);
    await advanceTime('11:00');

    await phone.restartApp();

    await expect(phone.getText("You're offline. Last updated")).toBeVisible();
    await expect(phone.getButton('P-3, Free from 12:00 until 17:00')).toBeVisible();
    await phone.openTab('My reservations');
    await expect(phone.getText(space.label)).toBeVisible();
    await expect(phone.getText(space.note)).toBeVisible();
  });
}

test('a list that was never loaded says so offline, and loads when the network returns', async ({
  owner,
  space,
  openPhone,
}) => {
  const phone = await openPhone(owner);
  await expect(phone.getHeading('Available')).toBeVisible();
  await phone.network.setAirplaneMode(true);

  await phone.openTab('My places');
  await expect(phone.getHeading("You're offline")).toBeVisible();

  await phone.network.setAirplaneMode(false);
  await expect(phone.getButton(`${space.label}, Idle`)).toBeVisible();
});

test('signing out works without a network', async ({ neighbour, openPhone }) => {
  const phone = await openPhone(neighbour);
  await phone.waitUntilStored(neighbour.email);
  await phone.network.setAirplaneMode(true);

  await phone.tapButton('Profile');
  await phone.tapButton('Sign out');

  await expect(phone.getButton('Sign in')).toBeDisabled();
  await expect.poll(() => phone.readStorage()).not.toContain(neighbour.email);
});

test('signing in can be retried once the server answers again', async ({
  neighbour,
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.network.blockServer();
  await phone.signIn(neighbour);
  await expect(phone.getText("Can't reach Nextbay")).toBeVisible();

  await phone.network.restoreServer();
  await phone.tapButton('Retry');

  await expect(phone.getHeading('Available')).toBeVisible();
});
