import { createHash } from 'node:crypto';
import type { Firestore } from 'firebase-admin/firestore';
import { getUsersCollection } from '../firestore/collections';
import { getGroupsCollection } from '../groups/groupDocuments';

export interface Exclusions {
  /** The current `groupId` of each excluded resident, active or not, by user id. */
  groupIdsByUserId: Map<string, string | null>;
  /** Changes when staff exclude a resident or a group, or undo an exclusion. */
  hash: string;
}

export async function readExclusions(firestore: Firestore): Promise<Exclusions> {
  const [users, groups] = await Promise.all([
    getUsersCollection(firestore).where('isExcludedFromRankings', '==', true).get(),
    getGroupsCollection(firestore).where('isExcludedFromRankings', '==', true).get(),
  ]);
  const ids = [...users.docs, ...groups.docs].map(({ id }) => id);
  return {
    groupIdsByUserId: new Map(users.docs.map((user) => [user.id, user.data().groupId])),
    hash: createHash('sha256').update(ids.join()).digest('base64url'),
  };
}
