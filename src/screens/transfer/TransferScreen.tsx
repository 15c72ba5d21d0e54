import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IssueCodeForm } from '../../components/transfer/IssueCodeForm';
import { IssuedCodeView } from '../../components/transfer/IssuedCodeView';
import { ReplaceAccountFlow } from '../../components/transfer/ReplaceAccountFlow';
import { TransferLayout, type TransferHeader } from '../../components/transfer/TransferLayout';
import { Button } from '../../components/ui/Button';
import { SegmentedControl } from '../../components/ui/form/SegmentedControl';
import type { IssuedCode } from '../../domain/api/transfer';

const TRANSFER_MODES = ['issue', 'enter'] as const;
type TransferMode = (typeof TRANSFER_MODES)[number];

export function TransferScreen(): ReactNode {
  const { t } = useTranslation();
  const [mode, setMode] = useState<TransferMode>('issue');
  const [issuedCode, setIssuedCode] = useState<IssuedCode | null>(null);
  const header: TransferHeader = {
    title: t('menu.transfer'),
    modeControl: (
      <SegmentedControl
        label={t('menu.transfer')}
        options={TRANSFER_MODES.map((value) => ({ value, label: t(`transfer.modes.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
    ),
  };

  if (mode === 'enter') return <ReplaceAccountFlow header={header} />;
  if (issuedCode === null) {
    return <IssueCodeForm kind="transfer" header={header} onIssued={setIssuedCode} />;
  }
  return (
    <TransferLayout header={header}>
      <IssuedCodeView {...issuedCode} />
      <Button variant="text" label={t('transfer.reissue')} onPress={() => setIssuedCode(null)} />
    </TransferLayout>
  );
}
