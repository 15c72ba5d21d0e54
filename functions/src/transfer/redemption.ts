import type { Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import type { ResumeTransferInput } from '../../../src/domain/api/transfer';
import { normalizeCode } from '../../../src/domain/input';
import { getUserRef } from '../firestore/collections';
import type { UserDocument } from '../firestore/userDocument';
import { createRefusal } from '../runtime/refusal';
import type { ServerContext } from '../runtime/serverContext';
import {
  getTransferCodeRef,
  hashSecret,
  isSameHash,
  type TransferCodeDocument,
  type TransferCodeRef,
} from './transferCodes';

/** One request to redeem an existing code. */
export interface Redemption {
  code: string;
  codeRef: TransferCodeRef;
  codeDocument: TransferCodeDocument;
  user: UserDocument;
  redemptionHash: string;
}

/** One refusal for every cause, so that a reply does not reveal whether a code exists. */
export function createCredentialsRefusal(): HttpsError {
  return createRefusal('invalid_credentials', 'code or pin does not match');
}

/** Reads the code and its user, and runs `operation` in the same transaction. */
export async function runRedemptionTransaction<Result>(
  { firestore }: ServerContext,
  input: ResumeTransferInput,
  operation: (transaction: Transaction, redemption: Redemption) => Promise<Result>,
): Promise<Result> {
  const code = normalizeCode(input.code);
  const codeRef = await getTransferCodeRef(firestore, code);
  return firestore.runTransaction(async (transaction) => {
    const codeDocument = (await transaction.get(codeRef)).data();
    if (codeDocument === undefined) throw createCredentialsRefusal();
    const user = (await transaction.get(getUserRef(firestore, codeDocument.userId))).data();
    if (user === undefined || user.deleted) throw createCredentialsRefusal();

    const redemptionHash = hashSecret(code, user.id, input.requestId);
    return operation(transaction, { code, codeRef, codeDocument, user, redemptionHash });
  });
}

/** Returns another token for the request that redeemed the code, and refuses any other request. */
export async function createReplayToken(
  { auth, now }: ServerContext,
  { codeDocument: { revocationDeadline }, user, redemptionHash }: Redemption,
): Promise<string> {
  if (!user.redemptionHash || !isSameHash(user.redemptionHash, redemptionHash)) {
    throw createCredentialsRefusal();
  }
  // A session that began before the first call's revocation would be revoked too.
  if (revocationDeadline !== null && now < revocationDeadline.toMillis()) {
    throw new HttpsError('unavailable', 'revocation of the refresh tokens is in progress');
  }
  return auth.createCustomToken(user.id, { tokenVersion: user.tokenVersion });
}
