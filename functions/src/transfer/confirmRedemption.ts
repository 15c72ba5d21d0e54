import { getUserRef } from '../firestore/collections';
import type { UserDocument } from '../firestore/userDocument';
import { readCurrentUser } from '../runtime/currentUser';
import type { CallerContext } from '../runtime/serverContext';

/**
 * A call with a redemption's token proves that the new phone has stored its sign-in, so the
 * redemption can no longer be repeated. Also raises a `tokenVersion` that a backup has reverted.
 * Returns the updated `user`, and costs no read when there is nothing to confirm.
 */
export async function confirmRedemption(
  context: CallerContext,
  user: UserDocument,
): Promise<UserDocument> {
  const { firestore, userId, tokenVersion } = context;
  if (user.tokenVersion === tokenVersion && user.redemptionHash === null) return user;

  const changes = { tokenVersion, redemptionHash: null };
  await firestore.runTransaction(async (transaction) => {
    // Refuses the caller if another transfer has followed the read of `user`.
    await readCurrentUser(context, transaction);
    transaction.update(getUserRef(firestore, userId), changes);
  });
  return { ...user, ...changes };
}
