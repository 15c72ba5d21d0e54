import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorToken } from '../../theme/colors';
import { SPACING } from '../../theme/dimensions';
import { AppText } from './AppText';

interface QuantityProps {
  /** Undefined shows a dash, without `unit`. */
  value: string | undefined;
  unit?: string;
  variant?: 'display' | 'title' | 'value' | 'heading';
  color?: ColorToken;
}

/** A formatted number with a smaller unit on the same baseline. */
export function Quantity({ value, unit, variant = 'value', color }: QuantityProps): ReactNode {
  return (
    <View style={styles.row}>
      <AppText variant={variant} color={color}>
        {value ?? '–'}
      </AppText>
      {value !== undefined && unit !== undefined && (
        <AppText variant="captionStrong" color="onSurfaceVariant">
          {unit}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.xs },
});
