import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import { HOUR_MS } from '../../../src/domain/dates';
import { getUserRef } from '../firestore/collections';
import type { UserDocument } from '../firestore/userDocument';
import { readCurrentUser } from '../runtime/currentUser';
import { createRefusal } from '../runtime/refusal';
import type { CallerContext } from '../runtime/serverContext';

const MAX_FAILED_ATTEMPTS_PER_HOUR = 10;

/**
 * Runs `applyCode` in a transaction, under the rate limit that join and check-in codes share.
 * `applyCode` returns null for a wrong code, which is counted and refused with `invalid_code`.
 */
export async function runCodeAttempt<Result>(
  context: CallerContext,
  applyCode: (transaction: Transaction, user: UserDocument) => Promise<Result | null>,
): Promise<Result> {
  const { firestore, userId, now } = context;
  const result = await firestore.runTransaction(async (transaction) => {
    const user = await readCurrentUser(context, transaction);
    const recentFailures = user.failedCodeAttempts.filter(
      (attemptedAt) => attemptedAt.toMillis() > now - HOUR_MS,
    );
    if (recentFailures.length >= MAX_FAILED_ATTEMPTS_PER_HOUR) {
      throw createRefusal('rate_limited', `${recentFailures.length} wrong codes in the last hour`);
    }

    const attemptResult = await applyCode(transaction, user);
    if (attemptResult === null) {
      transaction.update(getUserRef(firestore, userId), {
        failedCodeAttempts: [...recentFailures, Timestamp.fromMillis(now)],
      });
    }
    return attemptResult;
  });

  // Thrown after the commit, because an error inside the transaction would roll back the count.
  if (result === null) throw createRefusal('invalid_code', 'code does not match');
  return result;
}
