import { createStore, type StoreApi } from 'zustand/vanilla';
import { getNextDayStart, toDateKey, type DateKey } from '../domain/dates';
import type { PlatformServices } from '../platform/PlatformServices';
import type { Unsubscribe } from '../platform/Unsubscribe';

interface DeviceState {
  today: DateKey;
  isConnected: boolean;
  /** Incremented at each foreground, reconnect and midnight. */
  activationCount: number;
}

/** Tracks the date and the connection, and signals the moments at which data should refresh. */
export class DeviceStatus {
  readonly store: StoreApi<DeviceState>;
  private readonly platform: PlatformServices;
  private cancelMidnightTimer: Unsubscribe | null = null;

  constructor(platform: PlatformServices) {
    this.platform = platform;
    this.store = createStore<DeviceState>(() => ({
      today: toDateKey(platform.clock.getTime()),
      isConnected: true,
      activationCount: 0,
    }));

    this.scheduleMidnightTimer();
    void this.refreshConnection();
    platform.network.subscribe((isConnected) => this.setConnection(isConnected));
    platform.lifecycle.subscribeToForeground(() => {
      this.signalActivation();
      // iOS delivers no connection events to a backgrounded app.
      void this.refreshConnection();
    });
  }

  /** `listener` runs at each foreground, reconnect and midnight. */
  subscribeToActivation(listener: () => void): Unsubscribe {
    return this.store.subscribe((state, previousState) => {
      if (state.activationCount !== previousState.activationCount) listener();
    });
  }

  private signalActivation(): void {
    const today = toDateKey(this.platform.clock.getTime());
    this.store.setState(({ activationCount }) => ({ today, activationCount: activationCount + 1 }));
    this.scheduleMidnightTimer();
  }

  private scheduleMidnightTimer(): void {
    const { clock } = this.platform;
    const delayMs = getNextDayStart(this.store.getState().today) - clock.getTime();
    this.cancelMidnightTimer?.();
    this.cancelMidnightTimer = clock.setTimer(() => this.signalActivation(), delayMs);
  }

  private async refreshConnection(): Promise<void> {
    this.setConnection(await this.platform.network.fetchIsConnected());
  }

  private setConnection(isConnected: boolean): void {
    if (isConnected === this.store.getState().isConnected) return;
    this.store.setState({ isConnected });
    if (isConnected) this.signalActivation();
  }
}
