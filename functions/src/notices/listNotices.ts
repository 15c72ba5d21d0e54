import type { Firestore, Query } from 'firebase-admin/firestore';
import type { ListNoticesResult } from '../../../src/domain/api/notices';
import type { VersionedInput } from '../../../src/domain/api/versioned';
import { MINUTE_MS } from '../../../src/domain/dates';
import { isNoticeExpired, type Notice } from '../../../src/domain/notices/notice';
import { countDocuments } from '../firestore/countDocuments';
import { logUndatedDocuments } from '../firestore/logUndatedDocuments';
import type { OwnerContext } from '../runtime/callable';
import { InstanceCache } from '../runtime/InstanceCache';
import { calculateVersion, toVersionedResult } from '../runtime/versionedResult';
import { noticeDocumentSchema, parseMessages, parseNotices } from './noticeDocuments';
import { getMessagesCollection } from './sendMessage';

/** Across all municipalities, scheduled and expired notices included. */
const MAX_LOADED_NOTICE_COUNT = 300;
const MAX_LISTED_NOTICE_COUNT = 30;
const MAX_LISTED_MESSAGE_COUNT = 20;

const noticeCache = new InstanceCache<Notice[]>(4 * MINUTE_MS);

function getNewestFirstQuery(firestore: Firestore): Query {
  return firestore.collection('notices').orderBy('startsAt', 'desc');
}

/** With `documentCount`, an added or removed notice is returned before the cache expires. */
async function readStaffNotices(context: OwnerContext, documentCount?: number): Promise<Notice[]> {
  const { firestore, user, now } = context;
  const query = getNewestFirstQuery(firestore).limit(MAX_LOADED_NOTICE_COUNT);
  const notices = await noticeCache.getValue(
    context,
    documentCount === undefined ? 'uncounted' : 'counted',
    async () => parseNotices((await query.get()).docs),
    documentCount,
  );
  return notices
    .filter((notice) => notice.startsAt <= now && !isNoticeExpired(notice, now))
    .filter(({ municipalityId }) => !municipalityId || municipalityId === user.municipalityId)
    .slice(0, MAX_LISTED_NOTICE_COUNT);
}

async function readMessages({ firestore, userId }: OwnerContext): Promise<Notice[]> {
  const { docs } = await getMessagesCollection(firestore, userId)
    .orderBy('sentAt', 'desc')
    .limit(MAX_LISTED_MESSAGE_COUNT)
    .get();
  return parseMessages(docs);
}

function calculateRevision({ user }: OwnerContext, staffNotices: Notice[]): string | null {
  if (staffNotices.length === 0 && user.lastMessageId === undefined) return null;
  return calculateVersion([staffNotices, user.lastMessageId]);
}

/** Reads no document of the caller, and none at all while the cache is fresh. */
export async function readNoticesRevision(context: OwnerContext): Promise<string | null> {
  return calculateRevision(context, await readStaffNotices(context));
}

export async function handleListNotices(
  context: OwnerContext,
  input: VersionedInput,
): Promise<ListNoticesResult> {
  const query = getNewestFirstQuery(context.firestore);
  const [documentCount, messages] = await Promise.all([
    countDocuments(query),
    readMessages(context),
    logUndatedDocuments(context, 'notices', query, noticeDocumentSchema),
  ]);
  const staffNotices = await readStaffNotices(context, documentCount);
  const notices = [...staffNotices, ...messages].sort(
    (first, second) => second.startsAt - first.startsAt,
  );
  return toVersionedResult({ notices, revision: calculateRevision(context, staffNotices) }, input);
}
