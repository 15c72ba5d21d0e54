import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { HomeCards } from '../../components/home/HomeCards';
import { BalanceButton } from '../../components/points/BalanceButton';
import { ErrorState } from '../../components/ui/ErrorState';
import { Screen } from '../../components/ui/Screen';
import { Skeleton } from '../../components/ui/Skeleton';
import { TabHeader } from '../../components/ui/TabHeader';
import { useAccount } from '../../hooks/account/useAccount';
import { useToday } from '../../hooks/ui/useDeviceStatus';
import { useFormatter } from '../../hooks/ui/useFormatter';

/** Shown until the first sync on this phone has filled the local store. */
function HistoryDownloadState(): ReactNode {
  const account = useAccount();
  const { isSyncing, failureReason } = useStore(account.sync.store);
  if (isSyncing || failureReason === null) return <Skeleton blocks={['hero', 'row', 'card']} />;
  return <ErrorState reason={failureReason} onRetry={() => void account.refresh()} />;
}

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const hasHistory = useStore(account.localStore.store, ({ manifest }) => manifest !== null);
  const date = useFormatter().formatDate(useToday(), 'monthDayWeekday');

  return (
    <Screen
      header={
        <TabHeader title={t('common.today')} overline={date}>
          <BalanceButton />
        </TabHeader>
      }
      onRefresh={account.refresh}
    >
      {hasHistory ? <HomeCards /> : <HistoryDownloadState />}
    </Screen>
  );
}
