import { toDateKey } from '../../../src/domain/dates';
import { applyNameRemovals } from '../publicNames/nameRemovals';
import type { ServerContext } from '../runtime/serverContext';
import { calculateRanking } from './calculateRanking';
import { readPopulation } from './population';
import { publishRanking, stageRanking, type StagedRanking } from './publishRanking';
import { deleteExpiredRankings, listDueRankings } from './rankingPeriods';

export const RANKING_JOB_TIMEOUT_SECONDS = 1800;

export async function handleComputeRankings(context: ServerContext): Promise<void> {
  const { firestore, now } = context;
  const today = toDateKey(now);
  const dueKeys = await listDueRankings(firestore, today);
  const [earliestDate = today] = dueKeys.map(({ period }) => period.startDate).sort();
  const population = await readPopulation(firestore, earliestDate);

  const stagedRankings: StagedRanking[] = [];
  for (const key of dueKeys) {
    stagedRankings.push(await stageRanking(context, key, calculateRanking(population, key, today)));
  }

  // A removal recorded before this call is applied here. A later one finds the staged pages itself.
  await applyNameRemovals(context);

  for (const stagedRanking of stagedRankings) await publishRanking(firestore, stagedRanking);
  await deleteExpiredRankings(firestore, today);
}
