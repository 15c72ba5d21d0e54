import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Coins from 'lucide-react-native/icons/coins';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { HistoryList } from '../../components/history/HistoryList';
import { IconButton } from '../../components/IconButton';
import { BalanceSummary } from '../../components/points/BalanceSummary';
import { EarningGuideSheet } from '../../components/points/EarningGuideSheet';
import { PointEntryRow } from '../../components/points/PointEntryRow';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { sortPointEntries } from '../../domain/points/pointEntry';
import { useAccount } from '../../hooks/useAccount';
import { useHistoryPages } from '../../hooks/useHistoryPages';
import { usePointEntries } from '../../hooks/useLocalData';
import { useTiers } from '../../hooks/useTiers';

export function PointsScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const tiersQuery = useTiers();
  const pages = useHistoryPages();
  const entries = usePointEntries(pages.range);
  const sortedEntries = useMemo(() => sortPointEntries(entries), [entries]);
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
        items={sortedEntries}
        getDate={({ date }) => date}
        renderRow={(entry) => <PointEntryRow entry={entry} />}
        header={<BalanceSummary />}
        emptyState={
          <EmptyState
            icon={Coins}
            color="points"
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
