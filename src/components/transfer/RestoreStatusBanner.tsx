import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAccount, useUser } from '../../hooks/account/useAccount';
import { useLocalData } from '../../hooks/sync/useLocalData';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

/** The state of the history download that follows a restore. */
export function RestoreStatusBanner(): ReactNode {
  const { t } = useTranslation();
  const { sync } = useAccount();
  const { nickname, pointsBalance: points } = useUser();
  const { isSyncing, failureReason } = useStore(sync.store);
  const isDownloaded = useLocalData().manifest !== null;

  if (isDownloaded) {
    return (
      <Banner
        icon={CircleCheck}
        color="primary"
        title={t('restore.completeTitle')}
        message={t('restore.completeMessage', { nickname, points })}
      />
    );
  }
  if (failureReason === null) {
    return (
      <Banner
        icon={CloudDownload}
        color="info"
        title={t('restore.downloadingTitle')}
        message={t('restore.downloadingMessage', { nickname })}
      />
    );
  }
  return (
    <Banner
      title={t('restore.downloadFailedTitle')}
      message={t('restore.downloadFailedMessage', { reason: t(`failure.${failureReason}`) })}
    >
      <Button
        variant="secondary"
        label={t('common.retry')}
        isBusy={isSyncing}
        onPress={() => void sync.downloadHistory()}
      />
    </Banner>
  );
}
