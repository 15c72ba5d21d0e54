import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { JoinCodeField } from '../../components/groups/JoinCodeField';
import { OnboardingStep } from '../../components/onboarding/OnboardingStep';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { joinCodeFormSchema } from '../../domain/groups/group';
import { usePendingInvitation } from '../../hooks/groups/usePendingInvitation';
import { useOnboardingDraft } from '../../hooks/onboarding/useOnboardingDraft';
import { useSchemaForm } from '../../hooks/ui/useSchemaForm';
import { useServices } from '../../hooks/ui/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { fetchGroupName } from '../../services/onboarding/onboardingGroup';

export function GroupStepScreen({ navigation }: ScreenProps<'GroupStep'>): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const [draft, updateDraft] = useOnboardingDraft();
  const form = useSchemaForm(joinCodeFormSchema, { joinCode: draft.joinCode });
  const codeCheck = useMutation({
    mutationFn: (joinCode: string) => fetchGroupName(services, draft, joinCode),
    onSuccess: (joinedGroupName, joinCode) => updateDraft({ joinedGroupName, joinCode }),
  });
  const submitForm = (): void =>
    void form.handleSubmit(({ joinCode }) => codeCheck.mutate(joinCode))();
  const openNextStep = (): void => navigation.navigate('HealthStep');
  usePendingInvitation((joinCode) => {
    form.setValue('joinCode', joinCode);
    updateDraft({ joinCode, joinedGroupName: null });
  }, useIsFocused());

  if (draft.joinedGroupName !== null) {
    return (
      <OnboardingStep
        name="GroupStep"
        title={t('groups.title')}
        description={t('groups.onboarding.joinedDescription')}
        footer={
          <>
            <Button label={t('common.continue')} onPress={openNextStep} />
            <Button
              variant="text"
              label={t('groups.onboarding.change')}
              onPress={() => updateDraft({ joinedGroupName: null })}
            />
          </>
        }
      >
        <EmptyState
          illustration="group"
          title={draft.joinedGroupName}
          message={t('groups.onboarding.joinsAtEnd')}
        />
      </OnboardingStep>
    );
  }

  const hasCode = draft.joinCode.trim() !== '';
  return (
    <OnboardingStep
      name="GroupStep"
      title={t('groups.onboarding.title')}
      description={t('groups.onboarding.description')}
      footer={
        <>
          {hasCode && (
            <Button label={t('groups.join')} isBusy={codeCheck.isPending} onPress={submitForm} />
          )}
          <Button
            variant={hasCode ? 'text' : 'primary'}
            label={t('groups.onboarding.skip')}
            isDisabled={codeCheck.isPending}
            onPress={openNextStep}
          />
        </>
      }
    >
      <FormProvider {...form}>
        <JoinCodeField
          attempt={codeCheck}
          onSubmit={submitForm}
          onChangeText={(joinCode) => updateDraft({ joinCode })}
        />
      </FormProvider>
    </OnboardingStep>
  );
}
