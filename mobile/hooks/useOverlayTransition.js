import { useEffect, useRef, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { useServices } from '../context/ServicesContext';
import { useIsMotionReduced } from '../stores/motionStore';
import { TRANSITION_DURATION_MS } from '../theme';

/**
 * While `isVisible`, animates `progress` to 1 and then moves the screen reader's focus to
 * `titleRef`. Otherwise it animates to 0 and then calls `onHidden`.
 */
export function useOverlayTransition(isVisible, onHidden) {
  const { screenReader } = useServices();
  const titleRef = useRef(null);
  const isMotionReduced = useIsMotionReduced();
  const [progress] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0));
  const duration = isMotionReduced ? 0 : TRANSITION_DURATION_MS;

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: isVisible ? 1 : 0,
      duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start(({ finished }) => {
      if (!finished) return;
      if (!isVisible) onHidden();
      else if (titleRef.current) screenReader.moveFocus(titleRef.current);
    });
    return animation.stop;
  }, [duration, isVisible, onHidden, progress, screenReader]);

  return { progress, titleRef };
}
