import { createHmac, scryptSync, timingSafeEqual } from 'node:crypto';
import type { DocumentReference, Firestore, Query, Timestamp } from 'firebase-admin/firestore';
import type { TransferCodeKind } from '../../../src/domain/transfer/transfer';
import { getCollection, type Collection } from '../firestore/collections';

// Constant, because a document is looked up by the hash alone.
const CODE_HASH_SALT = 'sanpoint-transfer-code';
const CODE_HASH_BYTE_COUNT = 32;

export interface TransferCodeDocument {
  kind: TransferCodeKind;
  userId: string;
  pinHash: string;
  /** Null for a recovery code. */
  expiresAt: Timestamp | null;
  used: boolean;
  failedAttemptCount: number;
  /** Set while the redeeming call may still be revoking the account's refresh tokens. */
  revocationDeadline: Timestamp | null;
}

export type TransferCodeRef = DocumentReference<TransferCodeDocument, TransferCodeDocument>;

function getTransferCodesCollection(firestore: Firestore): Collection<TransferCodeDocument> {
  return getCollection(firestore, 'transferCodes');
}

/** The document id is a slow hash, so a copy of the database does not reveal the 60-bit codes. */
export function getTransferCodeRef(firestore: Firestore, code: string): TransferCodeRef {
  const codeHash = scryptSync(code, CODE_HASH_SALT, CODE_HASH_BYTE_COUNT).toString('hex');
  return getTransferCodesCollection(firestore).doc(codeHash);
}

export function getUserCodesQuery(
  firestore: Firestore,
  userId: string,
): Query<TransferCodeDocument, TransferCodeDocument> {
  return getTransferCodesCollection(firestore).where('userId', '==', userId);
}

/** Keyed by `code`, which is not stored: an unkeyed hash of a PIN has only 10,000 candidates. */
export function hashSecret(code: string, userId: string, secret: string): string {
  return createHmac('sha256', code).update(`${userId}:${secret}`).digest('hex');
}

export function isSameHash(firstHash: string, secondHash: string): boolean {
  return timingSafeEqual(Buffer.from(firstHash), Buffer.from(secondHash));
}
