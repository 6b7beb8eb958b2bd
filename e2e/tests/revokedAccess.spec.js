const { expect, test } = require('../support/fixtures');

const REMOVAL_MESSAGE = "You're no longer a member of Lipa 12";

/** Each function opens something above the tabs, on the phone of the owner of P-3. */
const OPEN_LAYERS = {
  async 'a picker above the Reserve sheet'(phone) {
    await phone.tapButton('G-1');
    await phone.tapButton(/^Until,/);
  },
  async "unsaved input above a space's detail"(phone) {
    await phone.openSpaceDetail('P-3');
    await phone.tapButton('Edit label and note');
    await phone.fillField('Label', 'P-4');
  },
  async 'a dialog above Profile'(phone) {
    await phone.tapButton('Profile');
    await phone.tapButton('Delete account');
  },
  async 'the Invite screen'(phone) {
    await phone.openTab('Building');
    await phone.tapButton(/^Invite$/);
  },
};

for (const [description, openLayer] of Object.entries(OPEN_LAYERS)) {
  test.describe(`with ${description}`, () => {
    test.beforeEach(async ({ admin, owner }) => {
      await owner.addSpace('P-3');
      await admin.shareNewSpace('G-1');
    });

    test('a removed member returns to Start with an explanation', async ({
      admin,
      building,
      owner,
      openPhone,
    }) => {
      const phone = await openPhone(owner);
      await openLayer(phone);

      await admin.removeMember(building, owner);

      await expect(phone.getText(REMOVAL_MESSAGE)).toBeVisible();
    });

    test('a revoked sign-in returns to Sign in with an explanation', async ({
      owner,
      openPhone,
    }) => {
      const phone = await openPhone(owner);
      await openLayer(phone);

      await owner.revokeSignIn();

      await expect(phone.getText('You were signed out')).toBeVisible();
    });
  });
}

test('removal clears the building and its reminders from the phone', async ({
  admin,
  building,
  neighbour,
  openWindow,
  openPhone,
}) => {
  await neighbour.reserveWindow(openWindow);
  const phone = await openPhone(neighbour);
  await phone.waitUntilStored('Ana Novak');
  await expect.poll(() => phone.readDeviceRecord('reminders')).toHaveLength(1);

  await admin.removeMember(building, neighbour);

  await expect
    .poll(() => phone.readStorage())
    .not.toMatch(new RegExp(`Ana Novak|${building.inviteCode}`));
  expect(await phone.readDeviceRecord('reminders')).toEqual([]);
});

test('a notification that is still opening at the removal opens no sheet above Start', async ({
  admin,
  building,
  neighbour,
  openPhone,
}) => {
  const phone = await openPhone(neighbour);
  await admin.shareNewSpace('G-1');
  await expect(phone.getButton('G-1')).toBeVisible();
  await phone.network.interceptRequests('GET /windows', () => {});
  await phone.tapNotification('Space G-1 is free until 17:00');

  await admin.removeMember(building, neighbour);

  await expect(phone.getText(REMOVAL_MESSAGE)).toBeVisible();
  await phone.tapButton('Join with code');
  await expect(phone.getField('Invitation code')).toBeVisible();
});

test('a removed member who joins again gets live updates', async ({
  admin,
  building,
  neighbour,
  openPhone,
}) => {
  const phone = await openPhone(neighbour);
  await admin.removeMember(building, neighbour);
  await phone.tapButton('Join with code');
  await phone.fillField('Invitation code', building.inviteCode);
  await phone.tapButton('Join building');
  await expect(phone.getHeading('No free spaces right now')).toBeVisible();

  await admin.shareNewSpace('G-1');

  await phone.waitForNotification('Space G-1 is free until 17:00');
  await expect(phone.getButton('G-1')).toBeVisible();
});
