import createClient from 'openapi-fetch';

import { ApiError, NETWORK_FAILURE, TIMEOUT } from './errors';

export const REQUEST_TIMEOUT_MS = 10_000;

/** Returns a function that sends one request and resolves to its body or throws ApiError. */
export function createTransport({ apiUrl, fetch, onServerTime, onReachabilityChange }) {
  /** @type {import('openapi-fetch').Client<import('./schema').paths>} */
  const client = createClient({ baseUrl: apiUrl, fetch });

  async function fetchWithTimeout(method, path, options) {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      return await client.request(method, path, { ...options, signal: controller.signal });
    } catch (error) {
      const code = controller.signal.aborted ? TIMEOUT : NETWORK_FAILURE;
      // One slow write does not mean offline: that would disable the button that retries it.
      if (code === NETWORK_FAILURE || method === 'GET') onReachabilityChange(false);
      throw new ApiError({ code, message: `${method} ${path} failed: ${error.message}` });
    } finally {
      clearTimeout(timer);
    }
  }

  return async function sendRequest(method, path, options) {
    const { data, error, response } = await fetchWithTimeout(method, path, options);
    // An error without a code comes from a proxy or a captive portal, not from the API.
    const isApiResponse = response.ok || Boolean(error?.code);
    onReachabilityChange(isApiResponse && response.status !== 503);
    if (!isApiResponse) {
      const message = `${method} ${path} returned status=${response.status} without an error code`;
      throw new ApiError({ code: NETWORK_FAILURE, message });
    }
    const serverTime = response.headers.get('X-Server-Time');
    if (serverTime) onServerTime(Date.parse(serverTime));
    if (!response.ok) throw new ApiError(error);
    return data;
  };
}
