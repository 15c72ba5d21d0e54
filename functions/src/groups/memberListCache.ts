import { randomUUID } from 'node:crypto';
import {
  Timestamp,
  type DocumentReference,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import { HOUR_MS, toDateKey, type EpochMs } from '../../../src/domain/dates';
import type { Group } from '../../../src/domain/groups/group';
import type { PeriodType } from '../../../src/domain/periods';
import { getCollection } from '../firestore/collections';
import type { ServerContext } from '../runtime/serverContext';

export interface MemberEntry {
  targetId: string;
  label: string | null;
  isExcluded: boolean;
  /** Null for an excluded member, and for a period in which the member has not synced. */
  avgSteps: Record<PeriodType, number | null>;
}

export interface MemberList {
  entries: MemberEntry[];
  computedAt: EpochMs;
}

interface MemberListDocument {
  /** Replaced at each invalidation, so that a list computed before it is not stored. */
  revision: string;
  entries: MemberEntry[];
  computedAt: Timestamp | null;
  /** The group's count before `entries` was read. A join raises it, which outdates the list. */
  memberCount?: number;
}

export function getMemberListRef(
  firestore: Firestore,
  groupId: string,
): DocumentReference<MemberListDocument, MemberListDocument> {
  return getCollection<MemberListDocument>(firestore, 'memberLists').doc(groupId);
}

export function invalidateMemberList(
  firestore: Firestore,
  transaction: Transaction,
  groupId: string,
): void {
  const emptyList = { revision: randomUUID(), entries: [], computedAt: null };
  transaction.set(getMemberListRef(firestore, groupId), emptyList);
}

function isFresh(computedAt: EpochMs, now: EpochMs): boolean {
  return now - computedAt < HOUR_MS && toDateKey(computedAt) === toDateKey(now);
}

/** Computes and stores the list, unless one from the last hour has the group's current members. */
export async function readCachedMemberList(
  { firestore, now }: ServerContext,
  { id: groupId, memberCount }: Group,
  computeList: () => Promise<MemberList>,
): Promise<MemberList> {
  const listRef = getMemberListRef(firestore, groupId);
  const storedList = (await listRef.get()).data();
  const storedAt = storedList?.computedAt?.toMillis() ?? 0;
  if (storedList?.memberCount === memberCount && isFresh(storedAt, now)) {
    return { entries: storedList.entries, computedAt: storedAt };
  }

  const list = await computeList();
  await firestore.runTransaction(async (transaction) => {
    const revision = (await transaction.get(listRef)).data()?.revision;
    if (revision !== storedList?.revision) return;
    const computedAt = Timestamp.fromMillis(list.computedAt);
    transaction.set(listRef, {
      revision: randomUUID(),
      entries: list.entries,
      computedAt,
      memberCount,
    });
  });
  return list;
}
