const { expect, test } = require('../support/fixtures');

const SMALL_PHONE = { viewport: { width: 320, height: 568 } };
const KEYBOARD_HEIGHT = 260;

/** A browser has no on-screen keyboard, so the window loses the height that one would take. */
async function openKeyboard(phone, fieldName) {
  const { width, height } = SMALL_PHONE.viewport;
  await phone.getField(fieldName).click();
  await phone.page.setViewportSize({ width, height: height - KEYBOARD_HEIGHT });
}

test("the keyboard covers neither a screen's last field nor its button", async ({ openPhone }) => {
  const phone = await openPhone(null, SMALL_PHONE);
  await phone.tapButton('Create an account');

  await openKeyboard(phone, 'Password');

  await expect(phone.getField('Password')).toBeInViewport({ ratio: 1 });
  await expect(phone.getButton('Sign up')).toBeInViewport({ ratio: 1 });
});

test("the keyboard covers neither a sheet's last field nor its button", async ({
  owner,
  openPhone,
}) => {
  const phone = await openPhone(owner, SMALL_PHONE);
  await phone.openTab('My places');
  await phone.tapButton('Add space');

  await openKeyboard(phone, 'Note');

  await expect(phone.getField('Note')).toBeInViewport({ ratio: 1 });
  await expect(phone.getButton('Save')).toBeInViewport({ ratio: 1 });
});

test("the keyboard covers neither a dialog's field nor its button", async ({
  admin,
  building,
  openPhone,
}) => {
  const phone = await openPhone(admin, SMALL_PHONE);
  await phone.tapButton('Profile');
  await phone.tapButton('Delete account');
  await expect(phone.getDialog()).toContainText(building.name);

  await openKeyboard(phone, 'Type DELETE');

  await expect(phone.getField('Type DELETE')).toBeInViewport({ ratio: 1 });
  await expect(phone.getButton('Delete account')).toBeInViewport({ ratio: 1 });
});

test('submitting a form focuses its first invalid field', async ({ openPhone }) => {
  const phone = await openPhone(null, SMALL_PHONE);

  await phone.signUp({ email: 'nina', password: '' });

  await expect(phone.getField('E-mail')).toBeFocused();
});
