import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScaledWindowWidth } from '../../hooks/ui/useScaledWindowWidth';
import type { ColorToken } from '../../theme/colors';
import { BORDER_WIDTH, SPACING } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';
import { AppText } from '../ui/AppText';
import { Quantity } from '../ui/Quantity';

/** The mean character widths of a `Quantity` in the `value` variant. */
const CHARACTER_WIDTHS = { value: 13, unit: 7 };

export interface Metric {
  label: string;
  /** Undefined shows a dash. */
  value: string | undefined;
  unit?: string;
  color?: ColorToken;
}

function estimateQuantityWidth({ value = '', unit = '' }: Metric): number {
  return value.length * CHARACTER_WIDTHS.value + unit.length * CHARACTER_WIDTHS.unit;
}

interface MetricRowProps {
  metrics: Metric[];
  /** Omits the divider above the first of the stacked figures. */
  isFirstInCard?: boolean;
}

/** Up to three labelled figures across a card. Long figures use smaller text instead of wrapping. */
export function MetricRow({ metrics, isFirstInCard = false }: MetricRowProps): ReactNode {
  const { colors, isLargeText } = useTheme();
  const width = useScaledWindowWidth();
  // The columns are equal. The gutters and the gaps between figures take about one more.
  const requiredWidth = Math.max(...metrics.map(estimateQuantityWidth)) * (metrics.length + 1);
  const variant = isLargeText || requiredWidth <= width ? 'value' : 'heading';
  const divider = [styles.divider, { borderColor: colors.outlineVariant }];

  return (
    <View style={isLargeText ? styles.stack : styles.row}>
      {metrics.map(({ label, value, unit, color }, index) => (
        <View
          key={label}
          accessible
          style={isLargeText ? (index > 0 || !isFirstInCard) && divider : styles.column}
        >
          <Quantity variant={variant} value={value} unit={unit} color={color} />
          <AppText
            variant="caption"
            color="onSurfaceVariant"
            align={isLargeText ? undefined : 'center'}
          >
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -SPACING.md },
  stack: { gap: SPACING.sm },
  divider: { borderTopWidth: BORDER_WIDTH, paddingTop: SPACING.sm },
  column: { flex: 1, alignItems: 'center' },
});
