import type { DocumentSnapshot, Firestore, Query, Timestamp } from 'firebase-admin/firestore';
import { contestSchema, type Contest } from '../../../src/domain/contests/contest';
import type { DateKey } from '../../../src/domain/dates';
import type { RankingRow } from '../../../src/domain/rankings/ranking';
import { getCollection, type Collection } from '../firestore/collections';
import { parseStaffSnapshots } from '../firestore/parseStaffSnapshots';
import type { OwnerContext } from '../runtime/callable';

/** A group's entry. The job adds the optional fields at its first run after the contest starts. */
export interface TeamDocument {
  groupId: string;
  enteredAt: Timestamp;
  /** The contest's `startDate` when `memberIds` was stored. */
  rosterDate?: DateKey;
  /** The group's members when `rosterDate` began. Null is a member who is now deleted. */
  memberIds?: (string | null)[];
  /** The capped average of each member who counts. Names are read on request, so none is stored. */
  rows?: RankingRow[];
}

/** Returns undefined until the team is fixed, and again if staff change `startDate`. */
export function getRoster(contest: Contest, team?: TeamDocument): TeamDocument['memberIds'] {
  return team?.rosterDate === contest.startDate ? team.memberIds : undefined;
}

export function getContestsCollection(firestore: Firestore): Collection<Omit<Contest, 'id'>> {
  return getCollection(firestore, 'contests');
}

/** Documents are keyed by group id. */
export function getTeamsCollection(
  firestore: Firestore,
  contestId: string,
): Collection<TeamDocument> {
  return getCollection(firestore, `contests/${contestId}/teams`);
}

function parseContests(snapshots: DocumentSnapshot[]): Contest[] {
  // A field that staff add for their own use must not reach residents.
  return parseStaffSnapshots('contests', snapshots, contestSchema).map((contest) =>
    contestSchema.cast(contest, { stripUnknown: true }),
  );
}

export async function readContests(query: Query): Promise<Contest[]> {
  return parseContests((await query.get()).docs);
}

/** Returns undefined for a missing or malformed document. */
export async function findContest(firestore: Firestore, id: string): Promise<Contest | undefined> {
  return parseContests([await getContestsCollection(firestore).doc(id).get()])[0];
}

export async function readTeams(firestore: Firestore, contestId: string): Promise<TeamDocument[]> {
  return (await getTeamsCollection(firestore, contestId).get()).docs.map((team) => team.data());
}

/** Returns the team that the caller started in, or else the entry of their current group. */
export async function findOwnTeam(
  { firestore, user }: OwnerContext,
  contestId: string,
): Promise<TeamDocument | undefined> {
  const teams = getTeamsCollection(firestore, contestId);
  const [team] = (await teams.where('memberIds', 'array-contains', user.id).limit(1).get()).docs;
  if (team !== undefined || user.groupId === null) return team?.data();
  return (await teams.doc(user.groupId).get()).data();
}

export function removeUserFromTeams(firestore: Firestore, userId: string): Promise<void> {
  const query = firestore.collectionGroup('teams').where('memberIds', 'array-contains', userId);
  const redactId = (id: string | null): string | null => (id === userId ? null : id);
  return firestore.runTransaction(async (transaction) => {
    for (const team of (await transaction.get(query)).docs) {
      const { memberIds = [], rows = [] } = team.data() as TeamDocument;
      transaction.update(team.ref, {
        memberIds: memberIds.map(redactId),
        rows: rows.map((row) => ({ ...row, targetId: redactId(row.targetId) })),
      });
    }
  });
}
