import type { Unsubscribe } from '../../platform/Unsubscribe';
import type { CoreServices } from '../CoreServices';
import type { Session } from '../session/Session';

/** The job only uploads the outbox: Health Connect refuses reads from the background. */
export function startBackgroundSync({ backgroundJobs }: CoreServices, session: Session): void {
  const hasUnsentEntries = (): boolean =>
    (session.getAccount()?.localStore.getData().outbox.length ?? 0) > 0;
  const setHasWork = backgroundJobs.addJob(async () => {
    if (hasUnsentEntries()) await session.getAccount()?.sync.syncAllEntries();
  });
  const reportWork = (): void => setHasWork(hasUnsentEntries());

  let unsubscribeFromOutbox: Unsubscribe | undefined;
  session.store.subscribe(({ status }) => {
    unsubscribeFromOutbox?.();
    unsubscribeFromOutbox = session.getAccount()?.localStore.store.subscribe(reportWork);
    // In these states the outbox has not been read, so the registration stays as it is.
    if (status !== 'loading' && status !== 'unavailable') reportWork();
  });
}
