import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Hourglass from 'lucide-react-native/icons/hourglass';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { MAX_ENTRY_AGE_DAYS } from '../../domain/entryDates';
import { useAccount, useSetting } from '../../hooks/account/useAccount';
import { useLocalData } from '../../hooks/sync/useLocalData';
import { useIsConnected, useToday } from '../../hooks/ui/useDeviceStatus';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { hasExpiringPoints } from '../../services/sync/hasExpiringPoints';
import { LAST_SYNCED_AT } from '../../services/sync/SyncEngine';
import { SPACING } from '../../theme/dimensions';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { StatusLine } from '../ui/StatusLine';

function UploadStatusLine(): ReactNode {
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

export function SyncStatusLine(): ReactNode {
  const { t } = useTranslation();
  const { sync } = useAccount();
  const { isSyncing } = useStore(sync.store);
  const { outbox } = useLocalData();
  const today = useToday();
  const isConnected = useIsConnected();
  const hasFailedEntry = outbox.some(({ syncState }) => syncState === 'failed');

  return (
    <View style={styles.lines}>
      <UploadStatusLine />
      {!isSyncing && hasExpiringPoints(outbox, today) && (
        <Banner
          icon={Hourglass}
          title={t('sync.pointsExpiring.title')}
          message={t('sync.pointsExpiring.message', { days: MAX_ENTRY_AGE_DAYS })}
        />
      )}
      {hasFailedEntry && isConnected && (
        <Button
          variant="text"
          icon={RotateCw}
          label={t('common.retry')}
          isBusy={isSyncing}
          onPress={() => void sync.syncAllEntries()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: SPACING.md },
});
