import { formatNeighbour } from './text';
import {
  formatPeriodTitle,
  formatTime,
  formatTimeRange,
  isPhoneOffsetDifferent,
} from './timeFormat';
import { MINUTE_MS, parsePeriod } from './timeSteps';

const MAX_SUMMARY_LINES = 4;
const REMINDER_LEAD_MINUTES = 15;

/** Returns the title and body of a notification from the server. */
export function describeNotification(notification, clock) {
  const { kind, spaceLabel: label } = notification;
  const period = parsePeriod(notification);
  const hadBegun = period.startAt <= Date.parse(notification.createdAt);
  const actor = formatNeighbour(notification.actor);
  const end = formatTime(period.endAt, clock);
  const range = formatPeriodTitle(period, clock);

  switch (kind) {
    case 'window_opened': {
      const start = hadBegun ? '' : ` from ${formatTime(period.startAt, clock)}`;
      return { title: `Space ${label} is free${start} until ${end}`, body: 'Tap to reserve it.' };
    }
    case 'reservation_created':
      return { title: `${actor} reserved ${label}`, body: range };
    case 'reservation_changed':
      return { title: `${actor} now has ${label} until ${end}`, body: range };
    case 'reservation_cancelled':
      return { title: `${actor} cancelled a reservation of ${label}`, body: range };
    case 'reservation_completed':
      return { title: `${actor} has left ${label}`, body: 'The space is free again.' };
    case 'reservation_shortened':
      return {
        title:
          period.startAt <= clock.now
            ? `Move your car by ${end}`
            : `Your reservation now ends ${end}`,
        body: `The owner needs ${label} back sooner.`,
      };
    case 'reservation_voided':
      return hadBegun
        ? {
            title: 'Move your car',
            body: `${label} is no longer shared, so your reservation has ended.`,
          }
        : {
            title: 'Your reservation is off',
            body: `${label} is no longer shared for ${formatTimeRange(period, clock)}.`,
          };
    case 'space_requested':
      return { title: `${actor} is looking for a space`, body: range };
    case 'space_request_matched':
      return { title: `${label} is free when you need it`, body: range };
    default:
      // The server can be newer than the installed app.
      return { title: 'News from your building', body: 'Update Nextbay to see it.' };
  }
}

function appendTimeZoneNote(body, clock) {
  return isPhoneOffsetDifferent(clock) ? `${body}\nTimes are in building time.` : body;
}

/** Combines the notifications that arrived together. A lost reservation leads the summary. */
export function buildLocalNotification(notifications, clock) {
  if (notifications.length === 1) {
    const [{ kind, subjectId, startAt, endAt }] = notifications;
    const { title, body } = describeNotification(notifications[0], clock);
    return {
      title,
      body: appendTimeZoneNote(body, clock),
      data: { kind, subjectId, startAt, endAt },
    };
  }
  const getTitle = (notification) => describeNotification(notification, clock).title;
  const alertNotification = notifications.find((notification) => notification.needsDismissal);
  const others = notifications.filter((notification) => notification !== alertNotification);
  return {
    title: alertNotification
      ? getTitle(alertNotification)
      : `${notifications.length} updates from your building`,
    body: appendTimeZoneNote(others.slice(0, MAX_SUMMARY_LINES).map(getTitle).join('\n'), clock),
    data: { kind: 'summary' },
  };
}

/** Returns a reminder for each active reservation whose reminder time is still ahead. */
export function buildReminders(reservations, { now, timeZone }) {
  return reservations
    .filter((reservation) => reservation.status === 'active')
    .map((reservation) => {
      const endAt = Date.parse(reservation.endAt);
      const fireAt = endAt - REMINDER_LEAD_MINUTES * MINUTE_MS;
      const clock = { now: fireAt, timeZone };
      const body = `${reservation.space.label} is yours until ${formatTime(endAt, clock)}. Move your car, or extend.`;
      return {
        fireAt,
        title: `${REMINDER_LEAD_MINUTES} minutes left`,
        body: appendTimeZoneNote(body, clock),
        data: { kind: 'reminder' },
      };
    })
    .filter((reminder) => reminder.fireAt > now);
}
