import { Timestamp, type Firestore, type Transaction } from 'firebase-admin/firestore';
import type { NoticeContent } from '../../../src/domain/notices/notice';
import { getCollection, getUserRef, type Collection } from '../firestore/collections';
import type { ServerContext } from '../runtime/serverContext';

interface MessageDocument extends NoticeContent {
  sentAt: Timestamp;
}

export function getMessagesCollection(
  firestore: Firestore,
  userId: string,
): Collection<MessageDocument> {
  return getCollection(firestore, `users/${userId}/messages`);
}

/** Writes a private message for an existing user. Reads nothing, so it may follow other writes. */
export function sendMessage(
  { firestore, now }: Pick<ServerContext, 'firestore' | 'now'>,
  transaction: Transaction,
  userId: string,
  content: NoticeContent,
): void {
  const messageRef = getMessagesCollection(firestore, userId).doc();
  transaction.create(messageRef, { ...content, sentAt: Timestamp.fromMillis(now) });
  // Every sync reads the user, so it detects the message without another read.
  transaction.update(getUserRef(firestore, userId), 'lastMessageId', messageRef.id);
}
