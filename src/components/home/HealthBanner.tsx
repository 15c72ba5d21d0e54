import { useNavigation } from '@react-navigation/native';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_STEP_POINTS } from '../../domain/points/stepPoints';
import { useAccount } from '../../hooks/account/useAccount';
import { useHasManualSteps } from '../../hooks/steps/useHasManualSteps';
import { useHealthStatus } from '../../hooks/steps/useHealthStatus';
import { useToast } from '../../hooks/ui/useToast';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { CompactHealthBanner } from './CompactHealthBanner';

/** Access that was never requested is not a fault, so its banner is not a warning. */
const NOT_REQUESTED_STYLE = { icon: Footprints, color: 'primary' } as const;

/** Explains why the health store gives no steps, and offers the fix and manual entry. */
export function HealthBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showError } = useToast();
  const account = useAccount();
  const status = useHealthStatus();
  const hasManualSteps = useHasManualSteps();
  if (status === 'unknown' || status === 'available') return null;

  const { healthStore } = account.platform;
  const { provider } = healthStore;
  const openSettings = (): Promise<void> => healthStore.openSettings();
  async function requestAccess(): Promise<void> {
    await healthStore.requestAccess();
    await account.refresh();
  }

  const action = {
    notRequested: { label: t('common.continue'), run: requestAccess },
    denied: { label: t('common.openSettings'), run: openSettings },
    noData: { label: t('common.openSettings'), run: openSettings },
    needsInstall: { label: t('health.install'), run: openSettings },
    readFailed: { label: t('common.retry'), run: account.refresh },
    unsupported: null,
  }[status];
  const title = t(`health.${status}.title`);
  const button = action && {
    label: action.label,
    onPress: () => void action.run().catch(showError),
  };
  if (hasManualSteps) return <CompactHealthBanner title={title} link={button} />;

  const message =
    status === 'noData'
      ? t(`health.noData.${provider}`)
      : t(`health.${status}.message`, {
          points: MAX_STEP_POINTS,
          provider: t(`health.providers.${provider}`),
        });

  return (
    <Banner {...(status === 'notRequested' && NOT_REQUESTED_STYLE)} title={title} message={message}>
      {button && <Button {...button} />}
      <Button
        variant="secondary"
        label={t('manualSteps.title')}
        onPress={() => navigation.navigate('ManualSteps')}
      />
    </Banner>
  );
}
