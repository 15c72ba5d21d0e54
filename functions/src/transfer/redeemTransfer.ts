import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import type { HttpsError } from 'firebase-functions/https';
import type { RedeemTransferInput, RedeemTransferResult } from '../../../src/domain/api/transfer';
import { MINUTE_MS, type EpochMs } from '../../../src/domain/dates';
import { normalizeText } from '../../../src/domain/input';
import { MAX_PIN_ATTEMPT_COUNT } from '../../../src/domain/transfer/transfer';
import { getUserRef } from '../firestore/collections';
import { ignoreMissingAuthUser } from '../runtime/authErrors';
import { createRefusal } from '../runtime/refusal';
import type { Caller, ServerContext } from '../runtime/serverContext';
import {
  createCredentialsRefusal,
  createReplayToken,
  runRedemptionTransaction,
  type Redemption,
} from './redemption';
import { getUserCodesQuery, hashSecret, isCodeLocked, isSameHash } from './transferCodes';

/** The default timeout of a callable function. */
const MAX_REVOCATION_DURATION_MS = MINUTE_MS;

type Outcome =
  | { status: 'redeemed'; customToken: string; redemption: Redemption }
  | { status: 'replayed'; customToken: string }
  | { status: 'wrongPin'; refusal: HttpsError };

function createLockRefusal(): HttpsError {
  return createRefusal('code_locked', `failedAttemptCount reached ${MAX_PIN_ATTEMPT_COUNT}`);
}

function assertRedeemable(
  { codeDocument: { expiresAt, failedAttemptCount }, user }: Redemption,
  caller: Caller | null,
  now: EpochMs,
): void {
  if (expiresAt !== null && now >= expiresAt.toMillis()) throw createCredentialsRefusal();
  if (isCodeLocked({ failedAttemptCount })) throw createLockRefusal();
  if (caller?.userId === user.id && caller.tokenVersion === user.tokenVersion) {
    throw createRefusal('own_code', 'code belongs to the current session');
  }
}

function recordWrongPin(
  { firestore }: ServerContext,
  transaction: Transaction,
  { codeRef, codeDocument, user }: Redemption,
): Outcome {
  const failedAttemptCount = codeDocument.failedAttemptCount + 1;
  const isLocked = isCodeLocked({ failedAttemptCount });
  transaction.update(codeRef, { failedAttemptCount });
  if (isLocked && codeDocument.kind === 'recovery' && codeDocument.unconfirmedSince === undefined) {
    transaction.update(getUserRef(firestore, user.id), { recoveryCodeStatus: 'locked' });
  }
  return {
    status: 'wrongPin',
    refusal: isLocked ? createLockRefusal() : createCredentialsRefusal(),
  };
}

async function consumeCode(
  { firestore, auth, now }: ServerContext,
  transaction: Transaction,
  redemption: Redemption,
): Promise<Outcome> {
  const { codeRef, codeDocument, user, redemptionHash } = redemption;
  const isRecovery = codeDocument.kind === 'recovery';
  const tokenVersion = user.tokenVersion + 1;
  // Signing can fail, so it precedes the commit.
  const customToken = await auth.createCustomToken(user.id, { tokenVersion });

  if (isRecovery) {
    // Whoever holds the lost phone may have issued other codes.
    const { docs: codes } = await transaction.get(getUserCodesQuery(firestore, user.id));
    codes.filter(({ id }) => id !== codeRef.id).forEach(({ ref }) => transaction.delete(ref));
  }
  transaction.update(codeRef, {
    used: true,
    revocationDeadline: Timestamp.fromMillis(now + MAX_REVOCATION_DURATION_MS),
  });
  transaction.update(getUserRef(firestore, user.id), {
    tokenVersion,
    redemptionHash,
    restoredAt: Timestamp.fromMillis(now),
    recoveryCodeStatus: isRecovery ? 'used' : user.recoveryCodeStatus,
  });
  return { status: 'redeemed', customToken, redemption };
}

async function revokeOldSessions(
  { auth }: ServerContext,
  { codeRef, user }: Redemption,
): Promise<void> {
  try {
    await auth.revokeRefreshTokens(user.id).catch(ignoreMissingAuthUser);
  } finally {
    await codeRef.update({ revocationDeadline: null });
  }
}

export async function handleRedeemTransfer(
  context: ServerContext,
  input: RedeemTransferInput,
  caller: Caller | null,
): Promise<RedeemTransferResult> {
  async function attemptPin(transaction: Transaction, redemption: Redemption): Promise<Outcome> {
    const { code, codeDocument, user } = redemption;
    const pinHash = hashSecret(code, user.id, normalizeText(input.pin));
    const isPinCorrect = isSameHash(codeDocument.pinHash, pinHash);

    if (codeDocument.used) {
      if (!isPinCorrect) throw createCredentialsRefusal();
      return { status: 'replayed', customToken: await createReplayToken(context, redemption) };
    }
    assertRedeemable(redemption, caller, context.now);
    if (!isPinCorrect) return recordWrongPin(context, transaction, redemption);
    return consumeCode(context, transaction, redemption);
  }

  const outcome = await runRedemptionTransaction(context, input, attemptPin);
  // Thrown after the commit, because an error inside the transaction would roll back the count.
  if (outcome.status === 'wrongPin') throw outcome.refusal;
  if (outcome.status === 'redeemed') await revokeOldSessions(context, outcome.redemption);
  return { customToken: outcome.customToken };
}
