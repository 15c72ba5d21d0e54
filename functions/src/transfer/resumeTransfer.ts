import type { RedeemTransferResult, ResumeTransferInput } from '../../../src/domain/api/transfer';
import type { ServerContext } from '../runtime/serverContext';
import { createReplayToken, runRedemptionTransaction } from './redemption';

/** Repeats a redemption that has succeeded, and never starts one, so the phone need not store the PIN. */
export async function handleResumeTransfer(
  context: ServerContext,
  input: ResumeTransferInput,
): Promise<RedeemTransferResult> {
  const customToken = await runRedemptionTransaction(context, input, (_, redemption) =>
    createReplayToken(context, redemption),
  );
  return { customToken };
}
