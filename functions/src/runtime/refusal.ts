import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';
import type { RefusalReason, RevocationCause } from '../../../src/domain/api/refusalReason';

const ERROR_CODES: Record<RefusalReason, FunctionsErrorCode> = {
  invalid_argument: 'invalid-argument',
  session_revoked: 'unauthenticated',
  rate_limited: 'resource-exhausted',
  invalid_code: 'not-found',
  name_not_allowed: 'invalid-argument',
  already_in_group: 'already-exists',
  not_in_group: 'failed-precondition',
  not_group_owner: 'permission-denied',
  group_full: 'failed-precondition',
  invalid_team_size: 'failed-precondition',
  entry_closed: 'failed-precondition',
  event_not_found: 'not-found',
  event_not_started: 'failed-precondition',
  event_ended: 'failed-precondition',
  event_cancelled: 'failed-precondition',
  already_checked_in: 'already-exists',
  invalid_credentials: 'permission-denied',
  code_locked: 'permission-denied',
  own_code: 'failed-precondition',
};

/** `message` is for developers. The app maps `reason` to translated text. */
export function createRefusal(reason: RefusalReason, message: string): HttpsError {
  return new HttpsError(ERROR_CODES[reason], message, { reason });
}

/** The app chooses its message, and whether to offer an export, by `details.cause`. */
export function createSessionRefusal(cause: RevocationCause): HttpsError {
  const reason = 'session_revoked';
  return new HttpsError(ERROR_CODES[reason], `account is ${cause}`, { reason, cause });
}
