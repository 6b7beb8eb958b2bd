import { create } from 'zustand';

/**
 * Each recovery refetches. If the server fails only some requests, their responses switch
 * between unreachable and reachable, which without this interval would be a request loop.
 */
const MIN_RECOVERY_INTERVAL_MS = 2_500;

export const useConnectionStore = create(() => ({
  hasNetwork: true,
  isServerReachable: true,
  isInForeground: true,
  /** The earliest `performance.now()` at which the server can count as reachable again. */
  minRecoveryTime: 0,
}));

export function useIsOffline() {
  return useConnectionStore((state) => !state.hasNetwork || !state.isServerReachable);
}

export function setServerReachable(isServerReachable) {
  const state = useConnectionStore.getState();
  if (isServerReachable === state.isServerReachable) return;
  if (!isServerReachable) {
    useConnectionStore.setState({ isServerReachable });
  } else if (performance.now() >= state.minRecoveryTime) {
    const minRecoveryTime = performance.now() + MIN_RECOVERY_INTERVAL_MS;
    useConnectionStore.setState({ isServerReachable, minRecoveryTime });
  }
}
