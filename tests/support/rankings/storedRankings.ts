import { publishRanking, stageRanking } from '../../../functions/src/rankings/publishRanking';
import {
  getPagesCollection,
  getRankingsCollection,
} from '../../../functions/src/rankings/rankingDocuments';
import { toDateKey } from '../../../src/domain/dates';
import { getPeriod } from '../../../src/domain/periods';
import { rankEntries } from '../../../src/domain/rankings/rankEntries';

export async function readRanking({ firestore }, rankingId: string) {
  return (await getRankingsCollection(firestore).doc(rankingId).get()).data();
}

export async function readPublishedRows(context, rankingId: string) {
  const { runId } = await readRanking(context, rankingId);
  const pages = getPagesCollection(context.firestore, rankingId);
  const { docs } = await pages.where('runId', '==', runId).get();
  return docs
    .map((page) => page.data())
    .sort((first, second) => first.pageIndex - second.pageIndex)
    .flatMap(({ rows }) => rows);
}

export async function readAverages(context, rankingId: string) {
  return (await readPublishedRows(context, rankingId)).map(({ avgSteps }) => avgSteps);
}

/** Entry N has rank N, the id `walker-N` and the label `Walker N`. */
export function createRankedEntries(rowCount: number) {
  return Array.from({ length: rowCount }, (_, index) => ({
    targetId: `walker-${index + 1}`,
    label: `Walker ${index + 1}`,
    avgSteps: 20_000 - 12 * index,
  }));
}

/** By default, publishes the individual ranking of the context's week. */
export async function publishRankingEntries(context, entries, keyFields = {}) {
  const period = getPeriod('week', toDateKey(context.now));
  const key = { scope: 'individual', period, ...keyFields };
  const ranking = { rows: rankEntries(entries), cohortAverages: {} };
  await publishRanking(context.firestore, await stageRanking(context, key, ranking));
}
