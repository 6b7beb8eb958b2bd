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
    this.id = JSON.parse(Buffer.from(tokens.accessToken.split('.')[1], 'base64url')).sub;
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

  getBuilding(building) {
    return this.sendRequest('GET', `/buildings/${building.id}`);
  }

  removeMember(building, member) {
    return this.sendRequest(
      'DELETE',
      `/buildings/${building.id}/members/${member.id}?regenerateCode=false`,
    );
  }

  /** Revokes the sign-in that this user's phones share. */
  revokeSignIn() {
    return this.server.sendRequest('POST', '/auth/logout', this.tokens);
  }

  addSpace(label = 'P-3', note = null) {
    return this.sendRequest('POST', '/spaces', { label, note });
  }

  shareSpace(space, { start, end = '17:00' } = {}) {
    return this.sendRequest('POST', '/windows', { spaceId: space.id, ...buildPeriod(start, end) });
  }

  async shareNewSpace(label, period) {
    return this.shareSpace(await this.addSpace(label), period);
  }

  changeWindowEnd(window, end, confirmedReservations = []) {
    return this.sendRequest('PATCH', `/windows/${window.id}`, {
      endAt: parseLocalTime(end),
      confirmedReservationIds: confirmedReservations.map(({ id }) => id),
    });
  }

  endWindow(window, confirmedReservations = []) {
    return this.sendRequest('POST', `/windows/${window.id}/end`, {
      confirmedReservationIds: confirmedReservations.map(({ id }) => id),
    });
  }

  /** Sets a schedule from Monday to Friday, and returns the window of its next day. */
  async setSchedule(space, { startTime = '14:00', endTime = '18:00' } = {}) {
    const rule = { weekdays: [1, 2, 3, 4, 5], startTime, endTime };
    await this.sendRequest('PUT', `/spaces/${space.id}/recurrence-rule`, rule);
    return (await this.listSpaces()).find(({ id }) => id === space.id).window;
  }

  listSpaces() {
    return this.sendRequest('GET', '/spaces');
  }

  listWindows() {
    return this.sendRequest('GET', '/windows?open=1&scheduled=1');
  }

  listReservations() {
    return this.sendRequest('GET', '/reservations');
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
