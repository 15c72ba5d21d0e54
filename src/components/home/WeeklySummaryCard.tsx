import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getPreviousPeriod, type Period } from '../../domain/periods';
import { getStepTrend, summarizeSteps } from '../../domain/steps/stepSummary';
import { useCourseText } from '../../hooks/course/useCourseText';
import { usePassedWaypoints } from '../../hooks/course/usePassedWaypoints';
import type { LastWeek } from '../../hooks/home/useLastWeek';
import { useSteps } from '../../hooks/sync/useLocalData';
import { useToday } from '../../hooks/ui/useDeviceStatus';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { SPACING } from '../../theme/dimensions';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Quantity } from '../ui/Quantity';
import { DismissButton } from './DismissButton';
import { WeeklyMetrics } from './WeeklyMetrics';

const MAX_NAMED_WAYPOINT_COUNT = 4;

function PassedWaypoints({ period }: { period: Period }): ReactNode {
  const { t } = useTranslation();
  const names = usePassedWaypoints(period).map(useCourseText().getWaypointName);
  if (names.length === 0) return null;
  return (
    <AppText>
      {names.length > MAX_NAMED_WAYPOINT_COUNT
        ? t('weeklySummary.manyPlaces', {
            first: names[0],
            last: names.at(-1),
            placeCount: names.length,
          })
        : t('weeklySummary.places', { names: names.join(t('weeklySummary.placeSeparator')) })}
    </AppText>
  );
}

interface WeeklySummaryCardProps {
  week: LastWeek;
  onDismiss?: () => void;
}

export function WeeklySummaryCard({ week, onDismiss }: WeeklySummaryCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { period, totals, averageSteps } = week;
  const previousDays = [...useSteps(getPreviousPeriod(period)).values()];
  const previousAverageSteps = summarizeSteps(previousDays, useToday())?.averageSteps;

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
            {formatter.formatDateRange(period, 'monthDay')}
          </AppText>
        </View>
        {onDismiss && <DismissButton label={t('weeklySummary.dismiss')} onPress={onDismiss} />}
      </View>
      <View>
        <AppText variant="caption" color="onSurfaceVariant">
          {t('weeklySummary.distance')}
        </AppText>
        <Quantity
          variant="title"
          value={formatter.formatNumber(totals.distanceKm, 1)}
          unit={t('units.km')}
        />
        <PassedWaypoints period={period} />
      </View>
      <View>
        <AppText variant="caption" color="onSurfaceVariant">
          {t('weeklySummary.average')}
        </AppText>
        <Quantity
          variant="title"
          value={formatter.formatNumber(averageSteps)}
          unit={t('units.steps')}
        />
        <AppText>{describeTrend()}</AppText>
      </View>
      <WeeklyMetrics week={week} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: SPACING.md },
  title: { flex: 1 },
});
