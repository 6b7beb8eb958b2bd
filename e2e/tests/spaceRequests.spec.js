const { expect, test } = require('../support/fixtures');

const AFTERNOON = { start: '14:00', end: '16:00' };

test('a request is offered for, reserved from its notification and then closed', async ({
  owner,
  neighbour,
  openPhone,
}) => {
  await owner.addSpace('P-3');
  const [ownerPhone, neighbourPhone] = await Promise.all([openPhone(owner), openPhone(neighbour)]);

  await neighbourPhone.tapButton('Ask for a space');
  await neighbourPhone.pickTime('From', '2027-01-16 14:00');
  await neighbourPhone.getChip('4 h').click();
  await neighbourPhone.tapButton('Ask neighbours');
  await expect(neighbourPhone.getText('Waiting for a neighbour to share')).toBeVisible();

  await ownerPhone.tapNotification('Ben (apt 4) is looking for a space');
  await expect(ownerPhone.getHeading('Neighbours looking')).toBeVisible();
  await ownerPhone.tapButton('Offer to Ben');
  await ownerPhone.tapButton('Share Sat 14:00 – 18:00');

  await neighbourPhone.tapNotification('P-3 is free when you need it');
  await neighbourPhone.tapButton('Reserve Sat 14:00 – 18:00');

  await expect(ownerPhone.getText('Next: Ben (apt 4), Sat 14:00')).toBeVisible();
  await expect(ownerPhone.getHeading('Neighbours looking')).toBeHidden();
});

test('a cancellation that covers a request lets the requester reserve from its card', async ({
  admin,
  neighbour,
  openWindow,
  openPhone,
}) => {
  const reservation = await admin.reserveWindow(openWindow, AFTERNOON);
  await neighbour.requestSpace(AFTERNOON);
  const phone = await openPhone(neighbour);

  await admin.sendRequest('DELETE', `/reservations/${reservation.id}`);

  await phone.waitForNotification('P-3 is free when you need it');
  await phone.tapButton(/^Reserve$/);
  await expect(phone.getButton('Reserve today 14:00 – 16:00')).toBeEnabled();
});

test('an offer for a 30-minute request is filled in with the shortest valid share', async ({
  owner,
  neighbour,
  openPhone,
}) => {
  await owner.addSpace('P-3');
  await neighbour.requestSpace({ start: '14:00', end: '14:30' });
  const phone = await openPhone(owner);
  await phone.openTab('My places');

  await phone.tapButton('Offer to Ben');
  await phone.tapButton(/^Share today/);

  await expect(phone.getButton('P-3, Shared from 14:00, Until 14:45')).toBeVisible();
});

test('a third open request is refused with the limit', async ({ neighbour, openPhone }) => {
  await neighbour.requestSpace(AFTERNOON);
  await neighbour.requestSpace({ start: '18:00', end: '20:00' });
  const phone = await openPhone(neighbour);

  await phone.tapButton('Ask for a space');
  await phone.tapButton('Ask neighbours');

  await expect(phone.getText('You can have 2 open requests')).toBeVisible();
});

test('a withdrawn request closes', async ({ admin, neighbour, openPhone }) => {
  await neighbour.requestSpace(AFTERNOON);
  const phone = await openPhone(neighbour);

  await phone.tapButton('Withdraw');

  await expect(phone.getHeading('Your requests')).toBeHidden();
  expect(await admin.sendRequest('GET', '/space-requests')).toEqual([]);
});

test('a request closes when its period is past', async ({ neighbour, openPhone, advanceTime }) => {
  await neighbour.requestSpace(AFTERNOON);
  const phone = await openPhone(neighbour);
  await expect(phone.getHeading('Your requests')).toBeVisible();

  await advanceTime('16:00');

  await expect(phone.getHeading('Your requests')).toBeHidden();
});

test("a request that the owner's share covers asks for no offer", async ({
  admin,
  owner,
  neighbour,
  space,
  openPhone,
}) => {
  await neighbour.requestSpace({ start: '14:00', end: '16:00' });
  await admin.requestSpace({ start: '18:00', end: '20:00' });
  await owner.shareSpace(space, { end: '17:00' });
  const phone = await openPhone(owner);

  await phone.openTab('My places');

  await expect(phone.getButton('Offer to Maja')).toBeVisible();
  await expect(phone.getButton('Offer to Ben')).toHaveCount(0);
});

test('an owner with two spaces chooses which one to offer', async ({
  owner,
  neighbour,
  space,
  openPhone,
}) => {
  await owner.addSpace('G-1');
  await neighbour.requestSpace({ start: '14:00', end: '16:00' });
  const phone = await openPhone(owner);
  await phone.openTab('My places');
  await phone.tapButton('Offer to Ben');

  await phone.page.getByRole('radio', { name: space.label }).click();
  await phone.tapButton('Share today');

  await expect(phone.getButton('P-3, Shared from 14:00')).toBeVisible();
});
