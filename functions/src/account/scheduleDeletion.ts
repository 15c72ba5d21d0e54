import { FieldValue, Timestamp, type Transaction } from 'firebase-admin/firestore';
import { DELETION_DELAY_DAYS } from '../../../src/domain/account/user';
import type { EmptyPayload } from '../../../src/domain/api/emptyPayload';
import { DAY_MS, type EpochMs } from '../../../src/domain/dates';
import type { NoticeContent } from '../../../src/domain/notices/notice';
import { getUserRef, getUsersCollection } from '../firestore/collections';
import type { UserDocument } from '../firestore/userDocument';
import { sendMessage } from '../notices/sendMessage';
import { readCurrentUser } from '../runtime/currentUser';
import type { CallerContext, ServerContext } from '../runtime/serverContext';

function formatJapanDate(time: EpochMs, locale: string): string {
  return new Date(time).toLocaleDateString(locale, { dateStyle: 'long', timeZone: 'Asia/Tokyo' });
}

function createDeletionMessage(dueAt: EpochMs): NoticeContent {
  return {
    title: 'アカウント削除のご依頼を受け付けました',
    body: `メールで、アカウント削除のご依頼がありました。${formatJapanDate(dueAt, 'ja-JP')}に、すべての記録とポイントを削除します。お心当たりがない場合は、その前日までに取り消しをお願いします。`,
    titleEn: 'We were asked to delete your account',
    bodyEn: `We received an email asking us to delete this account. All your records and points will be deleted on ${formatJapanDate(dueAt, 'en-GB')}. If you did not ask for this, cancel it before that day.`,
    action: 'cancelDeletion',
  };
}

/**
 * Schedules the deletion, sends the message from which the resident can cancel it, and returns its
 * time. Reads nothing. A deletion that is already scheduled keeps its time.
 */
export function scheduleDeletion(
  context: Pick<ServerContext, 'firestore' | 'now'>,
  transaction: Transaction,
  user: UserDocument,
): EpochMs {
  if (user.deletionDueAt !== undefined) return user.deletionDueAt.toMillis();

  const dueAt = context.now + DELETION_DELAY_DAYS * DAY_MS;
  transaction.update(getUserRef(context.firestore, user.id), {
    deletionDueAt: Timestamp.fromMillis(dueAt),
  });
  sendMessage(context, transaction, user.id, createDeletionMessage(dueAt));
  return dueAt;
}

export function handleCancelDeletion(context: CallerContext): Promise<EmptyPayload> {
  const { firestore, userId } = context;
  return firestore.runTransaction(async (transaction) => {
    const { deletionDueAt } = await readCurrentUser(context, transaction);
    if (deletionDueAt !== undefined) {
      transaction.update(getUserRef(firestore, userId), { deletionDueAt: FieldValue.delete() });
    }
    return {};
  });
}

/** Marks each account whose `deletionDueAt` has passed as `deleted`. */
export async function startDueDeletions({ firestore, now }: ServerContext): Promise<void> {
  const { docs } = await getUsersCollection(firestore)
    .where('deletionDueAt', '<=', Timestamp.fromMillis(now))
    .get();

  for (const { ref } of docs) {
    await firestore.runTransaction(async (transaction) => {
      // The resident may have cancelled since the query.
      const dueAt = (await transaction.get(ref)).data()?.deletionDueAt?.toMillis() ?? Infinity;
      if (dueAt <= now) transaction.update(ref, { deleted: true, isDeletionPending: true });
    });
  }
}
