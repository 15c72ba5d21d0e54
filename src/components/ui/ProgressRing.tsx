import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { OPACITY } from '../../theme/colors';
import { GLOW_RADIUS } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';

// Stacked translucent arcs form the glow. A blur filter would be rasterised on every frame.
const GLOW_SPREADS = [1, 2, 3, 4, 5, 6.5, 8, 10, 12];
const GLOW_LAYER_OPACITY = 0.022;

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  diameter: number;
  strokeWidth: number;
  /** Applies only in the dark theme. */
  hasGlow?: boolean;
  children?: ReactNode;
}

export function ProgressRing({
  progress,
  diameter,
  strokeWidth,
  hasGlow = false,
  children,
}: ProgressRingProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const glowSpreads = hasGlow && colorScheme === 'dark' ? GLOW_SPREADS : [];
  const canvasSize = hasGlow ? diameter + 2 * GLOW_RADIUS : diameter;
  const center = canvasSize / 2;
  const radius = (diameter - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, fill: 'none', stroke: colors.primary };

  function renderArc(spread: number, opacity: number): ReactNode {
    return (
      <Circle
        key={spread}
        {...circle}
        strokeWidth={strokeWidth + 2 * spread}
        strokeOpacity={opacity}
        strokeLinecap="round"
        strokeDasharray={[circumference * Math.min(progress, 1), circumference]}
      />
    );
  }

  return (
    <View style={[styles.container, { width: diameter, height: diameter }]}>
      <View aria-hidden style={styles.ring}>
        <Svg width={canvasSize} height={canvasSize}>
          <Circle {...circle} strokeWidth={strokeWidth} strokeOpacity={OPACITY.track} />
          {progress > 0 && glowSpreads.map((spread) => renderArc(spread, GLOW_LAYER_OPACITY))}
          {progress > 0 && renderArc(0, 1)}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock.
  ring: { position: 'absolute', pointerEvents: 'none', transform: [{ rotate: '-90deg' }] },
});
