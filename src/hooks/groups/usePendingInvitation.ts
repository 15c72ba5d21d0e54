import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../ui/useServices';

/** While `isEnabled`, passes the code of each opened invitation link to `showCode` once. */
export function usePendingInvitation(showCode: (joinCode: string) => void, isEnabled = true): void {
  const { invitation, platform } = useServices();
  const { joinCode } = useStore(invitation.store);
  const consumeInvitation = useEffectEvent((code: string) => {
    showCode(code);
    invitation.reset().catch((error: unknown) => platform.crashReporter.reportError(error));
  });

  useEffect(() => {
    if (isEnabled && joinCode !== null) consumeInvitation(joinCode);
  }, [isEnabled, joinCode]);
}
