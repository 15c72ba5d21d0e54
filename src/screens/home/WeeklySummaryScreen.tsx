import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CourseCard } from '../../components/course/CourseCard';
import { WeekChartCard } from '../../components/home/WeekChartCard';
import { WeeklySummaryCard } from '../../components/home/WeeklySummaryCard';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';
import { useAccount } from '../../hooks/account/useAccount';
import { useLastWeek } from '../../hooks/home/useLastWeek';

/** The Monday reminder opens it, whichever prompt Home shows. */
export function WeeklySummaryScreen(): ReactNode {
  const { t } = useTranslation();
  const { refresh } = useAccount();
  const week = useLastWeek();
  return (
    <Screen header={<StackHeader title={t('weeklySummary.screenTitle')} />} onRefresh={refresh}>
      {week === null ? (
        <EmptyState
          illustration="steps"
          title={t('weeklySummary.emptyTitle')}
          message={t('weeklySummary.emptyMessage')}
        />
      ) : (
        <>
          <WeeklySummaryCard week={week} />
          <WeekChartCard week={week.period} />
        </>
      )}
      <CourseCard />
    </Screen>
  );
}
