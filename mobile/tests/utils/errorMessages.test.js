import openApi from '../../../server/openapi.json';
import { ApiError, NETWORK_FAILURE, TIMEOUT } from '../../api/errors';
import { getErrorMessage, getMessageForCode } from '../../utils/errorMessages';
import { ANA } from '../support/factories';

// Only a defect causes these, so the user can do nothing but retry.
const DEFECT_CODES = ['route_not_found', 'method_not_allowed', 'internal_error'];
// Device registration fails silently, because delivery does not depend on it.
const SILENT_CODES = ['device_limit_reached'];
const USER_FACING_CODES = [
  ...openApi.components.schemas.ErrorCode.enum,
  NETWORK_FAILURE,
  TIMEOUT,
].filter((code) => ![...DEFECT_CODES, ...SILENT_CODES].includes(code));

function describeError(body) {
  return getErrorMessage(new ApiError({ message: 'technical message', ...body }));
}

test.each(USER_FACING_CODES)('%s has a message of its own', (code) => {
  const message = getMessageForCode(code, { owner: ANA, retryAfterSeconds: 60 });

  expect(message).toMatch(/^[A-Z]/);
  expect(message).not.toMatch(/undefined|NaN|_/);
});

test.each([...DEFECT_CODES, 'code_of_a_newer_server'])('%s gets the general message', (code) => {
  expect(describeError({ code })).toBe('Something went wrong. Try again.');
});

test.each([
  ['invite_code_not_found', 'Code not recognised', {}],
  ['reservation_conflict', 'Just taken', {}],
  ['end_too_far_ahead', '14 days', {}],
  ['reservation_limit_reached', '2 reservations', {}],
  ['space_label_taken', 'Ana (apt\u00a012)', { owner: ANA }],
  ['join_locked', '10 minutes', { retryAfterSeconds: 600 }],
  ['rate_limited', '1 minute.', { retryAfterSeconds: 5 }],
])('%s says "%s"', (code, expectedText, details) => {
  expect(describeError({ code, details })).toContain(expectedText);
});

test.each([
  ['invalid_email', 'Enter an e-mail address'],
  ['uuid_parsing', "Something here isn't valid"],
])('a validation error with the field reason %s says "%s"', (reason, expectedText) => {
  expect(describeError({ code: 'validation_failed', fieldErrors: { field: reason } })).toContain(
    expectedText,
  );
});
