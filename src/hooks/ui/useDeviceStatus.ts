import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { DateKey, EpochMs } from '../../domain/dates';
import { useServices } from './useServices';

/** Returns the date in Japan, and re-renders when it changes. */
export function useToday(): DateKey {
  return useStore(useServices().device.store, ({ today }) => today);
}

export function useIsConnected(): boolean {
  return useStore(useServices().device.store, ({ isConnected }) => isConnected);
}

/** Returns the current time, updated every `intervalMs` and on return to the foreground. */
export function useNow(intervalMs: number): EpochMs {
  const { platform, device } = useServices();
  const { clock } = platform;
  const [now, setNow] = useState(() => clock.getTime());

  useEffect(
    () => clock.setTimer(() => setNow(clock.getTime()), intervalMs),
    [clock, intervalMs, now],
  );
  useEffect(() => device.subscribeToActivation(() => setNow(clock.getTime())), [clock, device]);
  return now;
}
