import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChartDayCount } from '../../../domain/records/chartSeries';
import { getRecordDate, type HealthRecord } from '../../../domain/records/healthRecord';
import { calculateBmi, isWeightRecord, type WeightRecord } from '../../../domain/records/weight';
import { useUser } from '../../../hooks/account/useAccount';
import { useFormatter } from '../../../hooks/ui/useFormatter';
import { describeRecord } from '../../../i18n/describeRecord';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Columns } from '../../ui/Columns';
import { ChartEmptyState } from './ChartEmptyState';
import { StatisticCard } from './StatisticCard';
import { TrendChart, type TrendSeries } from './TrendChart';

const SERIES: TrendSeries<WeightRecord>[] = [
  { color: 'weight', getValue: ({ weightKg }) => weightKg },
];

function formatChange(changeKg: number): string {
  const magnitude = Math.abs(changeKg).toFixed(1);
  if (Number(magnitude) === 0) return `±${magnitude}`;
  return `${changeKg > 0 ? '+' : '−'}${magnitude}`;
}

interface WeightTrendProps {
  /** Newest first. */
  records: HealthRecord[];
  dayCount: ChartDayCount;
}

export function WeightTrend({ records, dayCount }: WeightTrendProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { heightCm } = useUser();
  const weights = records.filter(isWeightRecord);
  const [latest, ...earlierWeights] = weights;
  if (latest === undefined) return <ChartEmptyState type="weight" dayCount={dayCount} />;

  const earliest = earlierWeights.at(-1);
  const date = formatter.formatRelativeDate(getRecordDate(latest), 'monthDay');
  return (
    <>
      <Card>
        <TrendChart
          name={t('recordTypes.weight')}
          unit={t('units.kg')}
          fractionDigits={1}
          dayCount={dayCount}
          records={weights}
          series={SERIES}
          headline={{
            label: t('recordChart.latest', { date }),
            value: describeRecord(latest, t).value,
          }}
        />
      </Card>
      <Columns>
        <StatisticCard
          label={t('recordChart.change', { days: dayCount })}
          value={earliest ? formatChange(latest.weightKg - earliest.weightKg) : null}
          unit={t('units.kg')}
        />
        <StatisticCard
          label={t('recordChart.bmi')}
          value={formatter.formatNumber(calculateBmi(latest.weightKg, heightCm), 1)}
        />
      </Columns>
      <AppText variant="caption" color="onSurfaceVariant">
        {t('recordChart.bmiNote')}
      </AppText>
    </>
  );
}
