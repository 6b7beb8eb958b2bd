const { expect, test } = require('../support/fixtures');

const WITH_MOTION = { reducedMotion: 'no-preference' };

async function dragSheetDown(phone, distance) {
  const heading = phone.getSheet().getByRole('heading').first();
  // Hovering waits until the sheet has stopped sliding.
  await heading.hover();
  const { x, y, width, height } = await heading.boundingBox();
  await phone.page.mouse.down();
  await phone.page.mouse.move(x + width / 2, y + height / 2 + distance, { steps: 10 });
  await phone.page.mouse.up();
}

async function typeNewSpace(phone) {
  await phone.openTab('My places');
  await phone.tapButton('Add space');
  await phone.fillField('Label', 'P-3');
}

test('a drag down closes a sheet', async ({ neighbour, openPhone }) => {
  const phone = await openPhone(neighbour, WITH_MOTION);
  await phone.tapButton('Ask for a space');

  await dragSheetDown(phone, 200);

  await expect(phone.getHeading('Available')).toBeVisible();
});

test('a tap on the backdrop closes a sheet', async ({ neighbour, openPhone }) => {
  const phone = await openPhone(neighbour, WITH_MOTION);
  await phone.tapButton('Ask for a space');
  await expect(phone.getSheet()).toBeVisible();

  await phone.page.mouse.click(200, 100);

  await expect(phone.getHeading('Available')).toBeVisible();
});

test('a drag with typed text asks first, and "Keep editing" keeps the sheet in place', async ({
  owner,
  openPhone,
}) => {
  const phone = await openPhone(owner, WITH_MOTION);
  await typeNewSpace(phone);

  await dragSheetDown(phone, 200);
  await phone.tapButton('Keep editing');

  await expect(phone.getField('Label')).toHaveValue('P-3');
  await expect(phone.getButton('Save')).toBeInViewport({ ratio: 1 });
});

test('"Discard" closes the sheet, which opens empty the next time', async ({
  owner,
  openPhone,
}) => {
  const phone = await openPhone(owner, WITH_MOTION);
  await typeNewSpace(phone);

  await phone.tapButton('Close');
  await phone.tapButton('Discard');
  await phone.tapButton('Add space');

  await expect(phone.getField('Label')).toBeEmpty();
});

test('a schedule that is changed back closes without a question', async ({
  owner,
  space,
  openPhone,
}) => {
  const phone = await openPhone(owner);
  await phone.openSpaceDetail(space.label);
  await phone.tapButton('Set a weekly schedule');
  await phone.page.getByRole('checkbox', { name: 'Saturday' }).check();
  await phone.page.getByRole('checkbox', { name: 'Saturday' }).uncheck();

  await phone.tapButton('Close');

  await expect(phone.getButton('Set a weekly schedule')).toBeVisible();
});

test('a sheet stays open while it submits, so that a failure is seen', async ({
  admin,
  neighbour,
  openPhone,
}) => {
  await admin.shareNewSpace('G-1');
  const phone = await openPhone(neighbour);
  const waitForRoute = await phone.network.holdNextRequest('POST /reservations');
  await phone.tapButton('G-1');
  await phone.tapButton('Reserve until 12:00');
  await waitForRoute();

  await dragSheetDown(phone, 200);
  await phone.advanceToRequestTimeout();

  await expect(phone.getSheet()).toContainText('That took too long');
  await expect(phone.getButton('Retry')).toBeInViewport({ ratio: 1 });
});

test('going back from a form with typed text asks first', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.tapButton('Create an account');
  await phone.fillField('Name', 'Nina');

  await phone.tapButton('Back');
  await phone.tapButton('Discard');

  await expect(phone.getButton('Forgot password')).toBeVisible();
});
