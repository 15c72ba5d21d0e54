import Info from 'lucide-react-native/icons/info';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { FormTextField } from '../../components/ui/form/FormTextField';
import { SelectField } from '../../components/ui/form/SelectField';
import { UnsavedChangesGuard } from '../../components/ui/form/UnsavedChangesGuard';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';
import { getDayRange, listDates, SUPPORTED_DATE_RANGE } from '../../domain/dates';
import { getEntryDateRange } from '../../domain/entryDates';
import { MANUAL_STEP_BOUNDS, manualStepsSchema } from '../../domain/steps/manualSteps';
import { useRemoveManualSteps, useSaveManualSteps } from '../../hooks/steps/useManualSteps';
import { useSteps } from '../../hooks/sync/useLocalData';
import { useToday } from '../../hooks/ui/useDeviceStatus';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { useSchemaForm } from '../../hooks/ui/useSchemaForm';
import type { ScreenProps } from '../../navigation/routes';

export function ManualStepsScreen({ route }: ScreenProps<'ManualSteps'>): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const initialDate = route.params?.date ?? today;
  const [date, setDate] = useState(initialDate);
  const storedDay = useSteps(getDayRange(date)).get(date);
  const isMeasured = storedDay?.source === 'health';
  // Any typed day can be removed: an old one, and one typed while the clock ran ahead.
  const laterDates = useSteps({ ...SUPPORTED_DATE_RANGE, startDate: today }).keys();
  const dates = new Set([initialDate, ...listDates(getEntryDateRange(today)), ...laterDates]);
  const dateOptions = [...dates]
    .sort()
    .reverse()
    .map((value) => ({ value, label: formatter.formatRelativeDate(value) }));

  const form = useSchemaForm(manualStepsSchema, { steps: '' });
  const save = useSaveManualSteps();
  const removal = useRemoveManualSteps();
  const submitForm = form.handleSubmit(({ steps }) => save.mutate({ date, steps }));

  return (
    <Screen
      header={<StackHeader title={t('manualSteps.title')} dismissAction="close" />}
      footer={
        <Button
          label={t('common.save')}
          isDisabled={isMeasured}
          isBusy={save.isPending}
          onPress={() => void submitForm()}
        />
      }
    >
      <FormProvider {...form}>
        <FormTextField
          name="steps"
          label={t('manualSteps.steps')}
          hint={
            storedDay?.source === 'manual'
              ? t('manualSteps.replacesStored', { steps: storedDay.steps })
              : t('manualSteps.totalHint')
          }
          bounds={MANUAL_STEP_BOUNDS}
          suffix={t('units.steps')}
          variant="title"
          keyboardType="number-pad"
          autoFocus
        />
      </FormProvider>
      <SelectField
        label={t('manualSteps.date')}
        error={isMeasured ? t('manualSteps.alreadyMeasured') : undefined}
        options={dateOptions}
        value={date}
        onChange={setDate}
      />
      {storedDay?.source === 'manual' && (
        <Button
          variant="secondary"
          icon={Trash}
          label={t('manualSteps.remove', { steps: storedDay.steps })}
          isBusy={removal.isPending}
          onPress={() => removal.mutate(storedDay)}
        />
      )}
      <Banner
        icon={Info}
        color="info"
        title={t('manualSteps.notice')}
        message={t('manualSteps.replacementHint')}
      />
      <UnsavedChangesGuard
        isDirty={form.formState.isDirty}
        isSaved={save.isSuccess || removal.isSuccess}
      />
    </Screen>
  );
}
