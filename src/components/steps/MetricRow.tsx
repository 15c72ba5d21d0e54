import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScaledWindowWidth } from '../../hooks/ui/useScaledWindowWidth';
import type { ColorToken } from '../../theme/colors';
import { BORDER_WIDTH, SPACING } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';
import { AppText } from '../ui/AppText';
import { Quantity } from '../ui/Quantity';
import { Touchable } from '../ui/Touchable';

/** The window width that each character of a value needs in the `value` text variant. */
const WINDOW_WIDTH_PER_CHARACTER = 30;

export interface Metric {
  label: string;
  /** Undefined shows a dash. */
  value: string | undefined;
  unit?: string;
  color?: ColorToken;
}

export interface MetricRowProps {
  metrics: Metric[];
  /** Makes the row one button. A screen reader speaks `label` after the figures. */
  action?: { label: string; onPress: () => void };
}

/** Up to three labelled figures across a card. Long figures use smaller text instead of wrapping. */
export function MetricRow({ metrics, action }: MetricRowProps): ReactNode {
  const { colors, isLargeText } = useTheme();
  const width = useScaledWindowWidth();
  const characterCount = metrics.map(({ value }) => value).join('').length;
  const requiredWidth = characterCount * WINDOW_WIDTH_PER_CHARACTER;
  const variant = isLargeText || requiredWidth <= width ? 'value' : 'heading';
  const dividerColor = { borderColor: colors.outlineVariant };

  const row = (
    <View style={isLargeText ? styles.stack : styles.row}>
      {metrics.map(({ label, value, unit, color }) => (
        <View
          key={label}
          accessible={action === undefined}
          style={isLargeText ? [styles.stackedItem, dividerColor] : styles.column}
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
  if (action === undefined) return row;

  const figures = metrics.map(({ label, value, unit = '' }) =>
    value === undefined ? label : `${value} ${unit} ${label}`,
  );
  return (
    <Touchable label={[...figures, action.label].join(', ')} onPress={() => action.onPress()}>
      {row}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -SPACING.md },
  stack: { gap: SPACING.sm },
  stackedItem: { borderTopWidth: BORDER_WIDTH, paddingTop: SPACING.sm },
  column: { flexGrow: 1, flexShrink: 1, alignItems: 'center' },
});
