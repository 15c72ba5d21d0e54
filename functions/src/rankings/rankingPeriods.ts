import type { Firestore } from 'firebase-admin/firestore';
import { addDays, toDateKey, type DateKey } from '../../../src/domain/dates';
import {
  getPeriod,
  getPreviousPeriod,
  PERIOD_TYPES,
  type Period,
} from '../../../src/domain/periods';
import {
  getRankingId,
  isPeriodExpired,
  RANKING_SCOPES,
  type RankingKey,
} from '../../../src/domain/rankings/ranking';
import { getRankingsCollection } from './rankingDocuments';

/** An ended period is recomputed once a day for this many days, and is then final. */
const LATE_UPLOAD_DAY_COUNT = 7;

function listRankingKeys(periods: Period[]): RankingKey[] {
  return periods.flatMap((period) => RANKING_SCOPES.map((scope) => ({ scope, period })));
}

/** Compares with the stored ranking, not the hour, so that the next run repeats a failed one. */
async function isRecomputationDue(
  firestore: Firestore,
  key: RankingKey,
  today: DateKey,
): Promise<boolean> {
  const ranking = (await getRankingsCollection(firestore).doc(getRankingId(key)).get()).data();
  if (ranking === undefined) return true;

  const computedOn = toDateKey(ranking.computedAt.toMillis());
  return computedOn < today && computedOn < addDays(key.period.endDate, LATE_UPLOAD_DAY_COUNT);
}

export async function listDueRankings(firestore: Firestore, today: DateKey): Promise<RankingKey[]> {
  const currentPeriods = PERIOD_TYPES.map((type) => getPeriod(type, today));
  const dueKeys = listRankingKeys(currentPeriods);
  for (const key of listRankingKeys(currentPeriods.map(getPreviousPeriod))) {
    if (await isRecomputationDue(firestore, key, today)) dueKeys.push(key);
  }
  return dueKeys;
}

export async function deleteExpiredRankings(firestore: Firestore, today: DateKey): Promise<void> {
  // Unlike a query, this also lists a ranking that has pages but was never published.
  for (const rankingRef of await getRankingsCollection(firestore).listDocuments()) {
    const [, typeName, startDate] = rankingRef.id.split('_');
    const type = PERIOD_TYPES.find((periodType) => periodType === typeName);
    if (type && startDate && isPeriodExpired(getPeriod(type, startDate), today)) {
      await firestore.recursiveDelete(rankingRef);
    }
  }
}
