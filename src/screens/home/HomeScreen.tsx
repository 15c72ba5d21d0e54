import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { ScheduledDeletionBanner } from '../../components/account/ScheduledDeletionBanner';
import { HealthBanner } from '../../components/home/HealthBanner';
import { HomeCards } from '../../components/home/HomeCards';
import { HomeHeader } from '../../components/home/HomeHeader';
import { TodayCard } from '../../components/home/TodayCard';
import { UrgentNoticeBanner } from '../../components/notices/UrgentNoticeBanner';
import { SyncBanners } from '../../components/sync/SyncBanners';
import { ErrorState } from '../../components/ui/ErrorState';
import { Screen } from '../../components/ui/Screen';
import { Skeleton } from '../../components/ui/Skeleton';
import { useAccount } from '../../hooks/account/useAccount';
import { useTodaySteps } from '../../hooks/steps/useTodaySteps';
import { useTheme } from '../../theme/Theme';

/** Shown until the first sync on this phone has filled the local store. */
function HistoryDownloadState({ hasTodayCard }: { hasTodayCard: boolean }): ReactNode {
  const account = useAccount();
  const { isSyncing, failureReason } = useStore(account.sync.store);
  if (isSyncing || failureReason === null) {
    return <Skeleton blocks={hasTodayCard ? ['row', 'card'] : ['hero', 'row', 'card']} />;
  }
  return <ErrorState reason={failureReason} onRetry={() => void account.refresh()} />;
}

export function HomeScreen(): ReactNode {
  const account = useAccount();
  const { isLargeText } = useTheme();
  const hasHistory = useStore(account.localStore.store, ({ manifest }) => manifest !== null);
  const hasTodayCard = useTodaySteps()?.source === 'health' || hasHistory;
  return (
    <Screen header={!isLargeText && <HomeHeader />} onRefresh={account.refresh}>
      {isLargeText && <HomeHeader />}
      <ScheduledDeletionBanner />
      <UrgentNoticeBanner />
      <SyncBanners />
      <HealthBanner />
      {hasTodayCard && <TodayCard />}
      {hasHistory ? <HomeCards /> : <HistoryDownloadState hasTodayCard={hasTodayCard} />}
    </Screen>
  );
}
