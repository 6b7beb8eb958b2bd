const { expect, test } = require('../support/fixtures');
const { PASSWORD } = require('../support/server');

async function requestResetCode(phone, email) {
  await phone.fillField('E-mail', email);
  await phone.tapButton('Forgot password');
  await phone.tapButton('Send code');
}

async function changePassword(phone, resetCode, password) {
  await phone.fillField('Code from the e-mail', resetCode);
  await phone.fillField('New password', password);
  await phone.tapButton('Change password');
}

test('sign-up shows an error beside each invalid field', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.tapButton('Create an account');

  await phone.fillField('Apartment', '12345678901');
  await phone.fillField('E-mail', 'nina');
  await phone.fillField('Password', '1234567');
  await phone.tapButton('Sign up');

  await expect(phone.page.getByRole('alert')).toHaveText([
    'Enter your name.',
    'Use at most 10 characters.',
    'Enter an e-mail address like name@example.com.',
    'Use at least 8 characters.',
  ]);
});

test('sign-up refuses a registered address in any case and keeps the input', async ({
  admin,
  openPhone,
}) => {
  const phone = await openPhone();

  await phone.signUp({ email: admin.email.toUpperCase(), password: PASSWORD });

  await expect(phone.getText('This e-mail already has an account')).toBeVisible();
  await expect(phone.getField('Name')).toHaveValue('Nina Horvat');
});

test('a member signs in to Available and stays signed in after a restart', async ({
  neighbour,
  openPhone,
}) => {
  const phone = await openPhone();

  await phone.signIn({ email: ` ${neighbour.email.toUpperCase()} `, password: PASSWORD });
  await expect(phone.getHeading('Available')).toBeVisible();
  await phone.restartApp();

  await expect(phone.getHeading('Available')).toBeVisible();
});

test('a wrong password shows an inline error and keeps the address', async ({
  admin,
  openPhone,
}) => {
  const phone = await openPhone();

  await phone.signIn({ email: admin.email, password: `${PASSWORD} ` });

  await expect(phone.getText('Wrong e-mail or password')).toBeVisible();
  await expect(phone.getField('E-mail')).toHaveValue(admin.email);
});

test('signing out from Start revokes the sign-in', async ({ server, openPhone }) => {
  const user = await server.createUser();
  const phone = await openPhone(user);

  await phone.tapButton('Profile');
  await phone.tapButton('Sign out');

  await expect(phone.getButton('Sign in')).toBeVisible();
  await expect(user.sendRequest('GET', '/me')).rejects.toThrow('returned 401');
});

test('requests that get 401 together share one refresh and succeed', async ({
  server,
  owner,
  neighbour,
  space,
  openPhone,
}) => {
  const phone = await openPhone(neighbour);
  await phone.network.waitUntilIdle();
  const refreshRequests = phone.network.recordRequests('POST /auth/refresh');

  await server.setTime('10:16');
  await owner.shareSpace(space);

  await expect(phone.getButton('P-3')).toBeVisible();
  await expect(phone.getButton('Activity, 1 unread')).toBeVisible();
  expect(refreshRequests).toHaveLength(1);
});

test('a refresh that fails on the network signs nobody out', async ({
  server,
  owner,
  neighbour,
  space,
  openPhone,
}) => {
  const phone = await openPhone(neighbour);
  await phone.network.interceptRequests('POST /auth/refresh', (route) => route.abort());
  await server.setTime('10:16');
  await owner.shareSpace(space);
  await expect(phone.getText("You're offline")).toBeVisible();

  await phone.network.restoreServer();

  await expect(phone.getButton('P-3')).toBeVisible();
});

test("the next user of a phone gets none of the previous user's data", async ({
  server,
  owner,
  neighbour,
  openWindow,
  openPhone,
}) => {
  await neighbour.reserveWindow(openWindow);
  const nextUser = await server.createUser();
  await nextUser.registerBuilding('Breza 3');
  const phone = await openPhone(neighbour);
  await owner.shareNewSpace('G-1');
  await phone.waitForNotification('Space G-1 is free until 17:00');
  await expect.poll(() => phone.readDeviceRecord('reminders')).toHaveLength(1);
  await phone.waitUntilStored('Ana Novak');

  await phone.tapButton('Profile');
  await phone.tapButton('Sign out');
  // With no response, the list could only show what the previous user left behind.
  await phone.network.failRequests('GET /reservations');
  await phone.signIn(nextUser);

  await phone.openTab('My reservations');
  await expect(phone.getHeading("This didn't load")).toBeVisible();
  expect(await phone.readDeviceRecord('notifications')).toEqual([]);
  expect(await phone.readDeviceRecord('reminders')).toEqual([]);
  expect(await phone.readStorage()).not.toMatch(new RegExp(`Ana Novak|Lipa 12|${neighbour.email}`));
});

test('a mailed code sets a new password and signs the user in', async ({
  server,
  neighbour,
  openPhone,
}) => {
  const { email } = neighbour;
  const phone = await openPhone();
  await requestResetCode(phone, email);
  await expect.poll(() => server.listMail(email)).toHaveLength(1);
  const [mail] = await server.listMail(email);

  await changePassword(phone, mail.body.match(/\d{8}/)[0], 'a new password');

  await expect(phone.getHeading('Available')).toBeVisible();
  await expect(
    server.sendRequest('POST', '/auth/login', { email, password: PASSWORD }),
  ).rejects.toThrow('returned 401');
});

test('an unknown address reaches the code form too, where a wrong code is refused', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await requestResetCode(phone, 'nobody@example.com');

  await changePassword(phone, '00000000', 'a new password');

  await expect(phone.getText('That code is wrong or has expired')).toBeVisible();
});
