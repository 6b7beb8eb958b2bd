import { useBuildingStore } from '../stores/buildingStore';
import { persistBuildingLists } from './queryCache';
import { scheduleReminders } from './reminders';

async function fetchReservations(api) {
  try {
    return await api.sendRequest('GET', '/reservations');
  } catch (error) {
    if (error.code === 'membership_required') return [];
    throw error;
  }
}

/** Delivers new notifications and updates reminders and offline data, without a rendered app. */
export async function runBackgroundUpdate({ api, localNotifications, pushGateway, session }) {
  await session.restoreSession();
  const { building } = useBuildingStore.getState();
  if (!building || (await localNotifications.getPermissionStatus()) !== 'granted') return;
  await pushGateway.deliverNewMessages();
  const reservations = await fetchReservations(api);
  await scheduleReminders(localNotifications, reservations, building.timeZone);
  const notifications = await api.sendRequest('GET', '/notifications');
  await persistBuildingLists(building.id, { reservations, notifications });
}
