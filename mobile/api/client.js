import { jwtDecode } from 'jwt-decode';

import { ApiError } from './errors';

const EXPIRY_MARGIN_MS = 30_000;

/** Adds the Bearer token to requests, and refreshes it once for any number of waiting requests. */
export function createApiClient({ sendRequest, session, getServerTime }) {
  /** The refreshes in flight, by refresh token. */
  const pendingRefreshes = new Map();

  function requireTokens() {
    const tokens = session.getTokens();
    if (!tokens) throw new ApiError({ code: 'invalid_token', message: 'no user is signed in' });
    return tokens;
  }

  async function fetchAccessToken(refreshToken) {
    // The user can sign out, and another sign in, while the refresh is in flight.
    const isCurrentSession = () => session.getTokens()?.refreshToken === refreshToken;
    try {
      const tokens = await sendRequest('POST', '/auth/refresh', { body: { refreshToken } });
      if (isCurrentSession()) await session.saveTokens(tokens);
      return tokens.accessToken;
    } catch (error) {
      if (error.code === 'invalid_token' && isCurrentSession()) await session.endSession('expired');
      throw error;
    } finally {
      pendingRefreshes.delete(refreshToken);
    }
  }

  async function refreshAccessToken({ accessToken, refreshToken } = requireTokens()) {
    const current = requireTokens();
    const isAlreadyRefreshed =
      current.refreshToken === refreshToken && current.accessToken !== accessToken;
    if (isAlreadyRefreshed) return current.accessToken;
    if (!pendingRefreshes.has(refreshToken)) {
      pendingRefreshes.set(refreshToken, fetchAccessToken(refreshToken));
    }
    return pendingRefreshes.get(refreshToken);
  }

  async function getAccessToken(tokens = requireTokens()) {
    const expiresAt = jwtDecode(tokens.accessToken).exp * 1000;
    const isExpiring = expiresAt - EXPIRY_MARGIN_MS <= getServerTime();
    return isExpiring ? refreshAccessToken(tokens) : tokens.accessToken;
  }

  /**
   * @param {'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} method
   * @param {keyof import('./schema').paths} path
   * @param {{ params?: object, body?: object }} [options]
   */
  async function sendAuthenticatedRequest(method, path, options) {
    const sendWithToken = (accessToken) =>
      sendRequest(method, path, {
        ...options,
        headers: { Authorization: `Bearer ${accessToken}` },
      });
    const tokens = requireTokens();
    const accessToken = await getAccessToken(tokens);
    try {
      return await sendWithToken(accessToken);
    } catch (error) {
      if (error.code !== 'invalid_token') throw error;
      return sendWithToken(await refreshAccessToken({ ...tokens, accessToken }));
    }
  }

  return {
    sendRequest: sendAuthenticatedRequest,
    sendAnonymousRequest: sendRequest,
    getAccessToken,
    refreshAccessToken,
  };
}
