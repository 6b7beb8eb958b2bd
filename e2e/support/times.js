const { DateTime } = require('luxon');

const TIME_ZONE = 'Europe/Berlin';
const TODAY = '2027-01-13'; // A Wednesday.

/** Expands "17:00" (on TODAY) or "2027-01-16 09:00" to a local ISO 8601 time. */
function expandLocalTime(text) {
  return (text.includes(' ') ? text : `${TODAY} ${text}`).replace(' ', 'T');
}

/** Like expandLocalTime, with the offset of the building's time zone. */
function parseLocalTime(text) {
  return DateTime.fromISO(expandLocalTime(text), { zone: TIME_ZONE }).toISO();
}

/** Formats milliseconds since the epoch as "17:00" in the building's time zone. */
function formatLocalTime(time) {
  return DateTime.fromMillis(time, { zone: TIME_ZONE }).toFormat('HH:mm');
}

module.exports = { TIME_ZONE, expandLocalTime, formatLocalTime, parseLocalTime };
