import { FirebaseError } from 'firebase/app';
import {
  REFUSAL_REASONS,
  type RefusalReason,
  type RevocationCause,
} from '../../domain/api/refusalReason';

/** Why an operation failed. Every reason has a message under `failure` in the translations. */
export type FailureReason =
  | RefusalReason
  | 'unreachable'
  | 'timeout'
  | 'server_error'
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
  'network-request-failed': 'unreachable',
  unknown: 'server_error',
  internal: 'server_error',
  unavailable: 'server_error',
  'deadline-exceeded': 'server_error',
  // Without our `details.reason`, HTTP 429 means that a quota or `maxInstances` is exhausted.
  'resource-exhausted': 'server_error',
  'permission-denied': 'permission_denied',
  'invalid-argument': 'invalid_argument',
  'too-many-requests': 'rate_limited',
};

/** Functions and Firestore Lite give a dropped connection the code of HTTP 500. Only `message` differs. */
function isDroppedConnection({ code, message }: FirebaseError): boolean {
  if (code === 'functions/internal') return !/\[\d{3}\]$/.test(message);
  return code === 'unknown' && !/internal/i.test(message);
}

export function getFailureReason(error: unknown): FailureReason {
  if (error instanceof OperationError) return error.reason;
  if (!(error instanceof FirebaseError)) return 'unexpected';

  // Auth wraps an error of its persistence in `auth/internal-error`.
  const originalError = error.customData?.originalError;
  if (originalError instanceof OperationError) return originalError.reason;
  if (isDroppedConnection(error)) return 'unreachable';

  const { details } = error as { details?: { reason?: unknown } };
  const refusalReason = REFUSAL_REASONS.find((reason) => reason === details?.reason);
  const codeWithoutService = error.code.replace(/^\w+\//, '');
  return refusalReason ?? REASONS_BY_FIREBASE_CODE[codeWithoutService] ?? 'unexpected';
}

export function isConnectionFailure(reason: FailureReason | null): boolean {
  return reason === 'unreachable' || reason === 'timeout';
}

/** Returns null unless `error` is a `session_revoked` refusal. */
export function getRevocationCause(error: unknown): RevocationCause | null {
  if (getFailureReason(error) !== 'session_revoked') return null;
  return (error as { details?: { cause?: RevocationCause } }).details?.cause ?? null;
}
