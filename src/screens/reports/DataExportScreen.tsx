import { useMutation } from '@tanstack/react-query';
import Coins from 'lucide-react-native/icons/coins';
import Footprints from 'lucide-react-native/icons/footprints';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportIntroduction } from '../../components/reports/ExportIntroduction';
import { HealthDataNotice } from '../../components/reports/HealthDataNotice';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { IconTile } from '../../components/ui/IconTile';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';
import { useAccount } from '../../hooks/account/useAccount';
import { useLocalData } from '../../hooks/sync/useLocalData';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useFailureMessage } from '../../hooks/ui/useFailureMessage';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { useToast } from '../../hooks/ui/useToast';
import {
  getLoadedStartDate,
  loadFullHistory,
  shareLoadedHistory,
} from '../../services/reports/exportHistory';

const CONTENTS = [
  { name: 'steps', icon: Footprints, color: 'primary' },
  { name: 'records', icon: HeartPulse, color: 'bloodPressure' },
  { name: 'points', icon: Coins, color: 'points' },
] as const;

export function DataExportScreen(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const account = useAccount();
  const { showError } = useToast();
  const hasLocalHistory = useLocalData().manifest !== null;
  const download = useMutation({ mutationFn: () => loadFullHistory(account) });
  const share = useMutation({
    mutationFn: () => shareLoadedHistory(account, t, formatter),
    onError: showError,
  });
  const downloadFailure = useFailureMessage(download.error);
  useAnnouncement(downloadFailure);

  return (
    <Screen
      header={<StackHeader title={t('menu.exportData')} />}
      footer={
        <Button
          icon={Share}
          label={t('dataExport.exportAll')}
          isBusy={download.isPending || share.isPending}
          onPress={() => download.mutate(undefined, { onSuccess: () => share.mutate() })}
        />
      }
    >
      {downloadFailure === undefined ? (
        <ExportIntroduction illustration="records" text={t('dataExport.introduction')} />
      ) : (
        <Banner title={t('dataExport.downloadFailed')} message={downloadFailure}>
          {hasLocalHistory && (
            <Button
              variant="secondary"
              label={t('dataExport.exportLoaded', {
                month: formatter.formatDate(getLoadedStartDate(account), 'yearMonth'),
              })}
              isDisabled={share.isPending}
              onPress={share.mutate}
            />
          )}
        </Banner>
      )}
      <ListGroup>
        {CONTENTS.map(({ name, icon, color }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} color={color} />}
            title={t(`dataExport.${name}`)}
            subtitle={t(`dataExport.contents.${name}`)}
          />
        ))}
      </ListGroup>
      <HealthDataNotice />
    </Screen>
  );
}
