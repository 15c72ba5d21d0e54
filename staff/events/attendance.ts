import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import { countDocuments } from '../../functions/src/firestore/countDocuments';
import { getDayStart, getNextDayStart, type DateRange } from '../../src/domain/dates';
import { readPages } from '../runtime/readPages';

export interface CheckInCounts {
  byUserId: Map<string, number>;
  byEventId: Map<string, number>;
}

export function countAttendance(firestore: Firestore, eventId: string): Promise<number> {
  return countDocuments(firestore.collectionGroup('checkIns').where('eventId', '==', eventId));
}

function incrementCount(counts: Map<string, number>, key: string): void {
  counts.set(key, (counts.get(key) ?? 0) + 1);
}

export async function countCheckIns(
  firestore: Firestore,
  range: DateRange,
): Promise<CheckInCounts> {
  const query = firestore
    .collectionGroup('checkIns')
    .where('checkedInAt', '>=', Timestamp.fromMillis(getDayStart(range.startDate)))
    .where('checkedInAt', '<', Timestamp.fromMillis(getNextDayStart(range.endDate)))
    .orderBy('checkedInAt');

  const counts: CheckInCounts = { byUserId: new Map(), byEventId: new Map() };
  for await (const page of readPages(query)) {
    for (const checkIn of page) {
      incrementCount(counts.byUserId, checkIn.userId);
      incrementCount(counts.byEventId, checkIn.eventId);
    }
  }
  return counts;
}
