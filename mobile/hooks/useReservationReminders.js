import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import { scheduleReminders } from '../services/reminders';
import { useBuilding } from '../stores/buildingStore';
import { useClockStore } from '../stores/clockStore';
import { useNotificationPermissionQuery } from './notifications';
import { useReservationsQuery } from './reservations';

/** Keeps one reminder scheduled on the phone for the end of each active reservation. */
export function useReservationReminders() {
  const { localNotifications } = useServices();
  const reservations = useReservationsQuery().data;
  const isPermitted = useNotificationPermissionQuery().data === 'granted';
  const { timeZone } = useBuilding();
  // Reminders fire by the phone's clock, so a new offset reschedules them.
  const offsetMs = useClockStore((state) => state.offsetMs);

  useEffect(() => {
    if (!reservations || !isPermitted) return;
    scheduleReminders(localNotifications, reservations, timeZone);
  }, [reservations, isPermitted, timeZone, offsetMs, localNotifications]);
}
