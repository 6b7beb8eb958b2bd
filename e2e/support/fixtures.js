const { test: baseTest, expect } = require('@playwright/test');

const { Phone } = require('./phone');
const { TestServer } = require('./server');
const { parseLocalTime } = require('./times');

// Chromium logs each refused request, and a haptic tap before the first click.
const BROWSER_MESSAGE_PATTERN =
  /Failed to load resource|WebSocket connection to|navigator\.vibrate/;

const test = baseTest.extend({
  workerServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter.
    async ({}, provide) => {
      const server = new TestServer();
      await server.start();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  /** The server, with its clock at 10:00 on a Wednesday. */
  async server({ workerServer }, provide) {
    await workerServer.setTime('10:00');
    await workerServer.clearRateLimits();
    await provide(workerServer);
  },

  async admin({ server }, provide) {
    await provide(await server.createUser('Maja Kovač', '9'));
  },

  async building({ admin }, provide) {
    await provide(await admin.registerBuilding());
  },

  async owner({ server, building }, provide) {
    await provide(await server.createMember(building, 'Ana Novak', '12'));
  },

  async neighbour({ server, building }, provide) {
    await provide(await server.createMember(building, 'Ben', '4'));
  },

  async otherNeighbour({ server, building }, provide) {
    await provide(await server.createMember(building, 'Chloé', '7'));
  },

  async space({ owner }, provide) {
    await provide(await owner.addSpace('P-3', 'Level −1, second bay left of the lift.'));
  },

  /** The owner's space, shared from 10:00 until 17:00. */
  async openWindow({ owner, space }, provide) {
    await provide(await owner.shareSpace(space));
  },

  /** The neighbour's reservation of that window, from 10:00 until 12:00. */
  async reservation({ neighbour, openWindow }, provide) {
    await provide(await neighbour.reserveWindow(openWindow));
  },

  /** Moves the server's clock and every phone's clock forward to `localTime`. */
  async advanceTime({ browser, server }, provide) {
    await provide(async (localTime) => {
      const previousTime = server.now;
      await server.setTime(localTime);
      const elapsedMs = server.now - previousTime;
      await Promise.all(browser.contexts().map(({ clock }) => clock.fastForward(elapsedMs)));
    });
  },

  /** Opens the app, signed in as `user` if there is one. A console warning fails the test. */
  async openPhone({ browser, server }, provide) {
    const contexts = [];
    const consoleProblems = [];

    await provide(async (user, options = {}) => {
      const { device = {}, path = '/', phoneTime, ...contextOptions } = options;
      const localStorage = user
        ? [{ name: 'nextbay.tokens', value: JSON.stringify(user.tokens) }]
        : [];
      const storageState = { cookies: [], origins: [{ origin: server.appUrl, localStorage }] };
      const context = await browser.newContext({ storageState, ...contextOptions });
      contexts.push(context);
      await context.clock.install({ time: phoneTime ? parseLocalTime(phoneTime) : server.now });
      await context.addInitScript((globals) => Object.assign(window, globals), {
        nextbayApiUrl: server.apiUrl,
        nextbayDevice: device,
      });
      const page = await context.newPage();
      page.on('pageerror', (error) => consoleProblems.push(error.stack));
      page.on('console', (message) => {
        const isProblem = ['warning', 'error'].includes(message.type());
        if (isProblem && !BROWSER_MESSAGE_PATTERN.test(message.text()))
          consoleProblems.push(message.text());
      });
      await page.goto(server.appUrl + path);
      const phone = new Phone(page, server.apiUrl);
      if (user) await phone.waitUntilSubscribed(user);
      return phone;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(consoleProblems).toEqual([]);
  },
});

module.exports = { expect, test };
