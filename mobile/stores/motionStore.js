import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const useMotionStore = create(() => ({ isMotionReduced: false }));

export function useIsMotionReduced() {
  return useMotionStore((state) => state.isMotionReduced);
}

/** Follows the phone's reduced motion setting. Returns the function that stops following it. */
export function watchMotionSetting() {
  const setMotionReduced = (isMotionReduced) => useMotionStore.setState({ isMotionReduced });
  AccessibilityInfo.isReduceMotionEnabled().then(setMotionReduced);
  const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setMotionReduced);
  return () => subscription.remove();
}
