import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { findInvitationCode, parseJoinCode } from '../../domain/groups/invitation';
import { useServices } from '../../hooks/ui/useServices';
import { Button } from '../ui/Button';
import { CodeScanner } from '../ui/CodeScanner';
import { Sheet } from '../ui/Sheet';

function parseScannedText(text: string): string | null {
  return findInvitationCode(text) ?? parseJoinCode(text);
}

export function ScanInvitationButton({
  onScan,
}: {
  onScan: (joinCode: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { platform } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function openScanner(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function handleScan(joinCode: string): void {
    platform.playHaptic('success');
    setIsOpen(false);
    onScan(joinCode);
  }

  return (
    <>
      <Button
        variant="secondary"
        icon={ScanLine}
        label={t('groups.scan.open')}
        onPress={openScanner}
      />
      {isOpen && (
        <Sheet title={t('groups.scan.open')} onClose={() => setIsOpen(false)}>
          <CodeScanner
            hint={t('groups.scan.hint')}
            parseCode={parseScannedText}
            invalidMessage={t('groups.scan.invalid')}
            onScan={handleScan}
          />
        </Sheet>
      )}
    </>
  );
}
