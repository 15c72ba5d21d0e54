import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { calculatePointLoss } from '../../../domain/points/recordPoints';
import { toDeletedRecord, type HealthRecord } from '../../../domain/records/healthRecord';
import { useAccount } from '../../../hooks/account/useAccount';
import { getRecordPointContext } from '../../../services/records/recordPointContext';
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
  const account = useAccount();
  const [message, setMessage] = useState<string | null>(null);
  const closeDialog = (): void => setMessage(null);

  function openDialog(): void {
    const deletedRecord = toDeletedRecord(record, account.platform.clock.getTime());
    const points = calculatePointLoss(deletedRecord, getRecordPointContext(account));
    Keyboard.dismiss();
    setMessage(
      points > 0 ? t('recordDeletion.removesPoints', { points }) : t('recordDeletion.keepsPoints'),
    );
  }

  return (
    <>
      <IconButton
        icon={Trash}
        color="error"
        label={t('recordDeletion.open')}
        onPress={openDialog}
      />
      {message !== null && (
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
