const { test: baseTest, expect } = require('@playwright/test');

const { Phone } = require('./phone');
const { TestServer } = require('./server');

// Chromium logs each refused request, and react-native-web reports what a browser lacks.
const BROWSER_MESSAGE_PATTERN =
  /Failed to load resource|WebSocket connection to|navigator\.vibrate|`useNativeDriver` is not supported/;

const test = baseTest.extend({
  workerServer: [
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

  async space({ owner }, provide) {
    await provide(await owner.addSpace('P-3', 'Level −1, second bay left of the lift.'));
  },

  /** Opens the app, signed in as `user` if there is one. A console warning fails the test. */
  async openPhone({ browser, server }, provide) {
    const contexts = [];
    const consoleProblems = [];

    await provide(async (user, { device = {}, path = '/', ...contextOptions } = {}) => {
      const localStorage = user
        ? [{ name: 'nextbay.tokens', value: JSON.stringify(user.tokens) }]
        : [];
      const storageState = { cookies: [], origins: [{ origin: server.appUrl, localStorage }] };
      const context = await browser.newContext({ storageState, ...contextOptions });
      contexts.push(context);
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
      return new Phone(page);
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(consoleProblems).toEqual([]);
  },
});

module.exports = { expect, test };
