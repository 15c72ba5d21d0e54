import Footprints from 'lucide-react-native/icons/footprints';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { GoalMenuRow } from '../../components/goal/GoalMenuRow';
import { HistoryView } from '../../components/history/HistoryView';
import { ListGroup } from '../../components/ListGroup';
import { MonthCalendar } from '../../components/MonthCalendar';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { StackHeader } from '../../components/StackHeader';
import { MonthSummary } from '../../components/stepHistory/MonthSummary';
import { CohortComparisonCard } from '../../components/stepHistory/CohortComparisonCard';
import { SelectedDayCard } from '../../components/stepHistory/SelectedDayCard';
import { StepCalendarDay } from '../../components/stepHistory/StepCalendarDay';
import { StepCalendarLegend } from '../../components/stepHistory/StepCalendarLegend';
import { getMonthRange, toMonthKey, type DateKey, type MonthKey } from '../../domain/dates';
import { getFirstEntryDate } from '../../domain/entryDates';
import { countGoalDays } from '../../domain/progress/stepGoal';
import { summarizeSteps } from '../../domain/progress/stepSummary';
import { useAccount, useUser } from '../../hooks/useAccount';
import { useToday } from '../../hooks/useDeviceStatus';
import { useHistoryRange } from '../../hooks/useHistoryRange';
import { useSteps } from '../../hooks/useLocalData';
import { useStepGoal } from '../../hooks/useStepGoal';

function MonthDetails({ selectedDate, goal }: { selectedDate: DateKey; goal: number }): ReactNode {
  const { t } = useTranslation();
  const month = toMonthKey(selectedDate);
  const daysByDate = useSteps(getMonthRange(month));
  const days = [...daysByDate.values()];
  const summary = summarizeSteps(days);
  if (summary === null) {
    return (
      <EmptyState
        icon={Footprints}
        title={t('stepHistory.emptyMonthTitle')}
        message={t('stepHistory.emptyMonthMessage')}
      />
    );
  }
  return (
    <>
      <SelectedDayCard date={selectedDate} day={daysByDate.get(selectedDate)} goal={goal} />
      <MonthSummary summary={summary} goalDayCount={countGoalDays(days, goal)} />
      <CohortComparisonCard month={month} totalSteps={summary.totals.steps} />
    </>
  );
}

export function StepHistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { createdAt } = useUser();
  const today = useToday();
  const goal = useStepGoal();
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
        minMonth={toMonthKey(getFirstEntryDate(createdAt))}
        maxMonth={toMonthKey(today)}
        onMonthChange={selectMonth}
        legend={<StepCalendarLegend goal={goal} />}
        renderDay={(date) => (
          <StepCalendarDay
            date={date}
            steps={daysByDate.get(date)?.steps}
            goal={goal}
            isSelected={date === selectedDate}
            onSelect={selectDate}
          />
        )}
      />
      <HistoryView state={history} skeleton={<Skeleton blocks={['card', 'card']} />}>
        <MonthDetails selectedDate={selectedDate} goal={goal} />
      </HistoryView>
      <ListGroup>
        <GoalMenuRow />
      </ListGroup>
    </Screen>
  );
}
