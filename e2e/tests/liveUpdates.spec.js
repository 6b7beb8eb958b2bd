const { expect, test } = require('../support/fixtures');

test('socket events add and remove a window without a poll', async ({
  admin,
  neighbour,
  openPhone,
}) => {
  const phone = await openPhone(neighbour);
  await phone.restartWithoutPolling();

  const window = await admin.shareNewSpace('G-1');
  await expect(phone.getButton('G-1')).toBeVisible();

  await admin.endWindow(window);
  await expect(phone.getHeading('No free spaces right now')).toBeVisible();
});

test('a dropped socket reconnects and fetches what it missed', async ({
  admin,
  neighbour,
  openPhone,
}) => {
  const phone = await openPhone(neighbour);
  const sockets = [];
  await phone.page.routeWebSocket(/\/events$/, (socket) => sockets.push(socket.connectToServer()));
  await phone.restartWithoutPolling();

  await sockets[0].close();
  await admin.shareNewSpace('G-1');

  await expect(phone.getButton('G-1')).toBeVisible();
  expect(sockets).toHaveLength(2);
});

test('with a silent socket the poll updates the list', async ({ admin, neighbour, openPhone }) => {
  const phone = await openPhone(neighbour);
  await phone.restartWithSilentSocket();
  await admin.shareNewSpace('G-1');

  await phone.advanceToNextPoll();

  await expect(phone.getButton('G-1')).toBeVisible();
});

test('with a silent socket the poll detects a removal', async ({
  admin,
  building,
  neighbour,
  openPhone,
}) => {
  const phone = await openPhone(neighbour);
  await phone.restartWithSilentSocket();
  await admin.removeMember(building, neighbour);

  await phone.advanceToNextPoll();

  await expect(phone.getText("You're no longer a member of Lipa 12")).toBeVisible();
});

test('only the focused tab polls', async ({ neighbour, openPhone }) => {
  const phone = await openPhone(neighbour);
  await phone.network.waitUntilIdle();
  await phone.openTab('My places');
  await expect(phone.getButton('Add space')).toBeVisible();
  const windowRequests = phone.network.recordRequests('GET /windows');

  await Promise.all([phone.network.waitForResponse('GET /spaces'), phone.advanceToNextPoll()]);

  expect(windowRequests).toHaveLength(0);
});

test('returning to the foreground refetches, with no socket and no poll', async ({
  admin,
  neighbour,
  openPhone,
}) => {
  const phone = await openPhone(neighbour);
  await phone.restartWithSilentSocket();
  await phone.restartWithoutPolling();
  await phone.setAppState('background');
  await admin.shareNewSpace('G-1');

  await phone.setAppState('active');

  await expect(phone.getButton('G-1')).toBeVisible();
});
