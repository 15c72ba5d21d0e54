import { MINUTE_MS, type EpochMs } from '../../domain/dates';
import type { FailureReason } from '../backend/failure';
import type { RetryState } from '../storage/localData';

const RETRY_DELAYS_MS = [MINUTE_MS, 5 * MINUTE_MS, 30 * MINUTE_MS] as const;
const [FIRST_RETRY_DELAY_MS] = RETRY_DELAYS_MS;
const PERMANENT_REASONS: FailureReason[] = ['permission_denied', 'invalid_argument'];

export interface FailedAttempt {
  failureReason: FailureReason;
  isConnected: boolean;
  now: EpochMs;
}

export function isDue({ syncState, nextAttemptAt }: RetryState, now: EpochMs): boolean {
  return syncState === 'pending' && nextAttemptAt <= now;
}

export function applyFailedAttempt<State extends RetryState>(
  state: State,
  { failureReason, isConnected, now }: FailedAttempt,
): State {
  if (PERMANENT_REASONS.includes(failureReason)) {
    return { ...state, failureReason, syncState: 'failed' };
  }
  // An early attempt, such as a pull to refresh, does not consume a scheduled retry.
  if (!isDue(state, now)) return state;
  if (!isConnected) return { ...state, nextAttemptAt: now + FIRST_RETRY_DELAY_MS };

  const delayMs = RETRY_DELAYS_MS[state.failedAttemptCount];
  if (delayMs === undefined) return { ...state, failureReason, syncState: 'failed' };
  return {
    ...state,
    failureReason,
    failedAttemptCount: state.failedAttemptCount + 1,
    nextAttemptAt: now + delayMs,
  };
}

/** Returns the time until the earliest retry, or null when no entry is pending. */
export function getRetryDelayMs(states: RetryState[], now: EpochMs): number | null {
  const pendingStates = states.filter(({ syncState }) => syncState === 'pending');
  if (pendingStates.length === 0) return null;

  const delayMs = Math.min(...pendingStates.map(({ nextAttemptAt }) => nextAttemptAt)) - now;
  // An entry stays due when its retry state could not be stored. A zero delay would busy-loop.
  return delayMs > 0 ? delayMs : FIRST_RETRY_DELAY_MS;
}
