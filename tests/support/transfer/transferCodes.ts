import { randomUUID } from 'node:crypto';
import { handleConfirmRecoveryCode } from '../../../functions/src/transfer/confirmRecoveryCode';
import { handleIssueCode } from '../../../functions/src/transfer/issueCode';
import { handleRedeemTransfer } from '../../../functions/src/transfer/redeemTransfer';
import type { TransferCodeKind } from '../../../src/domain/transfer/transfer';

export const PIN = '0482';
export const WRONG_PIN = '9999';

/** Issues a code for `owner`, and returns the request that redeems it. */
export async function issueUnconfirmedCode(owner, kind: TransferCodeKind = 'recovery') {
  const { code } = await handleIssueCode(owner, kind, { pin: PIN });
  return { code, pin: PIN, requestId: randomUUID() };
}

/** As `issueUnconfirmedCode`, and also confirms a recovery code. */
export async function issueTestCode(owner, kind: TransferCodeKind = 'transfer') {
  const request = await issueUnconfirmedCode(owner, kind);
  if (kind === 'recovery') await handleConfirmRecoveryCode(owner, request);
  return request;
}

export function redeemTestCode(context, request) {
  return handleRedeemTransfer(context, request, null);
}

/** Moves the account of `owner` to a phone that is not part of the test. */
export async function transferAccount(owner, kind: TransferCodeKind = 'transfer') {
  const request = await issueTestCode(owner, kind);
  return { request, ...(await redeemTestCode(owner, request)) };
}

/** Returns the reason of each refusal, in order. */
export async function enterWrongPins(context, request, attemptCount: number) {
  const reasons = [];
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    const refusal = await redeemTestCode(context, { ...request, pin: WRONG_PIN }).catch(
      (error) => error,
    );
    reasons.push(refusal.details.reason);
  }
  return reasons;
}

export async function expectCustomToken(redemption: Promise<unknown>) {
  await expect(redemption).resolves.toHaveProperty('customToken', expect.any(String));
}
