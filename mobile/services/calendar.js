import { createEventInCalendarAsync } from 'expo-calendar/legacy';

/** Opens the system's own dialog, filled in. Resolves to true if the system reports a save. */
export async function addEvent({ title, notes, startAt, endAt, timeZone }) {
  const { action } = await createEventInCalendarAsync({
    title,
    notes,
    timeZone,
    startDate: new Date(startAt),
    endDate: new Date(endAt),
  });
  return action === 'saved';
}
