const { expect } = require('../../support/fixtures');

const TAB_NAMES = {
  available: 'Available',
  places: 'My places',
  reservations: 'My reservations',
  building: 'Building',
};

/** Every list while it loads, after it has failed, and with nothing in it. */
async function visitEmptyLists({ server, texts, openPhone, captureScene }) {
  const user = await server.createUser(...texts.members.admin);
  const building = await user.registerBuilding();
  const lists = [
    { name: 'account', request: 'GET /me' },
    { name: 'available', request: 'GET /windows', emptyText: 'No free spaces right now' },
    { name: 'places', request: 'GET /spaces', emptyText: 'Do you have a parking space?' },
    { name: 'reservations', request: 'GET /reservations', emptyText: 'Nothing reserved' },
    { name: 'building', request: `GET /buildings/${building.id}/members`, emptyText: '1 member' },
    { name: 'activity', request: 'GET /notifications', emptyText: 'All quiet' },
  ];

  for (const { name, request, emptyText } of lists) {
    const phone = await openPhone();
    const heldRoutes = [];
    await phone.network.interceptRequests(request, (route) => heldRoutes.push(route));
    await phone.signIn(user);
    if (name in TAB_NAMES) await phone.openTab(TAB_NAMES[name]);
    if (name === 'activity') await phone.tapButton('Activity');
    await captureScene(`${name}-loading`, phone.page.getByRole('progressbar', { name: 'Loading' }));

    await phone.network.failRequests(request);
    await Promise.all(heldRoutes.map((route) => phone.network.failRoute(route)));
    await captureScene(`${name}-failed`, phone.getHeading("This didn't load"));

    if (emptyText) {
      await phone.network.restoreServer();
      await phone.advanceToNextPoll();
      await captureScene(`${name}-empty`, phone.getText(emptyText));
    }
    await phone.page.close();
  }
}

async function visitOfflineScreens({ admin, texts, openPhone, captureScene }) {
  const phone = await openPhone(admin);
  for (const tabName of Object.values(TAB_NAMES)) {
    await phone.openTab(tabName);
    await expect(phone.page.getByRole('progressbar')).toBeHidden();
  }
  await phone.network.setAirplaneMode(true);

  const banner = phone.getText("You're offline. Last updated");
  for (const [name, tabName] of Object.entries(TAB_NAMES)) {
    await phone.openTab(tabName);
    await captureScene(name, banner);
  }
  for (const buttonName of ['Invite', 'Activity', 'Profile']) {
    await phone.tapButton(buttonName);
    await captureScene(buttonName.toLowerCase(), banner);
    await phone.tapButton('Back');
  }
  await phone.openSpaceDetail(texts.labels.ownShared);
  await captureScene('space', banner);
  await captureScene('not-cached', phone.getButton('Retry'));
}

async function visitRecovery({ admin, openPhone, captureScene }) {
  const phone = await openPhone(admin);
  await phone.causeRenderError();
  await captureScene('screen', phone.getHeading('Something went wrong'));
}

module.exports = { visitEmptyLists, visitOfflineScreens, visitRecovery };
