import { Timestamp } from 'firebase-admin/firestore';
import type { IssueCodeInput, IssuedCode } from '../../../src/domain/api/transfer';
import { DAY_MS } from '../../../src/domain/dates';
import { normalizeText } from '../../../src/domain/input';
import {
  TRANSFER_CODE_LENGTH,
  TRANSFER_CODE_LIFETIME_DAYS,
  type TransferCodeKind,
} from '../../../src/domain/transfer/transfer';
import { generateCode } from '../codes/generateCode';
import { getUserRef } from '../firestore/collections';
import { readCurrentUser } from '../runtime/currentUser';
import type { CallerContext } from '../runtime/serverContext';
import { getTransferCodeRef, getUserCodesQuery, hashSecret } from './transferCodes';

/** Replaces the caller's previous code of the same `kind`. */
export async function handleIssueCode(
  context: CallerContext,
  kind: TransferCodeKind,
  { pin }: IssueCodeInput,
): Promise<IssuedCode> {
  const { firestore, userId, now } = context;
  const code = generateCode(TRANSFER_CODE_LENGTH);
  const codeRef = getTransferCodeRef(firestore, code);
  const expiresAt = kind === 'transfer' ? now + TRANSFER_CODE_LIFETIME_DAYS * DAY_MS : null;
  const previousCodesQuery = getUserCodesQuery(firestore, userId).where('kind', '==', kind);

  await firestore.runTransaction(async (transaction) => {
    await readCurrentUser(context, transaction);
    const previousCodes = await transaction.get(previousCodesQuery);

    previousCodes.forEach(({ ref }) => transaction.delete(ref));
    transaction.create(codeRef, {
      kind,
      userId,
      pinHash: hashSecret(code, userId, normalizeText(pin)),
      expiresAt: expiresAt === null ? null : Timestamp.fromMillis(expiresAt),
      used: false,
      failedAttemptCount: 0,
      revocationDeadline: null,
    });
    if (kind === 'recovery') {
      transaction.update(getUserRef(firestore, userId), { recoveryCodeStatus: 'active' });
    }
  });
  return { code, expiresAt };
}
