const { expect, test } = require('../support/fixtures');

const MAX_RENDERED_ROWS = 150;

/** Answers `GET path` with `rowCount` variations of the first row that the server returns. */
async function multiplyFirstRow(phone, user, path, rowCount, buildFields) {
  const [row] = await user.sendRequest('GET', path);
  const json = Array.from({ length: rowCount }, (_, index) => ({
    ...row,
    ...buildFields(index + 1),
  }));
  await phone.network.interceptRequests(`GET ${path}`, (route) => route.fulfill({ json }));
}

function buildMemberFields(number) {
  return {
    userId: `member-${number}`,
    displayName: number === 1500 ? 'Chloé' : `Resident ${number}`,
    apartment: `${number}`,
  };
}

/** Scrolls the list down until `locator` is rendered. */
async function scrollUntilRendered(phone, locator) {
  await phone.page.mouse.move(200, 500);
  await expect(async () => {
    await phone.page.mouse.wheel(0, 1_500);
    expect(await locator.count()).toBeGreaterThan(0);
  }).toPass({ intervals: [100] });
}

test('of 500 windows only those near the screen are rendered', async ({
  admin,
  neighbour,
  openPhone,
}) => {
  await admin.shareNewSpace('G-1');
  const phone = await openPhone(neighbour);
  await multiplyFirstRow(phone, neighbour, '/windows', 500, (number) => ({
    id: `window-${number}`,
    space: { label: `P-${number}`, note: null },
  }));
  await phone.restartApp();
  await expect(phone.getText('500 spaces free now')).toBeVisible();

  await scrollUntilRendered(phone, phone.page.getByText(/^P-[6-9]\d$/));

  await expect(phone.page.getByText(/^P-15$/)).toHaveCount(0);
  expect(await phone.page.getByText(/^P-\d+$/).count()).toBeLessThan(MAX_RENDERED_ROWS);
});

test('of 2,000 members only those near the screen are rendered', async ({
  building,
  neighbour,
  openPhone,
}) => {
  const phone = await openPhone(neighbour);
  await multiplyFirstRow(
    phone,
    neighbour,
    `/buildings/${building.id}/members`,
    2_000,
    buildMemberFields,
  );
  await phone.openTab('Building');
  await expect(phone.getText(/2,?000 members/)).toBeVisible();

  await scrollUntilRendered(phone, phone.page.getByText(/^Resident 2\d\d$/));

  await expect(phone.page.getByText(/^Resident 15$/)).toHaveCount(0);
  expect(await phone.page.getByText(/^Resident \d+$/).count()).toBeLessThan(MAX_RENDERED_ROWS);
});

test('a long member list is searched, ignoring case and accents', async ({
  building,
  neighbour,
  openPhone,
}) => {
  const phone = await openPhone(neighbour);
  await multiplyFirstRow(
    phone,
    neighbour,
    `/buildings/${building.id}/members`,
    2_000,
    buildMemberFields,
  );
  await phone.openTab('Building');

  await phone.getField('Search members').pressSequentially('chloe');

  await expect(phone.getText(/^Apartment/)).toHaveText(['Apartment 1500']);
});
