import { useMutation } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { HealthAccessExplanation } from '../../components/onboarding/HealthAccessExplanation';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useAccount, useUser } from '../../hooks/useAccount';
import { useHealthAccess } from '../../hooks/useHealthAccess';
import { useToast } from '../../hooks/useToast';
import { ACKNOWLEDGED_TOKEN_VERSION } from '../../services/transfer/transferSettings';

/** Asks for health access, which does not move between phones, while the history downloads. */
export function RestoreCompleteScreen(): ReactNode {
  const { t } = useTranslation();
  const { sync, settings, platform } = useAccount();
  const { nickname, pointsBalance, tokenVersion } = useUser();
  const { canRequestAccess, requestAccess } = useHealthAccess();
  const { showError } = useToast();
  const finish = useMutation({
    mutationFn: async ({ shouldRequestAccess }: { shouldRequestAccess: boolean }) => {
      if (shouldRequestAccess) await requestAccess();
      await settings.set(ACKNOWLEDGED_TOKEN_VERSION, tokenVersion);
    },
    onError: showError,
  });
  const provider = t(`health.providers.${platform.healthStore.provider}`);

  useEffect(() => void sync.syncAllEntries(), [sync]);

  const footer = canRequestAccess ? (
    <>
      <Button
        label={t('onboarding.health.allow')}
        isBusy={finish.isPending}
        onPress={() => finish.mutate({ shouldRequestAccess: true })}
      />
      <Button
        variant="text"
        label={t('onboarding.health.skip')}
        onPress={() => finish.mutate({ shouldRequestAccess: false })}
      />
    </>
  ) : (
    <Button
      label={t('common.continue')}
      onPress={() => finish.mutate({ shouldRequestAccess: false })}
    />
  );

  return (
    <Screen header={<TabHeader title={t('restore.welcomeBack')} />} footer={footer}>
      <Banner
        icon={CircleCheck}
        color="primary"
        title={t('restore.completeTitle')}
        message={t('restore.completeMessage', { nickname, points: pointsBalance })}
      />
      <AppText>
        {canRequestAccess
          ? t('restore.healthAccess', { provider })
          : t('onboarding.health.unavailable')}
      </AppText>
      <HealthAccessExplanation />
    </Screen>
  );
}
