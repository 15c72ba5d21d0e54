import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { EmptyPayload } from '../../../src/domain/api/emptyPayload';
import { getUserRef } from '../firestore/collections';
import type { UserDocument } from '../firestore/userDocument';
import type { CallerContext, ServerContext } from '../runtime/serverContext';
import { getGroupRef, getMembersQuery } from './groupDocuments';
import { recordDeparture, recordGroupDeletion } from './groupHistory';
import { getMemberListRef, invalidateMemberList } from './memberListCache';

/** Returns the owner after `leavingUserId` has left, or undefined when no member remains. */
async function findNextOwnerId(
  firestore: Firestore,
  transaction: Transaction,
  group: { id: string; ownerUserId: string },
  leavingUserId: string,
): Promise<string | undefined> {
  if (group.ownerUserId !== leavingUserId) return group.ownerUserId;

  const query = getMembersQuery(firestore, group.id).orderBy('groupJoinedAt').limit(2);
  const oldestMembers = await transaction.get(query);
  return oldestMembers.docs.find(({ id }) => id !== leavingUserId)?.id;
}

/** Passes ownership to the member who joined first, and deletes a group that becomes empty. */
export async function removeMembership(
  context: ServerContext,
  transaction: Transaction,
  user: UserDocument,
): Promise<void> {
  const { firestore } = context;
  const { id: userId, groupId } = user;
  if (!groupId) return;
  const groupRef = getGroupRef(firestore, groupId);
  const group = (await transaction.get(groupRef)).data();
  const ownerUserId = group && (await findNextOwnerId(firestore, transaction, group, userId));

  transaction.update(getUserRef(firestore, userId), { groupId: null, groupJoinedAt: null });
  recordDeparture(context, transaction, user);
  if (group === undefined || ownerUserId === undefined) {
    transaction.delete(groupRef);
    transaction.delete(getMemberListRef(firestore, groupId));
    if (group !== undefined) recordGroupDeletion(context, transaction, group);
  } else {
    transaction.update(groupRef, { ownerUserId, memberCount: group.memberCount - 1 });
    invalidateMemberList(firestore, transaction, groupId);
  }
}

/** Idempotent. Accepts a deleted user whose document still has `groupId` and `groupJoinedAt`. */
export function removeUserFromGroup(context: ServerContext, userId: string): Promise<void> {
  const { firestore } = context;
  return firestore.runTransaction(async (transaction) => {
    const user = (await transaction.get(getUserRef(firestore, userId))).data();
    if (user !== undefined) await removeMembership(context, transaction, user);
  });
}

export async function handleLeaveGroup(context: CallerContext): Promise<EmptyPayload> {
  await removeUserFromGroup(context, context.userId);
  return {};
}
