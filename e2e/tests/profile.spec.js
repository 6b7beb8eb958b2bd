const { json } = require('node:stream/consumers');

const { expect, test } = require('../support/fixtures');

test('a new name and apartment show in the member list', async ({ neighbour, openPhone }) => {
  const phone = await openPhone(neighbour);
  await phone.openTab('Building');
  await phone.tapButton('Profile');

  await phone.tapButton('Edit name and apartment');
  await phone.fillField('Name', 'Benjamin Roth');
  await phone.fillField('Apartment', '4B');
  await phone.tapButton('Save');
  await phone.tapButton('Back');

  await expect(phone.getText('Benjamin Roth (you)')).toBeVisible();
  await expect(phone.getText('Apartment 4B')).toBeVisible();
});

test('each notification toggle can be turned off', async ({ neighbour, openPhone }) => {
  const phone = await openPhone(neighbour);
  await phone.tapButton('Profile');

  for (const name of ['New free space', 'Reservation on my space', 'Neighbours looking']) {
    await phone.getSwitch(name).click();
  }

  await expect
    .poll(() => neighbour.sendRequest('GET', '/me'))
    .toMatchObject({ notifyNewFree: false, notifyMySpace: false, notifySpaceRequests: false });
  await expect(phone.page.getByRole('switch', { checked: false })).toHaveCount(3);
});

test('a toggle that fails to save returns to its stored value', async ({
  neighbour,
  openPhone,
}) => {
  const phone = await openPhone(neighbour);
  await phone.tapButton('Profile');
  await phone.network.failRequests('PATCH /me');

  await phone.getSwitch('New free space').click();

  await expect(phone.getText('Something went wrong')).toBeVisible();
  await expect(phone.getSwitch('New free space')).toBeChecked();
});

test("a toggle's failure is reported after the user has left Profile", async ({
  neighbour,
  openPhone,
}) => {
  const phone = await openPhone(neighbour);
  await phone.tapButton('Profile');
  const waitForRoute = await phone.network.holdNextRequest('PATCH /me');
  await phone.getSwitch('New free space').click();
  await waitForRoute();

  await phone.tapButton('Back');
  await phone.advanceToRequestTimeout();

  await expect(phone.getText('That took too long')).toBeVisible();
});

test('"Download my data" gives a JSON file with the account and its reservations', async ({
  neighbour,
  reservation,
  openPhone,
}) => {
  const phone = await openPhone(neighbour);
  await phone.tapButton('Profile');

  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tapButton('Download my data'),
  ]);

  expect(await json(await download.createReadStream())).toMatchObject({
    user: { email: neighbour.email, displayName: 'Ben' },
    reservations: [{ id: reservation.id }],
  });
});

test('deletion stays disabled until DELETE is typed', async ({ server, openPhone }) => {
  const phone = await openPhone(await server.createUser());
  await phone.tapButton('Profile');
  await phone.tapButton('Delete account');

  await phone.fillField('Type DELETE to confirm', 'DELET');
  await expect(phone.getButton('Delete account')).toBeDisabled();

  await phone.fillField('Type DELETE to confirm', 'DELETE');
  await expect(phone.getButton('Delete account')).toBeEnabled();
});

test('a failed deletion keeps the account and offers a retry', async ({ neighbour, openPhone }) => {
  const phone = await openPhone(neighbour);
  await phone.network.failRequests('DELETE /me');
  await phone.tapButton('Profile');
  await phone.tapButton('Delete account');
  await phone.fillField('Type DELETE to confirm', 'DELETE');
  await phone.tapButton('Delete account');
  await expect(phone.getDialog()).toContainText('Something went wrong');

  await phone.network.restoreServer();
  await phone.tapButton('Retry');

  await expect(phone.getText('Your account and its data have been deleted')).toBeVisible();
  await expect.poll(() => phone.readStorage()).not.toContain(neighbour.email);
});

test("an admin's deletion names the longest-standing member, who becomes the admin", async ({
  server,
  admin,
  building,
  owner,
  openPhone,
}) => {
  await server.setTime('10:05');
  await server.createMember(building, 'Ben', '4');
  const phone = await openPhone(admin);
  await phone.tapButton('Profile');

  await phone.tapButton('Delete account');
  await expect(phone.getDialog()).toContainText('Ana Novak (apt 12) becomes the admin of Lipa 12');
  await phone.fillField('Type DELETE to confirm', 'DELETE');
  await phone.tapButton('Delete account');

  await expect(phone.getButton('Sign in')).toBeVisible();
  expect((await owner.getBuilding(building)).adminId).toBe(owner.id);
});
