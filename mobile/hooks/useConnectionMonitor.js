import NetInfo from '@react-native-community/netinfo';
import { focusManager, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../context/ServicesContext';
import { startMinuteTimer } from '../stores/clockStore';
import { useConnectionStore } from '../stores/connectionStore';

const HEALTH_CHECK_INTERVAL_MS = 3_000;

/** Tracks the network, the server and the foreground state, and refetches when they return. */
export function useConnectionMonitor() {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const { hasNetwork, isServerReachable, isInForeground } = useConnectionStore();

  useEffect(
    () =>
      NetInfo.addEventListener(({ isConnected }) =>
        useConnectionStore.setState({ hasNetwork: isConnected !== false }),
      ),
    [],
  );

  useEffect(() => {
    function handleAppState(appState) {
      useConnectionStore.setState({ isInForeground: appState !== 'background' });
      focusManager.setFocused(appState !== 'background');
    }
    handleAppState(AppState.currentState);
    const subscription = AppState.addEventListener('change', handleAppState);
    return () => subscription.remove();
  }, []);

  useEffect(() => (isInForeground ? startMinuteTimer() : undefined), [isInForeground]);

  useEffect(() => {
    if (hasNetwork && isServerReachable)
      queryClient.invalidateQueries({}, { cancelRefetch: false });
  }, [hasNetwork, isServerReachable, queryClient]);

  // The transport records the outcome of every request, so the response itself is not needed.
  useQuery({
    queryKey: ['health'],
    queryFn: () => api.sendAnonymousRequest('GET', '/health'),
    enabled: hasNetwork && !isServerReachable,
    refetchInterval: HEALTH_CHECK_INTERVAL_MS,
    // Static initial data delays the first check by one interval, which prevents a request loop.
    initialData: null,
    staleTime: 'static',
  });
}
