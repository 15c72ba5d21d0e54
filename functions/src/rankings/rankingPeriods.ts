import type { Firestore } from 'firebase-admin/firestore';
import { toDateKey, type DateKey } from '../../../src/domain/dates';
import {
  getLastUploadDate,
  getPeriod,
  getPreviousPeriod,
  listCurrentPeriods,
  PERIOD_TYPES,
  type Period,
} from '../../../src/domain/periods';
import {
  getRankingId,
  isPeriodExpired,
  RANKING_SCOPES,
} from '../../../src/domain/rankings/ranking';
import { getRankingsCollection, type PublishedRanking } from './rankingDocuments';

/**
 * An ended period is recomputed once a day, and after a change of exclusions, until a run on its
 * last upload date. Compares with `rankings`, not the hour, so the next run repeats a failed one.
 */
export function listDueEndedPeriods(
  rankings: PublishedRanking[],
  today: DateKey,
  exclusionHash: string,
): Period[] {
  function isRankingDue(period: Period, rankingId: string): boolean {
    const ranking = rankings.find(({ id }) => id === rankingId);
    if (ranking === undefined) return true;

    const computedOn = toDateKey(ranking.computedAt.toMillis());
    if (computedOn >= getLastUploadDate(period)) return false;
    return computedOn < today || ranking.exclusionHash !== exclusionHash;
  }

  return listCurrentPeriods(today)
    .map(getPreviousPeriod)
    .filter((period) =>
      RANKING_SCOPES.some((scope) => isRankingDue(period, getRankingId({ scope, period }))),
    );
}

/** Deletes the weeks and months before the previous ones. A contest's ranking is kept. */
export async function deleteExpiredRankings(firestore: Firestore, today: DateKey): Promise<void> {
  // Unlike a query, this also lists a ranking that has pages but was never published.
  for (const rankingRef of await getRankingsCollection(firestore).listDocuments()) {
    const [prefix, typeName, startDate] = rankingRef.id.split('_');
    const type = PERIOD_TYPES.find((periodType) => periodType === typeName);
    if (!RANKING_SCOPES.some((scope) => scope === prefix) || !type || !startDate) continue;
    if (isPeriodExpired(getPeriod(type, startDate), today)) {
      await firestore.recursiveDelete(rankingRef);
    }
  }
}
