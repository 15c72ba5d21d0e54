import { getUserRef } from '../firestore/collections';
import type { UserDocument } from '../firestore/userDocument';
import type { CallerContext } from '../runtime/serverContext';

function needsConfirmation(user: UserDocument | undefined, tokenVersion: number): boolean {
  if (user === undefined || user.deleted || tokenVersion < user.tokenVersion) return false;
  return tokenVersion > user.tokenVersion || user.redemptionHash !== null;
}

/**
 * A call with a redemption's token proves that the new phone has stored its sign-in, so the
 * redemption can no longer be repeated. Also raises a `tokenVersion` that a backup has reverted.
 */
export async function confirmRedemption(context: CallerContext): Promise<void> {
  const { firestore, userId, tokenVersion } = context;
  // An account that was never transferred costs no read.
  if (tokenVersion === 0) return;
  const userRef = getUserRef(firestore, userId);
  if (!needsConfirmation((await userRef.get()).data(), tokenVersion)) return;

  await firestore.runTransaction(async (transaction) => {
    // Another transfer may have followed the first read, which took no lock.
    if (needsConfirmation((await transaction.get(userRef)).data(), tokenVersion)) {
      transaction.update(userRef, { tokenVersion, redemptionHash: null });
    }
  });
}
