import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/ui/useServices';
import { Banner } from '../ui/Banner';

/** Confirms an invitation link that was opened before the sign-up. */
export function PendingInvitationBanner(): ReactNode {
  const { t } = useTranslation();
  const { joinCode } = useStore(useServices().invitation.store);
  if (joinCode === null) return null;
  return (
    <Banner
      icon={Users}
      color="primary"
      title={t('groups.invited.pendingTitle')}
      message={t('groups.invited.pendingMessage')}
    />
  );
}
