import SpaceSummary from '../../components/SpaceSummary';
import { advanceTime, launchMemberApp, openTab, setAppState } from '../support/app';
import { createOwnedSpace, createWindow, SPACE } from '../support/factories';
import { createFakeServer } from '../support/fakeServer';

// Each row of Available and of My places renders one SpaceSummary, so its calls count row renders.
jest.mock('../../components/SpaceSummary', () =>
  jest.fn(jest.requireActual('../../components/SpaceSummary').default),
);

const OTHER_WINDOW = createWindow({ id: 'window-2', space: { ...SPACE, label: 'P-4' } });

async function countWindowRequests(server, durationMs) {
  server.requests = [];
  await advanceTime(durationMs);
  return server.getRequests('GET /windows').length;
}

async function getLabelsRenderedByPoll() {
  SpaceSummary.mockClear();
  await advanceTime(11_000);
  return SpaceSummary.mock.calls.map(([props]) => props.label);
}

test('Available polls every 10 s while it is focused', async () => {
  const server = createFakeServer();
  await launchMemberApp(server);

  expect(await countWindowRequests(server, 9_000)).toBe(0);
  expect(await countWindowRequests(server, 22_000)).toBe(3);
});

test('Available does not poll while another tab is focused', async () => {
  const server = createFakeServer();
  await launchMemberApp(server);

  await openTab('Building');

  expect(await countWindowRequests(server, 31_000)).toBe(0);
});

test('Available does not poll while the app is in the background', async () => {
  const server = createFakeServer();
  await launchMemberApp(server);

  await setAppState('background');

  expect(await countWindowRequests(server, 31_000)).toBe(0);
});

test('Available refetches when the app returns to the foreground', async () => {
  const server = createFakeServer();
  await launchMemberApp(server);
  await setAppState('background');
  server.requests = [];

  await setAppState('active');

  expect(server.getRequests('GET /windows')).toHaveLength(1);
});

test.each([
  ['Available', 'GET /windows', [createWindow(), OTHER_WINDOW]],
  ['My places', 'GET /spaces', [createOwnedSpace()]],
])('a poll of %s with unchanged data re-renders no row', async (title, route, rows) => {
  const server = createFakeServer({ [route]: rows });
  await launchMemberApp(server);
  await openTab(title);
  await advanceTime(1_000);
  server.requests = [];

  const labels = await getLabelsRenderedByPoll();

  expect(server.getRequests(route)).toHaveLength(1);
  expect(labels).toEqual([]);
});

test('a poll with one changed window re-renders only its row', async () => {
  const server = createFakeServer({ 'GET /windows': [createWindow(), OTHER_WINDOW] });
  await launchMemberApp(server);
  await advanceTime(1_000);

  server.routes['GET /windows'] = [createWindow({ end: '15:00' }), OTHER_WINDOW];

  expect(await getLabelsRenderedByPoll()).toEqual(['P-3']);
});
