import { getServerTime, useClockStore } from '../stores/clockStore';
import { buildReminders } from '../utils/notificationText';

/** Replaces the phone's reminders with those of `reservations`, timed by the phone's own clock. */
export function scheduleReminders(localNotifications, reservations, timeZone) {
  const { offsetMs } = useClockStore.getState();
  const reminders = buildReminders(reservations, { now: getServerTime(), timeZone });
  return localNotifications.replaceReminders(
    reminders.map((reminder) => ({ ...reminder, fireAt: reminder.fireAt - offsetMs })),
  );
}
