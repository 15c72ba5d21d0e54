import { getNextDayStart, toDateKey } from '../../../src/domain/dates';
import { listCurrentPeriods, type Period } from '../../../src/domain/periods';
import { RANKING_SCOPES } from '../../../src/domain/rankings/ranking';
import { listDueContests, stageContest } from '../contests/computeContests';
import { deleteExpiredDepartures } from '../groups/groupHistory';
import { applyNameChanges } from '../publicNames/applyNameChanges';
import { applyNameRemovals } from '../publicNames/nameRemovals';
import type { ServerContext } from '../runtime/serverContext';
import { calculateRanking } from './calculateRanking';
import { readExclusions } from './exclusions';
import { getPopulationAtEnd, type Population } from './population';
import { publishRanking, stageRanking, type StagedRanking } from './publishRanking';
import { listPublishedRankings } from './rankingDocuments';
import { deleteExpiredRankings, listDueEndedPeriods } from './rankingPeriods';
import { readPopulation } from './readPopulation';
import { readRosters } from './rosters';

export const RANKING_JOB_TIMEOUT_SECONDS = 1800;

export async function handleComputeRankings(context: ServerContext): Promise<void> {
  const { firestore, now } = context;
  const today = toDateKey(now);
  const publishedRankings = await listPublishedRankings(firestore);
  const exclusions = await readExclusions(firestore);
  const currentPeriods = listCurrentPeriods(today);
  const endedPeriods = listDueEndedPeriods(publishedRankings, today, exclusions.hash);
  const contests = await listDueContests(context, publishedRankings);
  const ranges = [...currentPeriods, ...endedPeriods, ...contests];
  const [activeSince = today] = ranges.map(({ startDate }) => startDate).sort();
  const request = { activeSince, endedPeriods, contests, exclusions };
  const population = await readPopulation(firestore, request);

  const stagedRankings: StagedRanking[] = [];
  async function stagePeriod(period: Period, periodPopulation: Population): Promise<void> {
    for (const key of RANKING_SCOPES.map((scope) => ({ scope, period }))) {
      const ranking = calculateRanking(periodPopulation, key, today);
      const exclusionHash = exclusions.hash;
      stagedRankings.push(await stageRanking(context, key, { ...ranking, exclusionHash }));
    }
  }

  for (const period of currentPeriods) await stagePeriod(period, population);
  for (const period of endedPeriods) {
    const rosters = await readRosters(firestore, getNextDayStart(period.endDate));
    await stagePeriod(period, getPopulationAtEnd(population, period, rosters));
  }
  for (const contest of contests) {
    stagedRankings.push(await stageContest(context, contest, population));
  }

  const stagedIds = stagedRankings.map(({ rankingId }) => rankingId);
  const keptRankings = publishedRankings.filter(({ id }) => !stagedIds.includes(id));
  await applyNameChanges(firestore, keptRankings, population);
  // A removal recorded before this call is applied here. A later one finds the staged pages itself.
  await applyNameRemovals(context);

  for (const stagedRanking of stagedRankings) await publishRanking(firestore, stagedRanking);
  await deleteExpiredRankings(firestore, today);
  await deleteExpiredDepartures(context);
}
