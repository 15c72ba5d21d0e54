import type { RevocationCause } from '../../domain/api/refusalReason';
import type { Account } from '../account/Account';
import type { FailureReason } from '../backend/failure';

/**
 * `tokenRevoked`: Auth's server rejected the stored sign-in, as after a transfer or a deletion.
 * `unknown`: secure storage had no sign-in at launch, as after a restore of the phone's backup.
 */
export type SessionEndCause = RevocationCause | 'tokenRevoked' | 'unknown';

export type SessionState =
  | { status: 'loading' }
  /** The phone may have an account, but it could not be loaded. */
  | { status: 'unavailable'; failureReason: FailureReason }
  /** `endCause` is set when an account has just been erased, and no screen has said why. */
  | { status: 'signedOut'; endCause?: SessionEndCause }
  | { status: 'signedIn'; account: Account }
  /** The local data may be the only copy, so it remains until `eraseAccount`. */
  | { status: 'revoked'; account: Account; cause: SessionEndCause };
