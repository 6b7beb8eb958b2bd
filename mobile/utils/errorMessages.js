import limits from '../api/limits.json';
import { formatCount, formatNeighbour } from './text';

function formatRetryDelay({ retryAfterSeconds }) {
  return formatCount(Math.ceil(retryAfterSeconds / 60), 'minute');
}

/** The user's words for each error code. A function receives the error's details. */
const MESSAGES = {
  network_failure: "Can't reach Nextbay. Check your connection and try again.",
  timeout: 'That took too long. Please try again.',
  service_unavailable: "Nextbay isn't available right now. Try again in a moment.",
  validation_failed: "Something here isn't valid. Check it and try again.",
  body_too_large: "That's more text than Nextbay can store.",
  rate_limited: (details) => `Too many attempts. Try again in ${formatRetryDelay(details)}.`,

  invalid_credentials: 'Wrong e-mail or password.',
  invalid_token: 'Please sign in again.',
  invalid_reset_code: 'That code is wrong or has expired. Check it, or send a new one.',
  email_taken: 'This e-mail already has an account. Sign in instead.',
  invalid_email: 'Enter an e-mail address like name@example.com.',
  invalid_characters: 'Use one line of ordinary text.',
  string_too_short: 'Fill this in.',
  string_too_long: 'This is too long.',
  unknown_time_zone:
    "Nextbay doesn't know this time zone. Check your phone's date and time settings.",

  forbidden: "That's no longer available.",
  membership_required: "You're no longer a member of this building.",
  admin_required: "Only the building's admin can do that.",
  admin_transfer_required: 'Make another member admin before you leave.',
  already_member: 'Leave your current building before you join another.',
  invite_code_not_found: 'Code not recognised',
  join_locked: (details) =>
    `Too many wrong codes. Joining is locked for ${formatRetryDelay(details)}.`,

  space_label_taken: ({ owner }) => `${formatNeighbour(owner)} has already listed this space.`,
  space_limit_reached: `You can list up to ${limits.MAX_SPACES_PER_MEMBER} spaces.`,
  space_has_window: 'This space is already shared. Change the time or end sharing first.',
  window_closed: 'This space is no longer shared.',
  window_too_short: `Share for more than ${limits.MIN_DURATION_MINUTES} minutes.`,
  start_in_past: 'That start time has passed. Choose a later one.',
  end_in_past: 'That end time has passed. Choose a later one.',
  end_too_far_ahead: `You can share up to ${limits.MAX_DAYS_AHEAD} days ahead.`,
  occurrence_reserved:
    "A neighbour has reserved your weekly schedule's next day. Change its time or skip that day first.",
  recurrence_rule_not_found: 'This space no longer has a weekly schedule.',
  date_not_scheduled: 'That day is no longer in the schedule.',

  reservations_unconfirmed: 'The reservations have just changed. Check the list and confirm again.',
  displaced_dates_unconfirmed: 'Your weekly schedule has just changed. Close this and share again.',
  own_space: "You can't reserve your own space.",
  reservation_conflict: 'Just taken. A neighbour reserved that time a moment ago.',
  reservation_limit_reached: `You can hold ${limits.MAX_ACTIVE_RESERVATIONS} reservations at a time. Cancel one or wait until one ends.`,
  reservation_too_short: `Choose at least ${limits.MIN_DURATION_MINUTES} minutes.`,
  reservation_outside_window: "The space isn't shared for all of that time.",
  reservation_not_active: 'This reservation is already over.',
  reservation_not_started: "This reservation hasn't started yet.",
  space_request_limit_reached: `You can have ${limits.MAX_OPEN_SPACE_REQUESTS} open requests. Withdraw one first.`,
};

const DEFAULT_MESSAGE = 'Something went wrong. Try again.';

/** `code` is an error code, or the reason code of one field. */
export function getMessageForCode(code, details) {
  const message = MESSAGES[code];
  return typeof message === 'function' ? message(details) : message;
}

export function getErrorMessage(error) {
  const [fieldCode] = Object.values(error.fieldErrors ?? {});
  return (
    getMessageForCode(fieldCode, error.details) ??
    getMessageForCode(error.code, error.details) ??
    DEFAULT_MESSAGE
  );
}
