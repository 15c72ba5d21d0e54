import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IssuedCode } from '../../domain/api/account';
import { Button } from '../Button';
import { IssueCodeForm } from './IssueCodeForm';
import { IssuedCodeView } from './IssuedCodeView';
import { TransferLayout, type TransferHeader } from './TransferLayout';

interface RecoveryCodeSetupProps {
  header: TransferHeader;
  onComplete: () => void;
}

/** A whole screen, which issues a recovery code and shows it until the resident has saved it. */
export function RecoveryCodeSetup({ header, onComplete }: RecoveryCodeSetupProps): ReactNode {
  const { t } = useTranslation();
  const [issuedCode, setIssuedCode] = useState<IssuedCode | null>(null);
  if (issuedCode === null) {
    return <IssueCodeForm kind="recovery" header={header} onIssued={setIssuedCode} />;
  }
  return (
    <TransferLayout
      header={header}
      footer={<Button label={t('recoveryCode.confirmSaved')} onPress={onComplete} />}
    >
      <IssuedCodeView {...issuedCode} />
    </TransferLayout>
  );
}
