import type { ReactNode } from 'react';
import type { HistoryRangeState } from '../../hooks/sync/useHistoryRange';
import { getFailureReason } from '../../services/backend/failure';
import { ErrorState } from '../ui/ErrorState';

interface HistoryViewProps {
  state: HistoryRangeState;
  skeleton: ReactNode;
  children: ReactNode;
}

/** Renders `children` once their range is downloaded, and the skeleton or the error until then. */
export function HistoryView({ state, skeleton, children }: HistoryViewProps): ReactNode {
  if (state.status === 'loaded') return children;
  if (state.status === 'loading') return skeleton;
  return <ErrorState reason={getFailureReason(state.error)} onRetry={state.retry} />;
}
