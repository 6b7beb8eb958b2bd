const { expect } = require('@playwright/test');

const { Network } = require('./network');
const { expandLocalTime } = require('./times');

const REQUEST_TIMEOUT_MS = 10_000;
const POLL_INTERVAL_MS = 10_000;

/** The app in one browser context. It finds controls by role and name, as a screen reader does. */
class Phone {
  constructor(page, apiUrl) {
    this.page = page;
    this.network = new Network(page, apiUrl);
  }

  getButton(name) {
    return this.page.getByRole('button', { name });
  }

  /** Finds text in the front layer. Covered screens and other tabs stay in the page, hidden. */
  getText(text) {
    return this.page.getByText(text).and(this.page.locator(':visible:not([aria-hidden=true] *)'));
  }

  getHeading(name) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  getField(name) {
    return this.page.getByRole('textbox', { name });
  }

  getChip(name) {
    return this.page.getByRole('radio', { name, exact: true });
  }

  getSwitch(name) {
    return this.page.getByRole('switch', { name });
  }

  getSheet(name) {
    return this.page.getByRole('dialog', { name });
  }

  getDialog(name) {
    return this.page.getByRole('alertdialog', { name });
  }

  /** The code is found by its label, which spells it out. */
  getInviteCode(inviteCode) {
    return this.page.getByRole('img', { name: `Invitation code: ${[...inviteCode].join(', ')}` });
  }

  tapButton(name) {
    return this.getButton(name).click();
  }

  openTab(name) {
    return this.page.getByRole('tab', { name }).click();
  }

  fillField(name, value) {
    return this.getField(name).fill(value);
  }

  async signIn({ email, password }) {
    await this.fillField('E-mail', email);
    await this.fillField('Password', password);
    await this.tapButton('Sign in');
  }

  async signUp({ email, password }) {
    await this.tapButton('Create an account');
    await this.fillField('Name', 'Nina Horvat');
    await this.fillField('Apartment', '21');
    await this.fillField('E-mail', email);
    await this.fillField('Password', password);
    await this.tapButton('Sign up');
  }

  async openSpaceDetail(label) {
    await this.openTab('My places');
    await this.tapButton(new RegExp(`^${label},`));
  }

  /** Opens the "From" or "Until" row and enters `localTime` in the picker. */
  async pickTime(rowTitle, localTime) {
    await this.tapButton(new RegExp(`^${rowTitle},`));
    await this.page.getByLabel('Date and time').fill(expandLocalTime(localTime));
    await this.tapButton('Done');
  }

  /** Reads what the stand-ins recorded, such as notifications, reminders or announcements. */
  readDeviceRecord(name) {
    return this.page.evaluate((key) => window.nextbayDevice[key], name);
  }

  /** Like Playwright's locators, it reads a no-break space as a space. */
  async readNotificationTitles() {
    return (await this.readDeviceRecord('notifications')).map(({ title }) =>
      title.replaceAll('\u00a0', ' '),
    );
  }

  waitForNotification(title) {
    return expect.poll(() => this.readNotificationTitles()).toContain(title);
  }

  async tapNotification(title) {
    await this.waitForNotification(title);
    const index = (await this.readNotificationTitles()).indexOf(title);
    const notifications = await this.readDeviceRecord('notifications');
    await this.page.evaluate(
      (notification) => window.nextbayDevice.tapNotification(notification),
      notifications[index],
    );
  }

  /** Returns everything that the app has stored on the phone, as one string. */
  readStorage() {
    return this.page.evaluate(() => Object.values(localStorage).join('\n'));
  }

  waitUntilStored(text) {
    return expect.poll(() => this.readStorage()).toContain(text);
  }

  /** The push gateway stores its cursor after the socket's first event. */
  async waitUntilSubscribed(user) {
    await this.page.waitForFunction(
      (userId) => localStorage.getItem('nextbay.notificationCursor')?.includes(userId),
      user.id,
    );
  }

  /** Opens My places with a malformed response, and silences React's log of the error. */
  async causeRenderError() {
    await this.page.evaluate(() => {
      console.error = () => {};
    });
    await this.network.interceptRequests('GET /spaces', (route) =>
      route.fulfill({ json: [{ id: 'malformed' }] }),
    );
    await this.openTab('My places');
  }

  async restartApp() {
    await this.page.reload();
  }

  /** `appState` is 'active' or 'background'. */
  setAppState(appState) {
    return this.page.evaluate(
      (value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
      },
      appState === 'active' ? 'visible' : 'hidden',
    );
  }

  advanceToRequestTimeout() {
    return this.page.clock.fastForward(REQUEST_TIMEOUT_MS);
  }

  advanceToNextPoll() {
    return this.page.clock.fastForward(POLL_INTERVAL_MS);
  }

  /** Restarts the app with a socket that opens and then receives no event. */
  async restartWithSilentSocket() {
    await this.page.routeWebSocket(/\/events$/, () => {});
    await this.restartApp();
    await this.network.waitUntilIdle();
  }

  /** Restarts the app with no poll timer, so that only the mechanism under test refetches. */
  async restartWithoutPolling() {
    await this.page.addInitScript((pollIntervalMs) => {
      const { setInterval } = window;
      window.setInterval = (callback, delayMs) =>
        delayMs === pollIntervalMs ? 0 : setInterval(callback, delayMs);
    }, POLL_INTERVAL_MS);
    await this.restartApp();
    await this.network.waitUntilIdle();
  }
}

module.exports = { Phone };
