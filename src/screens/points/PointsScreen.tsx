import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BalanceSummary } from '../../components/points/BalanceSummary';
import { EarningGuideSheet } from '../../components/points/EarningGuideSheet';
import { PointDayCard } from '../../components/points/PointDayCard';
import { HistoryList } from '../../components/sync/HistoryList';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';
import { groupPointsByDay } from '../../domain/points/pointDays';
import { useAccount } from '../../hooks/account/useAccount';
import { useTiers } from '../../hooks/benefits/useTiers';
import { useHistoryPages } from '../../hooks/sync/useHistoryPages';
import { usePointEntries } from '../../hooks/sync/useLocalData';

export function PointsScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const tiersQuery = useTiers();
  const pages = useHistoryPages();
  const entries = usePointEntries(pages.range);
  const days = useMemo(() => groupPointsByDay(entries), [entries]);
  const [isGuideOpen, setIsGuideOpen] = useState(false);
  const guideAction = { label: t('earningGuide.title'), onPress: () => setIsGuideOpen(true) };

  return (
    <Screen
      hasList
      header={
        <StackHeader
          title={t('points.title')}
          action={
            <IconButton icon={CircleQuestionMark} color="onSurfaceVariant" {...guideAction} />
          }
        />
      }
    >
      <HistoryList
        pages={pages}
        days={days}
        renderDay={(day) => <PointDayCard day={day} isLatest={day === days[0]} />}
        header={<BalanceSummary />}
        emptyState={
          <EmptyState
            illustration="points"
            title={t(pages.hasEarlierPage ? 'points.noRecentTitle' : 'points.emptyTitle')}
            message={t('points.emptyMessage')}
            action={{ variant: 'secondary', ...guideAction }}
          />
        }
        onRefresh={() => Promise.all([account.refresh(), tiersQuery.refetch()])}
      />
      {isGuideOpen && <EarningGuideSheet onClose={() => setIsGuideOpen(false)} />}
    </Screen>
  );
}
