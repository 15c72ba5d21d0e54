import { CameraView, useCameraPermissions, type BarcodeScanningResult } from 'expo-camera';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { QrScannerProps } from './NativeViews';

export function QrScanner({ onScan, onPermissionDenied }: QrScannerProps): ReactElement | null {
  const [permission] = useCameraPermissions({ request: true });
  const lastScannedText = useRef<string | null>(null);
  const handlePermissionDenied = useEffectEvent(onPermissionDenied);

  useEffect(() => {
    if (permission?.granted === false) handlePermissionDenied();
  }, [permission]);

  // The camera repeats a code for as long as it is in view, and wrong codes are rate-limited.
  function handleBarcodeScanned({ data }: BarcodeScanningResult): void {
    if (data === lastScannedText.current) return;
    lastScannedText.current = data;
    onScan(data);
  }

  if (!permission?.granted) return null;
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={handleBarcodeScanned}
    />
  );
}
