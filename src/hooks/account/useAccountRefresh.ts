import { useEffect } from 'react';
import { useAccount } from './useAccount';

/** Reads the health store and syncs at launch, and at each foreground, reconnect and midnight. */
export function useAccountRefresh(): void {
  const account = useAccount();
  useEffect(() => {
    void account.refresh();
    return account.device.subscribeToActivation(() => void account.refresh());
  }, [account]);
}
