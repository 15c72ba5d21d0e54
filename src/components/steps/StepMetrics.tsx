import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DailySteps } from '../../domain/steps/dailySteps';
import { useFormatter } from '../../hooks/useFormatter';
import { BORDER_WIDTH, SPACING } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';
import { AppText } from '../AppText';
import { Quantity } from '../Quantity';

interface StepMetricsProps {
  /** Undefined shows dashes. */
  metrics: Pick<DailySteps, 'distanceKm' | 'kcal' | 'yenSaved'> | undefined;
}

/** Distance, calories and the estimated saving. */
export function StepMetrics({ metrics }: StepMetricsProps): ReactNode {
  const { t } = useTranslation();
  const { colors, isLargeText } = useTheme();
  const formatter = useFormatter();
  const columns = [
    {
      label: t('home.distance'),
      value: metrics && formatter.formatNumber(metrics.distanceKm, 2),
      unit: t('units.km'),
    },
    {
      label: t('home.calories'),
      value: metrics && formatter.formatNumber(metrics.kcal),
      unit: t('units.kcal'),
    },
    {
      label: t('home.saving'),
      value: metrics && t('units.yenAmount', { amount: formatter.formatNumber(metrics.yenSaved) }),
    },
  ];
  const dividerStyle = { borderLeftWidth: BORDER_WIDTH, borderColor: colors.outlineVariant };

  return (
    <View style={isLargeText ? styles.stack : styles.row}>
      {columns.map(({ label, value, unit }, index) => (
        <View
          key={label}
          accessible
          style={[styles.column, index > 0 && !isLargeText && dividerStyle]}
        >
          {value === undefined ? <Quantity value="–" /> : <Quantity value={value} unit={unit} />}
          <AppText variant="caption" color="onSurfaceVariant" align="center">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -SPACING.md },
  stack: { gap: SPACING.md },
  column: { flexGrow: 1, flexShrink: 1, alignItems: 'center', paddingHorizontal: SPACING.xs },
});
