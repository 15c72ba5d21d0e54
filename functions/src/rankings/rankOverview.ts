import { DAY_MS, MINUTE_MS, toDateKey } from '../../../src/domain/dates';
import type { Overview } from '../../../src/domain/home/overview';
import { getPeriod, getPreviousPeriod } from '../../../src/domain/periods';
import { getRankingId, type RankPosition } from '../../../src/domain/rankings/ranking';
import type { OwnerContext } from '../runtime/callable';
import { InstanceCache } from '../runtime/InstanceCache';
import type { ServerContext } from '../runtime/serverContext';
import { findPublishedRanking, type PublishedRanking } from './rankingDocuments';
import { findTargetPage } from './readPages';

const rankingCache = new InstanceCache<PublishedRanking | null>(MINUTE_MS);
/** The ranks of one run that this instance has read, by target id. Null means no row. */
const rankCache = new InstanceCache<Map<string, number | null>>(DAY_MS);

/**
 * Returns a rank that is at most a minute behind the published run. One read supplies the ranks of
 * a whole page, so an instance reads each page of a run at most once.
 */
export async function findCachedRank(
  context: ServerContext,
  rankingId: string,
  targetId: string,
): Promise<RankPosition | null> {
  const readRanking = (): Promise<PublishedRanking | null> =>
    findPublishedRanking(context.firestore, rankingId);
  // A cached null is checked again, so that a period's first run shows at once.
  const ranking =
    (await rankingCache.getValue(context, rankingId, readRanking)) ?? (await readRanking());
  if (ranking === null) return null;

  const ranks = await rankCache.getValue(context, rankingId, async () => new Map(), ranking.runId);
  if (!ranks.has(targetId)) {
    const page = await findTargetPage(context, ranking, targetId);
    ranks.set(targetId, null);
    for (const row of page?.rows ?? [])
      if (row.targetId !== null) ranks.set(row.targetId, row.rank);
  }
  const rank = ranks.get(targetId);
  return rank ? { rank, rowCount: ranking.rowCount } : null;
}

export async function readWeekRanks(context: OwnerContext): Promise<Overview['weekRanks']> {
  const thisWeek = getPeriod('week', toDateKey(context.now));
  const reads = [thisWeek, getPreviousPeriod(thisWeek)].map(async (period) => {
    const rankingId = getRankingId({ scope: 'individual', period });
    return [period.startDate, await findCachedRank(context, rankingId, context.userId)];
  });
  return Object.fromEntries(await Promise.all(reads));
}
