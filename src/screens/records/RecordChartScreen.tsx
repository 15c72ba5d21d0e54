import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../components/ErrorState';
import { SegmentedControl } from '../../components/form/SegmentedControl';
import { BloodPressureTrend } from '../../components/recordChart/BloodPressureTrend';
import { WeightTrend } from '../../components/recordChart/WeightTrend';
import { ShareReportButton } from '../../components/report/ShareReportButton';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { StackHeader } from '../../components/StackHeader';
import { getTrailingRange } from '../../domain/dates';
import {
  CHART_DAY_COUNTS,
  CHART_TYPES,
  type ChartDayCount,
} from '../../domain/records/chartSeries';
import { useToday } from '../../hooks/useDeviceStatus';
import { useHistoryRange } from '../../hooks/useHistoryRange';
import { useRecords } from '../../hooks/useLocalData';
import type { ScreenProps } from '../../navigation/routes';
import { getFailureReason } from '../../services/failure';

export function RecordChartScreen({ route }: ScreenProps<'RecordChart'>): ReactNode {
  const { t } = useTranslation();
  const [type, setType] = useState(route.params.type);
  const [dayCount, setDayCount] = useState<ChartDayCount>(CHART_DAY_COUNTS[0]);
  const range = getTrailingRange(useToday(), dayCount);
  const history = useHistoryRange(range);
  const records = useRecords(range);
  const Trend = type === 'bp' ? BloodPressureTrend : WeightTrend;

  return (
    <Screen
      header={<StackHeader title={t('recordChart.title')} />}
      footer={<ShareReportButton dayCount={dayCount} />}
    >
      <SegmentedControl
        label={t('records.type')}
        options={CHART_TYPES.map((value) => ({ value, label: t(`recordTypes.${value}`) }))}
        value={type}
        onChange={setType}
      />
      <SegmentedControl
        label={t('recordChart.period')}
        options={CHART_DAY_COUNTS.map((days) => ({
          value: days,
          label: t('recordChart.dayCount', { days }),
        }))}
        value={dayCount}
        onChange={setDayCount}
      />
      {history.status === 'loading' && <Skeleton blocks={['hero', 'row']} />}
      {history.status === 'failed' && (
        <ErrorState reason={getFailureReason(history.error)} onRetry={history.retry} />
      )}
      {history.status === 'loaded' && (
        <Trend key={dayCount} records={records} dayCount={dayCount} />
      )}
    </Screen>
  );
}
