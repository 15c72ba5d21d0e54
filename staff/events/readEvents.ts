import type { Transaction } from 'firebase-admin/firestore';
import {
  eventDocumentSchema,
  getEventsCollection,
  toHealthEvent,
} from '../../functions/src/events/eventDocuments';
import { getOverlapQuery } from '../../functions/src/events/eventQueries';
import type { DateRange } from '../../src/domain/dates';
import { getEventDateRange, type HealthEvent } from '../../src/domain/events/healthEvent';
import { normalizeCode } from '../../src/domain/input';
import { parseStaffDocuments } from '../../src/domain/staffDocuments';
import { CommandError } from '../runtime/CommandError';
import { readValidDocuments } from '../runtime/staffCollections';
import type { StaffContext } from '../runtime/StaffContext';

export interface StaffEvent extends HealthEvent {
  checkInCode: string;
}

/** Returns the events that overlap `range`, in order of their start. */
export async function readEvents(context: StaffContext, range: DateRange): Promise<StaffEvent[]> {
  const query = getOverlapQuery(context.firestore, range);
  return (await readValidDocuments(context, query, eventDocumentSchema))
    .map((document) => ({
      ...toHealthEvent(document),
      checkInCode: normalizeCode(document.checkInCode),
    }))
    .filter((event) => getEventDateRange(event).endDate >= range.startDate)
    .sort((first, second) => first.startsAt - second.startsAt);
}

export async function readEvent(
  { firestore }: StaffContext,
  transaction: Transaction,
  eventId: string,
): Promise<HealthEvent> {
  const snapshot = await transaction.get(getEventsCollection(firestore).doc(eventId));
  const documents = snapshot.exists ? [{ ...snapshot.data(), id: eventId }] : [];
  const [document] = parseStaffDocuments(documents, eventDocumentSchema, ({ field }) => {
    throw new CommandError(`Field ${field} of event ${eventId} is invalid. Correct it first.`);
  });
  if (document !== undefined) return toHealthEvent(document);
  throw new CommandError(`No event has the id ${eventId}. "export events" lists the ids.`);
}

export function describeEvent(event: HealthEvent): string {
  return `"${event.title}" (${getEventDateRange(event).startDate}, ${event.venue})`;
}
