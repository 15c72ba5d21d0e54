import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DailySteps } from '../../domain/steps/dailySteps';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { MetricRow } from './MetricRow';

/** From this distance on, decimals would not fit beside the other two figures. */
const MIN_WHOLE_DISTANCE_KM = 100;

interface StepMetricsProps {
  /** Undefined shows dashes. */
  metrics: Pick<DailySteps, 'distanceKm' | 'kcal' | 'yenSaved'> | undefined;
  isFirstInCard?: boolean;
}

/** Distance, calories and the estimated saving. */
export function StepMetrics({ metrics, isFirstInCard }: StepMetricsProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const formatDistance = (distanceKm: number): string =>
    formatter.formatNumber(distanceKm, distanceKm < MIN_WHOLE_DISTANCE_KM ? 2 : 0);

  return (
    <MetricRow
      isFirstInCard={isFirstInCard}
      metrics={[
        {
          label: t('home.distance'),
          value: metrics && formatDistance(metrics.distanceKm),
          unit: t('units.km'),
        },
        {
          label: t('home.calories'),
          value: metrics && formatter.formatNumber(metrics.kcal),
          unit: t('units.kcal'),
        },
        {
          label: t('home.saving'),
          value:
            metrics && t('units.yenAmount', { amount: formatter.formatNumber(metrics.yenSaved) }),
        },
      ]}
    />
  );
}
