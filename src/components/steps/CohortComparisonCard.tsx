import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getMonthRange, type MonthKey } from '../../domain/dates';
import { countElapsedDays, type Period } from '../../domain/periods';
import { calculateAverageSteps } from '../../domain/rankings/rankEntries';
import { getRankedStepCount, type DailySteps } from '../../domain/steps/dailySteps';
import { getStepTrend } from '../../domain/steps/stepSummary';
import { useCohortAverage } from '../../hooks/rankings/useCohortAverage';
import { useToday } from '../../hooks/ui/useDeviceStatus';
import type { ColorToken } from '../../theme/colors';
import { SPACING } from '../../theme/dimensions';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { HeaderRow } from '../ui/HeaderRow';
import { ProgressBar } from '../ui/ProgressBar';

interface CohortComparisonCardProps {
  month: MonthKey;
  days: DailySteps[];
}

/** Renders nothing unless an average is published for the resident's age band and sex. */
export function CohortComparisonCard({ month, days }: CohortComparisonCardProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const cohort = useCohortAverage(month);
  if (cohort === null) return null;

  const { sex, minAge, maxAge, avgSteps: cohortAverage } = cohort;
  const period: Period = { type: 'month', ...getMonthRange(month) };
  const totalSteps = days.reduce((total, day) => total + getRankedStepCount(day), 0);
  const ownAverage = calculateAverageSteps(totalSteps, countElapsedDays(period, today));
  const difference = ownAverage - cohortAverage;
  const ages =
    maxAge === null
      ? t('cohortComparison.oldestBand', { minAge })
      : t('cohortComparison.ageBand', { minAge, maxAge });

  function renderBar(label: string, steps: number, color: ColorToken): ReactNode {
    const stepsText = t('units.stepCount', { count: steps });
    return (
      <View accessible role="img" aria-label={`${label}, ${stepsText}`} style={styles.bar}>
        <HeaderRow>
          <AppText>{label}</AppText>
          <AppText variant="bodyStrong">{stepsText}</AppText>
        </HeaderRow>
        <ProgressBar progress={steps / Math.max(ownAverage, cohortAverage, 1)} color={color} />
      </View>
    );
  }

  return (
    <Card>
      <AppText role="heading" variant="heading">
        {t('cohortComparison.title')}
      </AppText>
      {renderBar(t('cohortComparison.you'), ownAverage, 'primary')}
      {renderBar(t(`cohortComparison.cohorts.${sex}`, { ages }), cohortAverage, 'blue')}
      <AppText>
        {t(`cohortComparison.results.${getStepTrend(difference)}`, { steps: Math.abs(difference) })}
      </AppText>
      <AppText variant="caption" color="onSurfaceVariant">
        {t('cohortComparison.method')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ bar: { gap: SPACING.xs } });
