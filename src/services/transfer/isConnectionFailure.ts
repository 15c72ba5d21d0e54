import type { FailureReason } from '../failure';

export function isConnectionFailure(reason: FailureReason | null): boolean {
  return reason === 'unreachable' || reason === 'timeout';
}
