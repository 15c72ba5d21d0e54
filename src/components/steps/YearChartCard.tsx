import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { addMonths, getMonthRange, listMonths, toMonthKey } from '../../domain/dates';
import { summarizeSteps } from '../../domain/steps/stepSummary';
import { useSteps } from '../../hooks/sync/useLocalData';
import { useToday } from '../../hooks/ui/useDeviceStatus';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { MetricRow } from './MetricRow';
import { StepBarChart } from './StepBarChart';

const MONTH_COUNT = 12;

/** Each month's daily average, from the months that the phone retains. Absent without steps. */
export function YearChartCard(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const { startDate } = getMonthRange(addMonths(toMonthKey(today), 1 - MONTH_COUNT));
  const range = { startDate, endDate: today };
  const days = [...useSteps(range).values()];
  const yearSummary = summarizeSteps(days, today);
  if (yearSummary === null) return null;

  const averages = listMonths(range).map((month) => {
    const monthDays = days.filter(({ date }) => toMonthKey(date) === month);
    return { month, steps: summarizeSteps(monthDays, today)?.averageSteps ?? 0 };
  });
  const best = averages.reduce((highest, average) =>
    average.steps > highest.steps ? average : highest,
  );
  const bars = averages.map(({ month, steps }) => ({
    label: formatter.formatDate(month, 'narrowMonth'),
    steps,
    isHighlighted: month === best.month,
  }));
  const summary = averages
    .filter(({ steps }) => steps > 0)
    .map(
      ({ month, steps }) =>
        `${formatter.formatDate(month, 'yearMonth')} ${t('units.stepCount', { count: steps })}`,
    )
    .join('; ');
  const bestLabel = t('stepHistory.bestMonth', {
    month: formatter.formatDate(best.month, 'month'),
  });
  const unit = t('units.steps');

  return (
    <Card>
      <View>
        <AppText role="heading" variant="heading">
          {t('stepHistory.yearTitle')}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {t('stepHistory.yearCaption')}
        </AppText>
      </View>
      <View accessible role="img" aria-label={summary}>
        <StepBarChart bars={bars} referenceSteps={yearSummary.averageSteps} />
      </View>
      <MetricRow
        metrics={[
          {
            label: t('stepHistory.yearAverage'),
            value: formatter.formatNumber(yearSummary.averageSteps),
            unit,
          },
          { label: bestLabel, value: formatter.formatNumber(best.steps), unit },
        ]}
      />
    </Card>
  );
}
