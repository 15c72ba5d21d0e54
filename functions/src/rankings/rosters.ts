import type { Firestore } from 'firebase-admin/firestore';
import type { EpochMs } from '../../../src/domain/dates';
import { getUsersCollection } from '../firestore/collections';
import { streamDocuments } from '../firestore/streamDocuments';
import { getDeparturesCollection } from '../groups/groupHistory';

/** The member ids of each group at one time, by group id. Null is a member who is now deleted. */
export type Rosters = Map<string, (string | null)[]>;

/**
 * Returns the groups as they were at `time`, a past midnight: the current members who had joined
 * by then, and those who have left since. Costs one read per member.
 */
export async function readRosters(firestore: Firestore, time: EpochMs): Promise<Rosters> {
  const rosters: Rosters = new Map();
  function addMember(groupId: string, userId: string | null): void {
    const roster = rosters.get(groupId) ?? [];
    // A member who leaves between the two queries is in the results of both.
    if (userId === null || !roster.includes(userId)) roster.push(userId);
    rosters.set(groupId, roster);
  }

  const members = getUsersCollection(firestore).where('groupJoinedAt', '<', new Date(time));
  for await (const member of streamDocuments(members, ['groupId', 'groupJoinedAt', 'deleted'])) {
    const { groupId, deleted } = member.data();
    if (groupId !== null) addMember(groupId, deleted ? null : member.id);
  }

  const departures = getDeparturesCollection(firestore).where('leftAt', '>=', new Date(time));
  for (const departure of (await departures.get()).docs) {
    const { groupId, userId, joinedAt } = departure.data();
    if (joinedAt.toMillis() < time) addMember(groupId, userId);
  }
  return rosters;
}
