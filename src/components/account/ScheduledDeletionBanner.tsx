import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toDateKey } from '../../domain/dates';
import { useUser } from '../../hooks/account/useAccount';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { Banner } from '../ui/Banner';
import { CancelDeletionButton } from './CancelDeletionButton';

/** Stays until the resident cancels the deletion, whether or not its message has been read. */
export function ScheduledDeletionBanner(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { deletionDueAt } = useUser();
  if (!deletionDueAt) return null;

  const date = formatter.formatDate(toDateKey(deletionDueAt), 'yearMonthDay');
  return (
    <Banner
      color="error"
      title={t('scheduledDeletion.title', { date })}
      message={t('scheduledDeletion.message')}
    >
      <CancelDeletionButton />
    </Banner>
  );
}
