import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LastRecordHint } from '../../components/records/form/LastRecordHint';
import { RecordTypePicker } from '../../components/records/form/RecordTypePicker';
import { TypeFields } from '../../components/records/form/TypeFields';
import { Button } from '../../components/ui/Button';
import { UnsavedChangesGuard } from '../../components/ui/form/UnsavedChangesGuard';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';
import type { RecordType } from '../../domain/records/healthRecord';
import { createRecordInput } from '../../domain/records/recordInput';
import { useRecordForm } from '../../hooks/records/useRecordForm';
import { joinNames } from '../../i18n/describeRecord';
import type { ScreenProps } from '../../navigation/routes';
import { FIXED_TEXT_MAX_SCALE } from '../../theme/typography';

export function AddRecordScreen({ route, navigation }: ScreenProps<'AddRecord'>): ReactNode {
  const { t } = useTranslation();
  const { type: selectedType, readingTime } = route.params;
  const selectType = (type: RecordType): void => navigation.setParams({ type });
  const { form, filledTypes, invalidTypes, isSaving, isSaved, submitForm } = useRecordForm({
    selectedType,
    readingTime,
    onSelectType: selectType,
  });

  const hasHiddenInput = filledTypes.some((type) => type !== selectedType);
  const filledNames = filledTypes.map((type) => t(`recordForm.typeNames.${type}`));
  const saveLabel = hasHiddenInput
    ? t('recordForm.saveTypes', { types: joinNames(filledNames, t) })
    : t('common.save');
  // A radio button cannot be deselected, and an invalid type blocks the others.
  const canClear =
    selectedType === 'checkup'
      ? filledTypes.includes(selectedType)
      : hasHiddenInput && selectedType in form.formState.errors;

  return (
    <Screen
      header={<StackHeader title={t('recordForm.addTitle')} dismissAction="close" />}
      footer={
        <Button
          label={saveLabel}
          maxScale={FIXED_TEXT_MAX_SCALE}
          isBusy={isSaving}
          onPress={submitForm}
        />
      }
    >
      <RecordTypePicker
        value={selectedType}
        filledTypes={filledTypes}
        invalidTypes={invalidTypes}
        onChange={selectType}
      />
      <FormProvider {...form}>
        <TypeFields type={selectedType} />
      </FormProvider>
      {canClear && (
        <Button
          variant="text"
          label={t('recordForm.clear', { type: t(`recordForm.typeNames.${selectedType}`) })}
          onPress={() => form.setValue(selectedType, createRecordInput()[selectedType])}
        />
      )}
      <LastRecordHint type={selectedType} />
      <UnsavedChangesGuard
        isDirty={filledTypes.length > 0}
        isSaved={isSaved}
        onSaved={() =>
          navigation.popTo('Tabs', { screen: 'Records', params: { addedTypes: filledTypes } })
        }
      />
    </Screen>
  );
}
