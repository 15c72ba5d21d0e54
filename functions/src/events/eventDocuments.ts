import {
  Timestamp,
  type CollectionReference,
  type DocumentSnapshot,
  type Firestore,
} from 'firebase-admin/firestore';
import { mixed, number, object, string, type InferType } from 'yup';
import { checkInCodeSchema } from '../../../src/domain/events/checkInCode';
import type { HealthEvent } from '../../../src/domain/events/healthEvent';
import { normalizeCode } from '../../../src/domain/input';
import { documentIdSchema } from '../../../src/domain/validation';
import { getCollection, type Collection } from '../firestore/collections';
import { parseStaffSnapshots } from '../firestore/parseStaffSnapshots';

const MAX_EVENT_POINTS = 10_000;

const timestampSchema = mixed((value): value is Timestamp => value instanceof Timestamp).required();

const eventDocumentSchema = object({
  id: documentIdSchema,
  title: string().required(),
  titleEn: string().nullable(),
  description: string().defined(),
  descriptionEn: string().nullable(),
  venue: string().required(),
  venueEn: string().nullable(),
  municipalityId: string().required(),
  startsAt: timestampSchema,
  endsAt: timestampSchema.test(
    'notBeforeStart',
    (endsAt, { parent: { startsAt } }) =>
      !(startsAt instanceof Timestamp) || endsAt.toMillis() >= startsAt.toMillis(),
  ),
  checkInCode: checkInCodeSchema.test('notBlank', (code) => normalizeCode(code) !== ''),
  points: number().required().integer().min(0).max(MAX_EVENT_POINTS),
});

type EventDocument = InferType<typeof eventDocumentSchema>;

interface CheckInDocument {
  userId: string;
  eventId: string;
  checkedInAt: Timestamp;
}

export function getEventsCollection(firestore: Firestore): CollectionReference {
  return firestore.collection('events');
}

export function getCheckInsCollection(
  firestore: Firestore,
  userId: string,
): Collection<CheckInDocument> {
  return getCollection(firestore, `users/${userId}/checkIns`);
}

export function parseEventDocuments(snapshots: DocumentSnapshot[]): EventDocument[] {
  return parseStaffSnapshots('events', snapshots, eventDocumentSchema);
}

/** Copies an allowlist, so that neither `checkInCode` nor a field added by staff is published. */
export function toHealthEvent(document: EventDocument): HealthEvent {
  return {
    id: document.id,
    title: document.title,
    titleEn: document.titleEn ?? null,
    description: document.description,
    descriptionEn: document.descriptionEn ?? null,
    venue: document.venue,
    venueEn: document.venueEn ?? null,
    municipalityId: document.municipalityId,
    startsAt: document.startsAt.toMillis(),
    endsAt: document.endsAt.toMillis(),
    points: document.points,
  };
}
