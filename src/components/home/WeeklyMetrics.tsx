import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { countDays } from '../../domain/dates';
import { sumPoints } from '../../domain/points/pointEntry';
import { countGoalDays } from '../../domain/steps/stepGoal';
import { useUser } from '../../hooks/account/useAccount';
import type { LastWeek } from '../../hooks/home/useLastWeek';
import { useWeekRank } from '../../hooks/rankings/useWeekRank';
import { useRecordPeriod } from '../../hooks/records/useRecordPeriod';
import { usePointEntries } from '../../hooks/sync/useLocalData';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { MetricRow, type Metric } from '../steps/MetricRow';

const MAX_ROW_METRIC_COUNT = 3;

/** Leaves out every figure that is zero. */
export function WeeklyMetrics({ week }: { week: LastWeek }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const points = sumPoints(usePointEntries(week.period));
  const ownRank = useWeekRank(week.period);
  const recordDays = useRecordPeriod(countDays(week.period), week.period.endDate).days;
  const dayCounts = [
    { label: t('weeklySummary.walkingDays'), count: week.dayCount },
    { label: t('weeklySummary.recordDays'), count: recordDays.length },
    { label: t('weeklySummary.goalDays'), count: countGoalDays(week.days, useUser()) },
  ];

  const metrics: Metric[] = dayCounts
    .filter(({ count }) => count > 0)
    .map(({ label, count }) => ({
      label,
      value: String(count),
      unit: t('weeklySummary.dayUnit', { count }),
    }));
  if (points > 0) {
    metrics.push({
      label: t('weeklySummary.points'),
      value: `+${formatter.formatNumber(points)}`,
      unit: t('units.points'),
      color: 'points',
    });
  }
  if (ownRank) {
    const { rank, rowCount } = ownRank;
    metrics.push({
      label: t('weeklySummary.rank', { rowCount }),
      value: t('weeklySummary.rankValue', { rank }),
    });
  }

  if (metrics.length <= MAX_ROW_METRIC_COUNT) return <MetricRow metrics={metrics} />;
  const firstRowCount = Math.ceil(metrics.length / 2);
  return (
    <>
      <MetricRow metrics={metrics.slice(0, firstRowCount)} />
      <MetricRow metrics={metrics.slice(firstRowCount)} />
    </>
  );
}
