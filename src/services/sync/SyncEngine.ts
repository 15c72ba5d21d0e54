import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import type { EpochMs } from '../../domain/dates';
import type { Unsubscribe } from '../../platform/Unsubscribe';
import type { Setting } from '../account/AccountSettings';
import type { AccountStores } from '../account/AccountStores';
import { getFailureReason, type FailureReason } from '../backend/failure';
import type { OutboxEntry } from '../storage/localData';
import type { HistoryLoader } from './HistoryLoader';
import { applyFailedAttempt, getRetryDelayMs, isDue } from './retryPolicy';
import { settleDates } from './settleDates';

export const LAST_SYNCED_AT: Setting<EpochMs | null> = { key: 'lastSyncedAt', defaultValue: null };

export interface SyncActivity {
  isSyncing: boolean;
  /** Why the last run did not complete; null if it did. */
  failureReason: FailureReason | null;
}

/** Uploads the outbox and applies the awarded points. One run is active at a time. */
export class SyncEngine {
  readonly store = createStore<SyncActivity>(() => ({ isSyncing: false, failureReason: null }));
  private readonly stores: AccountStores;
  private readonly history: HistoryLoader;
  private readonly mutex = new Mutex();
  private readonly lastSentEntries = new Map<string, OutboxEntry>();
  private cancelRetryTimer: Unsubscribe | null = null;
  private isStopped = false;

  constructor(stores: AccountStores, history: HistoryLoader) {
    this.stores = stores;
    this.history = history;
  }

  /** Sends every entry, failed ones included, and settles today's points. Never rejects. */
  syncAllEntries(): Promise<void> {
    return this.mutex.runExclusive(() => this.runSync(() => true));
  }

  /** Sends new entries and those whose retry is due, if there are any. Never rejects. */
  syncDueEntries(): Promise<void> {
    const { localStore, platform } = this.stores;
    const isDueNow = (entry: OutboxEntry): boolean => isDue(entry, platform.clock.getTime());
    return this.mutex.runExclusive(async () => {
      if (localStore.getData().outbox.some(isDueNow)) await this.runSync(isDueNow);
      else this.scheduleRetry();
    });
  }

  stop(): void {
    this.isStopped = true;
    this.cancelRetryTimer?.();
  }

  private async runSync(shouldSend: (entry: OutboxEntry) => boolean): Promise<void> {
    if (this.isStopped) return;
    this.store.setState({ isSyncing: true });
    try {
      await this.loadHistory();
      await this.sendEntries(this.stores.localStore.getData().outbox.filter(shouldSend));
      this.store.setState({ isSyncing: false, failureReason: null });
    } catch (error) {
      const failureReason = getFailureReason(error);
      this.reportFailure('sync_failed', failureReason);
      this.store.setState({ isSyncing: false, failureReason });
    }
    this.scheduleRetry();
  }

  private async loadHistory(): Promise<void> {
    try {
      await this.history.loadRecentMonths();
    } catch (error) {
      // Only a callable can confirm that a denied read means a revoked session.
      if (getFailureReason(error) === 'permission_denied') {
        await this.stores.backend.callFunction('getAccount', {});
      }
      throw error;
    }
  }

  private async sendEntries(entries: OutboxEntry[]): Promise<void> {
    const { localStore, settings, platform } = this.stores;
    const writeResults = await Promise.all(entries.map((entry) => this.writeEntry(entry)));
    const writtenEntries = entries.filter((_, index) => writeResults[index]);

    const dates = writtenEntries.flatMap(({ affectedDates }) => affectedDates);
    try {
      await settleDates(this.stores, dates);
    } catch (error) {
      await this.recordFailedAttempt(writtenEntries, getFailureReason(error));
      throw error;
    }
    if (writtenEntries.length > 0) await localStore.markUploaded(writtenEntries);
    await settings.set(LAST_SYNCED_AT, platform.clock.getTime());
  }

  /** Returns whether the write succeeded, so that one refused entry blocks no other. */
  private async writeEntry(entry: OutboxEntry): Promise<boolean> {
    const { backend, remoteStore } = this.stores;
    this.lastSentEntries.set(entry.id, entry);
    try {
      const write = remoteStore.uploadEntry(entry).finally(() => this.resendIfOverwritten(entry));
      await backend.applyRequestTimeout(write);
      return true;
    } catch (error) {
      const failureReason = getFailureReason(error);
      this.reportFailure('upload_failed', failureReason);
      await this.recordFailedAttempt([entry], failureReason);
      return false;
    }
  }

  /** A write that timed out is not aborted, so it can overwrite a later edit or deletion. */
  private async resendIfOverwritten(writtenEntry: OutboxEntry): Promise<void> {
    const lastSentEntry = this.lastSentEntries.get(writtenEntry.id);
    if (lastSentEntry === undefined || lastSentEntry.value === writtenEntry.value) return;
    await this.stores.localStore.requeueEntry(lastSentEntry);
    void this.syncDueEntries();
  }

  private recordFailedAttempt(entries: OutboxEntry[], failureReason: FailureReason): Promise<void> {
    const { localStore, device, platform } = this.stores;
    const { isConnected } = device.store.getState();
    const attempt = { failureReason, isConnected, now: platform.clock.getTime() };
    return localStore.updateRetryStates(entries.map((entry) => applyFailedAttempt(entry, attempt)));
  }

  private reportFailure(code: string, reason: FailureReason): void {
    const { device, platform } = this.stores;
    if (this.isStopped || !device.store.getState().isConnected) return;
    platform.crashReporter.reportFailure(code, { reason });
  }

  private scheduleRetry(): void {
    const { localStore, platform } = this.stores;
    this.cancelRetryTimer?.();
    const delayMs = getRetryDelayMs(localStore.getData().outbox, platform.clock.getTime());
    if (this.isStopped || delayMs === null) return;
    this.cancelRetryTimer = platform.clock.setTimer(() => void this.syncDueEntries(), delayMs);
  }
}
