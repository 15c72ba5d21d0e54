import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Easing, StyleSheet } from 'react-native';
import type { Stamp } from '../../domain/course/courseProgress';
import { useServices } from '../../hooks/ui/useServices';
import { applyOpacity, OPACITY } from '../../theme/colors';
import { GLOW_RADIUS, RADIUS } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';
import { getStampColor, StampPicture } from './StampPicture';

/** The dialog fades in during this delay. */
const DELAY_MS = 250;
const DURATION_MS = 280;
const INITIAL_SCALE = 1.8;

/** Scales down onto its position and then plays a haptic. Reduce Motion leaves only the haptic. */
export function AnimatedStamp({ stamp, size }: { stamp: Stamp; size: number }): ReactNode {
  const { platform } = useServices();
  const { colors, colorScheme, isMotionReduced } = useTheme();
  const [progress] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0));

  useEffect(() => {
    if (isMotionReduced) {
      platform.playHaptic('success');
      return;
    }
    Animated.timing(progress, {
      toValue: 1,
      delay: DELAY_MS,
      duration: DURATION_MS,
      easing: Easing.in(Easing.quad),
      useNativeDriver: true,
    }).start(({ finished }) => finished && platform.playHaptic('success'));
  }, [isMotionReduced, platform, progress]);

  const glowColor = applyOpacity(colors[getStampColor(stamp)], OPACITY.tintBorder);
  const transform = [
    { scale: progress.interpolate({ inputRange: [0, 1], outputRange: [INITIAL_SCALE, 1] }) },
    { rotate: progress.interpolate({ inputRange: [0, 1], outputRange: ['-24deg', '-8deg'] }) },
  ];
  return (
    <Animated.View
      style={[
        styles.stamp,
        { opacity: progress, transform },
        colorScheme === 'dark' && { boxShadow: `0 0 ${GLOW_RADIUS}px ${glowColor}` },
      ]}
    >
      <StampPicture stamp={stamp} size={size} isColored />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  stamp: { alignSelf: 'center', marginTop: GLOW_RADIUS, borderRadius: RADIUS.round },
});
