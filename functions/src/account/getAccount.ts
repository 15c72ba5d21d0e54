import type { GetAccountResult } from '../../../src/domain/api/account';
import { toUser } from '../firestore/userDocument';
import { findCurrentUser } from '../runtime/currentUser';
import type { CallerContext } from '../runtime/serverContext';

/**
 * Distinguishes a missing account from a revoked session. A direct read of the user document
 * gives `permission-denied` for both.
 */
export async function handleGetAccount(context: CallerContext): Promise<GetAccountResult> {
  const user = await findCurrentUser(context);
  return { user: user === null ? null : toUser(user) };
}
