import type { RevocationCause } from '../../domain/api/refusalReason';
import type { Account } from '../account/Account';
import type { FailureReason } from '../backend/failure';

/** `unknown`: Auth has no user, which follows a transfer, a deletion or a loss of secure storage. */
export type SessionEndCause = RevocationCause | 'unknown';

export type SessionState =
  | { status: 'loading' }
  /** The phone may have an account, but it could not be loaded. */
  | { status: 'unavailable'; failureReason: FailureReason }
  /** `endCause` is set when an account has just been erased, and no screen has said why. */
  | { status: 'signedOut'; endCause?: SessionEndCause }
  | { status: 'signedIn'; account: Account }
  /** The local data may be the only copy, so it remains until `eraseAccount`. */
  | { status: 'revoked'; account: Account; cause: SessionEndCause };
