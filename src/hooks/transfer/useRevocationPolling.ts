import { useEffect } from 'react';
import { SECOND_MS } from '../../domain/dates';
import { useServices } from '../ui/useServices';

/** Leaves time for the request within the 10 seconds in which the old phone must sign out. */
const POLL_INTERVAL_MS = 7 * SECOND_MS;

/** Checks the session periodically, so that the phone signs out soon after its code is redeemed. */
export function useRevocationPolling(): void {
  const { backend, platform } = useServices();
  const { clock } = platform;

  useEffect(() => {
    let cancelTimer = clock.setTimer(checkSession, POLL_INTERVAL_MS);
    function checkSession(): void {
      cancelTimer = clock.setTimer(checkSession, POLL_INTERVAL_MS);
      // `Session` observes `session_revoked`. After any other failure, the next check is the retry.
      backend.callFunction('getAccount', {}).catch(() => {});
    }
    return () => cancelTimer();
  }, [backend, clock]);
}
