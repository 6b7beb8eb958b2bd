// In the app a time is a number of milliseconds since the epoch. The API uses ISO 8601 strings.
import limits from '../api/limits.json';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const STEP_MS = limits.TIME_STEP_MINUTES * MINUTE_MS;
export const MIN_DURATION_MS = limits.MIN_DURATION_MINUTES * MINUTE_MS;
export const MAX_LEAD_TIME_MS = limits.MAX_DAYS_AHEAD * 24 * HOUR_MS;

export function floorToStep(time) {
  return Math.floor(time / STEP_MS) * STEP_MS;
}

export function ceilToStep(time) {
  return Math.ceil(time / STEP_MS) * STEP_MS;
}

export function clampTime(time, minTime = -Infinity, maxTime = Infinity) {
  return Math.min(Math.max(time, minTime), maxTime);
}

export function parsePeriod({ startAt, endAt }) {
  return { startAt: Date.parse(startAt), endAt: Date.parse(endAt) };
}

/** Returns whether a window, reservation or request from the API has begun. */
export function hasStarted({ startAt }, now) {
  return Date.parse(startAt) <= now;
}

export function serializeTime(time) {
  return new Date(time).toISOString();
}

/** Omits a start that is not in the future, which the server reads as now by its own clock. */
export function serializePeriod({ startAt, endAt }, now) {
  return {
    startAt: startAt > now ? serializeTime(startAt) : undefined,
    endAt: serializeTime(endAt),
  };
}
