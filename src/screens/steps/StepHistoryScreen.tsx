import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CohortComparisonCard } from '../../components/steps/CohortComparisonCard';
import { GoalMenuRow } from '../../components/steps/GoalMenuRow';
import { LifetimeTotalsCard } from '../../components/steps/LifetimeTotalsCard';
import { MonthSummary } from '../../components/steps/MonthSummary';
import { SelectedDayCard } from '../../components/steps/SelectedDayCard';
import { StepCalendarDay } from '../../components/steps/StepCalendarDay';
import { StepCalendarLegend } from '../../components/steps/StepCalendarLegend';
import { YearChartCard } from '../../components/steps/YearChartCard';
import { HistoryView } from '../../components/sync/HistoryView';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListGroup } from '../../components/ui/ListGroup';
import { MonthCalendar } from '../../components/ui/MonthCalendar';
import { Screen } from '../../components/ui/Screen';
import { Skeleton } from '../../components/ui/Skeleton';
import { StackHeader } from '../../components/ui/StackHeader';
import { getMonthRange, toMonthKey, type DateKey, type MonthKey } from '../../domain/dates';
import { getFirstEntryDate } from '../../domain/entryDates';
import { countGoalDays, getGoalOnDate } from '../../domain/steps/stepGoal';
import { summarizeSteps } from '../../domain/steps/stepSummary';
import { useAccount, useUser } from '../../hooks/account/useAccount';
import { useHistoryRange } from '../../hooks/sync/useHistoryRange';
import { useSteps } from '../../hooks/sync/useLocalData';
import { useToday } from '../../hooks/ui/useDeviceStatus';

function MonthDetails({ selectedDate }: { selectedDate: DateKey }): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const today = useToday();
  const month = toMonthKey(selectedDate);
  const daysByDate = useSteps(getMonthRange(month));
  const days = [...daysByDate.values()];
  const summary = summarizeSteps(days, today);
  if (summary === null) {
    return (
      <EmptyState
        illustration="steps"
        title={t('stepHistory.emptyMonthTitle')}
        message={t('stepHistory.emptyMonthMessage')}
      />
    );
  }
  const hasStepsToday = days.some(({ date, steps }) => date === today && steps > 0);
  return (
    <>
      <SelectedDayCard
        date={selectedDate}
        day={daysByDate.get(selectedDate)}
        goal={getGoalOnDate(user, selectedDate)}
      />
      <MonthSummary
        summary={summary}
        goalDayCount={countGoalDays(days, user)}
        isTodayExcluded={hasStepsToday && summary.dayCount > 1}
      />
      <CohortComparisonCard month={month} days={days} />
    </>
  );
}

export function StepHistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const user = useUser();
  const today = useToday();
  const [selectedDate, setSelectedDate] = useState(today);
  const month = toMonthKey(selectedDate);
  const range = getMonthRange(month);
  const history = useHistoryRange(range);
  const daysByDate = useSteps(range);

  function selectDate(date: DateKey): void {
    account.platform.playHaptic('selection');
    setSelectedDate(date);
  }

  function selectMonth(newMonth: MonthKey): void {
    selectDate(newMonth === toMonthKey(today) ? today : getMonthRange(newMonth).endDate);
  }

  return (
    <Screen header={<StackHeader title={t('stepHistory.title')} />} onRefresh={account.refresh}>
      <MonthCalendar
        month={month}
        minMonth={toMonthKey(getFirstEntryDate(user.createdAt))}
        maxMonth={toMonthKey(today)}
        onMonthChange={selectMonth}
        legend={<StepCalendarLegend range={range} />}
        renderDay={(date) => (
          <StepCalendarDay
            date={date}
            steps={daysByDate.get(date)?.steps}
            goal={getGoalOnDate(user, date)}
            isSelected={date === selectedDate}
            onSelect={selectDate}
          />
        )}
      />
      <HistoryView state={history} skeleton={<Skeleton blocks={['card', 'card']} />}>
        <MonthDetails selectedDate={selectedDate} />
      </HistoryView>
      <YearChartCard />
      <LifetimeTotalsCard />
      <ListGroup>
        <GoalMenuRow />
      </ListGroup>
    </Screen>
  );
}
