import { Timestamp, type Firestore, type Query } from 'firebase-admin/firestore';
import type { ListEventsInput, ListEventsResult } from '../../../src/domain/api/events';
import {
  getDayStart,
  getMonthRange,
  getNextDayStart,
  HOUR_MS,
  MINUTE_MS,
  SUPPORTED_DATE_RANGE,
  type DateRange,
} from '../../../src/domain/dates';
import type { HealthEvent } from '../../../src/domain/events/healthEvent';
import { countDocuments } from '../firestore/countDocuments';
import { InstanceCache } from '../runtime/InstanceCache';
import type { ServerContext } from '../runtime/serverContext';
import { toVersionedResult } from '../runtime/versionedResult';
import { getEventsCollection, parseEventDocuments, toHealthEvent } from './eventDocuments';

const monthCache = new InstanceCache<HealthEvent[]>(MINUTE_MS);
const auditCache = new InstanceCache<unknown>(HOUR_MS);

function getOverlapQuery(firestore: Firestore, { startDate, endDate }: DateRange): Query {
  // With endsAt first in the index, the scan skips every event that ended before the range.
  return getEventsCollection(firestore)
    .where('endsAt', '>=', Timestamp.fromMillis(getDayStart(startDate)))
    .where('startsAt', '<', Timestamp.fromMillis(getNextDayStart(endDate)))
    .orderBy('endsAt')
    .orderBy('startsAt');
}

async function readEvents(query: Query): Promise<HealthEvent[]> {
  return parseEventDocuments((await query.get()).docs)
    .map(toHealthEvent)
    .sort((first, second) => first.startsAt - second.startsAt);
}

/**
 * A document whose `startsAt` or `endsAt` is not a timestamp matches no month, so only a full scan
 * can log it. The scan runs only if some document lacks either timestamp.
 */
async function logUndatedEvents(firestore: Firestore): Promise<void> {
  const collection = getEventsCollection(firestore);
  const [documentCount, datedCount] = await Promise.all([
    countDocuments(collection),
    countDocuments(getOverlapQuery(firestore, SUPPORTED_DATE_RANGE)),
  ]);
  if (datedCount < documentCount) parseEventDocuments((await collection.get()).docs);
}

/** The count reveals an added or removed event at once. An edit waits for the cache's expiry. */
export async function handleListEvents(
  context: ServerContext,
  input: ListEventsInput,
): Promise<ListEventsResult> {
  const query = getOverlapQuery(context.firestore, getMonthRange(input.month));
  const [eventCount] = await Promise.all([
    countDocuments(query),
    auditCache.getValue(context, 'undated', () => logUndatedEvents(context.firestore)),
  ]);
  const events = await monthCache.getValue(
    context,
    input.month,
    () => readEvents(query),
    eventCount,
  );
  return toVersionedResult({ events }, input);
}
