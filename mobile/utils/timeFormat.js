import { DateTime } from 'luxon';

import { capitalizeText } from './text';
import { HOUR_MS, MINUTE_MS } from './timeSteps';

/** @typedef {{ now: number, timeZone: string }} BuildingClock */

const DAYS_PER_WEEK = 7;
const RELATIVE_DAY_NAMES = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };
const DATE_FORMAT = 'ccc d LLL';

/**
 * Uses the phone's zone if the phone does not know `timeZone`. Hermes on iOS rejects aliases that
 * another phone can have reported for the building.
 */
export function convertToZonedTime(time, timeZone) {
  const phoneTime = DateTime.fromMillis(time, { locale: 'en-US' });
  const zonedTime = phoneTime.setZone(timeZone);
  return zonedTime.isValid ? zonedTime : phoneTime;
}

/** Returns the number of calendar days from today to `time`, in the building's time zone. */
function getDayOffset(time, { now, timeZone }) {
  const convertToUtcDate = ({ year, month, day }) => DateTime.utc(year, month, day);
  return convertToUtcDate(convertToZonedTime(time, timeZone)).diff(
    convertToUtcDate(convertToZonedTime(now, timeZone)),
    'days',
  ).days;
}

/** "17:00" */
export function formatClockTime(time, { timeZone }) {
  return convertToZonedTime(time, timeZone).toFormat('HH:mm');
}

/** "today 17:00", "tomorrow 01:00", "Sat 09:00" or "Sat 23 Jan, 09:00" */
export function formatDayAndTime(time, clock) {
  const dayOffset = getDayOffset(time, clock);
  if (dayOffset in RELATIVE_DAY_NAMES)
    return `${RELATIVE_DAY_NAMES[dayOffset]} ${formatClockTime(time, clock)}`;
  const isThisWeek = dayOffset > 0 && dayOffset < DAYS_PER_WEEK;
  return convertToZonedTime(time, clock.timeZone).toFormat(
    isThisWeek ? 'ccc HH:mm' : `${DATE_FORMAT}, HH:mm`,
  );
}

/** Like formatDayAndTime, but today is implied: "17:00" or "tomorrow 01:00". */
export function formatTime(time, clock) {
  return getDayOffset(time, clock) === 0
    ? formatClockTime(time, clock)
    : formatDayAndTime(time, clock);
}

/** "today 14:00 – 19:00" or "Sat 09:00 – Sun 20:00" */
export function formatTimeRange({ startAt, endAt }, clock) {
  const isSameDay = getDayOffset(startAt, clock) === getDayOffset(endAt, clock);
  const formatEnd = isSameDay ? formatClockTime : formatDayAndTime;
  return `${formatDayAndTime(startAt, clock)} – ${formatEnd(endAt, clock)}`;
}

/** formatTimeRange for the start of a line: "Today 14:00 – 19:00". */
export function formatPeriodTitle(period, clock) {
  return capitalizeText(formatTimeRange(period, clock));
}

/** "until 17:00" for a period that has begun, else the whole range. */
export function formatRemainingPeriod(period, clock) {
  return period.startAt <= clock.now
    ? `until ${formatTime(period.endAt, clock)}`
    : formatTimeRange(period, clock);
}

/** "Mon 18 Jan" for "2027-01-18" */
export function formatIsoDate(isoDate) {
  return DateTime.fromISO(isoDate, { zone: 'utc', locale: 'en-US' }).toFormat(DATE_FORMAT);
}

/** "45 min", "1 h 20 min" or "2 d 3 h" */
export function formatDuration(durationMs) {
  const minuteCount = Math.ceil(durationMs / MINUTE_MS);
  const hourCount = Math.floor(minuteCount / 60);
  const dayCount = Math.floor(hourCount / 24);
  const units =
    dayCount > 0 ? { d: dayCount, h: hourCount % 24 } : { h: hourCount, min: minuteCount % 60 };
  return Object.entries(units)
    .filter(([, count]) => count > 0)
    .map(([unit, count]) => `${count} ${unit}`)
    .join(' ');
}

/** "just now", "5 min ago", "2 h ago" or "9 d ago" */
export function formatAge(time, { now }) {
  const unitMs = [24 * HOUR_MS, HOUR_MS, MINUTE_MS].find((durationMs) => now - time >= durationMs);
  return unitMs ? `${formatDuration(Math.floor((now - time) / unitMs) * unitMs)} ago` : 'just now';
}

/** "New York" for "America/New_York" */
export function formatTimeZone(timeZone) {
  return timeZone.split('/').at(-1).replaceAll('_', ' ');
}

export function getPhoneTimeZone() {
  return DateTime.local().zoneName;
}

export function isPhoneOffsetDifferent({ now, timeZone }) {
  return convertToZonedTime(now, timeZone).offset !== DateTime.fromMillis(now).offset;
}
