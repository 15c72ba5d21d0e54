import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { boolean, object, string } from 'yup';
import { httpsUrlSchema } from '../../../src/domain/links';
import type { Notice } from '../../../src/domain/notices/notice';
import { documentIdSchema } from '../../../src/domain/validation';
import { parseStaffSnapshots } from '../firestore/parseStaffSnapshots';
import { endTimestampSchema, timestampSchema } from '../firestore/timestampSchemas';

const MAX_TITLE_LENGTH = 200;
const MAX_BODY_LENGTH = 4000;

export const noticeDocumentSchema = object({
  id: documentIdSchema,
  title: string().required().max(MAX_TITLE_LENGTH),
  titleEn: string().nullable().max(MAX_TITLE_LENGTH),
  body: string().required().max(MAX_BODY_LENGTH),
  bodyEn: string().nullable().max(MAX_BODY_LENGTH),
  isUrgent: boolean().nullable(),
  startsAt: timestampSchema.required(),
  endsAt: endTimestampSchema.nullable(),
  url: httpsUrlSchema,
  municipalityId: string().nullable(),
});

/** Has no length limits, so that every message that `sendMessage` wrote is delivered. */
const messageDocumentSchema = object({
  id: documentIdSchema,
  title: string().defined(),
  titleEn: string().nullable(),
  body: string().defined(),
  bodyEn: string().nullable(),
  isUrgent: boolean().nullable(),
  sentAt: timestampSchema.required(),
  action: string<'cancelDeletion'>(),
});

/** Returns the valid notices, without the fields that staff added for themselves. */
export function parseNotices(snapshots: DocumentSnapshot[]): Notice[] {
  return parseStaffSnapshots('notices', snapshots, noticeDocumentSchema).map((document) => {
    const { startsAt, endsAt, ...fields } = noticeDocumentSchema.cast(document, {
      stripUnknown: true,
    });
    return {
      ...fields,
      startsAt: startsAt.toMillis(),
      ...(endsAt && { endsAt: endsAt.toMillis() }),
    };
  });
}

export function parseMessages(snapshots: DocumentSnapshot[]): Notice[] {
  return parseStaffSnapshots('messages', snapshots, messageDocumentSchema).map((document) => {
    const { sentAt, ...fields } = messageDocumentSchema.cast(document, { stripUnknown: true });
    return { ...fields, startsAt: sentAt.toMillis(), isPrivate: true };
  });
}
