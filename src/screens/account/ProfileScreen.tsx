import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormExit } from '../../components/form/FormExit';
import { SubmitFooter } from '../../components/form/SubmitFooter';
import { MunicipalityField } from '../../components/profile/MunicipalityField';
import { ProfileFields } from '../../components/profile/ProfileFields';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { getDayStart } from '../../domain/dates';
import { createProfileSchema, type Profile } from '../../domain/profile';
import { useAccount, useUser } from '../../hooks/useAccount';
import { useToday } from '../../hooks/useDeviceStatus';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useToast } from '../../hooks/useToast';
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
      <FormExit isDirty={form.formState.isDirty} isSaved={save.isSuccess} />
    </Screen>
  );
}
