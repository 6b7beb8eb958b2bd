const { expect, test } = require('../support/fixtures');

test.describe('sharing', () => {
  test('a share can start on a later day', async ({ owner, space, openPhone }) => {
    const phone = await openPhone(owner);
    await phone.openTab('My places');

    await phone.tapButton(`Share now, ${space.label}`);
    await phone.pickTime('From', '2027-01-16 09:00');
    await phone.tapButton('Share Sat 09:00 – 17:00');

    await expect(phone.getButton('P-3, Shared from Sat 09:00')).toBeVisible();
  });

  test("at 16:45 the default end is tomorrow's 17:00", async ({
    server,
    owner,
    space,
    openPhone,
  }) => {
    await server.setTime('16:45');
    const phone = await openPhone(owner);
    await phone.openTab('My places');

    await phone.tapButton(`Share now, ${space.label}`);

    await expect(phone.getButton('Share until tomorrow 17:00')).toBeEnabled();
  });

  test('"Until tomorrow 08:00" shares overnight', async ({ owner, space, openPhone }) => {
    const phone = await openPhone(owner);
    await phone.openTab('My places');

    await phone.tapButton(`Share now, ${space.label}`);
    await phone.getChip('Until tomorrow 08:00').click();
    await phone.tapButton('Share until tomorrow 08:00');

    await expect(
      phone.getButton('P-3, Shared until tomorrow 08:00, Idle, no reservations'),
    ).toBeVisible();
  });

  test('"Same as last time" repeats the hours of the last share', async ({
    server,
    owner,
    space,
    openPhone,
  }) => {
    await owner.shareSpace(space, { start: '11:00', end: '15:30' });
    await server.setTime('2027-01-14 09:00');
    const phone = await openPhone(owner);
    await phone.openTab('My places');

    await phone.tapButton('Share now');
    await phone.getChip('Same as last time').click();
    await phone.tapButton('Share today 11:00 – 15:30');

    await expect(phone.getButton('P-3, Shared from 11:00, Until 15:30')).toBeVisible();
  });

  test('a refetch does not change the time in an open picker', async ({
    owner,
    space,
    openPhone,
  }) => {
    const phone = await openPhone(owner);
    await phone.openTab('My places');
    await phone.tapButton(`Share now, ${space.label}`);
    await phone.tapButton(/^Until,/);
    await phone.page.getByLabel('Date and time').fill('2027-01-13T18:30');

    await owner.addSpace('Garage 1');
    await phone.waitUntilStored('Garage 1');
    await phone.tapButton('Done');

    await expect(phone.getButton('Share until 18:30')).toBeVisible();
  });
});

test.describe('ending early', () => {
  test('a reservation made during the warning warns the owner again', async ({
    owner,
    neighbour,
    otherNeighbour,
    openWindow,
    openPhone,
  }) => {
    await neighbour.reserveWindow(openWindow);
    const phone = await openPhone(owner);
    await phone.openTab('My places');
    await phone.tapButton('End sharing, P-3');
    await expect(phone.getDialog()).toContainText(/Ben \(apt\s4\).*10:00 – 12:00/);

    await otherNeighbour.reserveWindow(openWindow, { start: '14:00', end: '15:00' });
    await phone.tapButton('End sharing');

    await expect(phone.getDialog()).toContainText(/Chloé \(apt\s7\).*14:00 – 15:00/);
    expect(await otherNeighbour.listReservations()).toMatchObject([{ status: 'active' }]);
    await phone.tapButton('End sharing');
    await expect(phone.getButton('P-3, Idle')).toBeVisible();
  });

  test('"Move your car" shows on every tab until it is dismissed', async ({
    owner,
    neighbour,
    openWindow,
    reservation,
    openPhone,
  }) => {
    await owner.endWindow(openWindow, [reservation]);
    const phone = await openPhone(neighbour);
    for (const tabName of ['Available', 'My places', 'My reservations', 'Building']) {
      await phone.openTab(tabName);
      await expect(phone.getText('Move your car')).toBeVisible();
    }

    await phone.tapButton('Got it');

    await expect(phone.getText('Move your car')).toBeHidden();
    await phone.openTab('Available');
    await expect(phone.getHeading('Available')).toBeVisible();
    await expect(phone.getText('Move your car')).toBeHidden();
  });

  test('"Move your car" comes into view in a scrolled list', async ({
    owner,
    neighbour,
    openWindow,
    reservation,
    openPhone,
  }) => {
    for (const number of '123456789') await owner.shareNewSpace(`G-${number}`);
    const phone = await openPhone(neighbour);
    await phone.getButton('G-9').scrollIntoViewIfNeeded();

    await owner.endWindow(openWindow, [reservation]);

    await expect(phone.page.getByRole('alert')).toBeInViewport({ ratio: 1 });
  });

  test('the holder of a running reservation gets an e-mail', async ({
    server,
    owner,
    neighbour,
    openWindow,
    reservation,
  }) => {
    await owner.endWindow(openWindow, [reservation]);

    await expect
      .poll(() => server.listMail(neighbour.email))
      .toEqual([
        { subject: expect.stringContaining('Move your car'), body: expect.stringContaining('P-3') },
      ]);
  });

  test('the holder of a reservation that had not begun is told that it is off', async ({
    owner,
    neighbour,
    openWindow,
    openPhone,
  }) => {
    const reservation = await neighbour.reserveWindow(openWindow, { start: '14:00', end: '15:00' });
    const phone = await openPhone(neighbour);

    await owner.endWindow(openWindow, [reservation]);

    await expect(phone.page.getByRole('alert')).toContainText(
      /Your reservation is off.*14:00 – 15:00/,
    );
  });
});

test.describe('changing the time', () => {
  test('a later return needs no confirmation', async ({
    owner,
    neighbour,
    openWindow,
    openPhone,
  }) => {
    await neighbour.reserveWindow(openWindow);
    const phone = await openPhone(owner);
    await phone.openTab('My places');

    await phone.tapButton('Change time');
    await phone.getChip('2 h later').click();
    await phone.tapButton('Share until 19:00');

    await expect(phone.getButton('Until 12:00 · shared until 19:00')).toBeVisible();
  });

  test('an earlier return names, and then shortens or voids, only the reservations past it', async ({
    admin,
    owner,
    neighbour,
    otherNeighbour,
    openWindow,
    openPhone,
  }) => {
    await admin.reserveWindow(openWindow, { end: '11:00' });
    await neighbour.reserveWindow(openWindow, { start: '12:00', end: '15:00' });
    await otherNeighbour.reserveWindow(openWindow, { start: '15:00', end: '17:00' });
    const phone = await openPhone(owner);
    await phone.openTab('My places');

    await phone.tapButton('Change time');
    await phone.pickTime('Until', '14:00');
    await phone.tapButton('Share until 14:00');
    await expect(phone.getDialog().getByText('(apt')).toHaveText(['Ben (apt 4)', 'Chloé (apt 7)']);
    await phone.tapButton('Change time');

    await expect(phone.getButton('shared until 14:00')).toBeVisible();
    expect(await admin.listReservations()).toMatchObject([{ status: 'active' }]);
    expect(await neighbour.listReservations()).toMatchObject([
      { status: 'active', endAt: '2027-01-13T13:00:00Z' },
    ]);
    expect(await otherNeighbour.listReservations()).toMatchObject([{ status: 'voided' }]);
  });

  test('the holder of a shortened reservation sees when to move the car', async ({
    owner,
    neighbour,
    openWindow,
    reservation,
    openPhone,
  }) => {
    const phone = await openPhone(neighbour);

    await owner.changeWindowEnd(openWindow, '11:00', [reservation]);

    await expect(phone.page.getByRole('alert')).toContainText('Move your car by 11:00');
  });
});
