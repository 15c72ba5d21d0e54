import type { QueryKey } from '@tanstack/react-query';
import type { User } from '../../domain/account/user';
import { getFailureReason, isConnectionFailure, OperationError } from '../backend/failure';
import type { AccountStores } from './AccountStores';
import { reloadUser } from './reloadUser';

interface ServerAction {
  /** Sends the request, and stores its result on this phone. */
  send: () => Promise<unknown>;
  /** The queries that the request can change. A failure invalidates them. */
  queryKeys?: QueryKey[];
  /** After a failure: whether the server holds the intended state. `user` has been refetched. */
  isApplied?: (user: User) => boolean | Promise<boolean>;
}

/** Returns whether the refetched state shows that the action has been applied. */
async function refetchState(
  account: AccountStores,
  { queryKeys = [], isApplied }: ServerAction,
): Promise<boolean> {
  for (const queryKey of queryKeys) void account.queryClient.invalidateQueries({ queryKey });
  await reloadUser(account);
  return isApplied?.(account.user.get()) ?? false;
}

/** Rejects with `unconfirmed` when the connection fails, because the write may have been applied. */
export async function sendWriteRequest<Result>(
  { device }: AccountStores,
  send: () => Promise<Result>,
): Promise<Result> {
  const wasConnected = device.store.getState().isConnected;
  try {
    return await send();
  } catch (error) {
    const reason = getFailureReason(error);
    if (!wasConnected || !isConnectionFailure(reason)) throw error;
    throw new OperationError('unconfirmed', `no reply: ${reason}`, { cause: error });
  }
}

/** As `sendWriteRequest`, but a failure refetches the user and `queryKeys` to find the outcome. */
export function runServerAction(account: AccountStores, action: ServerAction): Promise<void> {
  return sendWriteRequest(account, async () => {
    try {
      await action.send();
    } catch (error) {
      // If the refetch fails too, the queries stay stale, and the next sync returns the user.
      const isApplied = refetchState(account, action).catch(() => false);
      // Awaiting the refetch after a timeout could double the time for which the form is busy.
      if (getFailureReason(error) === 'timeout' || !(await isApplied)) throw error;
    }
  });
}
