import { Timestamp } from 'firebase-admin/firestore';
import { getUserRef, getUsersCollection } from '../firestore/collections';
import { deleteQueryResults } from '../firestore/writeInBatches';
import { removeUserFromGroup } from '../groups/leaveGroup';
import { removeUserFromRankings } from '../rankings/removeUserFromRankings';
import { ignoreMissingAuthUser } from '../runtime/authErrors';
import type { Caller, ServerContext } from '../runtime/serverContext';
import { getUserCodesQuery } from '../transfer/transferCodes';
import { redactStaffLog } from './redactStaffLog';
import { startDueDeletions } from './scheduleDeletion';

/** Removes all data of a user who is marked `deleted`. Every step is idempotent. */
export async function purgeAccount(context: ServerContext & Caller): Promise<void> {
  const { firestore, auth, userId, tokenVersion, now } = context;
  const userRef = getUserRef(firestore, userId);

  // Data that other residents can see is removed first.
  await removeUserFromRankings(context, userId);
  await removeUserFromGroup(context, userId);
  await deleteQueryResults(getUserCodesQuery(firestore, userId));
  await redactStaffLog(firestore, userId);
  // At the default 500 deletes a second, years of history would exceed the app's request timeout.
  const bulkWriter = firestore.bulkWriter({ throttling: false });
  for (const collection of await userRef.listCollections()) {
    await firestore.recursiveDelete(collection, bulkWriter);
  }
  await bulkWriter.close();

  // The tombstone keeps an unexpired ID token from creating the account again.
  const tombstone = { deleted: true, deletedAt: Timestamp.fromMillis(now), tokenVersion };
  await userRef.withConverter(null).set({ ...tombstone, isDeletionPending: true });
  await auth.deleteUser(userId).catch(ignoreMissingAuthUser);
  await userRef.withConverter(null).set(tombstone);
}

/** Runs the deletions that are due or were interrupted. One failure blocks no other account. */
export async function handleFinishDeletions(context: ServerContext): Promise<void> {
  await startDueDeletions(context);
  const { docs } = await getUsersCollection(context.firestore)
    .where('deleted', '==', true)
    .where('isDeletionPending', '==', true)
    .get();

  const errors: unknown[] = [];
  for (const user of docs) {
    const { tokenVersion } = user.data();
    await purgeAccount({ ...context, userId: user.id, tokenVersion }).catch((error: unknown) =>
      errors.push(error),
    );
  }
  if (errors.length > 0) {
    throw new AggregateError(errors, `${errors.length} of ${docs.length} deletions failed`);
  }
}
