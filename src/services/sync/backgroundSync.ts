import type { PlatformServices } from '../../platform/PlatformServices';
import type { Session } from '../session/Session';

/** The task only uploads the outbox: Health Connect refuses reads from the background. */
export function startBackgroundSync(
  { backgroundTask, crashReporter }: PlatformServices,
  session: Session,
  sessionResumed: Promise<void>,
): void {
  backgroundTask.define(async () => {
    await sessionResumed;
    const account = session.getAccount();
    if (account === null || account.localStore.getData().outbox.length === 0) return;
    await account.sync.syncAllEntries();
  });
  backgroundTask.register().catch((error: unknown) => crashReporter.reportError(error));
}
