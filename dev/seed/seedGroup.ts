import { Timestamp } from 'firebase-admin/firestore';
import { generateCode } from '../../functions/src/codes/generateCode';
import { getUserRef } from '../../functions/src/firestore/collections';
import { getGroupsCollection } from '../../functions/src/groups/groupDocuments';
import type { ServerContext } from '../../functions/src/runtime/serverContext';
import { DAY_MS } from '../../src/domain/dates';
import { JOIN_CODE_LENGTH, type Group } from '../../src/domain/groups/group';
import { generateResident } from './generateResident';

/** Old enough to be in last month's ranking and in the demo's contests. */
const GROUP_AGE_MS = 70 * DAY_MS;

interface GroupSeed {
  name: string;
  /** The ids of the residents to generate as members, in the order in which they joined. */
  residentIds: string[];
  /** An existing user who becomes a member and the owner. Defaults to the first resident. */
  ownerUserId?: string;
  joinCode?: string;
}

export async function seedGroup(
  { firestore, now }: ServerContext,
  { name, residentIds, ownerUserId, joinCode = generateCode(JOIN_CODE_LENGTH) }: GroupSeed,
): Promise<Group> {
  const memberIds = ownerUserId === undefined ? residentIds : [ownerUserId, ...residentIds];
  if (memberIds[0] === undefined)
    throw new Error('residentIds is empty and ownerUserId is not set');

  const createdAt = now - GROUP_AGE_MS;
  const groupRef = getGroupsCollection(firestore).doc();
  const group = {
    id: groupRef.id,
    name,
    joinCode,
    ownerUserId: memberIds[0],
    memberCount: memberIds.length,
    isNameHidden: false,
    createdAt: Timestamp.fromMillis(createdAt),
  };

  const batch = firestore.batch().set(groupRef, group);
  for (const [index, id] of memberIds.entries()) {
    const userRef = getUserRef(firestore, id);
    const membership = {
      groupId: group.id,
      groupJoinedAt: Timestamp.fromMillis(createdAt + index),
    };
    if (id === ownerUserId) batch.update(userRef, membership);
    else batch.set(userRef, { ...generateResident(id, now), ...membership });
  }
  await batch.commit();
  return group;
}
