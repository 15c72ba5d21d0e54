import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SourcesLink } from '../../components/menu/SourcesLink';
import { PressureFields } from '../../components/records/form/PressureFields';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { SubmitFooter } from '../../components/ui/form/SubmitFooter';
import { UnsavedChangesGuard } from '../../components/ui/form/UnsavedChangesGuard';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';
import {
  formatBloodPressure,
  HOME_BLOOD_PRESSURE_THRESHOLD,
  PRESSURE_FIELDS,
  type BloodPressure,
} from '../../domain/records/bloodPressure';
import { targetFormSchema } from '../../domain/records/pressureSchema';
import { useAccount, useUser } from '../../hooks/account/useAccount';
import { useRevalidation } from '../../hooks/records/useRevalidation';
import { useSchemaForm } from '../../hooks/ui/useSchemaForm';
import { updateUser } from '../../services/account/userDocument';

const FOCUS_ORDER = PRESSURE_FIELDS.map((name) => `target.${name}`);

export function BloodPressureTargetScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const storedTarget = useUser().bloodPressureTarget;
  const form = useSchemaForm(targetFormSchema, {
    target: {
      systolic: String(storedTarget?.systolic ?? ''),
      diastolic: String(storedTarget?.diastolic ?? ''),
    },
  });
  useRevalidation(form);
  const save = useMutation({
    mutationFn: (target: BloodPressure | null) =>
      updateUser(account, { bloodPressureTarget: target }),
  });
  const submitForm = form.handleSubmit(({ target }) => save.mutate(target));
  const guide = formatBloodPressure(HOME_BLOOD_PRESSURE_THRESHOLD);

  return (
    <Screen
      header={<StackHeader title={t('bloodPressureTarget.title')} dismissAction="close" />}
      footer={
        <SubmitFooter label={t('common.save')} mutation={save} onPress={() => void submitForm()} />
      }
    >
      <AppText>{t('bloodPressureTarget.introduction')}</AppText>
      <FormProvider {...form}>
        <Card>
          <PressureFields
            path="target"
            names={PRESSURE_FIELDS}
            focusOrder={FOCUS_ORDER}
            autoFocus={!storedTarget}
          />
        </Card>
      </FormProvider>
      <AppText variant="caption" color="onSurfaceVariant">
        {t('bloodPressureTarget.note', { guide })}
      </AppText>
      <SourcesLink topic="bloodPressure" />
      {storedTarget && (
        <Button
          variant="secondary"
          label={t('bloodPressureTarget.remove', { guide })}
          isDisabled={save.isPending}
          onPress={() => save.mutate(null)}
        />
      )}
      <UnsavedChangesGuard isDirty={form.formState.isDirty} isSaved={save.isSuccess} />
    </Screen>
  );
}
