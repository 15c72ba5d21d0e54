import { findInvitationCode } from '../../domain/groups/invitation';
import type { PlatformServices } from '../../platform/PlatformServices';
import type { PersistedState } from '../storage/PersistedState';

/** An opened invitation link that no form has shown yet. It is stored, so it outlasts a restart. */
export interface PendingInvitation {
  joinCode: string | null;
}

/** Stores the code of every invitation link that opens the app. Sends no request. */
export function receiveInvitations(
  { incomingLinks, crashReporter }: PlatformServices,
  invitation: PersistedState<PendingInvitation>,
  storageLoaded: Promise<void>,
): void {
  const reportError = (error: unknown): void => crashReporter.reportError(error);
  async function storeInvitation(url: string | null): Promise<void> {
    const joinCode = findInvitationCode(url ?? '');
    if (joinCode === null) return;
    // Loading the stored value would replace an earlier update.
    await storageLoaded;
    await invitation.update({ joinCode });
  }

  incomingLinks.subscribe((url) => void storeInvitation(url).catch(reportError));
  incomingLinks.getLaunchUrl().then(storeInvitation).catch(reportError);
}
