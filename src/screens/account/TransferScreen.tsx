import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { SegmentedControl } from '../../components/form/SegmentedControl';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { IssueCodeForm } from '../../components/transfer/IssueCodeForm';
import { IssuedCodeView } from '../../components/transfer/IssuedCodeView';
import { ReplaceAccountFlow } from '../../components/transfer/ReplaceAccountFlow';
import type { IssuedCode } from '../../domain/api/account';
import { SCREEN_GUTTER, SPACING } from '../../theme/dimensions';

const TRANSFER_MODES = ['issue', 'enter'] as const;
type TransferMode = (typeof TRANSFER_MODES)[number];

export function TransferScreen(): ReactNode {
  const { t } = useTranslation();
  const [mode, setMode] = useState<TransferMode>('issue');
  const [issuedCode, setIssuedCode] = useState<IssuedCode | null>(null);
  const header = (
    <>
      <StackHeader title={t('menu.transfer')} />
      <View style={styles.modes}>
        <SegmentedControl
          label={t('menu.transfer')}
          options={TRANSFER_MODES.map((value) => ({ value, label: t(`transfer.modes.${value}`) }))}
          value={mode}
          onChange={setMode}
        />
      </View>
    </>
  );

  if (mode === 'enter') return <ReplaceAccountFlow header={header} />;
  if (issuedCode === null) {
    return <IssueCodeForm kind="transfer" header={header} onIssued={setIssuedCode} />;
  }
  return (
    <Screen header={header}>
      <IssuedCodeView {...issuedCode} />
      <Button variant="text" label={t('transfer.reissue')} onPress={() => setIssuedCode(null)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  modes: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: SPACING.md },
});
