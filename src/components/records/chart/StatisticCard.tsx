import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../theme/dimensions';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Quantity } from '../../ui/Quantity';

interface StatisticCardProps {
  label: string;
  /** Null when the period has too few records. */
  value: string | null;
  unit?: string;
}

export function StatisticCard({ label, value, unit }: StatisticCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View accessible style={styles.content}>
        <AppText variant="caption" color="onSurfaceVariant">
          {label}
        </AppText>
        <Quantity value={value ?? undefined} unit={unit} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  content: { gap: SPACING.xs },
});
