import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getPointInterval,
  listWeightSeries,
  type ChartBucket,
  type ChartDayCount,
  type SeriesName,
} from '../../../domain/records/chartSeries';
import { calculateMovingAverageWeight } from '../../../domain/records/recordPeriod';
import {
  calculateAverageWeight,
  calculateBmi,
  formatWeightChange,
  hasAdultBmiRange,
  summarizeWeights,
} from '../../../domain/records/weight';
import { useUser } from '../../../hooks/account/useAccount';
import { useRecordPeriod } from '../../../hooks/records/useRecordPeriod';
import { useFormatter } from '../../../hooks/ui/useFormatter';
import { SourcesLink } from '../../menu/SourcesLink';
import { AppText } from '../../ui/AppText';
import { Columns } from '../../ui/Columns';
import { Quantity } from '../../ui/Quantity';
import { ChartEmptyState } from './ChartEmptyState';
import { SeriesFigure } from './SeriesFigure';
import { StatisticCard } from './StatisticCard';
import { TrendChart } from './TrendChart';

interface WeightFigureProps {
  name: SeriesName;
  weightKg: number | null;
  /** Defaults to the name of the series. */
  label?: string;
}

function WeightFigure({ name, weightKg, label }: WeightFigureProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <SeriesFigure name={name} label={label ?? t(`seriesNames.${name}`)}>
      <Quantity
        variant="title"
        value={weightKg === null ? undefined : formatter.formatNumber(weightKg, 1)}
        unit={t('units.kg')}
      />
    </SeriesFigure>
  );
}

export function WeightTrend({ dayCount }: { dayCount: ChartDayCount }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { heightCm, birthYear } = useUser();
  const period = useRecordPeriod(dayCount);
  const summary = summarizeWeights(period.days);
  if (summary === null) return <ChartEmptyState type="weight" dayCount={dayCount} />;

  const { first, latest, changeKg } = summary;
  const latestDate = formatter.formatRelativeDate(latest.date, 'monthDay');
  const isAdult = hasAdultBmiRange(birthYear, period.range.endDate);

  function renderFigures(bucket: ChartBucket | undefined): ReactNode {
    const weightKg = bucket ? calculateAverageWeight(bucket.days) : latest.weightKg;
    if (bucket && getPointInterval(period.range) === 'week') {
      return <WeightFigure name="weeklyAverage" weightKg={weightKg} />;
    }
    const averageKg = calculateMovingAverageWeight(period, bucket?.range.endDate ?? latest.date);
    const label = bucket ? undefined : t('recordChart.latest', { date: latestDate });
    return (
      <>
        <WeightFigure name="weight" weightKg={weightKg} label={label} />
        <WeightFigure name="movingAverage" weightKg={averageKg} />
      </>
    );
  }

  return (
    <>
      <TrendChart
        range={period.range}
        series={listWeightSeries(period)}
        summary={t('recordChart.weightSummary', {
          firstDate: formatter.formatRelativeDate(first.date, 'monthDay'),
          firstValue: formatter.formatNumber(first.weightKg, 1),
          lastDate: latestDate,
          lastValue: formatter.formatNumber(latest.weightKg, 1),
        })}
        renderFigures={renderFigures}
      />
      <Columns>
        <StatisticCard
          label={t('recordChart.change', { days: dayCount })}
          value={changeKg === null ? null : formatWeightChange(changeKg)}
          unit={t('units.kg')}
        />
        <StatisticCard
          label={t('recordChart.bmi')}
          value={formatter.formatNumber(calculateBmi(latest.weightKg, heightCm), 1)}
        />
      </Columns>
      <AppText variant="caption" color="onSurfaceVariant">
        {`${t('recordChart.weightNote')}\n${t(isAdult ? 'recordChart.bmiNote' : 'recordChart.childBmiNote')}`}
      </AppText>
      <SourcesLink topic="weight" />
    </>
  );
}
