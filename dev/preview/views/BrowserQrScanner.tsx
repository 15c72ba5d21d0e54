import { useEffect, type ReactNode } from 'react';
import type { QrScannerProps } from '../../../src/platform/views/NativeViews';
import { readSimulatorState } from '../simulatorStorage';

/** A text box in place of the camera. Enter submits its text as a scanned code. */
export function BrowserQrScanner({ onScan, onPermissionDenied }: QrScannerProps): ReactNode {
  useEffect(() => {
    if (readSimulatorState().cameraPermission === 'denied') onPermissionDenied();
  }, [onPermissionDenied]);

  return (
    <div style={{ flex: 1, display: 'grid', placeItems: 'center', background: 'black' }}>
      <input
        aria-label="Simulated QR code"
        placeholder="Simulated QR code"
        onKeyDown={({ key, currentTarget }) => key === 'Enter' && onScan(currentTarget.value)}
      />
    </div>
  );
}
