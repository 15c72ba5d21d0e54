import type { Unsubscribe } from '../../platform/Unsubscribe';
import type { CoreServices } from '../CoreServices';
import type { Session } from '../session/Session';
import type { OutboxEntry } from '../storage/localData';
import { isPermanentFailure } from './retryPolicy';

function isRetryable({ failureReason }: OutboxEntry): boolean {
  return failureReason === null || !isPermanentFailure(failureReason);
}

/** The job only uploads the outbox: Health Connect refuses reads from the background. */
export function startBackgroundSync({ backgroundJobs }: CoreServices, session: Session): void {
  const hasRetryableEntry = (): boolean =>
    session.getAccount()?.localStore.getData().outbox.some(isRetryable) ?? false;
  const setHasWork = backgroundJobs.addJob(async () => {
    if (hasRetryableEntry()) await session.getAccount()?.sync.syncAllEntries();
  });
  const reportWork = (): void => setHasWork(hasRetryableEntry());

  let unsubscribeFromOutbox: Unsubscribe | undefined;
  session.store.subscribe(({ status }) => {
    unsubscribeFromOutbox?.();
    unsubscribeFromOutbox = session.getAccount()?.localStore.store.subscribe(reportWork);
    // In these states the outbox has not been read, so the registration stays as it is.
    if (status !== 'loading' && status !== 'unavailable') reportWork();
  });
}
