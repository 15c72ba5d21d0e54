import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { HomeCards } from '../../components/home/HomeCards';
import { HomeHeader } from '../../components/home/HomeHeader';
import { ErrorState } from '../../components/ui/ErrorState';
import { Screen } from '../../components/ui/Screen';
import { Skeleton } from '../../components/ui/Skeleton';
import { useAccount } from '../../hooks/account/useAccount';

/** Shown until the first sync on this phone has filled the local store. */
function HistoryDownloadState(): ReactNode {
  const account = useAccount();
  const { isSyncing, failureReason } = useStore(account.sync.store);
  if (isSyncing || failureReason === null) return <Skeleton blocks={['hero', 'row', 'card']} />;
  return <ErrorState reason={failureReason} onRetry={() => void account.refresh()} />;
}

export function HomeScreen(): ReactNode {
  const account = useAccount();
  const hasHistory = useStore(account.localStore.store, ({ manifest }) => manifest !== null);
  return (
    <Screen header={<HomeHeader />} onRefresh={account.refresh}>
      {hasHistory ? <HomeCards /> : <HistoryDownloadState />}
    </Screen>
  );
}
