import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getTrailingRange } from '../../../domain/dates';
import {
  calculateMean,
  DAYS_PER_POINT,
  groupIntoBuckets,
  type ChartBucket,
  type ChartDayCount,
} from '../../../domain/records/chartSeries';
import type { HealthRecord } from '../../../domain/records/healthRecord';
import { useToday } from '../../../hooks/ui/useDeviceStatus';
import { useFormatter } from '../../../hooks/ui/useFormatter';
import { useServices } from '../../../hooks/ui/useServices';
import { AppText } from '../../ui/AppText';
import { Quantity } from '../../ui/Quantity';
import { DateAxis } from './DateAxis';
import { TrendPlot, type PlotLine } from './TrendPlot';

export interface TrendSeries<Reading> extends Omit<PlotLine, 'values'> {
  getValue: (record: Reading) => number;
}

interface TrendChartProps<Reading> {
  name: string;
  unit: string;
  fractionDigits: number;
  dayCount: ChartDayCount;
  records: Reading[];
  series: TrendSeries<Reading>[];
  /** Shown above the plot while no point is selected. */
  headline: { label: string; value: string };
}

/** A line chart whose headline shows the point that was tapped. */
export function TrendChart<Reading extends HealthRecord>({
  name,
  unit,
  fractionDigits,
  dayCount,
  records,
  series,
  headline,
}: TrendChartProps<Reading>): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { platform } = useServices();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const range = getTrailingRange(useToday(), dayCount);
  const buckets = groupIntoBuckets(records, range, DAYS_PER_POINT[dayCount]);
  const selectedBucket = selectedIndex === null ? undefined : buckets[selectedIndex];
  const [firstBucket] = buckets;
  const lastBucket = buckets.at(-1);
  if (firstBucket === undefined || lastBucket === undefined) return null;

  const getPosition = ({ dayOffset }: ChartBucket<Reading>): number => dayOffset / (dayCount - 1);

  function formatValue(bucket: ChartBucket<Reading>): string {
    const means = series.map(({ getValue }) => calculateMean(bucket.records.map(getValue)));
    return means.map((mean) => formatter.formatNumber(mean, fractionDigits)).join('/');
  }

  function formatDates({ firstDate, lastDate }: ChartBucket<Reading>): string {
    const start = formatter.formatRelativeDate(firstDate, 'monthDay');
    if (firstDate === lastDate) return start;
    return t('common.dateRange', { start, end: formatter.formatDate(lastDate, 'monthDay') });
  }

  function formatLabel(bucket: ChartBucket<Reading>): string {
    const date = formatDates(bucket);
    const recordCount = bucket.records.length;
    return recordCount === 1 ? date : t('recordChart.pointAverage', { date, recordCount });
  }

  const summary = t('recordChart.summary', {
    type: name,
    firstDate: formatDates(firstBucket),
    firstValue: `${formatValue(firstBucket)} ${unit}`,
    lastDate: formatDates(lastBucket),
    lastValue: `${formatValue(lastBucket)} ${unit}`,
  });

  return (
    <>
      <View>
        <AppText variant="captionStrong" color="onSurfaceVariant">
          {selectedBucket ? formatLabel(selectedBucket) : headline.label}
        </AppText>
        <Quantity
          variant="display"
          value={selectedBucket ? formatValue(selectedBucket) : headline.value}
          unit={unit}
        />
        <AppText variant="caption" color="onSurfaceVariant">
          {t('recordChart.tapHint')}
        </AppText>
      </View>
      <View accessible role="img" aria-label={summary}>
        <TrendPlot
          positions={buckets.map(getPosition)}
          lines={series.map(({ getValue, ...line }) => ({
            ...line,
            values: buckets.map((bucket) => calculateMean(bucket.records.map(getValue))),
          }))}
          selectedPosition={selectedBucket && getPosition(selectedBucket)}
          onSelect={(index) => {
            platform.playHaptic('selection');
            setSelectedIndex(index === selectedIndex ? null : index);
          }}
        />
        <DateAxis range={range} />
      </View>
    </>
  );
}
