import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ProfileFields } from '../../components/account/ProfileFields';
import { MunicipalityField } from '../../components/municipalities/MunicipalityField';
import { SubmitFooter } from '../../components/ui/form/SubmitFooter';
import { UnsavedChangesGuard } from '../../components/ui/form/UnsavedChangesGuard';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';
import { createProfileSchema, type Profile } from '../../domain/account/profile';
import { getDayStart } from '../../domain/dates';
import { useAccount, useUser } from '../../hooks/account/useAccount';
import { useToday } from '../../hooks/ui/useDeviceStatus';
import { useSchemaForm } from '../../hooks/ui/useSchemaForm';
import { useToast } from '../../hooks/ui/useToast';
import { saveProfile } from '../../services/account/saveProfile';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { showToast } = useToast();
  const { nickname, birthYear, sex, heightCm, municipalityId } = useUser();
  const form = useSchemaForm(createProfileSchema(getDayStart(useToday())), {
    nickname,
    birthYear,
    sex,
    heightCm: String(heightCm),
    municipalityId,
  });
  const save = useMutation({
    mutationFn: (profile: Profile) => saveProfile(account, profile),
    onSuccess: () => showToast({ tone: 'success', message: t('editProfile.saved') }),
  });
  const submitForm = form.handleSubmit((profile) => save.mutate(profile));

  return (
    <Screen
      header={<StackHeader title={t('menu.profile')} />}
      footer={
        <SubmitFooter label={t('common.save')} mutation={save} onPress={() => void submitForm()} />
      }
    >
      <FormProvider {...form}>
        <ProfileFields />
        <MunicipalityField />
      </FormProvider>
      <UnsavedChangesGuard isDirty={form.formState.isDirty} isSaved={save.isSuccess} />
    </Screen>
  );
}
