import type { DateKey } from '../../domain/dates';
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

/** Returns the outbox with `entry` pending, in place of any earlier revision. */
export function enqueueEntry({ months, outbox }: LocalData, entry: Entry): OutboxEntry[] {
  const id = entry.kind === 'steps' ? entry.value.date : entry.value.id;
  const previousEntry = outbox.find((queuedEntry) => queuedEntry.id === id);
  const previousDates = previousEntry?.affectedDates ?? [];
  const pendingEntry: OutboxEntry = {
    ...entry,
    id,
    revision: (previousEntry?.revision ?? 0) + 1,
    affectedDates: [...new Set([...previousDates, ...listAffectedDates(months, entry)])],
    ...INITIAL_RETRY_STATE,
  };
  return [...outbox.filter((queuedEntry) => queuedEntry !== previousEntry), pendingEntry];
}

/** The new revision keeps a sync in progress from acknowledging the entry. */
export function requeueEntry(outbox: OutboxEntry[], sentEntry: OutboxEntry): OutboxEntry[] {
  const entry = outbox.find(({ id }) => id === sentEntry.id) ?? sentEntry;
  const pendingEntry = { ...entry, ...INITIAL_RETRY_STATE, revision: entry.revision + 1 };
  return [...outbox.filter((queuedEntry) => queuedEntry !== entry), pendingEntry];
}

export function isSameRevision(first: OutboxEntry, second: OutboxEntry): boolean {
  return first.id === second.id && first.revision === second.revision;
}

/** True for an entry queued before a transfer, when the other phone has since changed or deleted it. */
export function isSuperseded(
  { kind, value }: Entry,
  { steps, records }: History,
  restoredOn: DateKey | null,
): boolean {
  if (kind === 'record') {
    return records.some(({ id, updatedAt }) => id === value.id && updatedAt > value.updatedAt);
  }
  const storedDay = steps.find(({ date }) => date === value.date);
  return !shouldReplaceSteps(storedDay, value, restoredOn);
}
