import { randomUUID } from 'node:crypto';
import {
  Timestamp,
  type DocumentReference,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import { HOUR_MS, toDateKey, type EpochMs } from '../../../src/domain/dates';
import type { RankingEntry } from '../../../src/domain/rankings/rankEntries';
import { getCollection } from '../firestore/collections';
import type { ServerContext } from '../runtime/serverContext';

export interface MemberList {
  entries: RankingEntry[];
  computedAt: EpochMs;
}

interface MemberListDocument {
  /** Replaced at each invalidation, so that a list computed before it is not stored. */
  revision: string;
  entries: RankingEntry[];
  computedAt: Timestamp | null;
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

/** Returns the stored list if it is from the last hour, and otherwise computes and stores it. */
export async function readCachedMemberList(
  { firestore, now }: ServerContext,
  groupId: string,
  computeList: () => Promise<MemberList>,
): Promise<MemberList> {
  const listRef = getMemberListRef(firestore, groupId);
  const storedList = (await listRef.get()).data();
  if (storedList?.computedAt && isFresh(storedList.computedAt.toMillis(), now)) {
    return { entries: storedList.entries, computedAt: storedList.computedAt.toMillis() };
  }

  const list = await computeList();
  await firestore.runTransaction(async (transaction) => {
    const revision = (await transaction.get(listRef)).data()?.revision;
    if (revision !== storedList?.revision) return;
    const computedAt = Timestamp.fromMillis(list.computedAt);
    transaction.set(listRef, { revision: randomUUID(), entries: list.entries, computedAt });
  });
  return list;
}
