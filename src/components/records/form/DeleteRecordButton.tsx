import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { getDayRange, getDayStart } from '../../../domain/dates';
import { calculateDeletionLoss } from '../../../domain/points/recordPoints';
import { getRecordDate, type HealthRecord } from '../../../domain/records/healthRecord';
import { useUser } from '../../../hooks/account/useAccount';
import { usePointEntries, useRecords } from '../../../hooks/sync/useLocalData';
import { useToday } from '../../../hooks/ui/useDeviceStatus';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { IconButton } from '../../ui/IconButton';

interface DeleteRecordButtonProps {
  record: HealthRecord;
  onConfirm: () => void;
}

/** Asks for confirmation, and states what the deletion does to the points. */
export function DeleteRecordButton({ record, onConfirm }: DeleteRecordButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = (): void => setIsOpen(false);

  const dayRange = getDayRange(getRecordDate(record));
  const pointContext = {
    dayRecords: useRecords(dayRange),
    dayEntries: usePointEntries(dayRange),
    claims: useUser().checkupClaims,
  };
  const points = calculateDeletionLoss(record, pointContext, getDayStart(useToday()));
  const message =
    points > 0 ? t('recordDeletion.removesPoints', { points }) : t('recordDeletion.keepsPoints');

  return (
    <>
      <IconButton
        icon={Trash}
        color="error"
        label={t('recordDeletion.open')}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      {isOpen && (
        <Dialog title={t('recordDeletion.title')} message={message} onClose={closeDialog}>
          <Button
            variant="destructive"
            label={t('recordDeletion.confirm')}
            onPress={() => {
              closeDialog();
              onConfirm();
            }}
          />
          <Button variant="secondary" label={t('common.cancel')} onPress={closeDialog} />
        </Dialog>
      )}
    </>
  );
}
