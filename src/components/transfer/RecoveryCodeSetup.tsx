import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IssuedCode } from '../../domain/api/transfer';
import { useAccount } from '../../hooks/account/useAccount';
import { confirmRecoveryCode } from '../../services/transfer/confirmRecoveryCode';
import { SubmitFooter } from '../ui/form/SubmitFooter';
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
  const account = useAccount();
  const [issuedCode, setIssuedCode] = useState<IssuedCode | null>(null);
  const confirmation = useMutation({
    mutationFn: (code: string) => confirmRecoveryCode(account, code),
    onSuccess: onComplete,
  });
  if (issuedCode === null) {
    return <IssueCodeForm kind="recovery" header={header} onIssued={setIssuedCode} />;
  }

  return (
    <TransferLayout
      header={header}
      footer={
        <SubmitFooter
          label={t('recoveryCode.confirmSaved')}
          mutation={confirmation}
          onPress={() => confirmation.mutate(issuedCode.code)}
        />
      }
    >
      <IssuedCodeView {...issuedCode} />
      <UnsavedChangesGuard
        isDirty
        isSaved={confirmation.isSuccess && onComplete === undefined}
        prompt="recoveryCode"
      />
    </TransferLayout>
  );
}
