import { createHmac, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import type { DocumentReference, Firestore, Query, Timestamp } from 'firebase-admin/firestore';
import {
  MAX_PIN_ATTEMPT_COUNT,
  type TransferCodeKind,
} from '../../../src/domain/transfer/transfer';
import { getCollection, type Collection } from '../firestore/collections';

// Constant, because a document is looked up by the hash alone.
const CODE_HASH_SALT = 'sanpoint-transfer-code';
const CODE_HASH_BYTE_COUNT = 32;

const deriveKey = promisify<string, string, number, Buffer>(scrypt);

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
  /** The issue time of a recovery code, until the resident confirms having saved it. */
  unconfirmedSince?: Timestamp;
}

export type TransferCodeRef = DocumentReference<TransferCodeDocument, TransferCodeDocument>;

function getTransferCodesCollection(firestore: Firestore): Collection<TransferCodeDocument> {
  return getCollection(firestore, 'transferCodes');
}

/** The document id is a slow hash, so a copy of the database does not reveal the 60-bit codes. */
export async function getTransferCodeRef(
  firestore: Firestore,
  code: string,
): Promise<TransferCodeRef> {
  const codeHash = await deriveKey(code, CODE_HASH_SALT, CODE_HASH_BYTE_COUNT);
  return getTransferCodesCollection(firestore).doc(codeHash.toString('hex'));
}

export function getUserCodesQuery(
  firestore: Firestore,
  userId: string,
): Query<TransferCodeDocument, TransferCodeDocument> {
  return getTransferCodesCollection(firestore).where('userId', '==', userId);
}

export function isCodeLocked({
  failedAttemptCount,
}: Pick<TransferCodeDocument, 'failedAttemptCount'>): boolean {
  return failedAttemptCount >= MAX_PIN_ATTEMPT_COUNT;
}

/** Keyed by `code`, which is not stored: an unkeyed hash of a PIN has only 10,000 candidates. */
export function hashSecret(code: string, userId: string, secret: string): string {
  return createHmac('sha256', code).update(`${userId}:${secret}`).digest('hex');
}

export function isSameHash(firstHash: string, secondHash: string): boolean {
  return timingSafeEqual(Buffer.from(firstHash), Buffer.from(secondHash));
}
