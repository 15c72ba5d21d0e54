import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { checkInCodeSchema } from '../../domain/events/checkInCode';
import { CodeScanner, ScanFailure } from '../ui/CodeScanner';
import { Skeleton } from '../ui/Skeleton';

interface CheckInScannerProps {
  /** Why the last submitted code failed. */
  error: string | undefined;
  onSubmit: (code: string) => void;
}

function parseCheckInCode(text: string): string | null {
  return checkInCodeSchema.isValidSync(text) ? checkInCodeSchema.cast(text) : null;
}

/** The camera stops after each scan, so that a wrong QR code costs one rate-limited attempt. */
export function CheckInScanner({ error, onSubmit }: CheckInScannerProps): ReactNode {
  const { t } = useTranslation();
  const [isSubmitted, setIsSubmitted] = useState(false);

  function submitCode(code: string): void {
    setIsSubmitted(true);
    onSubmit(code);
  }

  if (!isSubmitted) {
    return (
      <CodeScanner
        hint={t('checkIn.scanHint')}
        parseCode={parseCheckInCode}
        invalidMessage={t('checkIn.invalidQrCode')}
        onScan={submitCode}
      />
    );
  }
  if (error === undefined) return <Skeleton blocks={['hero']} />;
  return <ScanFailure message={error} onRetry={() => setIsSubmitted(false)} />;
}
