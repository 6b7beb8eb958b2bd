import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useTheme } from 'react-native-paper';

import { TRANSITION_DURATION_MS } from '../theme';

/** Returns a value that animates to 1 while `isVisible`, and else to 0 and then calls `onHidden`. */
export function useTransitionProgress(isVisible, onHidden) {
  const [progress] = useState(() => new Animated.Value(0));
  // Paper sets the scale to 0 when the user has asked for reduced motion.
  const duration = TRANSITION_DURATION_MS * useTheme().animation.scale;

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: isVisible ? 1 : 0,
      duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start(({ finished }) => {
      if (finished && !isVisible) onHidden();
    });
    return animation.stop;
  }, [duration, isVisible, onHidden, progress]);

  return progress;
}
