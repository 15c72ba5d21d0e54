import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { OPACITY } from '../theme/colors';
import { useTheme } from '../theme/Theme';

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  diameter: number;
  strokeWidth: number;
  children?: ReactNode;
}

export function ProgressRing({
  progress,
  diameter,
  strokeWidth,
  children,
}: ProgressRingProps): ReactNode {
  const { colors } = useTheme();
  const center = diameter / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, fill: 'none', stroke: colors.primary };

  return (
    <View style={[styles.container, { width: diameter, height: diameter }]}>
      <View aria-hidden style={styles.ring}>
        <Svg width={diameter} height={diameter}>
          <Circle {...circle} strokeWidth={strokeWidth} strokeOpacity={OPACITY.track} />
          {progress > 0 && (
            <Circle
              {...circle}
              strokeWidth={strokeWidth}
              strokeLinecap="round"
              strokeDasharray={[circumference * Math.min(progress, 1), circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock.
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
