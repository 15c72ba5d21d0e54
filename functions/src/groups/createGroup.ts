import { Timestamp } from 'firebase-admin/firestore';
import type { CreateGroupResult, GroupNameInput } from '../../../src/domain/api/groups';
import { getUserRef } from '../firestore/collections';
import { assertNameAllowed } from '../publicNames/assertNameAllowed';
import { readCurrentUser } from '../runtime/currentUser';
import { createRefusal } from '../runtime/refusal';
import type { CallerContext } from '../runtime/serverContext';
import { generateUnusedJoinCode, getGroupsCollection } from './groupDocuments';

export function handleCreateGroup(
  context: CallerContext,
  { name }: GroupNameInput,
): Promise<CreateGroupResult> {
  const { firestore, userId, now } = context;
  return firestore.runTransaction(async (transaction) => {
    const user = await readCurrentUser(context, transaction);
    if (user.groupId !== null) throw createRefusal('already_in_group', 'user.groupId is set');
    assertNameAllowed(name);

    const joinCode = await generateUnusedJoinCode(firestore, transaction);
    const groupRef = getGroupsCollection(firestore).doc();
    const groupId = groupRef.id;
    const createdAt = Timestamp.fromMillis(now);
    transaction.create(groupRef, {
      id: groupId,
      name,
      joinCode,
      ownerUserId: userId,
      memberCount: 1,
      isNameHidden: false,
      createdAt,
    });
    transaction.update(getUserRef(firestore, userId), { groupId, groupJoinedAt: createdAt });
    return { groupId, joinCode };
  });
}
