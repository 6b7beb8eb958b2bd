export const NETWORK_FAILURE = 'network_failure';
export const TIMEOUT = 'timeout';

/** A failed request. `code` is the server's error code, NETWORK_FAILURE or TIMEOUT. */
export class ApiError extends Error {
  /** @param {import('./schema').components['schemas']['ErrorResponse']} body */
  constructor({ code, message, fieldErrors, details }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.fieldErrors = fieldErrors ?? {};
    this.details = details ?? {};
  }
}

const RETRYABLE_CODES = [NETWORK_FAILURE, TIMEOUT, 'service_unavailable', 'internal_error'];

/** Returns whether the request failed without a refusal, so that repeating it can succeed. */
export function isRetryableError(error) {
  return RETRYABLE_CODES.includes(error?.code);
}
