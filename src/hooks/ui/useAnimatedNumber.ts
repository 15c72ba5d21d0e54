import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useTheme } from '../../theme/Theme';

const DURATION_MS = 700;

/** Eases towards `target`. It re-renders on every frame, so call it in a leaf component. */
export function useAnimatedNumber(target: number, initialValue = 0): number {
  const { isMotionReduced } = useTheme();
  const [animatedValue] = useState(() => new Animated.Value(initialValue));
  const [currentValue, setCurrentValue] = useState(initialValue);

  useEffect(() => {
    if (isMotionReduced) return;
    const listenerId = animatedValue.addListener(({ value }) => setCurrentValue(value));
    const animation = Animated.timing(animatedValue, {
      toValue: target,
      duration: DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    });
    animation.start();
    return () => {
      animation.stop();
      animatedValue.removeListener(listenerId);
    };
  }, [animatedValue, isMotionReduced, target]);

  return isMotionReduced ? target : currentValue;
}
