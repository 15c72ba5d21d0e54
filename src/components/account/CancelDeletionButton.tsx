import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useUser } from '../../hooks/account/useAccount';
import { useToast } from '../../hooks/ui/useToast';
import { cancelDeletion } from '../../services/account/accountActions';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';

/** Becomes a confirmation once no deletion is scheduled. */
export function CancelDeletionButton(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { deletionDueAt } = useUser();
  const { showToast, showError } = useToast();
  const cancellation = useMutation({
    mutationFn: () => cancelDeletion(account),
    onSuccess: () => showToast({ tone: 'success', message: t('scheduledDeletion.cancelled') }),
    onError: showError,
  });

  if (!deletionDueAt) {
    return (
      <AppText variant="bodyStrong" color="primary">
        {t('scheduledDeletion.notScheduled')}
      </AppText>
    );
  }
  return (
    <Button
      label={t('scheduledDeletion.cancel')}
      isBusy={cancellation.isPending}
      onPress={cancellation.mutate}
    />
  );
}
