import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DeleteRecordButton } from '../../components/records/form/DeleteRecordButton';
import { TypeFields } from '../../components/records/form/TypeFields';
import { Button } from '../../components/ui/Button';
import { Dialog } from '../../components/ui/Dialog';
import { UnsavedChangesGuard } from '../../components/ui/form/UnsavedChangesGuard';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';
import { useRecordForm, type PointLossPrompt } from '../../hooks/records/useRecordForm';
import { useDeleteRecord } from '../../hooks/records/useRecordMutations';
import type { ScreenProps } from '../../navigation/routes';

function PointLossDialog({ points, onConfirm, onCancel }: PointLossPrompt): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t('checkupChange.title', { points })}
      message={t('checkupChange.message', { points })}
      onClose={onCancel}
    >
      <Button variant="destructive" label={t('checkupChange.confirm')} onPress={onConfirm} />
      <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
    </Dialog>
  );
}

export function EditRecordScreen({ route }: ScreenProps<'EditRecord'>): ReactNode {
  const { t } = useTranslation();
  const { record } = route.params;
  const deletion = useDeleteRecord();
  const { form, isSaving, isSaved, pointLossPrompt, submitForm } = useRecordForm({
    selectedType: record.type,
    storedRecord: record,
  });
  return (
    <Screen
      header={
        <StackHeader
          title={t('recordForm.editTitle')}
          dismissAction="close"
          action={<DeleteRecordButton record={record} onConfirm={() => deletion.mutate(record)} />}
        />
      }
      footer={<Button label={t('common.save')} isBusy={isSaving} onPress={submitForm} />}
    >
      <FormProvider {...form}>
        <TypeFields type={record.type} storedRecord={record} />
      </FormProvider>
      {pointLossPrompt && <PointLossDialog {...pointLossPrompt} />}
      <UnsavedChangesGuard
        isDirty={form.formState.isDirty}
        isSaved={isSaved || deletion.isSuccess}
      />
    </Screen>
  );
}
