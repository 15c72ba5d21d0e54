import CameraOff from 'lucide-react-native/icons/camera-off';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/ui/useServices';
import { COLORS } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/dimensions';
import { AppText } from './AppText';
import { Banner } from './Banner';
import { Button } from './Button';
import { FieldError } from './form/FieldError';
import { OpenSettingsButton } from './OpenSettingsButton';

interface ScanFailureProps {
  message: string;
  onRetry: () => void;
}

export function ScanFailure({ message, onRetry }: ScanFailureProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FieldError message={message} />
      <Button icon={ScanLine} label={t('common.scanAgain')} onPress={onRetry} />
    </>
  );
}

interface CodeScannerProps {
  hint: string;
  /** Returns null for a QR code of another kind, for which `invalidMessage` is shown. */
  parseCode: (text: string) => string | null;
  invalidMessage: string;
  onScan: (code: string) => void;
}

/** The camera's view of a QR code, or the reason why it has stopped. */
export function CodeScanner({
  hint,
  parseCode,
  invalidMessage,
  onScan,
}: CodeScannerProps): ReactNode {
  const { t } = useTranslation();
  const { QrScanner } = useServices().platform.views;
  const [state, setState] = useState<'scanning' | 'invalidText' | 'denied'>('scanning');
  const restartScanner = (): void => setState('scanning');

  function handleScan(text: string): void {
    const code = parseCode(text);
    if (code === null) setState('invalidText');
    else onScan(code);
  }

  if (state === 'invalidText') {
    return <ScanFailure message={invalidMessage} onRetry={restartScanner} />;
  }
  if (state === 'denied') {
    return (
      <Banner
        icon={CameraOff}
        title={t('common.cameraDeniedTitle')}
        message={t('common.cameraDeniedMessage')}
      >
        <OpenSettingsButton />
        <Button variant="secondary" label={t('common.retry')} onPress={restartScanner} />
      </Banner>
    );
  }
  return (
    <>
      <View style={styles.camera}>
        <QrScanner onScan={handleScan} onPermissionDenied={() => setState('denied')} />
        <View style={[StyleSheet.absoluteFill, styles.frame]} />
      </View>
      <AppText color="onSurfaceVariant" align="center">
        {hint}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  // The camera's picture is the background in both themes.
  camera: {
    aspectRatio: 1,
    backgroundColor: COLORS.dark.scrim,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  frame: {
    margin: '15%',
    borderWidth: SPACING.xs,
    borderColor: COLORS.dark.primary,
    borderRadius: RADIUS.pill,
    pointerEvents: 'none',
  },
});
