import Bell from 'lucide-react-native/icons/bell';
import Footprints from 'lucide-react-native/icons/footprints';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HealthAccessExplanation } from '../../components/onboarding/HealthAccessExplanation';
import { HealthAccessFooter } from '../../components/onboarding/HealthAccessFooter';
import { RestoreStatusBanner } from '../../components/transfer/RestoreStatusBanner';
import { AppText } from '../../components/ui/AppText';
import { IconTile } from '../../components/ui/IconTile';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { TabHeader } from '../../components/ui/TabHeader';
import { useAccount, useUser } from '../../hooks/account/useAccount';
import { useHealthAccess } from '../../hooks/steps/useHealthAccess';
import { ACKNOWLEDGED_TOKEN_VERSION } from '../../services/transfer/transferSettings';

/** Asks for health access, which does not move between phones, while the history downloads. */
export function RestoreCompleteScreen(): ReactNode {
  const { t } = useTranslation();
  const { sync, settings, platform } = useAccount();
  const { tokenVersion } = useUser();
  const healthAccess = useHealthAccess();
  const provider = t(`health.providers.${platform.healthStore.provider}`);

  useEffect(() => void sync.downloadHistory(), [sync]);

  const footer = (
    <HealthAccessFooter
      healthAccess={healthAccess}
      finishLabel={t('common.continue')}
      onFinish={() => settings.set(ACKNOWLEDGED_TOKEN_VERSION, tokenVersion)}
    />
  );

  return (
    <Screen header={<TabHeader title={t('restore.welcomeBack')} />} footer={footer}>
      <RestoreStatusBanner />
      <ListGroup>
        <ListRow
          leading={<IconTile icon={Bell} color="purple" />}
          title={t('restore.remindersTitle')}
          subtitle={t('restore.remindersDetail')}
        />
        <ListRow
          leading={<IconTile icon={Footprints} color="primary" />}
          title={t('restore.stepsTitle')}
          subtitle={t('restore.stepsDetail')}
        />
      </ListGroup>
      <SectionLabel>{t('onboarding.health.title')}</SectionLabel>
      <AppText>
        {healthAccess.canRequestAccess
          ? t('restore.healthAccess', { provider })
          : t('onboarding.health.unavailable')}
      </AppText>
      <HealthAccessExplanation />
    </Screen>
  );
}
