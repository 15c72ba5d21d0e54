import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HealthAccessExplanation } from '../../components/onboarding/HealthAccessExplanation';
import { HealthAccessFooter } from '../../components/onboarding/HealthAccessFooter';
import { OnboardingStep } from '../../components/onboarding/OnboardingStep';
import { IllustrationBanner } from '../../components/ui/Illustration';
import { useHealthAccess } from '../../hooks/steps/useHealthAccess';
import { useServices } from '../../hooks/ui/useServices';
import { useToast } from '../../hooks/ui/useToast';
import { joinDraftGroup } from '../../services/onboarding/onboardingGroup';
import { registerAccount } from '../../services/onboarding/registerAccount';

export function HealthStepScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { showToast } = useToast();
  const healthAccess = useHealthAccess();
  const provider = t(`health.providers.${services.platform.healthStore.provider}`);

  async function signUp(): Promise<void> {
    const draft = services.onboardingDraft.get();
    const user = await registerAccount(services, draft);
    const groupId = await joinDraftGroup(services, draft, user);
    await services.session.openAccount({ ...user, groupId });
    if (draft.joinedGroupName !== null && groupId === null) {
      const message = t('groups.onboarding.joinRefused', { name: draft.joinedGroupName });
      showToast({ tone: 'error', message });
    }
  }

  return (
    <OnboardingStep
      name="HealthStep"
      title={t('onboarding.health.title')}
      description={
        healthAccess.canRequestAccess
          ? t('onboarding.health.description', { provider })
          : t('onboarding.health.unavailable')
      }
      footer={
        <HealthAccessFooter
          healthAccess={healthAccess}
          finishLabel={t('onboarding.health.finish')}
          onFinish={signUp}
        />
      }
    >
      <IllustrationBanner name="steps" />
      <HealthAccessExplanation />
    </OnboardingStep>
  );
}
