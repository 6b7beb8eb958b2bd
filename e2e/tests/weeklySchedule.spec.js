const { expect, test } = require('../support/fixtures');

async function pickClockTime(phone, rowTitle, clockTime) {
  await phone.tapButton(new RegExp(`^${rowTitle},`));
  await phone.getDialog().getByLabel('Time').fill(clockTime);
  await phone.tapButton('Done');
}

test('an owner sets weekdays and overnight hours', async ({ owner, space, openPhone }) => {
  const phone = await openPhone(owner);
  await phone.openTab('My places');
  await phone.tapButton(`Share now, ${space.label}`);

  await phone.tapButton('Share every week instead');
  await phone.page.getByRole('checkbox', { name: 'Wednesday' }).click();
  await pickClockTime(phone, 'From', '20:00');
  await pickClockTime(phone, 'Until', '07:00');
  await phone.tapButton('Save schedule');

  await expect(phone.getButton('P-3, Shared from tomorrow 20:00, Until Fri 07:00')).toBeVisible();
  await expect(phone.getText('Mon, Tue, Thu, Fri 20:00–07:00 next day')).toBeVisible();
});

test("the next day's window appears when the previous one is over", async ({
  owner,
  neighbour,
  space,
  openPhone,
  advanceTime,
}) => {
  await owner.setSchedule(space, { startTime: '08:00', endTime: '17:30' });
  const phone = await openPhone(neighbour);
  await expect(phone.getButton('P-3, Free until 17:30')).toBeVisible();

  await advanceTime('17:30');

  await expect(phone.getButton('P-3, Tomorrow 08:00 – 17:30')).toBeVisible();
});

test('a day that the owner ends does not come back', async ({ owner, space, openPhone }) => {
  await owner.setSchedule(space, { startTime: '08:00', endTime: '17:30' });
  const phone = await openPhone(owner);
  await phone.openTab('My places');

  await phone.tapButton('End sharing, P-3');
  await expect(phone.getDialog()).toContainText('This ends Wed 13 Jan only');
  await phone.tapButton('End sharing');

  await expect(phone.getButton('P-3, Shared from tomorrow 08:00')).toBeVisible();
});

test('skipping a reserved day names its holder and moves on to the next day', async ({
  owner,
  neighbour,
  space,
  openPhone,
}) => {
  await neighbour.reserveWindow(await owner.setSchedule(space), { start: '14:00', end: '15:00' });
  const phone = await openPhone(owner);
  await phone.openSpaceDetail('P-3');

  await phone.tapButton('Skip a day');
  await phone.tapButton('Wed 13 Jan');
  await expect(phone.getDialog()).toContainText('Ben (apt 4)');
  await phone.tapButton('Skip this day');

  await expect(phone.getText(/^Skipped$/)).toBeVisible();
  await phone.tapButton('Close');
  await expect(phone.getText('Shared from tomorrow 14:00')).toBeVisible();
  expect(await neighbour.listReservations()).toMatchObject([{ status: 'voided' }]);
});

test('a day inside a longer share cannot be skipped', async ({ owner, space, openPhone }) => {
  await owner.changeWindowEnd(await owner.setSchedule(space), '2027-01-14 20:00');
  const phone = await openPhone(owner);
  await phone.openSpaceDetail('P-3');

  await phone.tapButton('Skip a day');

  await expect(phone.getText('In another share')).toBeVisible();
  await expect(phone.getButton('Thu 14 Jan')).toBeHidden();
});

test('a paused schedule shares nothing until it is resumed', async ({
  admin,
  owner,
  space,
  openPhone,
}) => {
  await owner.setSchedule(space);
  const phone = await openPhone(owner);
  await phone.openSpaceDetail('P-3');

  await phone.tapButton('Pause schedule');
  await expect(phone.getText('Weekly schedule paused')).toBeVisible();
  expect(await admin.listWindows()).toEqual([]);

  await phone.tapButton('Resume schedule');
  await expect(phone.getText('Shared from 14:00')).toBeVisible();
});

test('pausing a schedule whose next day is reserved asks first', async ({
  owner,
  neighbour,
  space,
  openPhone,
}) => {
  await neighbour.reserveWindow(await owner.setSchedule(space), { start: '14:00', end: '15:00' });
  const phone = await openPhone(owner);
  await phone.openSpaceDetail('P-3');

  await phone.tapButton('Pause schedule');
  await expect(phone.getDialog()).toContainText('Ben (apt 4)');
  await phone.tapButton('Pause schedule');

  await expect(phone.getText('Weekly schedule paused')).toBeVisible();
});

test('a removed schedule leaves the space idle', async ({ owner, space, openPhone }) => {
  await owner.setSchedule(space);
  const phone = await openPhone(owner);
  await phone.openSpaceDetail('P-3');

  await phone.tapButton('Remove schedule');
  await expect(phone.getDialog('Remove the schedule?')).toBeVisible();
  await phone.tapButton('Remove schedule');

  await expect(phone.getButton('Set a weekly schedule')).toBeVisible();
  await expect(phone.getText(/^Idle$/)).toBeVisible();
});

test('a manual share names the days that it displaces, and the schedule resumes after it', async ({
  owner,
  space,
  openPhone,
  advanceTime,
}) => {
  await owner.setSchedule(space);
  const phone = await openPhone(owner);
  await phone.openTab('My places');

  await phone.tapButton('Share now');
  await phone.pickTime('Until', '2027-01-14 20:00');
  await phone.tapButton('Share until tomorrow 20:00');
  await expect(phone.getDialog().getByText(' Jan')).toHaveText(['Wed 13 Jan', 'Thu 14 Jan']);
  await phone.tapButton('Replace and share');
  await expect(phone.getButton('P-3, Shared until tomorrow 20:00')).toBeVisible();

  await advanceTime('2027-01-14 20:00');
  await expect(phone.getButton('P-3, Shared from tomorrow 14:00')).toBeVisible();
});

test('the owner is told why a reserved day cannot be replaced by a manual share', async ({
  owner,
  neighbour,
  space,
  openPhone,
}) => {
  await neighbour.reserveWindow(await owner.setSchedule(space), { start: '14:00', end: '15:00' });
  const phone = await openPhone(owner);
  await phone.openTab('My places');

  await phone.tapButton('Share now');

  await expect(phone.getDialog()).toContainText(
    "A neighbour has reserved your weekly schedule's next day",
  );
});

test('pausing says that the day in progress stays shared', async ({ owner, space, openPhone }) => {
  const schedule = { weekdays: [3], startTime: '08:00', endTime: '17:30' };
  await owner.sendRequest('PUT', `/spaces/${space.id}/recurrence-rule`, schedule);
  const phone = await openPhone(owner);
  await phone.openTab('My places');
  await phone.tapButton(/^P-3,/);

  await phone.tapButton('Pause schedule');

  await expect(phone.getText('P-3 stays shared until 17:30')).toBeVisible();
});
