import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BloodPressureTrend } from '../../components/records/chart/BloodPressureTrend';
import { DayCountControl } from '../../components/records/chart/DayCountControl';
import { WeightTrend } from '../../components/records/chart/WeightTrend';
import { ShareReportButton } from '../../components/reports/ShareReportButton';
import { HistoryView } from '../../components/sync/HistoryView';
import { SegmentedControl } from '../../components/ui/form/SegmentedControl';
import { Screen } from '../../components/ui/Screen';
import { Skeleton } from '../../components/ui/Skeleton';
import { StackHeader } from '../../components/ui/StackHeader';
import { getTrailingRange } from '../../domain/dates';
import {
  CHART_DAY_COUNTS,
  CHART_TYPES,
  type ChartDayCount,
} from '../../domain/records/chartSeries';
import { useHistoryRange } from '../../hooks/sync/useHistoryRange';
import { useToday } from '../../hooks/ui/useDeviceStatus';
import type { ScreenProps } from '../../navigation/routes';
import { useTheme } from '../../theme/Theme';

export function RecordChartScreen({ route }: ScreenProps<'RecordChart'>): ReactNode {
  const { t } = useTranslation();
  const [type, setType] = useState(route.params.type);
  const [dayCount, setDayCount] = useState<ChartDayCount>(CHART_DAY_COUNTS[0]);
  const history = useHistoryRange(getTrailingRange(useToday(), dayCount));
  const Trend = type === 'bp' ? BloodPressureTrend : WeightTrend;
  // With large text, a fixed footer would leave less height than the chart needs.
  const { isLargeText } = useTheme();
  const reportButton = <ShareReportButton dayCount={dayCount} />;

  return (
    <Screen
      header={<StackHeader title={t('recordChart.title')} />}
      footer={!isLargeText && reportButton}
    >
      <SegmentedControl
        label={t('records.type')}
        options={CHART_TYPES.map((value) => ({ value, label: t(`recordTypes.${value}`) }))}
        value={type}
        onChange={setType}
      />
      <DayCountControl value={dayCount} onChange={setDayCount} />
      <HistoryView state={history} skeleton={<Skeleton blocks={['hero', 'row']} />}>
        <Trend key={dayCount} dayCount={dayCount} />
      </HistoryView>
      {isLargeText && reportButton}
    </Screen>
  );
}
