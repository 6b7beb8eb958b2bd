/** One phone's connection to the API. A `request` is a method and a path, such as "GET /me". */
class Network {
  constructor(page, apiUrl) {
    this.page = page;
    this.apiPattern = `${apiUrl}/**`;
  }

  async setAirplaneMode(isOn) {
    await this.page.context().setOffline(isOn);
  }

  /** Like airplane mode from the next start on, except that the app's own bundle still loads. */
  async disconnectAtNextStart() {
    await this.page.addInitScript(() =>
      Object.defineProperty(navigator, 'onLine', { value: false }),
    );
    await this.blockServer();
  }

  async blockServer() {
    await this.page.route(this.apiPattern, (route) => route.abort());
  }

  /** Undoes blockServer and every interception. */
  async restoreServer() {
    await this.page.unroute(this.apiPattern);
  }

  async interceptRequests(request, handleRoute) {
    await this.page.route(this.apiPattern, (route) =>
      describeRequest(route.request()) === request ? handleRoute(route) : route.fallback(),
    );
  }

  failRequests(request, failure) {
    return this.interceptRequests(request, (route) => this.failRoute(route, failure));
  }

  failRoute(route, { status = 500, code = 'internal_error' } = {}) {
    const message = `${describeRequest(route.request())} fails in this test`;
    return route.fulfill({ status, json: { code, message } });
  }

  /** Holds the next matching request. The returned function waits for it and returns its route. */
  async holdNextRequest(request) {
    let resolveRoute;
    const heldRoute = new Promise((resolve) => {
      resolveRoute = resolve;
    });
    let isHeld = false;
    await this.interceptRequests(request, (route) => {
      if (isHeld) return route.fallback();
      isHeld = true;
      return resolveRoute(route);
    });
    return () => heldRoute;
  }

  /** Returns an array that receives each matching request from now on. */
  recordRequests(request) {
    const requests = [];
    this.page.on('request', (sentRequest) => {
      if (describeRequest(sentRequest) === request) requests.push(sentRequest);
    });
    return requests;
  }

  waitForResponse(request) {
    return this.page.waitForResponse((response) => describeRequest(response.request()) === request);
  }

  /** Waits until the requests that follow the app's start have stopped. */
  async waitUntilIdle() {
    await this.page.waitForLoadState('networkidle', { timeout: 30_000 });
  }
}

function describeRequest(request) {
  return `${request.method()} ${new URL(request.url()).pathname}`;
}

module.exports = { Network };
