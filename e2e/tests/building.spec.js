const { expect, test } = require('../support/fixtures');

test('members are listed in natural apartment order', async ({
  server,
  building,
  neighbour,
  openPhone,
}) => {
  await server.createMember(building, 'Ana Novak', '12');
  const phone = await openPhone(neighbour);

  await phone.openTab('Building');

  await expect(phone.getText(/^Apartment/)).toHaveText([
    'Apartment 4',
    'Apartment 9',
    'Apartment 12',
  ]);
});

test("a member sees none of the admin's controls", async ({ owner, neighbour, openPhone }) => {
  const phone = await openPhone(neighbour);

  await phone.openTab('Building');

  await expect(phone.getText(owner.displayName)).toBeVisible();
  await expect(phone.getButton(/Ana Novak|Edit name|Time zone/)).toHaveCount(0);
});

test("the admin edits the building's name and street", async ({ admin, building, openPhone }) => {
  const phone = await openPhone(admin);
  await phone.openTab('Building');

  await phone.tapButton('Edit name and street');
  await expect(phone.getField('Building name')).toHaveValue(building.name);
  await phone.fillField('Building name', 'Lipa Court');
  await phone.fillField('Street', 'Lipova 12');
  await phone.tapButton('Save');

  await expect(phone.getHeading('Lipa Court')).toBeVisible();
  await expect(phone.getText('Lipova 12 · 1 member')).toBeVisible();
});

test('labels follow the time zone that the admin chooses', async ({
  admin,
  owner,
  space,
  openPhone,
}) => {
  await owner.shareSpace(space, { end: '17:00' });
  const phone = await openPhone(admin);
  await phone.openTab('Building');

  await phone.tapButton('Time zone, Berlin');
  await phone.fillField('Search time zones', 'london');
  await phone.tapButton('London');
  await phone.tapButton('Change time zone');

  await expect(phone.getButton('Time zone, London')).toBeVisible();
  await phone.openTab('Available');
  await expect(phone.getButton('P-3, Free until 16:00')).toBeVisible();
});

test('removing a member regenerates the code by default', async ({
  admin,
  building,
  neighbour,
  openPhone,
}) => {
  const phone = await openPhone(admin);
  await phone.openTab('Building');

  await phone.tapButton(neighbour.displayName);
  await phone.tapButton('Remove from building');
  await expect(phone.getSwitch('Regenerate the code')).toBeChecked();
  await phone.tapButton('Remove member');

  await expect(phone.getText('1 member')).toBeVisible();
  expect((await admin.getBuilding(building)).inviteCode).not.toBe(building.inviteCode);
});

test('the admin can remove a member and keep the code', async ({
  admin,
  building,
  neighbour,
  openPhone,
}) => {
  const phone = await openPhone(admin);
  await phone.openTab('Building');

  await phone.tapButton(neighbour.displayName);
  await phone.tapButton('Remove from building');
  await phone.getSwitch('Regenerate the code').click();
  await phone.tapButton('Remove member');

  await expect(phone.getText('1 member')).toBeVisible();
  expect((await admin.getBuilding(building)).inviteCode).toBe(building.inviteCode);
});

test('the admin is told to hand over the role before leaving', async ({
  server,
  admin,
  building,
  openPhone,
}) => {
  await server.createMember(building, 'Ben', '4');
  const phone = await openPhone(admin);
  await phone.openTab('Building');

  await phone.tapButton('Leave building');

  await expect(phone.getDialog('Hand over the admin role first')).toBeVisible();
});

test('the admin can leave after handing over the role', async ({
  admin,
  building,
  neighbour,
  openPhone,
}) => {
  const phone = await openPhone(admin);
  await phone.openTab('Building');
  await phone.tapButton('Ben');
  await phone.tapButton('Make admin');
  await expect(phone.getDialog('Make Ben admin?')).toBeVisible();
  await phone.tapButton('Make admin');

  await phone.tapButton('Leave building');
  await expect(phone.getDialog('Leave Lipa 12?')).toBeVisible();
  expect((await neighbour.getBuilding(building)).adminId).toBe(neighbour.id);
});

test('leaving names the neighbours who lose a reservation, and returns to Start', async ({
  owner,
  neighbour,
  reservation,
  openPhone,
}) => {
  const phone = await openPhone(owner);
  await phone.openTab('Building');

  await phone.tapButton('Leave building');
  await expect(phone.getDialog()).toContainText('Ben (apt 4)');
  await phone.tapButton('Leave building');

  await expect(phone.getHeading('Find your building')).toBeVisible();
  await expect(phone.getText("You're no longer a member")).toBeHidden();
  expect(await neighbour.listReservations()).toMatchObject([
    { id: reservation.id, status: 'voided' },
  ]);
});

test("the last member's departure deletes the building", async ({
  server,
  admin,
  building,
  openPhone,
}) => {
  const phone = await openPhone(admin);
  await phone.openTab('Building');

  await phone.tapButton('Leave building');
  await phone.tapButton('Leave and delete');

  await expect(phone.getHeading('Find your building')).toBeVisible();
  await expect(server.createMember(building)).rejects.toThrow('returned 404');
});

test("the holder keeps the history of a removed owner's space", async ({
  admin,
  building,
  owner,
  neighbour,
  openWindow,
  openPhone,
}) => {
  await neighbour.reserveWindow(openWindow);
  const phone = await openPhone(neighbour);
  await phone.openTab('My reservations');

  await admin.removeMember(building, owner);

  await expect(phone.getText('Ended by owner')).toBeVisible();
  await expect(phone.page.getByRole('alert')).toContainText('Move your car');
});
