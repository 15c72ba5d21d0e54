import { FieldValue } from 'firebase-admin/firestore';
import type { EmptyPayload } from '../../../src/domain/api/emptyPayload';
import type { ConfirmRecoveryCodeInput } from '../../../src/domain/api/transfer';
import { normalizeCode } from '../../../src/domain/input';
import { getUserRef } from '../firestore/collections';
import { readCurrentUser } from '../runtime/currentUser';
import { createRefusal } from '../runtime/refusal';
import type { CallerContext } from '../runtime/serverContext';
import { getTransferCodeRef, getUserCodesQuery, isCodeLocked } from './transferCodes';

/** Makes `code`, which the resident has saved, the account's only recovery code. */
export async function handleConfirmRecoveryCode(
  context: CallerContext,
  { code }: ConfirmRecoveryCodeInput,
): Promise<EmptyPayload> {
  const { firestore, userId } = context;
  const codeRef = await getTransferCodeRef(firestore, normalizeCode(code));
  const codesQuery = getUserCodesQuery(firestore, userId).where('kind', '==', 'recovery');

  return firestore.runTransaction(async (transaction) => {
    await readCurrentUser(context, transaction);
    const { docs: codes } = await transaction.get(codesQuery);
    const codeDocument = codes.find(({ id }) => id === codeRef.id)?.data();
    if (codeDocument === undefined || codeDocument.used || isCodeLocked(codeDocument)) {
      throw createRefusal('invalid_code', 'code is not a usable recovery code of the caller');
    }

    codes.filter(({ id }) => id !== codeRef.id).forEach(({ ref }) => transaction.delete(ref));
    transaction.update(codeRef, { unconfirmedSince: FieldValue.delete() });
    transaction.update(getUserRef(firestore, userId), { recoveryCodeStatus: 'active' });
    return {};
  });
}
