import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HealthAccessExplanation } from '../../components/onboarding/HealthAccessExplanation';
import { HealthAccessFooter } from '../../components/onboarding/HealthAccessFooter';
import { AppText } from '../../components/ui/AppText';
import { Banner } from '../../components/ui/Banner';
import { Screen } from '../../components/ui/Screen';
import { TabHeader } from '../../components/ui/TabHeader';
import { useAccount, useUser } from '../../hooks/account/useAccount';
import { useHealthAccess } from '../../hooks/steps/useHealthAccess';
import { ACKNOWLEDGED_TOKEN_VERSION } from '../../services/transfer/transferSettings';

/** Asks for health access, which does not move between phones, while the history downloads. */
export function RestoreCompleteScreen(): ReactNode {
  const { t } = useTranslation();
  const { sync, settings, platform } = useAccount();
  const { nickname, pointsBalance, tokenVersion } = useUser();
  const healthAccess = useHealthAccess();
  const provider = t(`health.providers.${platform.healthStore.provider}`);

  useEffect(() => void sync.syncAllEntries(), [sync]);

  const footer = (
    <HealthAccessFooter
      healthAccess={healthAccess}
      finishLabel={t('common.continue')}
      onFinish={() => settings.set(ACKNOWLEDGED_TOKEN_VERSION, tokenVersion)}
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
        {healthAccess.canRequestAccess
          ? t('restore.healthAccess', { provider })
          : t('onboarding.health.unavailable')}
      </AppText>
      <HealthAccessExplanation />
    </Screen>
  );
}
