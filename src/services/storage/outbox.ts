import { shallow } from 'zustand/vanilla/shallow';
import type { DateKey, EpochMs } from '../../domain/dates';
import { getRecordDate } from '../../domain/records/healthRecord';
import { shouldReplaceSteps } from '../../domain/steps/stepImport';
import type {
  Entry,
  History,
  HistoryByMonth,
  LocalData,
  OutboxEntry,
  RetryState,
} from './localData';

const INITIAL_RETRY_STATE: RetryState = {
  syncState: 'pending',
  failureReason: null,
  failedAttemptCount: 0,
  nextAttemptAt: 0,
};

/** For a record, includes the date that the server has for it and the dates on which it earned. */
function listAffectedDates(months: HistoryByMonth, entry: Entry): DateKey[] {
  if (entry.kind === 'steps') return [entry.value.date];

  const recordId = entry.value.id;
  const uploadedDates = Object.values(months).flatMap(({ records, pointEntries }) => [
    ...records.filter(({ id }) => id === recordId).map(getRecordDate),
    ...pointEntries.filter(({ refId }) => refId === recordId).map(({ date }) => date),
  ]);
  return [getRecordDate(entry.value), ...uploadedDates];
}

export function getEntryDate({ kind, value }: Entry): DateKey {
  return kind === 'steps' ? value.date : getRecordDate(value);
}

function getUploadedRevision(histories: History[], { kind, value }: Entry): number {
  const revisions = histories.map(({ steps, records }) => {
    const uploadedValue =
      kind === 'steps'
        ? steps.find(({ date }) => date === value.date)
        : records.find(({ id }) => id === value.id);
    return uploadedValue?.revision ?? 0;
  });
  return Math.max(0, ...revisions);
}

/** Returns the outbox with `entry` pending, in place of any earlier revision. */
export function enqueueEntry(
  { months, outbox }: LocalData,
  entry: Entry,
  now: EpochMs,
): OutboxEntry[] {
  const id = entry.kind === 'steps' ? entry.value.date : entry.value.id;
  const previousEntry = outbox.find((queuedEntry) => queuedEntry.id === id);
  const previousDates = previousEntry?.affectedDates ?? [];
  const previousRevision =
    previousEntry?.revision ?? getUploadedRevision(Object.values(months), entry);
  const pendingEntry: OutboxEntry = {
    ...entry,
    id,
    // `now` keeps the revision rising when the phone has lost the previous one.
    revision: Math.max(previousRevision + 1, now),
    affectedDates: [...new Set([...previousDates, ...listAffectedDates(months, entry)])],
    ...INITIAL_RETRY_STATE,
  };
  return [...outbox.filter((queuedEntry) => queuedEntry !== previousEntry), pendingEntry];
}

function getRevisionKey({ id, revision }: OutboxEntry): string {
  return `${id}@${revision}`;
}

/**
 * Removes `uploadedEntries` and replaces `failedEntries`, except those saved again since they were
 * sent. Returns `outbox` itself when nothing changes.
 */
export function applySyncResults(
  outbox: OutboxEntry[],
  uploadedEntries: OutboxEntry[],
  failedEntries: OutboxEntry[],
): OutboxEntry[] {
  const uploadedKeys = new Set(uploadedEntries.map(getRevisionKey));
  const failedEntriesByKey = new Map(failedEntries.map((entry) => [getRevisionKey(entry), entry]));
  const remainingEntries = outbox
    .filter((entry) => !uploadedKeys.has(getRevisionKey(entry)))
    .map((entry) => failedEntriesByKey.get(getRevisionKey(entry)) ?? entry);
  return shallow(outbox, remainingEntries) ? outbox : remainingEntries;
}

/** True for an entry queued before a transfer, when the other phone has since changed or deleted it. */
function isSuperseded(
  { kind, value, revision }: OutboxEntry,
  { steps, records }: History,
  restoredOn: DateKey | null,
): boolean {
  if (kind === 'steps') {
    const storedDay = steps.find(({ date }) => date === value.date);
    if (value.source === 'manual' && (storedDay?.revision ?? 0) > revision) return true;
    // An equal revision is this entry's own write, whose points may not be settled yet.
    return storedDay?.revision !== revision && !shouldReplaceSteps(storedDay, value, restoredOn);
  }
  const storedRecord = records.find(({ id }) => id === value.id);
  if (storedRecord === undefined) return false;
  return storedRecord.revision === undefined
    ? storedRecord.updatedAt > value.updatedAt
    : storedRecord.revision > revision;
}

/** Drops the entries that the downloaded `history` supersedes, and raises the others above it. */
export function rebaseOutbox(
  outbox: OutboxEntry[],
  history: History,
  restoredOn: DateKey | null,
): OutboxEntry[] {
  return outbox
    .filter((entry) => !isSuperseded(entry, history, restoredOn))
    .map((entry) => ({
      ...entry,
      revision: Math.max(entry.revision, getUploadedRevision([history], entry) + 1),
    }));
}
