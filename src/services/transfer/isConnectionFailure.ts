import type { FailureReason } from '../backend/failure';

export function isConnectionFailure(reason: FailureReason | null): boolean {
  return reason === 'unreachable' || reason === 'timeout';
}
