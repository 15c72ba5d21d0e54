import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteRecordButton } from '../../components/records/form/DeleteRecordButton';
import { RecordForm } from '../../components/records/form/RecordForm';
import { StackHeader } from '../../components/ui/StackHeader';
import { useDeleteRecord } from '../../hooks/records/useRecordMutations';
import type { ScreenProps } from '../../navigation/routes';

export function EditRecordScreen({ route }: ScreenProps<'EditRecord'>): ReactNode {
  const { t } = useTranslation();
  const { record } = route.params;
  const deletion = useDeleteRecord();
  return (
    <RecordForm
      type={record.type}
      storedRecord={record}
      isDeleted={deletion.isSuccess}
      header={
        <StackHeader
          title={t('recordForm.editTitle')}
          dismissAction="close"
          action={<DeleteRecordButton record={record} onConfirm={() => deletion.mutate(record)} />}
        />
      }
    />
  );
}
