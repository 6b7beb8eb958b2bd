const { TIME_ZONE, parseLocalTime } = require('./times');

function buildPeriod(start, end) {
  return { startAt: start && parseLocalTime(start), endAt: parseLocalTime(end) };
}

/** Arranges and inspects data through the API, as one user. */
class ApiUser {
  constructor(server, account, tokens) {
    Object.assign(this, account);
    this.server = server;
    this.tokens = tokens;
  }

  async sendRequest(method, path, body) {
    // Tests move the clock past the lifetime of an access token.
    this.tokens = await this.server.sendRequest('POST', '/auth/refresh', this.tokens);
    return this.server.sendRequest(method, path, body, {
      Authorization: `Bearer ${this.tokens.accessToken}`,
    });
  }

  registerBuilding(name = 'Lipa 12') {
    return this.sendRequest('POST', '/buildings', { name, timeZone: TIME_ZONE });
  }

  addSpace(label = 'P-3', note = null) {
    return this.sendRequest('POST', '/spaces', { label, note });
  }

  shareSpace(space, { start, end = '17:00' } = {}) {
    return this.sendRequest('POST', '/windows', { spaceId: space.id, ...buildPeriod(start, end) });
  }

  reserveWindow(window, { start, end = '12:00' } = {}) {
    return this.sendRequest('POST', '/reservations', {
      windowId: window.id,
      ...buildPeriod(start, end),
    });
  }

  requestSpace({ start, end }) {
    return this.sendRequest('POST', '/space-requests', buildPeriod(start, end));
  }
}

module.exports = { ApiUser };
