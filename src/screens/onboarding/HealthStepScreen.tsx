import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/form/FieldError';
import { HealthAccessExplanation } from '../../components/onboarding/HealthAccessExplanation';
import { OnboardingStep } from '../../components/onboarding/OnboardingStep';
import { useFailureMessage } from '../../hooks/useFailureMessage';
import { useHealthAccess } from '../../hooks/useHealthAccess';
import { useServices } from '../../hooks/useServices';
import { registerAccount } from '../../services/onboarding/registerAccount';

export function HealthStepScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { canRequestAccess, requestAccess } = useHealthAccess();
  const signUp = useMutation({
    mutationFn: async ({ shouldRequestAccess }: { shouldRequestAccess: boolean }) => {
      if (shouldRequestAccess) await requestAccess();
      const user = await registerAccount(services, services.onboardingDraft.get());
      await services.session.openAccount(user);
    },
  });
  const failureMessage = useFailureMessage(signUp.error);
  const provider = t(`health.providers.${services.platform.healthStore.provider}`);

  return (
    <OnboardingStep
      name="HealthStep"
      title={t('onboarding.health.title')}
      description={
        canRequestAccess
          ? t('onboarding.health.description', { provider })
          : t('onboarding.health.unavailable')
      }
      footer={
        <>
          <FieldError message={failureMessage} />
          <Button
            label={t(canRequestAccess ? 'onboarding.health.allow' : 'onboarding.health.finish')}
            isBusy={signUp.isPending}
            onPress={() => signUp.mutate({ shouldRequestAccess: canRequestAccess })}
          />
          {canRequestAccess && (
            <Button
              variant="text"
              label={t('onboarding.health.skip')}
              isDisabled={signUp.isPending}
              onPress={() => signUp.mutate({ shouldRequestAccess: false })}
            />
          )}
        </>
      }
    >
      <HealthAccessExplanation />
    </OnboardingStep>
  );
}
