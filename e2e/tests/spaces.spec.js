const { expect, test } = require('../support/fixtures');

test('an added space is listed as idle', async ({ owner, openPhone }) => {
  const phone = await openPhone(owner);
  await phone.openTab('My places');

  await phone.tapButton('Add space');
  await phone.fillField('Label', ' P-3 ');
  await phone.fillField('Note', 'Next to the lift');
  await phone.tapButton('Save');

  await expect(phone.getButton('P-3, Idle')).toBeVisible();
  expect(await owner.listSpaces()).toMatchObject([{ label: 'P-3', note: 'Next to the lift' }]);
});

test('a label that a neighbour has listed is refused with their name', async ({
  owner,
  neighbour,
  openPhone,
}) => {
  await owner.addSpace('P-3');
  const phone = await openPhone(neighbour);
  await phone.openTab('My places');

  await phone.tapButton('Add space');
  await phone.fillField('Label', 'p 3');
  await phone.tapButton('Save');

  await expect(phone.getText('Ana Novak (apt 12) has already listed this space')).toBeVisible();
});

test('an edit shows in the detail and, after going back, in the list', async ({
  owner,
  space,
  openPhone,
}) => {
  const phone = await openPhone(owner);
  await phone.openSpaceDetail(space.label);

  await phone.tapButton('Edit label and note');
  await phone.fillField('Label', 'G-1');
  await phone.fillField('Note', '');
  await phone.tapButton('Save');

  await expect(phone.getButton(/^Edit label and note$/)).toBeVisible();
  await phone.tapButton('Back');
  await expect(phone.getButton('G-1, Idle')).toBeVisible();
});

test("a deleted space leaves the list and stays in a neighbour's history", async ({
  server,
  owner,
  neighbour,
  reservation,
  openPhone,
}) => {
  await server.setTime('18:00');
  const phone = await openPhone(owner);
  await phone.openSpaceDetail('P-3');

  await phone.tapButton('Delete space');
  await expect(phone.getDialog('Delete P-3?')).toBeVisible();
  await phone.tapButton('Delete space');

  await expect(phone.getHeading('Do you have a parking space?')).toBeVisible();
  expect(await neighbour.listReservations()).toMatchObject([
    { id: reservation.id, space: { label: 'P-3' } },
  ]);
});

test('a space stays behind its dialog until the deletion is complete', async ({
  owner,
  space,
  openPhone,
}) => {
  const phone = await openPhone(owner);
  await phone.restartWithSilentSocket();
  await phone.openSpaceDetail(space.label);
  await phone.waitUntilStored(space.note);
  await phone.tapButton('Delete space');
  await phone.network.holdNextRequest('GET /me');

  await phone.tapButton('Delete space');
  await expect.poll(() => phone.readStorage()).not.toContain(space.note);

  await expect(phone.getDialog()).toBeVisible();
  expect(await phone.page.getByText('This space was deleted').count()).toBe(0);
});

test('a scheduled window blocks deleting its space', async ({ owner, space, openPhone }) => {
  await owner.shareSpace(space, { start: '14:00' });
  const phone = await openPhone(owner);
  await phone.openSpaceDetail('P-3');

  await phone.tapButton('Delete space');

  await expect(phone.getDialog('P-3 is still shared')).toBeVisible();
});

test("a space's detail names its current, upcoming and recent holders", async ({
  server,
  admin,
  owner,
  neighbour,
  otherNeighbour,
  openWindow,
  openPhone,
}) => {
  await neighbour.reserveWindow(openWindow, { end: '11:00' });
  await otherNeighbour.reserveWindow(openWindow, { start: '11:00', end: '13:00' });
  await admin.reserveWindow(openWindow, { start: '14:00', end: '16:00' });
  await server.setTime('12:00');
  const phone = await openPhone(owner);

  await phone.openSpaceDetail('P-3');

  await expect(phone.getText(/^(Parked now|Upcoming|Recent)$| · apt\s|^Today /)).toHaveText([
    'Parked now',
    'Chloé · apt 7',
    'Today 11:00 – 13:00',
    'Upcoming',
    'Maja Kovač · apt 9',
    'Today 14:00 – 16:00',
    'Recent',
    'Ben · apt 4',
    'Today 10:00 – 11:00 · Completed',
  ]);
});

test('a note pasted with a line break is saved as one line', async ({ owner, openPhone }) => {
  const phone = await openPhone(owner);
  await phone.openTab('My places');
  await phone.tapButton('Add space');
  await phone.fillField('Label', 'P-3');

  await phone.fillField('Note', 'Level 2\nby the lift');
  await phone.tapButton('Save');

  await expect(phone.getButton('P-3, Idle')).toBeVisible();
  expect(await owner.sendRequest('GET', '/spaces')).toMatchObject([
    { note: 'Level 2 by the lift' },
  ]);
});
