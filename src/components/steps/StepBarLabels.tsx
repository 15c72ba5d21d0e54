import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { SPACING } from '../../theme/dimensions';
import { AppText } from '../ui/AppText';

/** The mean width of a formatted number's characters in the `caption` text variant. */
const CHARACTER_WIDTH = 7;

interface StepBarLabelsProps {
  /** The last one is the latest period. */
  bars: { label: string; steps: number }[];
  columnWidth: number;
}

/** Each bar's label, and its step count when every count fits in `columnWidth`. */
export function StepBarLabels({ bars, columnWidth }: StepBarLabelsProps): ReactNode {
  const formatter = useFormatter();
  const showsStepCounts = bars.every(
    ({ steps }) => formatter.formatNumber(steps).length * CHARACTER_WIDTH <= columnWidth,
  );

  return (
    <View style={styles.row}>
      {bars.map(({ label, steps }, index) => {
        const color = index === bars.length - 1 ? 'onSurface' : 'onSurfaceVariant';
        return (
          <View key={index} style={styles.column}>
            <AppText variant="captionStrong" color={color} maxScale={1}>
              {label}
            </AppText>
            {showsStepCounts && (
              <AppText variant="caption" color={color} maxScale={1}>
                {steps > 0 ? formatter.formatNumber(steps) : '–'}
              </AppText>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  // The negative margin lets "Today" exceed a narrow column instead of wrapping.
  column: { flex: 1, alignItems: 'center', marginHorizontal: -SPACING.xs },
});
