import { StackActions, useNavigation } from '@react-navigation/native';
import { Fragment, useEffect, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { HealthRecord, RecordType } from '../../../domain/records/healthRecord';
import { useRecordForm } from '../../../hooks/records/useRecordForm';
import { useSaveRecord } from '../../../hooks/records/useRecordMutations';
import { useTheme } from '../../../theme/Theme';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { UnsavedChangesGuard } from '../../ui/form/UnsavedChangesGuard';
import { Screen } from '../../ui/Screen';
import { LastRecordHint } from './LastRecordHint';
import { RecordTimeFields } from './RecordTimeFields';
import { ValueFields } from './ValueFields';

interface RecordFormProps {
  type: RecordType;
  /** The record to edit. Without it, the form adds one. */
  storedRecord?: HealthRecord;
  /** Closes the form without a prompt. */
  isDeleted?: boolean;
  header: ReactNode;
  /** Shown above the fields. */
  children?: ReactNode;
}

export function RecordForm({
  type,
  storedRecord,
  isDeleted = false,
  header,
  children,
}: RecordFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNew = storedRecord === undefined;
  const form = useRecordForm(type, storedRecord);
  const save = useSaveRecord(type, storedRecord);
  const submitForm = form.handleSubmit((fields) => save.mutate(fields));

  // The form returns to the list even when Home opened it, so `UnsavedChangesGuard` does not close it.
  const isFinished = save.isSuccess || isDeleted;
  useEffect(() => {
    if (isFinished) navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Records' }));
  }, [isFinished, navigation]);

  // Large text needs the width that a card's padding takes.
  const FieldContainer = useTheme().isLargeText ? Fragment : Card;
  return (
    <Screen
      header={header}
      footer={
        <Button
          label={t('common.save')}
          isBusy={save.isPending}
          onPress={() => void submitForm()}
        />
      }
    >
      {children}
      <FormProvider {...form}>
        <FieldContainer>
          <ValueFields type={type} autoFocus={isNew} />
          <RecordTimeFields type={type} />
          {isNew && <LastRecordHint type={type} />}
        </FieldContainer>
      </FormProvider>
      <UnsavedChangesGuard isDirty={form.formState.isDirty && !isFinished} />
    </Screen>
  );
}
