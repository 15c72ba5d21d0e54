import { useQuery } from '@tanstack/react-query';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/ui/useServices';
import { getFailureReason } from '../../services/backend/failure';
import { getInvitedGroupQuery } from '../../services/groups/groupQueries';
import { Banner } from '../ui/Banner';
import { Skeleton } from '../ui/Skeleton';

/** Names the group of an invitation link, so that the resident knows it before joining. */
export function InvitedGroupBanner({ joinCode }: { joinCode: string }): ReactNode {
  const { t } = useTranslation();
  const { data: group, error } = useQuery(getInvitedGroupQuery(useServices(), joinCode));

  if (error !== null) {
    const reason = getFailureReason(error);
    const message =
      reason === 'invalid_code' ? t('groups.invited.expired') : t(`failure.${reason}`);
    return <Banner title={t('groups.invited.failedTitle')} message={message} />;
  }
  if (group === undefined) return <Skeleton blocks={['row']} />;
  return (
    <Banner icon={Users} color="primary" title={group.name} message={t('groups.invited.message')} />
  );
}
