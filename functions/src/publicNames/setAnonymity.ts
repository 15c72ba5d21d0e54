import { Timestamp } from 'firebase-admin/firestore';
import type { EmptyPayload } from '../../../src/domain/api/emptyPayload';
import type { SetAnonymityInput } from '../../../src/domain/api/publicNames';
import { getUserRef } from '../firestore/collections';
import { invalidateMemberList } from '../groups/memberListCache';
import { readCurrentUser } from '../runtime/currentUser';
import type { CallerContext } from '../runtime/serverContext';
import { getNameRemovalsCollection } from './nameRemovals';
import { setRowLabels } from './updateRankingRows';

/** True removes the name from every ranking at once. False applies to each recomputed one. */
export async function handleSetAnonymity(
  context: CallerContext,
  { isAnonymous }: SetAnonymityInput,
): Promise<EmptyPayload> {
  const { firestore, userId, now } = context;
  const removalRef = getNameRemovalsCollection(firestore).doc(userId);

  await firestore.runTransaction(async (transaction) => {
    const user = await readCurrentUser(context, transaction);
    if (user.isAnonymous === isAnonymous) return;

    transaction.update(getUserRef(firestore, userId), { isAnonymous });
    if (user.groupId !== null) invalidateMemberList(firestore, transaction, user.groupId);
    if (isAnonymous) {
      transaction.set(removalRef, { isUserDeleted: false, removedAt: Timestamp.fromMillis(now) });
    } else {
      transaction.delete(removalRef);
    }
  });

  if (isAnonymous) await setRowLabels(firestore, userId, null);
  return {};
}
