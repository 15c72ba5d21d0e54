import type { Account } from '../account/Account';
import { runServerAction } from '../account/runServerAction';
import { DISMISSED_RECOVERY_STATUS } from './transferSettings';

/** Tells the server that the resident has saved `code`, which cancels every earlier one. */
export async function confirmRecoveryCode(account: Account, code: string): Promise<void> {
  const { backend, user, settings, platform } = account;
  // No `isApplied`: an `active` status does not tell which code is the confirmed one.
  await runServerAction(account, {
    send: () => backend.callFunction('confirmRecoveryCode', { code }),
  });
  await Promise.all([
    user.update({ recoveryCodeStatus: 'active' }),
    settings.set(DISMISSED_RECOVERY_STATUS, null),
  ]).catch((error: unknown) => platform.crashReporter.reportError(error));
}
