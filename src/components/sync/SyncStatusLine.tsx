import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAccount, useSetting } from '../../hooks/account/useAccount';
import { useLocalData } from '../../hooks/sync/useLocalData';
import { useIsConnected } from '../../hooks/ui/useDeviceStatus';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { LAST_SYNCED_AT } from '../../services/sync/SyncEngine';
import { StatusLine } from '../ui/StatusLine';

export function SyncStatusLine(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isConnected = useIsConnected();
  const { isSyncing, failureReason } = useStore(useAccount().sync.store);
  const lastSyncedAt = useSetting(LAST_SYNCED_AT);
  const { outbox } = useLocalData();
  const count = outbox.length;

  if (!isConnected) {
    const message = count > 0 ? t('sync.offlineEntries', { count }) : t('sync.offline');
    return <StatusLine icon={CloudOff} color="warning" message={message} />;
  }
  if (isSyncing) return <StatusLine icon={CloudUpload} message={t('sync.syncing')} />;

  const failedEntries = outbox.filter(({ syncState }) => syncState === 'failed');
  const entryFailureReason = failedEntries[0]?.failureReason;
  if (entryFailureReason) {
    const reason = t(`failure.${entryFailureReason}`);
    const message = t('sync.failedEntries', { count: failedEntries.length, reason });
    return <StatusLine icon={CloudAlert} color="error" message={message} />;
  }
  if (count > 0) {
    const message = t('sync.pendingEntries', { count });
    return <StatusLine icon={CloudUpload} color="warning" message={message} />;
  }
  if (failureReason !== null) {
    return <StatusLine icon={CloudAlert} color="warning" message={t(`failure.${failureReason}`)} />;
  }
  if (lastSyncedAt === null) {
    return <StatusLine icon={CloudUpload} message={t('sync.notUploaded')} />;
  }
  const time = formatter.formatTimestamp(lastSyncedAt);
  return <StatusLine icon={CloudCheck} message={t('sync.uploadedAt', { time })} />;
}
