const { expect, test } = require('../support/fixtures');
const { PASSWORD, generateEmail } = require('../support/server');

test('a member opens Invite from the empty state, with the code and its QR code', async ({
  building,
  neighbour,
  openPhone,
}) => {
  const phone = await openPhone(neighbour);

  await phone.tapButton('Invite neighbours');

  await expect(phone.getInviteCode(building.inviteCode)).toBeVisible();
  await expect(phone.page.getByRole('img', { name: 'QR code' })).toBeVisible();
  await expect(phone.getButton('Regenerate code')).toBeHidden();
});

test('"Copy code" puts the code on the clipboard', async ({ admin, building, openPhone }) => {
  const phone = await openPhone(admin, { permissions: ['clipboard-read', 'clipboard-write'] });
  await phone.tapButton('Invite neighbours');

  await phone.tapButton('Copy code');

  await expect
    .poll(() => phone.page.evaluate(() => navigator.clipboard.readText()))
    .toBe(building.inviteCode);
});

test('the shared invitation holds the link and the plain code', async ({
  admin,
  building,
  openPhone,
}) => {
  const phone = await openPhone(admin);
  await phone.tapButton('Invite neighbours');

  await phone.tapButton('Share invitation');

  const [text] = await phone.readDeviceRecord('sharedTexts');
  expect(text.split(/\s/)).toEqual(
    expect.arrayContaining([building.inviteCode, `nextbay://join/${building.inviteCode}`]),
  );
});

test('the admin regenerates the code after a confirmation', async ({
  admin,
  building,
  openPhone,
}) => {
  const phone = await openPhone(admin);
  await phone.openTab('Building');
  await phone.tapButton(/^Invite$/);

  await phone.tapButton('Regenerate code');
  await expect(phone.getDialog('Regenerate the code?')).toBeVisible();
  await phone.tapButton('Regenerate code');

  await expect(phone.getDialog()).toBeHidden();
  const { inviteCode } = await admin.getBuilding(building);
  expect(inviteCode).not.toBe(building.inviteCode);
  await expect(phone.getInviteCode(inviteCode)).toBeVisible();
});

test('a code with spaces, hyphens and look-alike digits joins', async ({
  server,
  building,
  openPhone,
}) => {
  const code = building.inviteCode.replaceAll('O', '0').replaceAll('I', '1');
  const phone = await openPhone(await server.createUser());

  await phone.tapButton('Join with code');
  await phone.fillField('Invitation code', ` ${code.slice(0, 4)} - ${code.slice(4)}`);
  await phone.getField('Invitation code').press('Enter');

  await expect(phone.getHeading('Available')).toBeVisible();
});

test('an invitation link survives a restart and sign-up, and asks before joining', async ({
  building,
  openPhone,
}) => {
  const phone = await openPhone(null, { path: `/#/join/${building.inviteCode}` });
  await expect(phone.getText("You're invited")).toBeVisible();

  await phone.restartApp();
  await phone.signUp({ email: generateEmail(), password: PASSWORD });
  await expect(phone.getDialog('Join this building?')).toBeVisible();
  await expect(phone.getInviteCode(building.inviteCode)).toBeVisible();
  await phone.tapButton('Join building');

  await expect(phone.getHeading('Available')).toBeVisible();
});

test('the invitation dialog closes as soon as the membership shows', async ({
  server,
  building,
  openPhone,
}) => {
  const phone = await openPhone(await server.createUser(), {
    path: `/#/join/${building.inviteCode}`,
  });
  const waitForRoute = await phone.network.holdNextRequest('POST /buildings/join');
  await phone.tapButton('Join building');

  // The server commits the request, and the socket event arrives without its response.
  await (await waitForRoute()).fetch();

  await expect(phone.getHeading('Available')).toBeVisible();
  await expect(phone.getDialog()).toBeHidden();
});

test('a declined invitation is not asked again', async ({ server, building, openPhone }) => {
  const phone = await openPhone(await server.createUser(), {
    path: `/#/join/${building.inviteCode}`,
  });

  await phone.tapButton('Not now');
  await phone.restartApp();

  await expect(phone.getHeading('Find your building')).toBeVisible();
  await expect(phone.getDialog()).toBeHidden();
});

test('a link with a code that was regenerated is not recognised', async ({
  server,
  admin,
  building,
  openPhone,
}) => {
  await admin.sendRequest('POST', `/buildings/${building.id}/code/regenerate`);
  const phone = await openPhone(await server.createUser(), {
    path: `/#/join/${building.inviteCode}`,
  });

  await phone.tapButton('Join building');

  await expect(phone.getDialog()).toContainText('Code not recognised');
});

test("a member who opens another building's link is told to leave first", async ({
  server,
  neighbour,
  openPhone,
}) => {
  const phone = await openPhone(neighbour);

  await phone.page.goto(`${server.appUrl}/#/join/ABCD2345`);

  await expect(phone.getDialog('You already have a building')).toContainText('leave Lipa 12');
});

test('a link invites a member who was removed while the app was in the background', async ({
  server,
  admin,
  building,
  neighbour,
  openPhone,
}) => {
  const phone = await openPhone(neighbour);
  await phone.network.waitUntilIdle();
  await phone.setAppState('background');
  await admin.removeMember(building, neighbour);

  await phone.page.goto(`${server.appUrl}/#/join/${building.inviteCode}`);
  await phone.setAppState('active');

  await expect(phone.getDialog('Join this building?')).toBeVisible();
});
