const { expect, test } = require('../support/fixtures');

const SERVICE_UNAVAILABLE = { status: 503, code: 'service_unavailable' };

/** Taps the button, lets the server commit its request, and times out without the response. */
async function submitAndLoseResponse(phone, buttonName, request) {
  const waitForRoute = await phone.network.holdNextRequest(request);
  await phone.tapButton(buttonName);
  const response = await (await waitForRoute()).fetch();
  expect(response.status()).toBe(201);
  await phone.waitUntilStored((await response.json()).id);
  await phone.advanceToRequestTimeout();
  await expect(phone.getText('That took too long')).toBeVisible();
}

/** Passes once two consecutive checks find the same number of `requests`, and more than none. */
async function expectRequestsToStop(requests) {
  let previousCount = 0;
  function checkCountIsStable() {
    const isStable = previousCount > 0 && requests.length === previousCount;
    previousCount = requests.length;
    return { isStable, requestCount: requests.length };
  }
  await expect.poll(checkCountIsStable, { intervals: [1_000] }).toMatchObject({ isStable: true });
}

test('a retry after a timeout reuses the id and gets the same reservation', async ({
  admin,
  neighbour,
  openPhone,
}) => {
  await admin.shareNewSpace('G-1');
  const phone = await openPhone(neighbour);
  const requests = phone.network.recordRequests('POST /reservations');
  await phone.tapButton('G-1');
  await submitAndLoseResponse(phone, 'Reserve until 12:00', 'POST /reservations');

  await phone.tapButton('Retry');

  await expect(phone.getText('1 of 2 in use')).toBeVisible();
  const [{ id }] = await neighbour.listReservations();
  expect(requests.map((request) => request.postDataJSON().id)).toEqual([id, id]);
});

test('a retry after a timeout shares the space once', async ({ owner, space, openPhone }) => {
  const phone = await openPhone(owner);
  await phone.openTab('My places');
  await phone.tapButton(`Share now, ${space.label}`);
  await submitAndLoseResponse(phone, 'Share until 17:00', 'POST /windows');

  await phone.tapButton('Retry');

  await expect(phone.getButton('P-3, Shared until 17:00')).toBeVisible();
});

test('a retry after a timeout adds the space once', async ({ owner, openPhone }) => {
  const phone = await openPhone(owner);
  await phone.openTab('My places');
  await phone.tapButton('Add space');
  await phone.fillField('Label', 'P-3');
  await submitAndLoseResponse(phone, 'Save', 'POST /spaces');

  await phone.tapButton('Retry');

  await expect(phone.getButton('P-3, Idle')).toHaveCount(1);
});

test('a retry saves what was edited after the timeout', async ({ owner, openPhone }) => {
  const phone = await openPhone(owner);
  await phone.openTab('My places');
  await phone.tapButton('Add space');
  await phone.fillField('Label', 'P-3');
  await submitAndLoseResponse(phone, 'Save', 'POST /spaces');

  await phone.fillField('Label', 'P-4');
  await phone.tapButton('Retry');

  await expect(phone.getButton('P-4, Idle')).toBeVisible();
  expect(await owner.sendRequest('GET', '/spaces')).toHaveLength(1);
});

test('the period cannot be changed between a timeout and its retry', async ({
  owner,
  space,
  openPhone,
}) => {
  const phone = await openPhone(owner);
  await phone.openTab('My places');
  await phone.tapButton(`Share now, ${space.label}`);

  await submitAndLoseResponse(phone, 'Share until 17:00', 'POST /windows');

  await expect(phone.page.getByRole('radio', { name: '2 h' })).toBeDisabled();
  await expect(phone.getButton(/^Until,/)).toBeDisabled();
});

test('a retry of a removal that had succeeded reports success', async ({
  admin,
  neighbour,
  openPhone,
}) => {
  const phone = await openPhone(admin);
  const { buildingId } = await admin.sendRequest('GET', '/me');
  const waitForRoute = await phone.network.holdNextRequest(
    `DELETE /buildings/${buildingId}/members/${neighbour.id}`,
  );
  await phone.openTab('Building');
  await phone.tapButton('Ben');
  await phone.tapButton('Remove from building');
  await phone.tapButton('Remove member');
  await (await waitForRoute()).fetch();
  await phone.network.failRoute(await waitForRoute());

  await phone.tapButton('Retry');

  await expect(phone.getText('Ben was removed')).toBeVisible();
});

test('a deletion whose response is lost is still confirmed', async ({ neighbour, openPhone }) => {
  const phone = await openPhone(neighbour);
  const waitForRoute = await phone.network.holdNextRequest('DELETE /me');
  await phone.tapButton('Profile');
  await phone.tapButton('Delete account');
  await phone.fillField('Type DELETE', 'DELETE');

  await phone.tapButton('Delete account');
  await (await waitForRoute()).fetch();

  await expect(phone.getText('have been deleted')).toBeVisible();
});

test('a list that fails to load offers a retry', async ({ owner, space, openPhone }) => {
  const phone = await openPhone(owner);
  await phone.restartWithoutPolling();
  await phone.network.failRequests('GET /spaces');
  await phone.openTab('My places');
  await expect(phone.getHeading("This didn't load")).toBeVisible();

  await phone.network.restoreServer();
  await phone.tapButton('Retry');

  await expect(phone.getButton(`${space.label}, Idle`)).toBeVisible();
});

test('a list whose refetch fails on the server is marked as stale', async ({
  admin,
  neighbour,
  openPhone,
}) => {
  await admin.shareNewSpace('G-1');
  const phone = await openPhone(neighbour);
  await expect(phone.getButton('G-1')).toBeVisible();

  await phone.network.failRequests('GET /windows');
  await phone.advanceToNextPoll();

  await expect(phone.getText('Last updated')).toBeVisible();
  await expect(phone.getButton('G-1')).toBeVisible();
});

test('a read that keeps getting 503 while others succeed causes no request loop', async ({
  neighbour,
  openPhone,
}) => {
  const phone = await openPhone(neighbour);
  await expect(phone.getHeading('No free spaces right now')).toBeVisible();
  await phone.network.failRequests('GET /windows', SERVICE_UNAVAILABLE);
  const requests = phone.network.recordRequests('GET /windows');

  await Promise.all([phone.network.waitForResponse('GET /windows'), phone.advanceToNextPoll()]);

  await expectRequestsToStop(requests);
});

test('marking as read that keeps getting 503 causes no request loop', async ({
  admin,
  neighbour,
  openPhone,
}) => {
  await admin.shareNewSpace('G-1');
  const phone = await openPhone(neighbour);
  await phone.network.failRequests('POST /notifications/read', SERVICE_UNAVAILABLE);
  const requests = phone.network.recordRequests('POST /notifications/read');

  await phone.tapButton('Activity, 1 unread');

  await expectRequestsToStop(requests);
});

test('a render error shows the recovery screen, which restarts the app', async ({
  neighbour,
  openPhone,
}) => {
  const phone = await openPhone(neighbour);
  await phone.causeRenderError();
  await expect(phone.getHeading('Something went wrong')).toBeVisible();

  await phone.network.restoreServer();
  await phone.tapButton('Restart');

  await phone.openTab('My places');
  await expect(phone.getButton('Add space')).toBeVisible();
});
