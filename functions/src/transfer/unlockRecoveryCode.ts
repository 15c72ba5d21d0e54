import type { Transaction } from 'firebase-admin/firestore';
import { getUserRef } from '../firestore/collections';
import type { ServerContext } from '../runtime/serverContext';
import { getUserCodesQuery, isCodeLocked } from './transferCodes';

/** Reads, then writes. Returns false, and writes nothing, when no recovery code is locked. */
export async function unlockRecoveryCode(
  { firestore }: Pick<ServerContext, 'firestore'>,
  transaction: Transaction,
  userId: string,
): Promise<boolean> {
  const codesQuery = getUserCodesQuery(firestore, userId).where('kind', '==', 'recovery');
  const { docs: codes } = await transaction.get(codesQuery);
  const lockedCodes = codes.filter((code) => isCodeLocked(code.data()));

  lockedCodes.forEach(({ ref }) => transaction.update(ref, { failedAttemptCount: 0 }));
  if (lockedCodes.some((code) => code.data().unconfirmedSince === undefined)) {
    transaction.update(getUserRef(firestore, userId), { recoveryCodeStatus: 'active' });
  }
  return lockedCodes.length > 0;
}
