import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import { getDeviceId } from '../services/deviceId';
import { scheduleReminders } from '../services/reminders';
import { useBuilding } from '../stores/buildingStore';
import { useClockStore } from '../stores/clockStore';
import { useIsOffline } from '../stores/connectionStore';
import { useNotificationPermissionQuery } from './notifications';
import { useReservationsQuery } from './reservations';

/** Asks a member for permission and registers the phone. The app works if either fails. */
export function usePushRegistration() {
  const { localNotifications, platform, pushGateway } = useServices();
  const isOffline = useIsOffline();
  const { refetch: refetchPermission } = useNotificationPermissionQuery();
  const { mutate: requestPermission } = useMutation({
    mutationFn: () => localNotifications.requestPermission(),
    onSettled: () => refetchPermission(),
  });
  const { mutate: registerDevice } = useMutation({
    mutationFn: async () => pushGateway.register(await getDeviceId(), platform, null),
  });

  useEffect(() => requestPermission(), [requestPermission]);

  useEffect(() => {
    if (!isOffline) registerDevice();
  }, [isOffline, registerDevice]);
}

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
