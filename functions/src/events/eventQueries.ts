import { Timestamp, type Firestore, type Query } from 'firebase-admin/firestore';
import {
  getDayStart,
  getMonthRange,
  getNextDayStart,
  SUPPORTED_DATE_RANGE,
  type DateRange,
  type MonthKey,
} from '../../../src/domain/dates';
import type { HealthEvent } from '../../../src/domain/events/healthEvent';
import { countDocuments } from '../firestore/CollectionCache';
import { getEventsCollection, parseEventDocuments, toHealthEvent } from './eventDocuments';

function getOverlapQuery(firestore: Firestore, { startDate, endDate }: DateRange): Query {
  // With endsAt first in the index, the scan skips every event that ended before the range.
  return getEventsCollection(firestore)
    .where('endsAt', '>=', Timestamp.fromMillis(getDayStart(startDate)))
    .where('startsAt', '<', Timestamp.fromMillis(getNextDayStart(endDate)))
    .orderBy('endsAt')
    .orderBy('startsAt');
}

export async function readMonthEvents(
  firestore: Firestore,
  month: MonthKey,
): Promise<HealthEvent[]> {
  const { docs } = await getOverlapQuery(firestore, getMonthRange(month)).get();
  return parseEventDocuments(docs)
    .map(toHealthEvent)
    .sort((first, second) => first.startsAt - second.startsAt);
}

/**
 * A document whose `startsAt` or `endsAt` is not a timestamp matches no month, so only a full scan
 * can log it. The scan runs only if fewer than `documentCount` documents have both timestamps.
 */
export async function logUndatedEvents(firestore: Firestore, documentCount: number): Promise<void> {
  const datedCount = await countDocuments(getOverlapQuery(firestore, SUPPORTED_DATE_RANGE));
  if (datedCount >= documentCount) return;
  parseEventDocuments((await getEventsCollection(firestore).get()).docs);
}
