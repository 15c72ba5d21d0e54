import { useMutation } from '@tanstack/react-query';
import Info from 'lucide-react-native/icons/info';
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
import { listDates } from '../../domain/dates';
import { getEntryDateRange } from '../../domain/entryDates';
import { MANUAL_STEP_BOUNDS, manualStepsSchema } from '../../domain/steps/manualSteps';
import { useAccount } from '../../hooks/account/useAccount';
import { useSteps } from '../../hooks/sync/useLocalData';
import { useToday } from '../../hooks/ui/useDeviceStatus';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { useSchemaForm } from '../../hooks/ui/useSchemaForm';
import { useToast } from '../../hooks/ui/useToast';

export function ManualStepsScreen(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const account = useAccount();
  const { showToast, showError } = useToast();
  const today = useToday();
  const [date, setDate] = useState(today);
  const dateRange = getEntryDateRange(today);
  const storedDay = useSteps(dateRange).get(date);
  const isMeasured = storedDay?.source === 'health';
  const dateOptions = listDates(dateRange)
    .reverse()
    .map((value) => ({ value, label: formatter.formatRelativeDate(value) }));

  const form = useSchemaForm(manualStepsSchema, { steps: '' });
  const save = useMutation({
    mutationFn: (steps: number) => account.steps.saveManualSteps(date, steps),
    onSuccess: () => {
      showToast({ tone: 'success', message: t('manualSteps.saved') });
      void account.sync.syncDueEntries();
    },
    onError: showError,
  });
  const submitForm = form.handleSubmit(({ steps }) => save.mutate(steps));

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
      <Banner
        icon={Info}
        color="info"
        title={t('manualSteps.notice')}
        message={t('manualSteps.replacementHint')}
      />
      <UnsavedChangesGuard isDirty={form.formState.isDirty} isSaved={save.isSuccess} />
    </Screen>
  );
}
