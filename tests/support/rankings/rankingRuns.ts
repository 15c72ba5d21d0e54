import { Query, WriteBatch } from 'firebase-admin/firestore';
import { handleComputeRankings } from '../../../functions/src/rankings/computeRankings';
import { setContextTime } from '../server/contexts';

afterEach(() => jest.restoreAllMocks());

export function computeRankingsAt(context, dateTime: string) {
  return handleComputeRankings(setContextTime(context, dateTime));
}

/**
 * Runs the ranking job, and `action` just before the job commits its first batch with a document
 * whose path matches `pathPattern`. By then the job has read the residents.
 */
export async function interleaveRankingRun(
  context,
  action: () => Promise<unknown>,
  pathPattern = /\/pages\//,
) {
  const { set, commit } = WriteBatch.prototype;
  const setSpy = jest.spyOn(WriteBatch.prototype, 'set').mockImplementation(function (ref, data) {
    if (pathPattern.test(ref.path)) {
      setSpy.mockRestore();
      this.commit = () => action().then(() => commit.call(this));
    }
    return set.call(this, ref, data);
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
