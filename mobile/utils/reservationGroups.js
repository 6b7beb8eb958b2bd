import { parsePeriod } from './timeSteps';

const PAST_STATUS_LABELS = { cancelled: 'Cancelled', voided: 'Ended by owner' };

/**
 * Groups reservations by `now`, so that they advance without a refetch, offline too.
 * `reservations` and `past` are latest first. `running` and `upcoming` are earliest first.
 */
export function groupReservations(reservations, now) {
  const groups = { running: [], upcoming: [], past: [] };
  for (const reservation of reservations) {
    const { startAt, endAt } = parsePeriod(reservation);
    if (reservation.status !== 'active' || endAt <= now) groups.past.push(reservation);
    else if (startAt <= now) groups.running.unshift(reservation);
    else groups.upcoming.unshift(reservation);
  }
  return groups;
}

export function formatPastStatus({ status }) {
  return PAST_STATUS_LABELS[status] ?? 'Completed';
}
