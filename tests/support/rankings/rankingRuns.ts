import { Query, WriteBatch } from 'firebase-admin/firestore';
import { handleComputeRankings } from '../../../functions/src/rankings/computeRankings';

afterEach(() => jest.restoreAllMocks());

/** Runs the ranking job, and `action` after it has read the residents but before its first write. */
export async function interleaveRankingRun(context, action: () => Promise<unknown>) {
  const { commit } = WriteBatch.prototype;
  jest.spyOn(WriteBatch.prototype, 'commit').mockImplementationOnce(async function () {
    await action();
    return commit.call(this);
  });
  await handleComputeRankings(context);
}

/** Runs the ranking job so that its first batch of pages is stored and its second fails. */
export async function failRankingRun(context) {
  const { commit } = WriteBatch.prototype;
  jest
    .spyOn(WriteBatch.prototype, 'commit')
    .mockImplementationOnce(commit)
    .mockRejectedValueOnce(new Error('injected commit failure'));
  await expect(handleComputeRankings(context)).rejects.toThrow('injected commit failure');
}

/** Runs the ranking job, and returns the ids of the documents that its streamed query matches. */
export async function listStreamedIds(context) {
  const stream = jest.spyOn(Query.prototype, 'stream');
  await handleComputeRankings(context);
  const snapshots = await Promise.all(stream.mock.contexts.map((query) => query.get()));
  return snapshots.flatMap(({ docs }) => docs.map(({ id }) => id));
}
