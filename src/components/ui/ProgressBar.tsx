import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedNumber } from '../../hooks/ui/useAnimatedNumber';
import type { ColorToken } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  color?: ColorToken;
}

/** Decorative: the text beside it states the progress. */
export function ProgressBar({ progress, color = 'primary' }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const percent = useAnimatedNumber(Math.min(progress, 1) * 100);
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.outlineVariant }]}>
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: SPACING.sm, borderRadius: RADIUS.round } });
