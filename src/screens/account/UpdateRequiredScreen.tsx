import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScheduledDeletionBanner } from '../../components/account/ScheduledDeletionBanner';
import { BenefitCardMenuRow } from '../../components/benefits/BenefitCardMenuRow';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListGroup } from '../../components/ui/ListGroup';
import { Screen } from '../../components/ui/Screen';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useServices } from '../../hooks/ui/useServices';
import { useToast } from '../../hooks/ui/useToast';

export function UpdateRequiredScreen(): ReactNode {
  const { t } = useTranslation();
  const { config, platform } = useServices();
  const { showToast } = useToast();
  useAnnouncement(t('appUpdate.title'));

  function openStore(): void {
    platform.links
      .openUrl(config.storeUrl)
      .catch(() => showToast({ tone: 'error', message: t('appUpdate.storeUnavailable') }));
  }

  return (
    <Screen
      footer={<Button icon={ExternalLink} label={t('appUpdate.openStore')} onPress={openStore} />}
    >
      <EmptyState
        illustration="update"
        title={t('appUpdate.title')}
        message={t('appUpdate.message')}
      />
      <ScheduledDeletionBanner />
      <ListGroup>
        <BenefitCardMenuRow />
      </ListGroup>
      <AppText variant="caption" color="onSurfaceVariant" align="center">
        {t('menu.version', { version: config.appVersion })}
      </AppText>
    </Screen>
  );
}
