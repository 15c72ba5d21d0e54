import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_PIN_ATTEMPT_COUNT } from '../../domain/transfer/transfer';
import { useIsNarrowWindow } from '../../hooks/ui/useIsNarrowWindow';
import { useContactAction } from '../menu/useContactAction';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Illustration } from '../ui/Illustration';

interface CodeLockedDialogProps {
  onClose: () => void;
  onOpenHelp: () => void;
}

export function CodeLockedDialog({ onClose, onOpenHelp }: CodeLockedDialogProps): ReactNode {
  const { t } = useTranslation();
  const contactAction = useContactAction();
  // On a small phone, the picture would push the contact address out of view.
  const hasIllustration = !useIsNarrowWindow();
  return (
    <Dialog
      title={t('failure.code_locked')}
      message={t('restore.lockedMessage', { attemptCount: MAX_PIN_ATTEMPT_COUNT })}
      details={<Button {...contactAction} />}
      illustration={hasIllustration && <Illustration name="locked" />}
      onClose={onClose}
    >
      <Button label={t('restore.openHelp')} onPress={onOpenHelp} />
      <Button variant="secondary" label={t('common.close')} onPress={onClose} />
    </Dialog>
  );
}
