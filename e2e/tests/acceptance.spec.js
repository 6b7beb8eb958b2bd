const { expect, test } = require('../support/fixtures');
const { PASSWORD, generateEmail } = require('../support/server');

test('a new account registers a building, lands on Invite with its code and is the admin', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.signUp({ email: generateEmail(), password: PASSWORD });

  await phone.tapButton('Register building');
  await phone.fillField('Building name', 'Lipa 12');
  await phone.tapButton('Register');

  await expect(phone.getHeading('Lipa 12 is ready')).toBeVisible();
  await expect(phone.getText(/^[A-Z2-9]{4} [A-Z2-9]{4}$/)).toBeVisible();
  await phone.tapButton('Done');
  await phone.openTab('Building');
  await expect(phone.getText('Nina Horvat (you)')).toBeVisible();
  await expect(phone.getText(/^Admin$/)).toBeVisible();
});

test('a code in lower case joins the building and shows Available with the invite prompt', async ({
  server,
  building,
  openPhone,
}) => {
  const phone = await openPhone(await server.createUser());

  await phone.tapButton('Join with code');
  await phone.fillField('Invitation code', building.inviteCode.toLowerCase());
  await phone.tapButton('Join building');

  await expect(phone.getHeading('No free spaces right now')).toBeVisible();
  await expect(phone.getButton('Invite neighbours')).toBeVisible();
});

test('five wrong codes lock joining for 10 minutes, even for the right code', async ({
  server,
  building,
  openPhone,
}) => {
  const phone = await openPhone(await server.createUser());
  await phone.tapButton('Join with code');
  for (const lastCharacter of 'ABCDE') {
    await phone.fillField('Invitation code', `ZZZZZZZ${lastCharacter}`);
    await expect(phone.getText('Code not recognised')).toBeHidden();
    await phone.tapButton('Join building');
    await expect(phone.getText('Code not recognised')).toBeVisible();
  }

  await phone.fillField('Invitation code', building.inviteCode);
  await phone.tapButton('Join building');

  await expect(phone.getText('Joining is locked for 10 minutes')).toBeVisible();
});

test('sharing a space notifies a neighbour and lists it as free until 17:00', async ({
  owner,
  neighbour,
  space,
  openPhone,
}) => {
  const [ownerPhone, neighbourPhone] = await Promise.all([openPhone(owner), openPhone(neighbour)]);

  await ownerPhone.openTab('My places');
  await ownerPhone.tapButton(`Share now, ${space.label}`);
  await ownerPhone.tapButton('Share until 17:00');

  await neighbourPhone.waitForNotification('Space P-3 is free until 17:00');
  await expect(
    neighbourPhone.getButton('P-3, Free until 17:00, from Ana Novak (apt 12)'),
  ).toBeVisible();
  expect(await ownerPhone.readNotificationTitles()).toEqual([]);
});

test('a reservation of 2 h shows to its holder, and by name to the owner', async ({
  owner,
  neighbour,
  space,
  openPhone,
}) => {
  await owner.shareSpace(space);
  const [ownerPhone, neighbourPhone] = await Promise.all([openPhone(owner), openPhone(neighbour)]);
  await ownerPhone.openTab('My places');

  await neighbourPhone.tapButton('P-3');
  await neighbourPhone.getChip('2 h').click();
  await neighbourPhone.tapButton('Reserve until 12:00');

  await expect(neighbourPhone.getHeading('My reservations')).toBeVisible();
  await expect(neighbourPhone.getText(/^Yours until 12:00/)).toBeVisible();
  await expect(neighbourPhone.getText(space.note)).toBeVisible();
  await expect(ownerPhone.getText('Reserved by Ben (apt 4)')).toBeVisible();
});

test('of two neighbours who race for one slot, one gets it and the other sees "Just taken"', async ({
  owner,
  neighbour,
  otherNeighbour,
  space,
  openPhone,
}) => {
  await owner.shareSpace(space);
  const phones = await Promise.all([openPhone(neighbour), openPhone(otherNeighbour)]);
  const heldRoutes = await Promise.all(
    phones.map(async (phone) => {
      const waitForRoute = await phone.network.holdNextRequest('POST /reservations');
      await phone.tapButton('P-3');
      await phone.tapButton('Reserve until 12:00');
      return waitForRoute();
    }),
  );

  await Promise.all(heldRoutes.map((route) => route.continue()));

  const responses = await Promise.all(heldRoutes.map((route) => route.request().response()));
  const statuses = responses.map((response) => response.status());
  expect(statuses.toSorted()).toEqual([201, 409]);
  await expect(phones[statuses.indexOf(201)].getText(/^Yours until 12:00/)).toBeVisible();
  await expect(phones[statuses.indexOf(409)].getSheet()).toContainText('Just taken');
});

test("Available does not list the user's own space", async ({
  owner,
  neighbour,
  space,
  openPhone,
}) => {
  await owner.shareSpace(space);
  await neighbour.shareNewSpace('G-1');

  const phone = await openPhone(owner);

  await expect(phone.getButton('G-1')).toBeVisible();
  await expect(phone.getButton('P-3')).toBeHidden();
});

test('ending sharing early voids the reservation and notifies its holder', async ({
  owner,
  neighbour,
  reservation,
  openPhone,
}) => {
  const [ownerPhone, neighbourPhone] = await Promise.all([openPhone(owner), openPhone(neighbour)]);

  await ownerPhone.openTab('My places');
  await ownerPhone.tapButton('End sharing, P-3');
  await expect(ownerPhone.getDialog()).toContainText('Ben (apt 4)');
  await ownerPhone.tapButton('End sharing');

  await neighbourPhone.tapNotification('Move your car');
  await expect(neighbourPhone.getText('Ended by owner')).toBeVisible();
  expect(await neighbour.listReservations()).toMatchObject([
    { id: reservation.id, status: 'voided' },
  ]);
});

test('a share that ends 15 days ahead is refused with the limit', async ({
  owner,
  space,
  openPhone,
}) => {
  const phone = await openPhone(owner);
  await phone.openTab('My places');
  await phone.tapButton('Share now');

  await phone.pickTime('Until', '2027-01-28 10:00');
  await phone.tapButton('Share until Thu 28 Jan, 10:00');

  await expect(phone.getText('You can share up to 14 days ahead')).toBeVisible();
  expect(await owner.listSpaces()).toMatchObject([{ id: space.id, state: 'idle' }]);
});

test("the API refuses a member of another building this building's data", async ({
  server,
  building,
  space,
  openWindow,
}) => {
  const outsider = await server.createUser();
  await outsider.registerBuilding('Breza 3');

  expect(await outsider.listWindows()).toEqual([]);
  await expect(outsider.getBuilding(building)).rejects.toThrow('returned 403');
  await expect(outsider.sendRequest('GET', `/spaces/${space.id}/reservations`)).rejects.toThrow(
    'returned 403',
  );
  await expect(outsider.reserveWindow(openWindow)).rejects.toThrow('returned 403');
});

test("a database query for a building's spaces returns them to its members only", async ({
  server,
  admin,
  building,
  space,
}) => {
  const outsider = await server.createUser();
  await outsider.registerBuilding('Breza 3');

  expect(await server.selectSpaceLabels(admin, building)).toEqual([space.label]);
  expect(await server.selectSpaceLabels(outsider, building)).toEqual([]);
});

test('airplane mode shows the stale banner and disables Reserve', async ({
  server,
  owner,
  neighbour,
  space,
  openPhone,
}) => {
  await owner.shareSpace(space);
  await server.setTime('10:05:30');
  const phone = await openPhone(neighbour);
  await expect(phone.getButton('P-3')).toBeVisible();

  await phone.network.setAirplaneMode(true);

  await expect(phone.getText("You're offline. Last updated 10:05")).toBeVisible();
  await phone.tapButton('P-3');
  await expect(phone.getButton('Reserve until')).toBeDisabled();
  await expect(phone.getSheet()).toContainText("You're offline");
});

test("deleting an account ends its sign-in and leaves the owner's space idle", async ({
  owner,
  neighbour,
  openWindow,
  openPhone,
}) => {
  await neighbour.reserveWindow(openWindow);
  const [ownerPhone, neighbourPhone] = await Promise.all([openPhone(owner), openPhone(neighbour)]);
  await ownerPhone.openTab('My places');
  await expect(ownerPhone.getText('Reserved by Ben (apt 4)')).toBeVisible();

  await neighbourPhone.tapButton('Profile');
  await neighbourPhone.tapButton('Delete account');
  await neighbourPhone.fillField('Type DELETE to confirm', 'DELETE');
  await neighbourPhone.tapButton('Delete account');

  await expect(neighbourPhone.getText('Your account and its data have been deleted')).toBeVisible();
  await expect(ownerPhone.getText('Idle, no reservations')).toBeVisible();
  await neighbourPhone.signIn(neighbour);
  await expect(neighbourPhone.getText('Wrong e-mail or password')).toBeVisible();
});
