import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { SECOND_MS } from '../../../domain/dates';
import { useServices } from '../../../hooks/ui/useServices';
import { ToastContext, type Toast, type ToastControls } from '../../../hooks/ui/useToast';
import { getFailureReason } from '../../../services/backend/failure';
import { ToastElementContext } from './ToastOutlet';
import { ToastView } from './ToastView';

const SHORT_DURATION_MS = 6 * SECOND_MS;
const LONG_DURATION_MS = 12 * SECOND_MS;

/** An action and the cause of an error are available nowhere else, so they stay longer. */
function getDurationMs({ tone, action }: Toast): number {
  return action !== undefined || tone === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS;
}

/** Holds the toast that `ToastOutlet` shows. A new toast replaces the current one. */
export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const { platform, i18n } = useServices();
  const [toast, setToast] = useState<Toast | null>(null);

  const controls = useMemo<ToastControls>(() => {
    function showToast(newToast: Toast): void {
      setToast(newToast);
      AccessibilityInfo.announceForAccessibility(newToast.message);
      if (newToast.tone === 'info') return;
      platform.playHaptic(newToast.tone === 'error' ? 'error' : 'success');
    }
    function showError(error: unknown): void {
      const reason = getFailureReason(error);
      if (reason === 'unexpected') platform.crashReporter.reportError(error);
      showToast({ tone: 'error', message: i18n.t(`failure.${reason}`) });
    }
    return { showToast, showError };
  }, [i18n, platform]);

  useEffect(() => {
    if (toast === null) return;
    return platform.clock.setTimer(() => setToast(null), getDurationMs(toast));
  }, [platform, toast]);

  return (
    <ToastContext value={controls}>
      <ToastElementContext
        value={toast && <ToastView toast={toast} onDismiss={() => setToast(null)} />}
      >
        {children}
      </ToastElementContext>
    </ToastContext>
  );
}
