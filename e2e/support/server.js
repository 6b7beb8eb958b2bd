const { spawn } = require('node:child_process');
const { randomBytes } = require('node:crypto');
const { once } = require('node:events');
const path = require('node:path');

const { PYTHON_PATH, SERVER_DIRECTORY } = require('../../scripts/setup');
const { ApiUser } = require('./apiUser');
const { parseLocalTime } = require('./times');

const BUNDLE_DIRECTORY =
  process.env.E2E_BUNDLE_DIRECTORY ?? path.resolve(__dirname, '../../mobile/dev/dist');
const PASSWORD = 'correct horse battery';

/** One run of server/dev/e2e_server.py: the real API and worker on a temporary database. */
class TestServer {
  async start() {
    this.process = spawn(PYTHON_PATH, ['-m', 'dev.e2e_server', BUNDLE_DIRECTORY], {
      cwd: SERVER_DIRECTORY,
      stdio: ['pipe', 'pipe', 'inherit'],
    });
    this.exited = once(this.process, 'exit');
    const [portLine] = await once(this.process.stdout, 'data');
    // Two host names let a test cut the app off from the API while the app itself still loads.
    this.apiUrl = `http://127.0.0.1:${Number(portLine)}`;
    this.appUrl = `http://localhost:${Number(portLine)}`;
  }

  async stop() {
    this.process.stdin.end();
    await this.exited;
  }

  async sendRequest(method, route, body, headers) {
    const response = await fetch(this.apiUrl + route, {
      method,
      headers: { 'Content-Type': 'application/json', ...headers },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${route} returned ${response.status}: ${text}`);
    return text ? JSON.parse(text) : null;
  }

  /** Sets the server's clock, which stands still between calls. The app follows it. */
  setTime(localTime) {
    this.now = new Date(parseLocalTime(localTime));
    return this.sendRequest('PUT', '/dev/clock', { now: this.now });
  }

  clearRateLimits() {
    return this.sendRequest('DELETE', '/dev/rate-limits');
  }

  /** Runs SQL for the building's spaces as `user`, under the role nextbay_member. */
  selectSpaceLabels(user, building) {
    const query = new URLSearchParams({ user_id: user.id, building_id: building.id });
    return this.sendRequest('GET', `/dev/space-labels?${query}`);
  }

  listMail(recipient) {
    return this.sendRequest('GET', `/dev/mail?${new URLSearchParams({ recipient })}`);
  }

  async createUser(displayName = 'Resident', apartment = '1', email = generateEmail()) {
    const account = { email, password: PASSWORD, displayName, apartment };
    return new ApiUser(this, account, await this.sendRequest('POST', '/auth/signup', account));
  }

  async createMember(building, displayName, apartment) {
    const user = await this.createUser(displayName, apartment);
    await user.sendRequest('POST', '/buildings/join', { inviteCode: building.inviteCode });
    return user;
  }
}

function generateEmail(domain = 'example.com') {
  return `user-${randomBytes(4).toString('hex')}@${domain}`;
}

module.exports = { PASSWORD, TestServer, generateEmail };
