const { expect } = require('../../support/fixtures');
const { PASSWORD, generateEmail } = require('../../support/server');

async function visitSignIn({ server, admin, building, openPhone, captureScene, captureWrite }) {
  let phone = await openPhone();
  await captureScene('sign-in', phone.getHeading('Nextbay'));
  await phone.signIn({ email: admin.email, password: 'not the password' });
  await captureScene('sign-in-refused', phone.getText('Wrong e-mail or password'));
  await phone.fillField('Password', PASSWORD);
  await captureWrite('sign-in', phone, 'Sign in', 'POST /auth/login');

  phone = await openPhone(null, { path: `/#/join/${building.inviteCode}` });
  await captureScene('sign-in-invited', phone.getText("You're invited"));
  await phone.tapButton('Create an account');
  await captureScene('sign-up', phone.getField('Name'));
  await phone.tapButton('Sign up');
  await captureScene('sign-up-invalid', phone.getText('Enter your name'));
  await phone.fillField('Name', 'Nina Horvat');
  await phone.fillField('Apartment', '21');
  await phone.fillField('E-mail', generateEmail());
  await phone.fillField('Password', PASSWORD);
  await captureWrite('sign-up', phone, 'Sign up', 'POST /auth/signup');

  phone = await openPhone();
  await phone.fillField('E-mail', admin.email);
  await phone.tapButton('Forgot password');
  await captureScene('forgot-password', phone.getButton('Send code'));
  await captureWrite('forgot-password', phone, 'Send code', 'POST /auth/forgot');
  await captureScene('new-password', phone.getHeading('Choose a new password'));
  await expect.poll(() => server.listMail(admin.email)).toHaveLength(1);
  const [mail] = await server.listMail(admin.email);
  await phone.fillField('Code from the e-mail', mail.body.match(/\d{8}/)[0]);
  await phone.fillField('New password', PASSWORD);
  await captureWrite('new-password', phone, 'Change password', 'POST /auth/reset');
}

async function visitStart({ server, building, texts, openPhone, captureScene, captureWrite }) {
  let phone = await openPhone(await server.createUser(...texts.members.owner));
  await captureScene('choice', phone.getHeading('Find your building'));
  await phone.page.goto(`${server.appUrl}/#/join/${building.inviteCode}`);
  await captureScene('invitation', phone.getDialog('Join this building?'));
  await phone.tapButton('Not now');
  await phone.tapButton('Join with code');
  await captureScene('join', phone.getField('Invitation code'));
  await phone.fillField('Invitation code', 'WWWWMMMM');
  await phone.tapButton('Join building');
  await captureScene('join-refused', phone.getText('Code not recognised'));
  await phone.fillField('Invitation code', building.inviteCode);
  await captureWrite('join', phone, 'Join building', 'POST /buildings/join');
  await captureScene('join-done', phone.getText('Welcome to'));

  phone = await openPhone(await server.createUser(...texts.members.owner));
  await phone.tapButton('Register building');
  await captureScene('register', phone.getField('Building name'));
  await phone.fillField('Building name', texts.buildingName);
  await captureWrite('register', phone, 'Register', 'POST /buildings');
  await captureScene('register-done', phone.getText('is ready'));
  await phone.tapButton('Done');
  await phone.openTab('Building');
  await phone.tapButton('Leave building');
  await captureScene('leave-as-last-member', phone.getDialog());
}

async function visitProfile({ admin, openPhone, captureScene, captureWrite }) {
  const phone = await openPhone(admin, { device: { permissionAnswer: 'denied' } });
  await phone.tapButton('Profile');
  await captureScene('top', phone.getHeading('Profile'));
  await phone.tapButton('Privacy');
  await captureScene('privacy', phone.getHeading('Privacy'));
  await captureScene('privacy-end', phone.getText('History is deleted'));
  await phone.tapButton('Back');
  await captureScene('end', phone.getButton('Delete account'));

  await phone.tapButton('Edit name and apartment');
  await captureScene('edit', phone.getSheet());
  await captureWrite('edit', phone, 'Save', 'PATCH /me');
  await captureScene('edit-done', phone.getText('Profile saved'));

  await phone.tapButton('Delete account');
  await expect(phone.getText('Has to move the car')).toBeVisible();
  await captureScene('delete', phone.getDialog());
  await phone.fillField('Type DELETE to confirm', 'DELETE');
  await captureWrite('delete', phone, 'Delete account', 'DELETE /me');
  await captureScene('delete-done', phone.getText('have been deleted'));
}

module.exports = { visitProfile, visitSignIn, visitStart };
