import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import { getDeviceId } from '../services/deviceId';
import { useIsOffline } from '../stores/connectionStore';
import { useNotificationPermissionQuery } from './notifications';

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
