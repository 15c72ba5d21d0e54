import type { IssuedCode } from '../../domain/api/transfer';
import type { TransferCodeKind } from '../../domain/transfer/transfer';
import type { Account } from '../account/Account';
import { sendWriteRequest } from '../account/runServerAction';
import { OperationError } from '../backend/failure';
import { isPermanentFailure } from '../sync/retryPolicy';

async function uploadPendingEntries(account: Account): Promise<void> {
  await account.refresh();
  const { failureReason } = account.sync.store.getState();
  if (failureReason !== null) throw new OperationError(failureReason, 'sync failed');

  // An entry that the server refuses can never upload, so it must not block the transfer.
  const unsentEntry = account.localStore
    .getData()
    .outbox.find(
      (entry) => entry.failureReason === null || !isPermanentFailure(entry.failureReason),
    );
  if (unsentEntry !== undefined) {
    throw new OperationError(
      unsentEntry.failureReason ?? 'unreachable',
      'outbox has pending entries',
    );
  }
}

/** Uploads the pending entries first, so that the code restores everything on this phone. */
export async function issueCode(
  account: Account,
  kind: TransferCodeKind,
  pin: string,
): Promise<IssuedCode> {
  await uploadPendingEntries(account);
  const functionName = kind === 'transfer' ? 'issueTransfer' : 'issueRecoveryCode';
  return sendWriteRequest(account, () => account.backend.callFunction(functionName, { pin }));
}
