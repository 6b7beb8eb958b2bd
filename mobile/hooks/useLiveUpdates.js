import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import { useConnectionStore, useIsOffline } from '../stores/connectionStore';
import { useUserId } from '../stores/sessionStore';

/** Keeps the event socket open while the app is in use, and refetches on each event or push. */
export function useLiveUpdates() {
  const { eventSocket, pushGateway } = useServices();
  const queryClient = useQueryClient();
  const isSignedIn = useUserId() !== null;
  const isOffline = useIsOffline();
  const isInForeground = useConnectionStore((state) => state.isInForeground);
  const shouldConnect = isSignedIn && isInForeground && !isOffline;

  useEffect(() => {
    if (!shouldConnect) return undefined;
    eventSocket.connect();
    return eventSocket.disconnect;
  }, [eventSocket, shouldConnect]);

  useEffect(
    () => eventSocket.subscribe(() => queryClient.invalidateQueries()),
    [eventSocket, queryClient],
  );

  useEffect(
    () =>
      pushGateway.onMessage(() => {
        // A push usually follows a socket event, whose refetch is still in flight.
        queryClient.invalidateQueries({}, { cancelRefetch: false });
      }),
    [pushGateway, queryClient],
  );
}
