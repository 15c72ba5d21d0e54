import type { Firestore, Query, Timestamp } from 'firebase-admin/firestore';
import type { PeriodType } from '../../../src/domain/periods';
import type {
  RankingPage,
  RankingScope,
  RankingSummary,
} from '../../../src/domain/rankings/ranking';
import { getCollection, type Collection } from '../firestore/collections';

export interface RankingDocument extends Omit<RankingSummary, 'computedAt'> {
  scope: RankingScope;
  period: PeriodType;
  /** The time at which the run started. */
  computedAt: Timestamp;
}

export function getRankingsCollection(firestore: Firestore): Collection<RankingDocument> {
  return getCollection(firestore, 'rankings');
}

export function getPagesCollection(
  firestore: Firestore,
  rankingId: string,
): Collection<RankingPage> {
  return getCollection(firestore, `rankings/${rankingId}/pages`);
}

/** Matches pages of every ranking and every run, published or not. */
export function getTargetPagesQuery(
  firestore: Firestore,
  targetId: string,
): Query<RankingPage, RankingPage> {
  const query = firestore.collectionGroup('pages').where('targetIds', 'array-contains', targetId);
  return query as Query<RankingPage, RankingPage>;
}
