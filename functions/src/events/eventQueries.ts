import { Timestamp, type Firestore, type Query } from 'firebase-admin/firestore';
import { getDayStart, getNextDayStart, type DateRange } from '../../../src/domain/dates';
import type { HealthEvent } from '../../../src/domain/events/healthEvent';
import { getEventsCollection, parseEventDocuments, toHealthEvent } from './eventDocuments';

export function getOverlapQuery(firestore: Firestore, { startDate, endDate }: DateRange): Query {
  // With endsAt first in the index, the scan skips every event that ended before the range.
  return getEventsCollection(firestore)
    .where('endsAt', '>=', Timestamp.fromMillis(getDayStart(startDate)))
    .where('startsAt', '<', Timestamp.fromMillis(getNextDayStart(endDate)))
    .orderBy('endsAt')
    .orderBy('startsAt');
}

/** Returns the valid events of `query`, by start time. */
export async function readEvents(query: Query): Promise<HealthEvent[]> {
  return parseEventDocuments((await query.get()).docs)
    .map(toHealthEvent)
    .sort((first, second) => first.startsAt - second.startsAt);
}
