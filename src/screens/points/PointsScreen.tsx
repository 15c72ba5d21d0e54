import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BalanceSummary } from '../../components/points/BalanceSummary';
import { EarningGuideSheet } from '../../components/points/EarningGuideSheet';
import { PointEntryRow } from '../../components/points/PointEntryRow';
import { DayHeading } from '../../components/sync/DayHeading';
import { HistoryList } from '../../components/sync/HistoryList';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { ListGroup } from '../../components/ui/ListGroup';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';
import { sortPointEntries } from '../../domain/points/pointEntry';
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
  const sortedEntries = useMemo(() => sortPointEntries(entries), [entries]);
  const days = [...new Set(sortedEntries.map(({ date }) => date))].map((date) => ({ date }));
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
        renderDay={({ date }) => (
          <>
            <DayHeading date={date} />
            <ListGroup>
              {sortedEntries
                .filter((entry) => entry.date === date)
                .map((entry) => (
                  <PointEntryRow key={entry.id} entry={entry} />
                ))}
            </ListGroup>
          </>
        )}
        header={<BalanceSummary />}
        emptyState={
          <EmptyState
            illustration="points"
            title={t('points.emptyTitle')}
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
