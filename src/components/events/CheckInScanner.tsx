import CameraOff from 'lucide-react-native/icons/camera-off';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { checkInCodeSchema } from '../../domain/events/checkInCode';
import { useServices } from '../../hooks/ui/useServices';
import { COLORS } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/dimensions';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/form/FieldError';
import { OpenSettingsButton } from '../ui/OpenSettingsButton';
import { Skeleton } from '../ui/Skeleton';

type ScannerState = 'scanning' | 'submitted' | 'invalidText' | 'denied';

interface CheckInScannerProps {
  /** Why the last submitted code failed. */
  error: string | undefined;
  onSubmit: (code: string) => void;
}

/** The camera stops after each scan, so that a wrong QR code costs one rate-limited attempt. */
export function CheckInScanner({ error, onSubmit }: CheckInScannerProps): ReactNode {
  const { t } = useTranslation();
  const { QrScanner } = useServices().platform.views;
  const [state, setState] = useState<ScannerState>('scanning');
  const restartScanner = (): void => setState('scanning');

  function handleScan(text: string): void {
    const isValid = checkInCodeSchema.isValidSync(text);
    setState(isValid ? 'submitted' : 'invalidText');
    if (isValid) onSubmit(checkInCodeSchema.cast(text));
  }

  if (state === 'denied') {
    return (
      <Banner
        icon={CameraOff}
        title={t('checkIn.cameraDeniedTitle')}
        message={t('checkIn.cameraDeniedMessage')}
      >
        <OpenSettingsButton />
        <Button variant="secondary" label={t('common.retry')} onPress={restartScanner} />
      </Banner>
    );
  }
  if (state === 'scanning') {
    return (
      <>
        <View style={styles.camera}>
          <QrScanner onScan={handleScan} onPermissionDenied={() => setState('denied')} />
          <View style={[StyleSheet.absoluteFill, styles.frame]} />
        </View>
        <AppText color="onSurfaceVariant" align="center">
          {t('checkIn.scanHint')}
        </AppText>
      </>
    );
  }

  const message = state === 'invalidText' ? t('checkIn.invalidQrCode') : error;
  if (message === undefined) return <Skeleton blocks={['hero']} />;
  return (
    <>
      <FieldError message={message} />
      <Button icon={ScanLine} label={t('checkIn.scanAgain')} onPress={restartScanner} />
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
