import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/account/useAccount';
import { useToast } from '../../hooks/ui/useToast';
import { cancelDeletion } from '../../services/account/accountActions';
import { Button } from '../ui/Button';

export function CancelDeletionButton(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { showToast, showError } = useToast();
  const cancellation = useMutation({
    mutationFn: () => cancelDeletion(account),
    onSuccess: () => showToast({ tone: 'success', message: t('scheduledDeletion.cancelled') }),
    onError: showError,
  });

  return (
    <Button
      label={t('scheduledDeletion.cancel')}
      isBusy={cancellation.isPending}
      onPress={cancellation.mutate}
    />
  );
}
