import { useBuildingStore } from '../stores/buildingStore';
import { scheduleReminders } from './reminders';

async function fetchReservations(api) {
  try {
    return await api.sendRequest('GET', '/reservations');
  } catch (error) {
    if (error.code === 'membership_required') return [];
    throw error;
  }
}

/** Delivers new notifications and updates the reminders. It runs without a rendered app. */
export async function runBackgroundUpdate({ api, localNotifications, pushGateway, session }) {
  await session.restoreSession();
  const { building } = useBuildingStore.getState();
  if (!building || (await localNotifications.getPermissionStatus()) !== 'granted') return;
  await pushGateway.deliverNewMessages();
  await scheduleReminders(localNotifications, await fetchReservations(api), building.timeZone);
}
