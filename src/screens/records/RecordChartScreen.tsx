import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/form/SegmentedControl';
import { HistoryView } from '../../components/history/HistoryView';
import { BloodPressureTrend } from '../../components/recordChart/BloodPressureTrend';
import { DayCountControl } from '../../components/recordChart/DayCountControl';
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
import { useTheme } from '../../theme/Theme';

export function RecordChartScreen({ route }: ScreenProps<'RecordChart'>): ReactNode {
  const { t } = useTranslation();
  const [type, setType] = useState(route.params.type);
  const [dayCount, setDayCount] = useState<ChartDayCount>(CHART_DAY_COUNTS[0]);
  const range = getTrailingRange(useToday(), dayCount);
  const history = useHistoryRange(range);
  const records = useRecords(range);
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
        <Trend key={dayCount} records={records} dayCount={dayCount} />
      </HistoryView>
      {isLargeText && reportButton}
    </Screen>
  );
}
