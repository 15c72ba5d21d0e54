import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IssuedCode } from '../../domain/api/transfer';
import { Button } from '../ui/Button';
import { UnsavedChangesGuard } from '../ui/form/UnsavedChangesGuard';
import { IssueCodeForm } from './IssueCodeForm';
import { IssuedCodeView } from './IssuedCodeView';
import { TransferLayout, type TransferHeader } from './TransferLayout';

interface RecoveryCodeSetupProps {
  header: TransferHeader;
  /** Defaults to closing the screen. */
  onComplete?: () => void;
}

/** A whole screen, which issues a recovery code and shows it until the resident has saved it. */
export function RecoveryCodeSetup({ header, onComplete }: RecoveryCodeSetupProps): ReactNode {
  const { t } = useTranslation();
  const [issuedCode, setIssuedCode] = useState<IssuedCode | null>(null);
  const [isSaved, setIsSaved] = useState(false);
  if (issuedCode === null) {
    return <IssueCodeForm kind="recovery" header={header} onIssued={setIssuedCode} />;
  }

  const confirmSaved = onComplete ?? (() => setIsSaved(true));
  return (
    <TransferLayout
      header={header}
      footer={<Button label={t('recoveryCode.confirmSaved')} onPress={confirmSaved} />}
    >
      <IssuedCodeView {...issuedCode} />
      <UnsavedChangesGuard isDirty isSaved={isSaved} prompt="recoveryCode" />
    </TransferLayout>
  );
}
