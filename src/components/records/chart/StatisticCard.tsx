import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../theme/dimensions';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Quantity } from '../../ui/Quantity';
import type { IconStyle } from '../recordTypeStyles';

interface StatisticCardProps {
  label: string;
  /** Null when the period has too few records. */
  value: string | null;
  unit?: string;
  iconStyle?: IconStyle;
}

export function StatisticCard({ label, value, unit, iconStyle }: StatisticCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View accessible style={styles.content}>
        <View style={styles.label}>
          {iconStyle && <Icon {...iconStyle} size="sm" />}
          <AppText variant="caption" color="onSurfaceVariant">
            {label}
          </AppText>
        </View>
        <Quantity value={value ?? undefined} unit={unit} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  content: { gap: SPACING.xs },
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
