import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAccount } from '../../hooks/account/useAccount';
import { Button } from '../ui/Button';

export function RetryUploadButton(): ReactNode {
  const { t } = useTranslation();
  const { sync } = useAccount();
  const { isSyncing } = useStore(sync.store);
  return (
    <Button
      variant="secondary"
      icon={RotateCw}
      label={t('records.retryUpload')}
      isBusy={isSyncing}
      onPress={() => void sync.syncAllEntries()}
    />
  );
}
