import { formatNeighbour } from './text';
import { formatTime } from './timeFormat';

/** Returns the two lines that describe an own space, and the theme colour of the first. */
export function describeSpaceState({ state, window, recurrenceRule }, clock) {
  if (state === 'idle') {
    const detail = recurrenceRule?.isPaused ? 'Weekly schedule paused' : 'Not shared right now';
    return { title: 'Idle', detail, color: 'onSurface' };
  }
  const formatTimestamp = (timestamp) => formatTime(Date.parse(timestamp), clock);
  const [reservation] = window.reservations;
  const end = formatTimestamp(window.endAt);
  if (state === 'reserved') {
    return {
      title: `Reserved by ${formatNeighbour(reservation.holder)}`,
      detail: `Until ${formatTimestamp(reservation.endAt)} · shared until ${end}`,
      color: 'primary',
    };
  }
  const next =
    reservation &&
    `Next: ${formatNeighbour(reservation.holder)}, ${formatTimestamp(reservation.startAt)}`;
  if (state === 'scheduled') {
    return {
      title: `Shared from ${formatTimestamp(window.startAt)}`,
      detail: next ?? `Until ${end}`,
      color: 'freeLater',
    };
  }
  return {
    title: `Shared until ${end}`,
    detail: next ?? 'Idle, no reservations',
    color: 'freeNow',
  };
}

/** Returns whether the space's window is a day of its weekly schedule with the given `status`. */
export function hasOccurrenceWindow({ window }, status) {
  return window?.status === status && window.occurrenceDate !== null;
}

/** Adds to `message` that a change to the schedule leaves the day in progress as it is. */
export function describeScheduleChange(message, space, clock) {
  if (!hasOccurrenceWindow(space, 'open')) return message;
  return `${message}. ${space.label} stays shared until ${formatTime(Date.parse(space.window.endAt), clock)}.`;
}
