import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../hooks/account/useAccount';
import { Banner } from '../ui/Banner';

/** Renders nothing until a recovery code has been issued. */
export function RecoveryCodeStatusBanner(): ReactNode {
  const { t } = useTranslation();
  const { recoveryCodeStatus: status } = useUser();
  if (status === 'none') return null;

  const isActive = status === 'active';
  return (
    <Banner
      icon={isActive ? ShieldCheck : TriangleAlert}
      color={isActive ? 'info' : 'warning'}
      title={t(`recoveryCode.statuses.${status}.title`)}
      message={t(`recoveryCode.statuses.${status}.message`)}
    />
  );
}
