import type { ReactNode } from 'react';
import { toDateKey, type DateKey } from '../../domain/dates';
import { getPeriod, getPreviousPeriod } from '../../domain/periods';
import { countGoalDays } from '../../domain/steps/stepGoal';
import { summarizeSteps } from '../../domain/steps/stepSummary';
import { useAccount, useSetting, useUser } from '../../hooks/account/useAccount';
import { useSteps } from '../../hooks/sync/useLocalData';
import { useToday } from '../../hooks/ui/useDeviceStatus';
import { useToast } from '../../hooks/ui/useToast';
import type { Setting } from '../../services/account/AccountSettings';
import { WeeklySummaryCard } from './WeeklySummaryCard';

/** The Monday of the last week whose summary was dismissed. */
const DISMISSED_SUMMARY_WEEK: Setting<DateKey | null> = {
  key: 'dismissedSummaryWeek',
  defaultValue: null,
};

/** Shows last week's summary until it is dismissed, if the resident had joined and has steps. */
export function WeeklySummary({ goal }: { goal: number }): ReactNode {
  const { settings } = useAccount();
  const { createdAt } = useUser();
  const { showError } = useToast();
  const week = getPreviousPeriod(getPeriod('week', useToday()));
  const isDismissed = useSetting(DISMISSED_SUMMARY_WEEK) === week.startDate;
  const days = [...useSteps(week).values()];
  const summary = summarizeSteps(days);
  const previousSummary = summarizeSteps([...useSteps(getPreviousPeriod(week)).values()]);
  if (isDismissed || summary === null || toDateKey(createdAt) > week.endDate) return null;

  return (
    <WeeklySummaryCard
      week={week}
      averageSteps={summary.averageSteps}
      previousAverageSteps={previousSummary?.averageSteps}
      goalDayCount={countGoalDays(days, goal)}
      onDismiss={() => void settings.set(DISMISSED_SUMMARY_WEEK, week.startDate).catch(showError)}
    />
  );
}
