import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toDateKey } from '../../domain/dates';
import { useAccount, useUser } from '../../hooks/account/useAccount';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { useToast } from '../../hooks/ui/useToast';
import { cancelDeletion } from '../../services/account/accountActions';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

interface ScheduledDeletionBannerProps {
  /** Rendered when no deletion is scheduled. */
  fallback?: ReactNode;
}

/** Gives the date of a deletion that staff have scheduled, and the button that cancels it. */
export function ScheduledDeletionBanner({ fallback }: ScheduledDeletionBannerProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const account = useAccount();
  const { deletionDueAt } = useUser();
  const { showToast, showError } = useToast();
  const cancellation = useMutation({
    mutationFn: () => cancelDeletion(account),
    onSuccess: () => showToast({ tone: 'success', message: t('scheduledDeletion.cancelled') }),
    onError: showError,
  });
  if (!deletionDueAt) return fallback;

  const date = formatter.formatDate(toDateKey(deletionDueAt), 'yearMonthDay');
  return (
    <Banner
      color="error"
      title={t('scheduledDeletion.title', { date })}
      message={t('scheduledDeletion.message')}
    >
      <Button
        label={t('scheduledDeletion.cancel')}
        isBusy={cancellation.isPending}
        onPress={cancellation.mutate}
      />
    </Banner>
  );
}
