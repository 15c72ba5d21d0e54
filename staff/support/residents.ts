import type { DocumentData, Transaction } from 'firebase-admin/firestore';
import { getUserRef, getUsersCollection } from '../../functions/src/firestore/collections';
import type { UserDocument } from '../../functions/src/firestore/userDocument';
import { normalizeCode } from '../../src/domain/input';
import { CommandError } from '../runtime/CommandError';
import type { StaffContext } from '../runtime/StaffContext';

function isCardNumber(text: string): boolean {
  return /^\d+$/.test(normalizeCode(text));
}

/** Card numbers are random, so two can be equal. The user id then replaces the number. */
async function findUserId({ firestore }: StaffContext, text: string): Promise<string | undefined> {
  if (!isCardNumber(text)) return text;
  const query = getUsersCollection(firestore).where('cardNumber', '==', normalizeCode(text));
  const { docs } = await query.select('nickname').get();
  if (docs.length <= 1) return docs[0]?.id;

  const candidates = docs.map((user) => `${user.id} (${user.get('nickname')})`).join(', ');
  throw new CommandError(
    `${docs.length} residents have card number ${text}. Pass one of their ids instead: ${candidates}.`,
  );
}

export async function findResident(
  context: StaffContext,
  cardNumber: string,
  transaction?: Transaction,
): Promise<UserDocument | undefined> {
  const userId = await findUserId(context, cardNumber);
  if (userId === undefined) return undefined;
  const userRef = getUserRef(context.firestore, userId);
  const user = (await (transaction ? transaction.get(userRef) : userRef.get())).data();
  return user?.deleted ? undefined : user;
}

export async function readResident(
  context: StaffContext,
  cardNumber: string,
  transaction?: Transaction,
): Promise<UserDocument> {
  const user = await findResident(context, cardNumber, transaction);
  if (user !== undefined) return user;
  throw new CommandError(
    `No resident has card number ${cardNumber}. The app's Menu shows its 12 digits.`,
  );
}

export function describeResident({ nickname, cardNumber }: UserDocument): string {
  return `${nickname} (card ${cardNumber})`;
}

/** Omits the nickname, because the audit log outlasts a deleted account. */
export function getAuditIds({ id, cardNumber }: UserDocument): DocumentData {
  return { userId: id, cardNumber };
}
