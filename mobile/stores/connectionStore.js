import { create } from 'zustand';

export const useConnectionStore = create(() => ({
  hasNetwork: true,
  isServerReachable: true,
  isInForeground: true,
}));

export function useIsOffline() {
  return useConnectionStore((state) => !state.hasNetwork || !state.isServerReachable);
}

export function setServerReachable(isServerReachable) {
  useConnectionStore.setState({ isServerReachable });
}
