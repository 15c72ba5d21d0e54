import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Period } from '../../domain/periods';
import { sumPoints } from '../../domain/points/pointEntry';
import { getStepTrend } from '../../domain/steps/stepSummary';
import { useOwnRank } from '../../hooks/rankings/useOwnRank';
import { usePointEntries } from '../../hooks/sync/useLocalData';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { SPACING } from '../../theme/dimensions';
import { MetricRow, type Metric } from '../steps/MetricRow';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Quantity } from '../ui/Quantity';

interface WeeklySummaryCardProps {
  week: Period;
  averageSteps: number;
  /** Undefined when the week before has no steps. */
  previousAverageSteps: number | undefined;
  goalDayCount: number;
  onDismiss: () => void;
}

export function WeeklySummaryCard({
  week,
  averageSteps,
  previousAverageSteps,
  goalDayCount,
  onDismiss,
}: WeeklySummaryCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const points = sumPoints(usePointEntries(week));
  const { data: ownRank } = useOwnRank(week);

  const metrics: Metric[] = [
    {
      label: t('weeklySummary.goalDays'),
      value: String(goalDayCount),
      unit: t('weeklySummary.goalDaysUnit'),
    },
    {
      label: t('weeklySummary.points'),
      value: `+${formatter.formatNumber(points)}`,
      unit: t('units.points'),
      color: 'points',
    },
  ];
  if (ownRank) {
    const { rank, rowCount } = ownRank;
    metrics.push({
      label: t('weeklySummary.rank', { rowCount }),
      value: t('weeklySummary.rankValue', { rank }),
    });
  }

  function describeTrend(): string {
    if (previousAverageSteps === undefined) return t('weeklySummary.noComparison');
    const change = averageSteps - previousAverageSteps;
    return t(`weeklySummary.trends.${getStepTrend(change)}`, { change, previousAverageSteps });
  }

  return (
    <Card tint="blue" hasGradient>
      <View style={styles.header}>
        <View style={styles.title}>
          <AppText role="heading" variant="heading">
            {t('weeklySummary.title')}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {formatter.formatDateRange(week, 'monthDay')}
          </AppText>
        </View>
        <View style={styles.dismissButton}>
          <IconButton
            icon={X}
            color="onSurfaceVariant"
            label={t('weeklySummary.dismiss')}
            onPress={onDismiss}
          />
        </View>
      </View>
      <View>
        <Quantity
          value={formatter.formatNumber(averageSteps)}
          unit={t('weeklySummary.stepsPerDay')}
        />
        <AppText>{describeTrend()}</AppText>
      </View>
      <MetricRow metrics={metrics} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start' },
  title: { flex: 1 },
  dismissButton: { marginTop: -SPACING.md, marginRight: -SPACING.md },
});
