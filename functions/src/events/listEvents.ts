import type { ListEventsInput, ListEventsResult } from '../../../src/domain/api/events';
import { getMonthRange, MINUTE_MS, SUPPORTED_DATE_RANGE } from '../../../src/domain/dates';
import type { HealthEvent } from '../../../src/domain/events/healthEvent';
import { countDocuments } from '../firestore/countDocuments';
import { logUndatedDocuments } from '../firestore/logUndatedDocuments';
import { InstanceCache } from '../runtime/InstanceCache';
import type { ServerContext } from '../runtime/serverContext';
import { toVersionedResult } from '../runtime/versionedResult';
import { eventDocumentSchema } from './eventDocuments';
import { getOverlapQuery, readEvents } from './eventQueries';

const monthCache = new InstanceCache<HealthEvent[]>(MINUTE_MS);

/** The count reveals an added or removed event at once. An edit waits for the cache's expiry. */
export async function handleListEvents(
  context: ServerContext,
  { month, ...input }: ListEventsInput,
): Promise<ListEventsResult> {
  const query = getOverlapQuery(context.firestore, getMonthRange(month));
  const datedQuery = getOverlapQuery(context.firestore, SUPPORTED_DATE_RANGE);
  const [eventCount] = await Promise.all([
    countDocuments(query),
    logUndatedDocuments(context, 'events', datedQuery, eventDocumentSchema),
  ]);
  const events = await monthCache.getValue(context, month, () => readEvents(query), eventCount);
  return toVersionedResult({ events }, input);
}
