import { getFailureReason, type FailureReason } from '../backend/failure';
import type { OutboxEntry } from '../storage/localData';
import type { RemoteStore } from './RemoteStore';
import { isPermanentFailure } from './retryPolicy';

/** Phones queue requests beyond about five per host, and a queued request would time out unsent. */
const BATCH_SIZE = 4;

export interface UploadResult {
  entry: OutboxEntry;
  /** Null when the write succeeded. */
  failureReason: FailureReason | null;
}

function uploadEntry(remoteStore: RemoteStore, entry: OutboxEntry): Promise<UploadResult> {
  return remoteStore.writeEntry(entry).then(
    () => ({ entry, failureReason: null }),
    (error: unknown) => ({ entry, failureReason: getFailureReason(error) }),
  );
}

function isTransientFailure({ failureReason }: UploadResult): boolean {
  return failureReason !== null && !isPermanentFailure(failureReason);
}

/**
 * Writes each entry separately, so that a refused one blocks no other. When a whole batch fails
 * transiently, the remaining entries are not sent and get the same `failureReason`.
 */
export async function uploadEntries(
  remoteStore: RemoteStore,
  entries: OutboxEntry[],
): Promise<UploadResult[]> {
  const remainingEntries = [...entries];
  const results: UploadResult[] = [];
  while (remainingEntries.length > 0) {
    const batch = remainingEntries.splice(0, BATCH_SIZE);
    const batchResults = await Promise.all(batch.map((entry) => uploadEntry(remoteStore, entry)));
    results.push(...batchResults);

    const [firstResult] = batchResults;
    if (firstResult && batchResults.every(isTransientFailure)) {
      return [...results, ...remainingEntries.map((entry) => ({ ...firstResult, entry }))];
    }
  }
  return results;
}
