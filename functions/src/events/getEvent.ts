import type { GetEventInput, GetEventResult } from '../../../src/domain/api/events';
import type { ServerContext } from '../runtime/serverContext';
import { getEventsCollection, parseEventDocuments, toHealthEvent } from './eventDocuments';

export async function handleGetEvent(
  { firestore }: ServerContext,
  { eventId }: GetEventInput,
): Promise<GetEventResult> {
  const [document] = parseEventDocuments([await getEventsCollection(firestore).doc(eventId).get()]);
  return { event: document === undefined ? null : toHealthEvent(document) };
}
