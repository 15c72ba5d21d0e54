import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFailureMessage } from '../../hooks/ui/useFailureMessage';
import { useToast } from '../../hooks/ui/useToast';
import { FIXED_TEXT_MAX_SCALE } from '../../theme/typography';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { FieldError } from './form/FieldError';

export interface Confirmation {
  message: string;
  confirmLabel: string;
  successMessage: string;
  runAction: () => Promise<void>;
}

interface ConfirmationProps {
  confirmation: Confirmation;
  onClose: () => void;
}

/** For a dialog or sheet. A failure is shown in place, because the modal would cover a toast. */
export function ConfirmationButtons({ confirmation, onClose }: ConfirmationProps): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const action = useMutation({
    mutationFn: confirmation.runAction,
    onSuccess: () => {
      onClose();
      showToast({ tone: 'success', message: confirmation.successMessage });
    },
  });
  return (
    <>
      <FieldError message={useFailureMessage(action.error)} maxScale={FIXED_TEXT_MAX_SCALE} />
      <Button
        variant="destructive"
        label={confirmation.confirmLabel}
        isBusy={action.isPending}
        onPress={action.mutate}
      />
      <Button
        variant="secondary"
        label={t('common.cancel')}
        isDisabled={action.isPending}
        onPress={onClose}
      />
    </>
  );
}

export function ConfirmationDialog({
  title,
  confirmation,
  onClose,
}: ConfirmationProps & { title: string }): ReactNode {
  return (
    <Dialog title={title} message={confirmation.message} onClose={onClose}>
      <ConfirmationButtons confirmation={confirmation} onClose={onClose} />
    </Dialog>
  );
}
