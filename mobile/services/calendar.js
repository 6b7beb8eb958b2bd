import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

/** The dialog opens without a permission on Android, and on iOS from version 17. */
function isPermissionRequired() {
  return Platform.OS === 'ios' && Number.parseInt(Platform.Version, 10) < 17;
}

/** Opens the system's own dialog, filled in. Resolves to true if the system reports a save. */
export async function addEvent({ title, notes, startAt, endAt, timeZone }) {
  if (isPermissionRequired()) await requestCalendarPermissionsAsync();
  const { action } = await createEventInCalendarAsync({
    title,
    notes,
    timeZone,
    startDate: new Date(startAt),
    endDate: new Date(endAt),
  });
  return action === 'saved';
}
