// The scene catalog, shared by the screenshots and the accessibility tests. A flow drives the app
// through one area and calls `captureScene` in each state.
const { expect } = require('../support/fixtures');
const { arrangeBuilding } = require('./building');
const { DATA_SETS } = require('./dataSets');
const { visitProfile, visitSignIn, visitStart } = require('./flows/account');
const { visitAdminBuilding, visitMemberBuilding } = require('./flows/building');
const { visitEmptyLists, visitOfflineScreens, visitRecovery } = require('./flows/listStates');
const { visitActivity, visitAvailable, visitReservations } = require('./flows/reserving');
const { visitMyPlaces, visitSchedule, visitSpaceDetail } = require('./flows/sharing');

const FLOWS_WITH_USER_TEXT = {
  start: visitStart,
  available: visitAvailable,
  reservations: visitReservations,
  activity: visitActivity,
  places: visitMyPlaces,
  space: visitSpaceDetail,
  schedule: visitSchedule,
  admin: visitAdminBuilding,
  member: visitMemberBuilding,
  profile: visitProfile,
  offline: visitOfflineScreens,
};

/** The flows of each data set, by name. */
const FLOWS = {
  ordinary: {
    auth: visitSignIn,
    lists: visitEmptyLists,
    recovery: visitRecovery,
    ...FLOWS_WITH_USER_TEXT,
  },
  longest: FLOWS_WITH_USER_TEXT,
};

/**
 * Runs one flow on a new building, and calls `onScene({ page, name, anchor })` in each of its
 * scenes. `anchor` locates the element that the scene is about.
 */
async function runFlow({ dataSetName, flowName, server, openPhone, onScene }) {
  const texts = DATA_SETS[dataSetName];

  async function captureScene(name, anchor) {
    await expect(anchor).toBeVisible();
    if (!name.endsWith('loading'))
      await expect(anchor.page().getByRole('progressbar')).toBeHidden();
    await onScene({ page: anchor.page(), name: `${flowName}-${name}`, anchor });
  }

  /** Captures a write as offline, submitting and failed, and then lets its retry succeed. */
  async function captureWrite(name, phone, buttonName, request) {
    // These states show no text that users enter.
    if (dataSetName === 'longest') return phone.tapButton(buttonName);
    await phone.network.setAirplaneMode(true);
    await captureScene(`${name}-offline`, phone.getText(/^You're offline$/));
    await phone.network.setAirplaneMode(false);
    const waitForRoute = await phone.network.holdNextRequest(request);
    await phone.tapButton(buttonName);
    const route = await waitForRoute();
    await captureScene(`${name}-submitting`, phone.page.locator('[aria-busy=true]'));
    await phone.network.failRoute(route);
    await captureScene(`${name}-failed`, phone.getButton('Retry'));
    return phone.tapButton('Retry');
  }

  const data = await arrangeBuilding(server, texts);
  const visitScenes = FLOWS[dataSetName][flowName];
  await visitScenes({ ...data, texts, server, openPhone, captureScene, captureWrite });
}

module.exports = { FLOWS, runFlow };
