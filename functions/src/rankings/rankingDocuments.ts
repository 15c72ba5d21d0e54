import type { Firestore, Query, Timestamp } from 'firebase-admin/firestore';
import type { CohortAverages } from '../../../src/domain/rankings/cohorts';
import type { RankingScope } from '../../../src/domain/rankings/ranking';
import { getCollection, type Collection } from '../firestore/collections';
import type { RankingPage } from './rankingPages';

export interface RankingDocument {
  scope: RankingScope;
  /** Present in a contest's ranking. */
  contestId?: string;
  /** Selects the pages that are published. */
  runId: string;
  /** The time at which the run started. */
  computedAt: Timestamp;
  rowCount: number;
  /** Empty except in a month's individual ranking. */
  cohortAverages: CohortAverages;
  /** The `Exclusions.hash` that the run applied. */
  exclusionHash?: string;
  /** Incremented when a name changes in a stored page, which invalidates the cached pages. */
  labelRevision?: number;
}

export interface PublishedRanking extends RankingDocument {
  id: string;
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

/** Returns null when no run has published the ranking. */
export async function findPublishedRanking(
  firestore: Firestore,
  id: string,
): Promise<PublishedRanking | null> {
  const document = (await getRankingsCollection(firestore).doc(id).get()).data();
  return document === undefined ? null : { ...document, id };
}

export async function listPublishedRankings(firestore: Firestore): Promise<PublishedRanking[]> {
  const { docs } = await getRankingsCollection(firestore).get();
  return docs.map((document) => ({ ...document.data(), id: document.id }));
}
