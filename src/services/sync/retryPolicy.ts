import { MINUTE_MS, type EpochMs } from '../../domain/dates';
import type { FailureReason } from '../backend/failure';
import type { RetryState } from '../storage/localData';

const RETRY_DELAYS_MS = [MINUTE_MS, 5 * MINUTE_MS, 30 * MINUTE_MS] as const;
const [FIRST_RETRY_DELAY_MS] = RETRY_DELAYS_MS;
const MAX_RETRY_DELAY_MS = Math.max(...RETRY_DELAYS_MS);
const PERMANENT_REASONS: FailureReason[] = ['permission_denied', 'invalid_argument'];

export interface FailedAttempt {
  failureReason: FailureReason;
  isConnected: boolean;
  now: EpochMs;
}

export function isPermanentFailure(failureReason: FailureReason): boolean {
  return PERMANENT_REASONS.includes(failureReason);
}

/** A `nextAttemptAt` beyond the longest delay was set while the clock ran ahead, so it is due. */
export function isDue({ syncState, nextAttemptAt }: RetryState, now: EpochMs): boolean {
  const delayMs = nextAttemptAt - now;
  return syncState === 'pending' && (delayMs <= 0 || delayMs > MAX_RETRY_DELAY_MS);
}

export function applyFailedAttempt<State extends RetryState>(
  state: State,
  { failureReason, isConnected, now }: FailedAttempt,
): State {
  if (isPermanentFailure(failureReason)) return { ...state, failureReason, syncState: 'failed' };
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

  // An entry stays due when a run fails before its uploads. A zero delay would busy-loop.
  const delays = pendingStates.map((state) =>
    isDue(state, now) ? FIRST_RETRY_DELAY_MS : state.nextAttemptAt - now,
  );
  return Math.min(...delays);
}
