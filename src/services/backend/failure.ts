import { FirebaseError } from 'firebase/app';
import { REFUSAL_REASONS, type RefusalReason } from '../../domain/api/refusalReason';

/** Why an operation failed. Every reason has a message under `failure` in the translations. */
export type FailureReason =
  | RefusalReason
  | 'unreachable'
  | 'timeout'
  | 'unconfirmed'
  | 'permission_denied'
  | 'storage_failed'
  | 'unexpected';

export class OperationError extends Error {
  readonly reason: FailureReason;

  constructor(reason: FailureReason, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'OperationError';
    this.reason = reason;
  }
}

const REASONS_BY_FIREBASE_CODE: Record<string, FailureReason> = {
  // A dropped connection gives `unknown` in Firestore Lite and `internal` in a callable.
  unknown: 'unreachable',
  internal: 'unreachable',
  unavailable: 'unreachable',
  'network-request-failed': 'unreachable',
  'deadline-exceeded': 'timeout',
  'permission-denied': 'permission_denied',
  'invalid-argument': 'invalid_argument',
  'resource-exhausted': 'rate_limited',
  'too-many-requests': 'rate_limited',
};

export function getFailureReason(error: unknown): FailureReason {
  if (error instanceof OperationError) return error.reason;
  if (!(error instanceof FirebaseError)) return 'unexpected';

  // Auth wraps an error of its persistence in `auth/internal-error`.
  const originalError = error.customData?.originalError;
  if (originalError instanceof OperationError) return originalError.reason;

  const { details } = error as { details?: { reason?: unknown } };
  const refusalReason = REFUSAL_REASONS.find((reason) => reason === details?.reason);
  const codeWithoutService = error.code.replace(/^\w+\//, '');
  return refusalReason ?? REASONS_BY_FIREBASE_CODE[codeWithoutService] ?? 'unexpected';
}

export function isConnectionFailure(reason: FailureReason | null): boolean {
  return reason === 'unreachable' || reason === 'timeout';
}
