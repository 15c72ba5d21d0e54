import type {
  CollectionReference,
  DocumentSnapshot,
  Firestore,
  Timestamp,
} from 'firebase-admin/firestore';
import { number, object, string, type InferType } from 'yup';
import { checkInCodeSchema } from '../../../src/domain/events/checkInCode';
import { EVENT_CATEGORIES, type HealthEvent } from '../../../src/domain/events/healthEvent';
import { normalizeCode } from '../../../src/domain/input';
import { webUrlSchema } from '../../../src/domain/links';
import { documentIdSchema } from '../../../src/domain/validation';
import { getCollection, type Collection } from '../firestore/collections';
import { parseStaffSnapshots } from '../firestore/parseStaffSnapshots';
import { endTimestampSchema, timestampSchema } from '../firestore/timestampSchemas';

const MAX_EVENT_POINTS = 10_000;

/** The optional fields that residents receive as they are stored. */
const eventDetailsSchema = object({
  category: string().nullable().oneOf(EVENT_CATEGORIES),
  address: string().nullable(),
  url: webUrlSchema,
  phone: string().nullable(),
  feeText: string().nullable(),
  applicationText: string().nullable(),
  cancellationReason: string().nullable(),
});

export const eventDocumentSchema = eventDetailsSchema.shape({
  id: documentIdSchema,
  title: string().required(),
  titleEn: string().nullable(),
  description: string().defined(),
  descriptionEn: string().nullable(),
  venue: string().required(),
  venueEn: string().nullable(),
  municipalityId: string().nullable(),
  startsAt: timestampSchema.required(),
  endsAt: endTimestampSchema.required(),
  cancelledAt: timestampSchema.nullable(),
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
    municipalityId: document.municipalityId || null,
    startsAt: document.startsAt.toMillis(),
    endsAt: document.endsAt.toMillis(),
    points: document.points,
    ...eventDetailsSchema.cast(document, { stripUnknown: true }),
    ...(document.cancelledAt && { cancelledAt: document.cancelledAt.toMillis() }),
  };
}
