import type { ListContestsResult } from '../../../src/domain/api/contests';
import {
  getContestPhase,
  selectCurrentContests,
  type Contest,
} from '../../../src/domain/contests/contest';
import { MINUTE_MS, toDateKey } from '../../../src/domain/dates';
import type { Overview } from '../../../src/domain/home/overview';
import { getContestRankingId } from '../../../src/domain/rankings/ranking';
import { countDocuments } from '../firestore/countDocuments';
import { findCachedRank } from '../rankings/rankOverview';
import type { OwnerContext } from '../runtime/callable';
import { InstanceCache } from '../runtime/InstanceCache';
import { getContestsCollection, readContests } from './contestDocuments';
import { readContestStatus } from './contestStatus';

const contestCache = new InstanceCache<Contest[]>(MINUTE_MS);

/** The count reveals an added or removed contest at once. An edit waits for the cache's expiry. */
export async function handleListContests(context: OwnerContext): Promise<ListContestsResult> {
  const query = getContestsCollection(context.firestore);
  const count = await countDocuments(query);
  const contests = await contestCache.getValue(context, 'list', () => readContests(query), count);

  const currentContests = selectCurrentContests(contests, toDateKey(context.now));
  const statusReads = currentContests.map((contest) => readContestStatus(context, contest));
  const past = contests
    .filter((contest) => !currentContests.includes(contest))
    .sort((first, second) => second.endDate.localeCompare(first.endDate))
    .map(({ id, title, titleEn, startDate, endDate }) => ({
      id,
      title,
      titleEn,
      startDate,
      endDate,
    }));
  return { current: await Promise.all(statusReads), past };
}

/** Returns the first current contest that ranks the caller's group or is open for entry. */
export async function readContestOverview(context: OwnerContext): Promise<Overview['contest']> {
  const { groupId } = context.user;
  if (groupId === null) return null;

  const query = getContestsCollection(context.firestore);
  const contests = await contestCache.getValue(context, 'overview', () => readContests(query));
  const today = toDateKey(context.now);
  for (const { id, startDate, endDate } of selectCurrentContests(contests, today)) {
    const overview = { groupId, startDate, endDate };
    if (getContestPhase(overview, today) === 'announced') return { ...overview, rank: null };
    const position = await findCachedRank(context, getContestRankingId(id), groupId);
    if (position !== null) return { ...overview, rank: position.rank };
  }
  return null;
}
