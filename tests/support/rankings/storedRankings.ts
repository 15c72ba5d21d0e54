import {
  getPagesCollection,
  getRankingsCollection,
} from '../../../functions/src/rankings/rankingDocuments';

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
