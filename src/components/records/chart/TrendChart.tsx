import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DateRange } from '../../../domain/dates';
import type { ChartBucket, ChartSeries } from '../../../domain/records/chartSeries';
import { useFormatter } from '../../../hooks/ui/useFormatter';
import { useServices } from '../../../hooks/ui/useServices';
import { SPACING } from '../../../theme/dimensions';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { DateAxis } from './DateAxis';
import { TrendPlot } from './TrendPlot';

interface TrendChartProps {
  range: DateRange;
  series: ChartSeries[];
  thresholdValues?: number[];
  /** Describes the plot for screen readers. */
  summary: string;
  /** A row below the plot. */
  children?: ReactNode;
  /** Returns the `SeriesFigure`s of the tapped point, or of the whole period without one. */
  renderFigures: (selectedBucket: ChartBucket | undefined) => ReactNode;
}

/** A line chart whose headline shows the point that was tapped. A second tap deselects it. */
export function TrendChart({
  range,
  series,
  thresholdValues = [],
  summary,
  renderFigures,
  children,
}: TrendChartProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { platform } = useServices();
  const [selectedPosition, setSelectedPosition] = useState<number | null>(null);
  const selectedBucket = series
    .flatMap(({ points }) => points)
    .find(({ position }) => position === selectedPosition);

  function formatDates(dates: DateRange): string {
    return dates.startDate === dates.endDate
      ? formatter.formatDate(dates.endDate, 'monthDayWeekday')
      : formatter.formatDateRange(dates, 'monthDay');
  }

  return (
    <Card style={[styles.card, children !== undefined && styles.cardWithFooter]}>
      <View style={styles.figures}>{renderFigures(selectedBucket)}</View>
      <AppText
        variant={selectedBucket ? 'captionStrong' : 'caption'}
        color={selectedBucket ? 'primary' : 'onSurfaceVariant'}
      >
        {selectedBucket
          ? t('recordChart.selection', { date: formatDates(selectedBucket.range) })
          : t('recordChart.tapHint')}
      </AppText>
      <View accessible role="img" aria-label={summary} style={styles.plot}>
        <TrendPlot
          series={series}
          thresholdValues={thresholdValues}
          selectedPosition={selectedBucket?.position}
          onSelect={(position) => {
            platform.playHaptic('selection');
            setSelectedPosition(position === selectedPosition ? null : position);
          }}
        />
        <DateAxis range={range} />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.sm,
  },
  plot: { paddingVertical: SPACING.xs },
  card: { gap: SPACING.xs },
  cardWithFooter: { paddingBottom: SPACING.xs },
});
