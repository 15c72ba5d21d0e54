import { useCallback, useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useTheme } from '../../theme/Theme';

const DURATION_MS = 240;

interface Transition {
  /** Rises from 0 to 1 on mount. With Reduce Motion it stays at 1. */
  progress: Animated.Value;
  /** Returns `progress` to 0, then calls `onEnd`. */
  startExit: (onEnd: () => void) => void;
}

export function useMountTransition(): Transition {
  const { isMotionReduced } = useTheme();
  const [progress] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0));

  const animateTo = useCallback(
    (toValue: number, onEnd?: () => void) => {
      if (isMotionReduced) return onEnd?.();
      const easing = Easing.out(Easing.cubic);
      const options = { toValue, duration: DURATION_MS, easing, useNativeDriver: true };
      Animated.timing(progress, options).start(({ finished }) => finished && onEnd?.());
    },
    [isMotionReduced, progress],
  );
  useEffect(() => animateTo(1), [animateTo]);

  return { progress, startExit: (onEnd) => animateTo(0, onEnd) };
}
